import { setImmediate } from 'node:timers/promises';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { selectCaptureRecordingId } from '~/store/capture-slice';
import { selectAllFileTombstones } from '~/store/file-tombstones-slice';
import { COMMIT_INTERVAL_MS } from '~/store/persistence';
import { selectRecording } from '~/store/recordings-slice';
import { selectSpeechModel } from '~/store/speech-models-slice';
import { describeExternalFile } from '../../fakes/node/node-file-storage';
import { getSampleFilePath } from '../../samples/sample-files';
import { waitUntil } from '../../testing/wait-until';
import type { OperationName, Presence } from '../child-protocol';
import { BACKUP_FIXTURES, getFixtureIds, LARGE_FIXTURE, TRANSCRIBED_FIXTURE, UNTRANSCRIBED_FIXTURE } from '../fixture-recordings';
import type { ChildApp } from './child-app';

const CAPTURE_STEP_MS = 250;
/** Event loop turns in which commits and the live transcription run. Unlike a delay, a count is independent of the machine's load. */
const TURNS_PER_CAPTURE_STEP = 20;

function logCapture({ store, platform, logEvent }: ChildApp): void {
    const recordingId = selectCaptureRecordingId(store.getState());
    if (!recordingId) throw new Error(`No capture is running: status is ${store.getState().capture.status}`);
    const bookmarkIds = selectBookmarks(store.getState(), recordingId).map(bookmark => bookmark.id);
    logEvent({ type: 'captured', recordingId, durationMs: platform.recorder.writtenDurationMs, bookmarkIds });
}

async function recordAndAddBookmark(app: ChildApp, durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CAPTURE_STEP_MS) {
        app.platform.clock.advance(CAPTURE_STEP_MS);
        logCapture(app);
        for (let turnIndex = 0; turnIndex < TURNS_PER_CAPTURE_STEP; turnIndex++) await setImmediate();
    }
    app.capture.addBookmark();
    logCapture(app);
}

/** Records three parts on a frozen clock, separated by a pause and by a call in the background. The last part stays open. */
export async function recordParts(app: ChildApp): Promise<void> {
    const { capture, platform } = app;
    platform.clock.freeze();
    await capture.startRecording();
    logCapture(app);
    await recordAndAddBookmark(app, 8000);
    await capture.pauseRecording();
    await capture.resumeRecording();

    platform.lifecycle.setForeground(false);
    await recordAndAddBookmark(app, 2000);
    platform.recorder.endPart('interrupted');
    platform.lifecycle.setForeground(true);

    await capture.resumeRecording();
    await recordAndAddBookmark(app, 4000);
}

async function mergeParts({ capture, store, platform }: ChildApp): Promise<void> {
    await capture.stopRecording();
    platform.clock.advance(COMMIT_INTERVAL_MS);
    await waitUntil(() => selectAllFileTombstones(store.getState()).length === 0);
}

async function changePresence(app: ChildApp, fixtureIds: string[], presence: Presence, applyChange: () => Promise<void>): Promise<void> {
    app.logEvent({ type: 'presence', fixtureIds, presence: 'optional' });
    await applyChange();
    app.logEvent({ type: 'presence', fixtureIds, presence });
}

function importFiles(app: ChildApp): Promise<void> {
    app.platform.filePicker.nextFiles = BACKUP_FIXTURES.map(({ title }) => describeExternalFile(getSampleFilePath(title)));
    return changePresence(app, getFixtureIds(BACKUP_FIXTURES), 'required', () => app.importer.pickAndImportFiles());
}

async function transcribeRecording({ transcription, store }: ChildApp): Promise<void> {
    const waitForTranscript = (id: string): Promise<boolean> =>
        waitUntil(() => selectRecording(store.getState(), id)?.transcriptState === 'done');
    await transcription.queueRecording(UNTRANSCRIBED_FIXTURE.id);
    await waitForTranscript(UNTRANSCRIBED_FIXTURE.id);
    await transcription.retranscribe(TRANSCRIBED_FIXTURE.id, { language: 'en-US', engine: 'system', modelId: null });
    await waitForTranscript(TRANSCRIBED_FIXTURE.id);
}

async function downloadModel({ models, store, persistence, request, logEvent }: ChildApp): Promise<void> {
    models.downloadModel(request.model.id);
    await persistence.waitForCommit();
    logEvent({ type: 'download-started' });
    await waitUntil(() => selectSpeechModel(store.getState(), request.model.id)?.state === 'ready');
}

async function syncAndRemoveAudio({ sync, store }: ChildApp): Promise<void> {
    const recordingIds = [TRANSCRIBED_FIXTURE.id, LARGE_FIXTURE.id];
    const [deviceId] = store.getState().pairedDevices.ids;
    sync.queue.enqueueRecordings(recordingIds, deviceId);
    await waitUntil(() => recordingIds.every(id => selectRecording(store.getState(), id)?.syncState === 'synced'));
    await sync.audioRemover.removeLocalAudio(recordingIds);
}

function deleteRecordings(app: ChildApp): Promise<void> {
    const recordingIds = [TRANSCRIBED_FIXTURE.id, LARGE_FIXTURE.id];
    return changePresence(app, recordingIds, 'forbidden', async () => {
        app.deletion.moveToRecentlyDeleted(recordingIds);
        await app.persistence.waitForCommit();
        await app.deletion.deletePermanently(recordingIds);
    });
}

function restoreBackup(app: ChildApp): Promise<void> {
    app.platform.filePicker.nextFiles = [describeExternalFile(app.request.backupPath)];
    return changePresence(app, getFixtureIds(BACKUP_FIXTURES), 'required', () => app.backup.pickAndRestoreBackup());
}

export const OPERATIONS: Record<OperationName, (app: ChildApp) => Promise<void>> = {
    recording: recordParts,
    merging: mergeParts,
    import: importFiles,
    transcription: transcribeRecording,
    download: downloadModel,
    sync: syncAndRemoveAudio,
    deletion: deleteRecordings,
    restore: restoreBackup,
};
