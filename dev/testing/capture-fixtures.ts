import { CAPTURE_DIRECTORY } from '~/data/paths';
import type { Recording } from '~/data/tables/recordings';
import { selectBookmarks } from '~/store/bookmarks-slice';
import type { CaptureState } from '~/store/capture-slice';
import { selectAllRecordings } from '~/store/recordings-slice';
import { createTestApp, type TestApp, type TestAppOptions } from './create-test-app';
import { waitUntil } from './wait-until';

/** The clock is frozen, so the recorder writes exactly the time that the test advances. */
export function createCaptureApp(options: Omit<TestAppOptions, 'configure'> = {}): Promise<TestApp> {
    return createTestApp({ settings: { isLiveTranscriptEnabled: false }, ...options, configure: platform => platform.clock.freeze() });
}

export function getCaptureState(app: TestApp): CaptureState {
    return app.store.getState().capture;
}

/** Starts a capture, lets it run for durationMs and resolves to its recording id. */
export async function recordAudio(app: TestApp, durationMs: number): Promise<string> {
    await app.capture.startRecording();
    const { recordingId, status } = getCaptureState(app);
    if (!recordingId) throw new Error(`Capture did not start: status is ${status}`);
    app.platform.clock.advance(durationMs);
    return recordingId;
}

export async function waitForStatus(app: TestApp, status: CaptureState['status']): Promise<void> {
    await waitUntil(() => getCaptureState(app).status === status);
}

/** Simulates process death, and resolves to all recordings once recovery has finished or failed. */
export async function restartAndRecover(app: TestApp, options?: TestAppOptions): Promise<Recording[]> {
    await app.restart(options);
    await waitUntil(() => Object.values(getCaptureState(app).unsavedCaptures).every(({ status }) => status !== 'saving'));
    return selectAllRecordings(app.store.getState());
}

/** Lists the parts and manifests on disk. */
export async function listCaptureFiles({ platform: { files, recorder } }: TestApp): Promise<string[]> {
    return [...(await files.listFiles(recorder.partDirectory)), ...(await files.listFiles(CAPTURE_DIRECTORY))].map(file => file.path);
}

export async function waitForCaptureCleanup(app: TestApp): Promise<void> {
    await waitUntil(async () => (await listCaptureFiles(app)).length === 0);
}

export function getBookmarkOffsets(app: TestApp, recordingId: string): number[] {
    return selectBookmarks(app.store.getState(), recordingId).map(bookmark => bookmark.offsetMs);
}
