import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext, useServices, type Services } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { AppThemeProvider } from '~/theme/app-theme-provider';
import palette from '~/theme/palette.json';

function SelectedThemeProvider({ children }: { children: ReactNode }): ReactNode {
    const { systemUi } = useServices().platform;
    const preference = useAppSelector(state => state.settings.theme);
    const systemScheme = useColorScheme();
    const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

    useEffect(() => {
        systemUi.applyTheme({ preference, isDark, backgroundColor: (isDark ? palette.dark : palette.light).background });
    }, [systemUi, preference, isDark]);

    return <AppThemeProvider isDark={isDark}>{children}</AppThemeProvider>;
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
    return (
        <ServicesContext value={services}>
            <StoreProvider store={services.store}>
                <I18nextProvider i18n={services.i18n}>
                    <GestureHandlerRootView>
                        <KeyboardProvider>
                            <SelectedThemeProvider>{children}</SelectedThemeProvider>
                        </KeyboardProvider>
                    </GestureHandlerRootView>
                </I18nextProvider>
            </StoreProvider>
        </ServicesContext>
    );
}
