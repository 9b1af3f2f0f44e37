import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { MIN_FREE_BYTES_TO_START } from '../storage-limits';

export function PermissionDeniedState(): ReactNode {
    const { t } = useTranslation();
    const { platform, notices } = useServices();

    function openSystemSettings(): void {
        platform.permissions.openSystemSettings().catch(() => notices.showNotice({ message: t('captureProblem.settingsFailed') }));
    }

    return (
        <EmptyState icon={MicOff} title={t('captureProblem.permissionTitle')} message={t('captureProblem.permissionBody')}>
            <Button label={t('actions.openSettings')} onPress={openSystemSettings} />
        </EmptyState>
    );
}

export function LowStorageState({ freeBytes }: { freeBytes: number }): ReactNode {
    const { t } = useTranslation();
    const { formatBytes } = useFormatters();
    const message = t('captureProblem.noRoomBody', { required: formatBytes(MIN_FREE_BYTES_TO_START), free: formatBytes(freeBytes) });
    return (
        <EmptyState icon={HardDrive} tone="warning" title={t('captureProblem.noRoomTitle')} message={message}>
            <Button label={t('capture.manageStorage')} onPress={() => router.push('/settings/storage')} />
        </EmptyState>
    );
}
