import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useTransition, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { useServices } from '~/features/services-context';

function MessageScreen(emptyStateProps: ComponentProps<typeof EmptyState>): ReactNode {
    return (
        <Screen>
            <ScreenScrollView>
                <EmptyState {...emptyStateProps} />
            </ScreenScrollView>
        </Screen>
    );
}

export function StartupFailedScreen({ isDatabaseNewer }: { isDatabaseNewer: boolean }): ReactNode {
    const { t } = useTranslation();
    const { startApp } = useServices();
    const [isRetrying, startRetry] = useTransition();
    return (
        <MessageScreen
            tone="danger"
            icon={DatabaseZap}
            title={t('startup.failedTitle')}
            message={t(isDatabaseNewer ? 'startup.newerDatabase' : 'startup.failedMessage')}>
            <Button label={t('actions.retry')} isBusy={isRetrying} onPress={() => startRetry(startApp)} />
        </MessageScreen>
    );
}

/** The root error boundary. Services live outside React, so a running capture continues behind it. */
export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
    const { t } = useTranslation();
    const { systemUi } = useServices().platform;
    useEffect(() => systemUi.hideSplashScreen(), [systemUi]);
    return (
        <MessageScreen tone="warning" icon={TriangleAlert} title={t('startup.errorTitle')} message={t('startup.errorMessage')}>
            <Button label={t('actions.retry')} onPress={retry} />
        </MessageScreen>
    );
}

export function UnknownRouteScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <MessageScreen icon={Compass} title={t('startup.unknownRoute')}>
            <Button label={t('startup.openLibrary')} onPress={() => router.replace('/')} />
        </MessageScreen>
    );
}
