import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppProviders } from '~/bootstrap/app-providers';
import type { Services } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';
import { ObservableValue } from '~/utils/observable-value';

/** Renders the real routes on real timers. Await a findBy query before the first assertion. */
export function renderApp(app: Services, initialUrl = '/'): ReturnType<typeof renderRouter> {
    // A copy, because TestApp.restart replaces the members of app.
    const services = { ...app };
    const hasRealTimers = new ObservableValue(false);

    function Wrapper({ children }: { children: ReactNode }): ReactNode {
        return useObservable(hasRealTimers) && <AppProviders services={services}>{children}</AppProviders>;
    }

    // renderRouter installs fake timers, on which the services would stall, so the routes mount only after their removal.
    const result = renderRouter('./app', { initialUrl, wrapper: Wrapper });
    jest.useRealTimers();
    act(() => hasRealTimers.setValue(true));
    return result;
}
