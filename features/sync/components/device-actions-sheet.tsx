import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '~/components/ui/action-sheet';
import { useConfirmation } from '~/components/ui/confirmation';
import type { PairedDevice } from '~/data/tables/sync';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { selectAllSyncItems } from '~/store/sync-items-slice';
import { useEarlierRecordings } from '../hooks/use-earlier-recordings';

function selectHasRemovedAudio(state: RootState, deviceId: string): boolean {
    return selectAllSyncItems(state).some(
        item => item.deviceId === deviceId && selectRecording(state, item.recordingId)?.localAudioRemoved,
    );
}

export function DeviceActionsSheet({ device, onClose }: { device: PairedDevice; onClose(): void }): ReactNode {
    const { t } = useTranslation();
    const { sync } = useServices();
    const confirmAction = useConfirmation();
    const earlierRecordings = useEarlierRecordings(device.id);
    const hasRemovedAudio = useAppSelector(state => selectHasRemovedAudio(state, device.id));

    async function confirmAndUnpair(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('syncDevice.unpairTitle', { name: device.name }),
            message: t(hasRemovedAudio ? 'syncDevice.unpairOnlyCopyMessage' : 'syncDevice.unpairMessage'),
            confirmLabel: t('syncDevice.unpair'),
            isDestructive: true,
        });
        if (isConfirmed) sync.unpairDevice(device.id);
    }

    async function confirmAndSend(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('pairing.earlierQuestion'),
            message: earlierRecordings?.description,
            confirmLabel: t('pairing.send'),
        });
        if (isConfirmed) earlierRecordings?.sendAll();
    }

    const sendAction: SheetAction = {
        label: t('syncDevice.sendEarlier'),
        description: earlierRecordings?.description,
        icon: MonitorUp,
        onPress: confirmAndSend,
    };
    const unpairAction: SheetAction = { label: t('syncDevice.unpair'), icon: Unlink, isDestructive: true, onPress: confirmAndUnpair };
    return (
        <ActionSheet
            isOpen
            onClose={onClose}
            title={device.name}
            actions={earlierRecordings ? [sendAction, unpairAction] : [unpairAction]}
        />
    );
}
