import Circle from 'lucide-react-native/icons/circle';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { useBackButton } from '~/hooks/use-back-button';
import { useObservable } from '~/hooks/use-observable';
import { useAppSelector } from '~/store/hooks';
import { useServices } from '../../services-context';

/** Replaces the recording bar, which the lock hides. */
function CaptureBadge(): ReactNode {
    const { t } = useTranslation();
    const { status, problem } = useAppSelector(state => state.capture);
    if (status === 'idle' || status === 'saving') return null;
    if (status === 'paused' || status === 'failed' || problem)
        return <Badge icon={TriangleAlert} tone="warning" label={t('appLock.checkRecording')} />;
    return <Badge icon={Circle} isIconFilled tone="danger" label={t('capture.recording')} />;
}

export function LockScreen(): ReactNode {
    const { t } = useTranslation();
    const { appLock } = useServices();
    const hasUnlockFailed = useObservable(appLock.hasUnlockFailed);

    // The keyboard and the back button would otherwise act on the hidden screen.
    useEffect(() => Keyboard.dismiss(), []);
    useBackButton(true, () => BackHandler.exitApp());

    return (
        <View role="dialog" aria-modal aria-label={t('appLock.locked')} className="absolute inset-0">
            <Screen>
                <ScreenScrollView>
                    <View className="min-h-14 flex-row items-center justify-center">
                        <CaptureBadge />
                    </View>
                    <EmptyState icon={Lock} title={t('appLock.locked')} message={hasUnlockFailed ? t('appLock.failed') : undefined}>
                        <Button label={t('appLock.unlock')} className="mb-14 min-w-40" onPress={() => void appLock.unlockApp()} />
                    </EmptyState>
                </ScreenScrollView>
            </Screen>
        </View>
    );
}
