import type { CoreServices } from '~/features/core-services';
import { collectionSaved } from '~/store/collections-slice';
import { selectRecording } from '~/store/recordings-slice';
import { insertRecording, type RecordingContent } from './insert-recording';
import { SAMPLE_COLLECTIONS, SAMPLE_RECORDINGS, type SampleRecording } from './sample-recordings';
import { buildSegmentContent } from './sample-segments';

/** Never later than nowMs, so that a new recording is listed first. */
function getCreatedAt({ daysAgo, hour, minute }: SampleRecording['startTime'], nowMs: number): number {
    const now = new Date(nowMs);
    return Math.min(nowMs, new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, hour, minute).getTime());
}

function buildContent(recording: SampleRecording, audioBytes: Uint8Array, nowMs: number): RecordingContent {
    const { sample, startTime, bookmarks = [], ...fields } = recording;
    const transcribedLines = fields.transcriptError ? [] : sample.lines;
    return {
        ...fields,
        createdAt: getCreatedAt(startTime, nowMs),
        durationMs: sample.durationMs,
        audioFile: { bytes: audioBytes, extension: 'm4a' },
        segments: transcribedLines.map(({ speakerKey, words }) => ({ speakerKey, ...buildSegmentContent(words) })),
        bookmarks: bookmarks.map(({ lineIndex, comment }) => ({ offsetMs: sample.lines[lineIndex].startMs, comment })),
    };
}

/**
 * Adds the sample recordings that the library lacks, and resolves once they are committed. Runs in Node and in a browser.
 * @param readSampleFile Reads a file of dev/samples/audio.
 */
export async function loadSampleLibrary(services: CoreServices, readSampleFile: (fileName: string) => Promise<Uint8Array>): Promise<void> {
    const { store, platform, persistence } = services;
    const nowMs = platform.clock.getEpochMs();
    for (const collection of SAMPLE_COLLECTIONS) store.dispatch(collectionSaved({ ...collection, createdAt: nowMs }));
    for (const recording of Object.values(SAMPLE_RECORDINGS)) {
        if (selectRecording(store.getState(), recording.id)) continue;
        await insertRecording(services, buildContent(recording, await readSampleFile(recording.sample.fileName), nowMs));
    }
    await persistence.waitForCommit();
}
