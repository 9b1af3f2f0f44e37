import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import type { TextRange } from '~/utils/text-range';

/** Identifies the one sheet that is open. Its segment is a snapshot from the time it opened. */
export type SheetRequest =
    | { kind: 'recording-actions' | 'bookmarks' | 'note' | 'speakers' | 'export' | 'retranscribe' }
    | { kind: 'segment-actions' | 'edit-segment' | 'split-segment' | 'choose-word' | 'assign-speaker'; segment: Segment }
    | { kind: 'correction'; segment: Segment; selection: TextRange };

export type OpenSheet = (request: SheetRequest) => void;

export interface DetailSheetProps {
    recording: Recording;
    /** The current transcript. */
    segments: Segment[];
    hasAudio: boolean;
    onPlayFrom(positionMs: number): void;
    onFind(): void;
    onOpenSheet: OpenSheet;
    onClose(): void;
}

export interface SegmentSheetProps extends DetailSheetProps {
    segment: Segment;
}
