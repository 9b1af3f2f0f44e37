import { renameSync, statSync, truncateSync } from 'node:fs';
import { AUDIO_DIRECTORY, CAPTURE_DIRECTORY } from '~/data/paths';
import { createAdtsStream, FRAME_DURATION_MS } from '~/dev/testing/adts-fixtures';
import {
    createCaptureApp,
    getBookmarkOffsets,
    recordAudio,
    restartAndRecover,
    waitForCaptureCleanup,
} from '~/dev/testing/capture-fixtures';
import type { TestApp } from '~/dev/testing/create-test-app';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { createTemporaryDirectory } from '~/dev/testing/test-cleanup';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectAllFileTombstones } from '~/store/file-tombstones-slice';
import { pairedDeviceSaved } from '~/store/paired-devices-slice';
import { recordingsRemoved } from '~/store/recordings-removed';
import { deleteLibraryFiles } from '../library/file-deletion';

function failCommits(app: TestApp) {
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
}

function truncateFile(app: TestApp, path: string, removedByteCount: number) {
    const absolutePath = app.platform.files.getAbsolutePath(path);
    truncateSync(absolutePath, statSync(absolutePath).size - removedByteCount);
}

/** Resolves to false when Stop and its cleanup need fewer operations than operationIndex. */
async function crashDuringStop({ platform, capture, store }: TestApp, operationIndex: number) {
    let operationCount = 0;
    let isStopped = false;
    platform.files.beforeOperation = () => {
        if (operationCount++ === operationIndex) platform.terminate();
    };
    void capture.stopRecording().then(() => (isStopped = true));
    await waitUntil(() => operationCount > operationIndex || (isStopped && selectAllFileTombstones(store.getState()).length === 0));
    return operationCount > operationIndex;
}

describe('crash during capture', () => {
    test('recovers every complete frame of a truncated part', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 3000);
        const expectedDurationMs = Math.round(app.platform.recorder.writtenDurationMs - FRAME_DURATION_MS);
        truncateFile(app, app.platform.recorder.partPaths[0], 3);

        const [recording] = await restartAndRecover(app);

        expect(recording).toMatchObject({ recState: 'saved', durationMs: expectedDurationMs });
        expect(await app.platform.decoder.readDurationMs(recording.audioPath!)).toBeCloseTo(expectedDurationMs, -2);
    });

    test('recovers bookmarks that never reached the database', async () => {
        const app = await createCaptureApp();
        failCommits(app);
        const recordingId = await recordAudio(app, 1000);
        app.capture.addBookmark();
        app.platform.clock.advance(1000);

        await restartAndRecover(app);

        expect(getBookmarkOffsets(app, recordingId)).toEqual([1000]);
    });

    test('clamps a bookmark to the audio that reached the file', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 1200);
        app.capture.addBookmark();

        const [recording] = await restartAndRecover(app);

        expect(getBookmarkOffsets(app, recording.id)).toEqual([recording.durationMs]);
    });

    test('stores the crash as an interruption at the end', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);

        const [recording] = await restartAndRecover(app);

        expect(recording.interruptions).toEqual([{ cause: 'crash', offsetMs: recording.durationMs }]);
    });

    test('transcribes the recovered audio', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 3000);

        await restartAndRecover(app);
        await waitUntil(() => app.getRecording(recordingId).transcriptState === 'done');

        expect(await app.transcripts.readSegments(recordingId)).toHaveLength(1);
    });

    test('shows a notice', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);

        await restartAndRecover(app);

        expect(getNoticeMessages(app)).toEqual(['A recording was recovered and is in your library.']);
    });

    test('leaves no recording when no audio was written', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 0);

        expect(await restartAndRecover(app)).toEqual([]);
    });

    test('ignores a truncated manifest line', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 2000);
        app.capture.addBookmark();
        truncateFile(app, `${CAPTURE_DIRECTORY}/${recordingId}/manifest.jsonl`, 10);

        expect(await restartAndRecover(app)).toMatchObject([{ id: recordingId, recState: 'saved' }]);
    });
});

describe('local-only', () => {
    test('survives a crash although it was chosen on a full disk', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);
        app.platform.files.isDiskFull = true;

        await app.capture.setLocalOnly(true);

        expect(await restartAndRecover(app)).toMatchObject([{ isLocalOnly: true }]);
    });

    test.each([
        [true, 0],
        [false, 1],
    ])('set to %s gives a recovered recording %d sync items', async (isLocalOnly, expectedItemCount) => {
        const app = await createCaptureApp();
        const desktop = { id: 'studio', name: 'Studio', publicKey: '', pairedAt: 0, lastSeenAt: 0, host: '127.0.0.1', port: 0 };
        app.store.dispatch(pairedDeviceSaved({ ...desktop, state: 'admitted', isCodeVerified: true }));
        await app.persistence.waitForCommit();
        failCommits(app);
        await recordAudio(app, 2000);

        await app.capture.setLocalOnly(isLocalOnly);
        // Sync opens no connection in the background.
        await restartAndRecover(app, { configure: platform => platform.lifecycle.setForeground(false) });

        expect(app.store.getState().syncItems.ids).toHaveLength(expectedItemCount);
    });

    test('applies when it is chosen while the capture is starting', async () => {
        const app = await createCaptureApp();
        app.platform.files.beforeOperation = ({ path }) => {
            if (path.endsWith('.aac') && !app.store.getState().capture.isLocalOnly) void app.capture.setLocalOnly(true);
        };

        const recordingId = await recordAudio(app, 2000);
        await app.capture.stopRecording();

        expect(app.getRecording(recordingId).isLocalOnly).toBe(true);
    });

    test('stays off after a crash when the user turned it off', async () => {
        const app = await createCaptureApp();
        failCommits(app);
        await app.capture.setLocalOnly(true);
        await recordAudio(app, 2000);

        await app.capture.setLocalOnly(false);

        expect(await restartAndRecover(app)).toMatchObject([{ isLocalOnly: false }]);
    });

    test('does not carry over to the next capture', async () => {
        const app = await createCaptureApp();
        await app.capture.setLocalOnly(true);
        await recordAudio(app, 1000);
        await app.capture.stopRecording();

        expect(app.getRecording(await recordAudio(app, 0)).isLocalOnly).toBe(false);
    });
});

describe('crash during the save', () => {
    test('at any file operation leaves exactly one complete recording', async () => {
        for (let operationIndex = 0, hasCrashed = true; hasCrashed; operationIndex++) {
            const app = await createCaptureApp();
            const recordingId = await recordAudio(app, 1000);
            app.platform.lifecycle.setForeground(false);

            hasCrashed = await crashDuringStop(app, operationIndex);
            const recordings = await restartAndRecover(app);
            await waitForCaptureCleanup(app);

            expect(recordings).toMatchObject([{ id: recordingId, recState: 'saved', durationMs: expect.closeTo(1000, -2) }]);
            expect(await app.platform.files.listFiles(AUDIO_DIRECTORY)).toMatchObject([{ sizeBytes: recordings[0].audioBytes }]);
        }
    });

    test('after the rename does not merge over the finished file', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);
        failCommits(app);
        await app.capture.stopRecording();
        const mergeParts = jest.fn();

        const recordings = await restartAndRecover(app, { configure: platform => (platform.partContainer.mergeParts = mergeParts) });

        expect(recordings).toMatchObject([{ recState: 'saved', interruptions: [] }]);
        expect(mergeParts).not.toHaveBeenCalled();
    });

    test('does not restore a deleted recording whose files were never unlinked', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 2000);
        app.platform.files.beforeOperation = ({ name, path }) => {
            if (name === 'deletePath' && !path.startsWith('temporary')) throw new Error('EIO');
        };
        await app.capture.stopRecording();
        const { audioPath } = app.getRecording(recordingId);
        app.store.dispatch(recordingsRemoved([recordingId]));
        await expect(deleteLibraryFiles(app, [audioPath!])).rejects.toThrow('EIO');

        expect(await restartAndRecover(app)).toEqual([]);
    });
});

describe('adoption', () => {
    test('adds an unknown audio file as local-only', async () => {
        const app = await createCaptureApp();
        const { id, audioPath } = await app.addRecording({ durationMs: 2000 });
        app.store.dispatch(recordingsRemoved([id]));
        await app.persistence.waitForCommit();

        expect(await restartAndRecover(app)).toMatchObject([{ id, audioPath, durationMs: 2000, isLocalOnly: true }]);
    });

    test('adds a part whose manifest is missing as local-only', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);
        await app.platform.files.deletePath(CAPTURE_DIRECTORY);

        expect(await restartAndRecover(app)).toMatchObject([
            { recState: 'saved', durationMs: expect.closeTo(2000, -2), isLocalOnly: true },
        ]);
    });

    test('adds an orphaned part once when the first recovery is not committed', async () => {
        const app = await createCaptureApp();
        await app.platform.files.writeFile('recorder/orphan.aac', createAdtsStream(100));
        await restartAndRecover(app, { configure: platform => (platform.sqlite.writeError = new Error('SQLITE_IOERR')) });

        expect(await restartAndRecover(app)).toHaveLength(1);
    });

    test('keeps a part in an unknown format unchanged', async () => {
        const app = await createCaptureApp();
        await app.platform.files.writeFile('recorder/unknown.aac', new Uint8Array(50_000).fill(7));

        expect(await restartAndRecover(app)).toMatchObject([{ recState: 'saved', audioBytes: 50_000, isLocalOnly: true }]);
    });
});

test('saved and unfinished recordings open after the document directory moves', async () => {
    const app = await createCaptureApp();
    await recordAudio(app, 1000);
    await app.capture.stopRecording();
    await recordAudio(app, 2000);
    app.platform.terminate();
    const dataDirectory = `${createTemporaryDirectory()}/moved`;
    renameSync(app.dataDirectory, dataDirectory);

    const movedApp = await createCaptureApp({ dataDirectory });
    const recordings = await restartAndRecover(movedApp);

    const durationsMs = await Promise.all(recordings.map(({ audioPath }) => movedApp.platform.decoder.readDurationMs(audioPath!)));
    expect(durationsMs).toEqual([expect.closeTo(1000, -2), expect.closeTo(2000, -2)]);
});
