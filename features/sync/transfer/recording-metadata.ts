import { pick } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { CoreServices } from '~/features/core-services';
import type { RecordingMetadata } from '~/protocol/messages';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { recordingUpdated } from '~/store/recordings-slice';

/** Lists each field that leaves the phone. The result is at least as new as recording.revision. */
export async function readRecordingMetadata({ store, transcripts }: CoreServices, recording: Recording): Promise<RecordingMetadata> {
    const segments = await transcripts.readSegments(recording.id);
    const speakerNames = new Map(Object.entries(recording.speakerNames));
    return {
        ...pick(recording, ['title', 'createdAt', 'durationMs', 'language']),
        segments: segments.map((segment, index) => ({
            ...pick(segment, ['id', 'startMs', 'endMs', 'speakerKey', 'text', 'edited']),
            index,
            speaker: speakerNames.get(segment.speakerKey) ?? null,
        })),
        bookmarks: selectBookmarks(store.getState(), recording.id).map(bookmark =>
            pick(bookmark, ['id', 'offsetMs', 'comment', 'createdAt']),
        ),
    };
}

export function requireAudioPath({ id, audioPath }: Recording): string {
    if (audioPath === null) throw new Error(`Recording ${id} has no audioPath`);
    return audioPath;
}

/** Hashes the audio file unless the recording has a cached digest. */
export async function getAudioSha256({ platform, store }: CoreServices, recording: Recording): Promise<string> {
    if (recording.audioSha256 !== null) return recording.audioSha256;
    const audioSha256 = await platform.files.computeSha256(requireAudioPath(recording));
    store.dispatch(recordingUpdated({ id: recording.id, changes: { audioSha256 } }));
    return audioSha256;
}
