import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import type { Services } from '~/features/services-context';
import '../global.css';
import { AppProviders } from './app-providers';

const routes = require.context('../app', true, /\.tsx?$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
    useEffect(() => {
        void services.startApp();
    }, [services]);

    return (
        <AppProviders services={services}>
            <ExpoRoot context={routes} />
        </AppProviders>
    );
}
