import { Stack, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '~/components/layout/bottom-bar';
import { BottomInsetBoundary } from '~/components/layout/bottom-inset-boundary';
import { ConfirmationProvider } from '~/components/ui/confirmation';
import { AppLockGate } from '~/features/app-lock/components/app-lock-gate';
import { useRecordShortcut } from '~/features/capture/hooks/use-record-shortcut';
import { NoticeSnackbar } from '~/features/notices/notice-snackbar';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { NavigationThemeProvider } from '~/theme/navigation-theme-provider';
import { AppStatusBars, selectHasAppStatus } from './app-status-bars';
import { StartupFailedScreen } from './error-screens';

function RootNavigator(): ReactNode {
    const insets = useSafeAreaInsets();
    const isTabScreen = useSegments()[0] === '(tabs)';
    // The tab bar shows its own AppStatusBars.
    const hasStatusBars = useAppSelector(selectHasAppStatus) && !isTabScreen;
    useRecordShortcut();
    return (
        <View className="flex-1 bg-background">
            <BottomInsetBoundary isInsetConsumed={hasStatusBars}>
                <NavigationThemeProvider>
                    <Stack screenOptions={{ headerShown: false }} />
                </NavigationThemeProvider>
            </BottomInsetBoundary>
            {hasStatusBars && (
                <BottomBar style={{ paddingBottom: insets.bottom }}>
                    <AppStatusBars />
                </BottomBar>
            )}
        </View>
    );
}

export function RootLayout(): ReactNode {
    const { systemUi } = useServices().platform;
    const startupState = useAppSelector(state => state.app.startupState);

    useEffect(() => {
        if (startupState !== 'loading') systemUi.hideSplashScreen();
    }, [systemUi, startupState]);

    if (startupState === 'loading') return null;
    if (startupState !== 'ready') return <StartupFailedScreen isDatabaseNewer={startupState === 'newer-database'} />;
    return (
        <AppLockGate>
            <ConfirmationProvider>
                <RootNavigator />
                <NoticeSnackbar />
            </ConfirmationProvider>
        </AppLockGate>
    );
}
