import { useTranslation } from 'react-i18next';
import { useConfirmation } from '~/components/ui/confirmation';
import { useServices } from '~/features/services-context';
import { selectRecording } from '~/store/recordings-slice';

/** Returns a function that asks, moves the recordings to Recently deleted, and resolves to whether the user confirmed. */
export function useDeleteRecordings(): (recordingIds: string[]) => Promise<boolean> {
    const { t } = useTranslation();
    const { store, deletion, notices } = useServices();
    const confirmAction = useConfirmation();

    return async recordingIds => {
        const title =
            recordingIds.length === 1
                ? t('library.deleteOne', { title: selectRecording(store.getState(), recordingIds[0])?.title })
                : t('library.deleteSelected');
        const isConfirmed = await confirmAction({
            title,
            message: t('deleted.retention'),
            confirmLabel: t('actions.delete'),
            isDestructive: true,
        });
        if (!isConfirmed) return false;
        deletion.moveToRecentlyDeleted(recordingIds);
        notices.showNotice({
            message: t('library.deleted'),
            action: { label: t('actions.undo'), onPress: () => deletion.restoreRecordings(recordingIds) },
        });
        return true;
    };
}
