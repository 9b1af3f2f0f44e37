import Eraser from 'lucide-react-native/icons/eraser';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MonitorUp from 'lucide-react-native/icons/monitor-up';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { SheetAction } from '~/components/ui/action-sheet';
import { getSyncRowId, type PairedDevice } from '~/data/tables/sync';
import { useServices } from '~/features/services-context';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectTrustedDevices } from '~/store/paired-devices-slice';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { selectSyncItem } from '~/store/sync-items-slice';
import { canRemoveAudio, canSendAudio } from '../sync-rules';
import { useAudioRemoval } from './use-audio-removal';

/** The trusted desktops that neither have the recording nor are about to receive it. */
function selectSendTargets(state: RootState, recordingId: string): PairedDevice[] {
    return selectTrustedDevices(state).filter(device => {
        const item = selectSyncItem(state, getSyncRowId(recordingId, device.id));
        return !item || item.state === 'failed';
    });
}

export function useSyncActions(recordingId: string): SheetAction[] {
    const { t } = useTranslation();
    const { sync } = useServices();
    const dispatch = useAppDispatch();
    const confirmAndRemoveAudio = useAudioRemoval();
    const recording = useAppSelector(state => selectRecording(state, recordingId));
    const sendTargets = useAppSelector(state => selectSendTargets(state, recordingId), shallowEqual);

    function setLocalOnly(isLocalOnly: boolean): void {
        dispatch(recordingUpdated({ id: recordingId, changes: { isLocalOnly } }));
    }

    if (recording?.isLocalOnly) return [{ label: t('syncActions.allowSync'), icon: LockOpen, onPress: () => setLocalOnly(false) }];
    if (!recording || !canSendAudio(recording)) return [];

    const isSynced = recording.syncState === 'synced';
    const sendActions = sendTargets.map(device => ({
        label: t('syncActions.sendTo', { name: device.name }),
        icon: MonitorUp,
        onPress: () => sync.queue.enqueueRecordings([recordingId], device.id),
    }));
    const keepLocalAction = {
        label: t('syncActions.keepLocal'),
        description: isSynced ? t('syncActions.desktopCopyStays') : undefined,
        icon: Lock,
        onPress: () => setLocalOnly(true),
    };
    const removeAudioAction = {
        label: t('audioRemoval.remove'),
        description: canRemoveAudio(recording) ? undefined : t('audioRemoval.afterTranscription'),
        icon: Eraser,
        isDisabled: !canRemoveAudio(recording),
        onPress: () => confirmAndRemoveAudio([recording]),
    };
    return isSynced ? [...sendActions, keepLocalAction, removeAudioAction] : [...sendActions, keepLocalAction];
}
