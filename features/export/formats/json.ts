import { pick } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { CoreServices } from '~/features/core-services';
import { readRecordingMetadata } from '~/features/sync/transfer/recording-metadata';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { selectDesktopResults } from '~/store/desktop-results-slice';

const RECORDING_FIELDS = [
    'id',
    'title',
    'durationMs',
    'source',
    'audioPath',
    'audioBytes',
    'language',
    'recState',
    'transcriptState',
    'transcriptProgress',
    'engine',
    'modelId',
    'syncState',
    'localAudioRemoved',
    'note',
] as const;

function toIsoTime(timestamp: number): string {
    return new Date(timestamp).toISOString();
}

/** Segments have the fields that a desktop receives, and their recordingId. */
export async function renderJson(core: CoreServices, recording: Recording): Promise<string> {
    const { segments } = await readRecordingMetadata(core, recording);
    const state = core.store.getState();
    const content = {
        recording: { ...pick(recording, RECORDING_FIELDS), createdAt: toIsoTime(recording.createdAt) },
        segments: segments.map(segment => ({ ...segment, recordingId: recording.id })),
        bookmarks: selectBookmarks(state, recording.id).map(bookmark => ({ ...bookmark, createdAt: toIsoTime(bookmark.createdAt) })),
        desktopResults: selectDesktopResults(state, recording.id).map(result => ({
            ...pick(result, ['id', 'recordingId', 'summary', 'actionItems', 'completedActionItems', 'speakers']),
            receivedAt: toIsoTime(result.receivedAt),
        })),
    };
    return `${JSON.stringify(content, null, 2)}\n`;
}
