import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '~/components/ui/action-sheet';
import type { SheetVisibilityProps } from '~/components/ui/sheet';
import { ExportSheet } from '~/features/export/components/export-sheet';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { useRecordingActions } from '../hooks/use-recording-actions';

interface RecordingMenuProps extends SheetVisibilityProps {
    recordingId: string;
    onSelect(): void;
}

/** The sheet that a long press on a row opens. */
export function RecordingMenu({ recordingId, onSelect, ...sheetProps }: RecordingMenuProps): ReactNode {
    const { t } = useTranslation();
    const title = useAppSelector(state => selectRecording(state, recordingId)?.title ?? '');
    const { actions, deleteAction, sheets } = useRecordingActions(recordingId);
    const [isSharing, setIsSharing] = useState(false);
    const shareAction = { label: t('actions.share'), icon: Share, onPress: () => setIsSharing(true) };
    const selectAction = { label: t('library.select'), icon: ListChecks, onPress: onSelect };
    return (
        <>
            <ActionSheet {...sheetProps} title={title} actions={[shareAction, ...actions, selectAction, deleteAction]} />
            <ExportSheet recordingIds={[recordingId]} isOpen={isSharing} onClose={() => setIsSharing(false)} />
            {sheets}
        </>
    );
}
