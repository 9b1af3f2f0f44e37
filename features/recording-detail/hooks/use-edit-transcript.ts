import { useTranslation } from 'react-i18next';
import type { Segment } from '~/data/tables/segments';
import { useServices } from '~/features/services-context';

type EditTranscript = (applyEdit: (segments: Segment[]) => Segment[], onSaved?: () => void) => void;

/** Returns a function that applies an edit to the recording's transcript and shows a notice when it fails. */
export function useEditTranscript(recordingId: string): EditTranscript {
    const { t } = useTranslation();
    const { transcripts, notices } = useServices();
    return (applyEdit, onSaved) => {
        transcripts.updateSegments(recordingId, applyEdit).then(onSaved, () => notices.showNotice({ message: t('segment.editFailed') }));
    };
}
