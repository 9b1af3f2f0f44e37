import { v4 as createUuid } from 'uuid';
import { getAudioPath } from '~/data/paths';
import type { Bookmark } from '~/data/tables/bookmarks';
import { createRecording, type Recording } from '~/data/tables/recordings';
import { createSegment, type Segment } from '~/data/tables/segments';
import type { CoreServices } from '~/features/core-services';
import { bookmarkSaved } from '~/store/bookmarks-slice';
import { recordingAdded } from '~/store/recordings-slice';

export interface RecordingContent extends Partial<Recording> {
    title: string;
    audioFile: { bytes: Uint8Array; extension: string } | null;
    segments: (Pick<Segment, 'text' | 'startMs' | 'endMs'> & Partial<Segment>)[];
    bookmarks: (Pick<Bookmark, 'offsetMs'> & Partial<Bookmark>)[];
}

/** Adds a saved recording to running services and resolves to its id. With segments, transcriptState defaults to 'done'. */
export async function insertRecording({ platform, transcripts }: CoreServices, content: RecordingContent): Promise<string> {
    const { id = createUuid(), createdAt = platform.clock.getEpochMs(), audioFile, segments, bookmarks, ...fields } = content;
    const defaultFields: Partial<Recording> = segments.length > 0 ? { transcriptState: 'done', transcriptProgress: 100 } : {};
    if (audioFile) {
        defaultFields.audioPath = getAudioPath(id, audioFile.extension);
        defaultFields.audioBytes = audioFile.bytes.length;
        await platform.files.writeFile(defaultFields.audioPath, audioFile.bytes);
    }
    const recording = createRecording({ id, createdAt, source: 'recorded', language: 'en-US', ...defaultFields, ...fields });
    await transcripts.updateSegments(id, () => segments.map(segment => createSegment({ id: createUuid(), recordingId: id, ...segment })), [
        recordingAdded(recording),
        ...bookmarks.map(bookmark => bookmarkSaved({ id: createUuid(), recordingId: id, comment: '', createdAt, ...bookmark })),
    ]);
    return id;
}
