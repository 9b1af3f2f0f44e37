import { useTranslation } from 'react-i18next';
import { useConfirmation } from '~/components/ui/confirmation';
import type { Segment } from '~/data/tables/segments';
import { useServices } from '~/features/services-context';
import { selectTranscriptionJob } from '~/store/transcription-jobs-slice';

type ApplyEdit = (segments: Segment[]) => Segment[];

/** Returns a function that applies an edit to the recording's transcript and shows a notice when it fails. */
export function useEditTranscript(recordingId: string): (applyEdit: ApplyEdit, onSaved?: () => void) => void {
    const { t } = useTranslation();
    const { notices, store, transcription, transcripts } = useServices();
    const confirmAction = useConfirmation();

    /** A pending retranscription replaces the edited transcript, so it is cancelled unless the user accepts that. */
    async function confirmRetranscription(): Promise<void> {
        const isReplacementAccepted = await confirmAction({
            title: t('retranscribe.replaceTitle'),
            message: t('retranscribe.replaceMessage'),
            confirmLabel: t('retranscribe.replace'),
            cancelLabel: t('common.keepEditing'),
            isDestructive: true,
        });
        if (!isReplacementAccepted) await transcription.cancelTranscription(recordingId);
    }

    async function saveEdit(applyEdit: ApplyEdit): Promise<void> {
        if (selectTranscriptionJob(store.getState(), recordingId)?.isRetranscription) await confirmRetranscription();
        await transcripts.updateSegments(recordingId, applyEdit);
    }

    return (applyEdit, onSaved) => {
        saveEdit(applyEdit).then(onSaved, () => notices.showNotice({ message: t('segment.editFailed') }));
    };
}
