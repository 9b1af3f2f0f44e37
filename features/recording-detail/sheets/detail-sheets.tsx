import type { ReactNode } from 'react';
import { ExportSheet } from '~/features/export/components/export-sheet';
import { RetranscribeSheet } from '~/features/models/components/retranscribe-sheet';
import { BookmarksSheet } from './bookmarks-sheet';
import { CorrectionSheet } from './correction-sheet';
import { NoteSheet } from './note-sheet';
import { RecordingActionsSheet } from './recording-actions-sheet';
import { SegmentActionsSheet } from './segment-actions-sheet';
import { ChooseWordSheet, EditSegmentSheet, SplitSegmentSheet } from './segment-text-sheets';
import type { DetailSheetProps, SheetRequest } from './sheet-request';
import { SpeakersSheet } from './speakers-sheet';

export function DetailSheets({ request, ...sheetProps }: DetailSheetProps & { request: SheetRequest | null }): ReactNode {
    const { recording, onClose } = sheetProps;
    return (
        <>
            <RecordingActionsSheet {...sheetProps} isOpen={request?.kind === 'recording-actions'} />
            {request?.kind === 'export' && <ExportSheet isOpen recordingIds={[recording.id]} onClose={onClose} />}
            {request?.kind === 'retranscribe' && <RetranscribeSheet recordings={[recording]} onClose={onClose} />}
            {request?.kind === 'bookmarks' && <BookmarksSheet {...sheetProps} />}
            {request?.kind === 'note' && <NoteSheet {...sheetProps} />}
            {request?.kind === 'speakers' && <SpeakersSheet {...sheetProps} />}
            {request?.kind === 'assign-speaker' && <SpeakersSheet {...sheetProps} segment={request.segment} />}
            {request?.kind === 'segment-actions' && <SegmentActionsSheet {...sheetProps} segment={request.segment} />}
            {request?.kind === 'edit-segment' && <EditSegmentSheet {...sheetProps} segment={request.segment} />}
            {request?.kind === 'split-segment' && <SplitSegmentSheet {...sheetProps} segment={request.segment} />}
            {request?.kind === 'choose-word' && <ChooseWordSheet {...sheetProps} segment={request.segment} />}
            {request?.kind === 'correction' && (
                <CorrectionSheet {...sheetProps} segment={request.segment} initialSelection={request.selection} />
            )}
        </>
    );
}
