import { noop } from 'es-toolkit';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import {
    createCaptureApp,
    getBookmarkOffsets,
    getCaptureState,
    listCaptureFiles,
    recordAudio,
    restartAndRecover,
    waitForStatus,
} from '~/dev/testing/capture-fixtures';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { waitUntil } from '~/dev/testing/wait-until';
import { StorageFullError } from '~/platform/file-storage';
import { deleteTombstonedFiles } from '../library/file-deletion';

async function stopOnFullDisk() {
    const app = await createCaptureApp();
    const recordingId = await recordAudio(app, 2000);
    app.platform.files.isDiskFull = true;
    await app.capture.stopRecording();
    return { app, recordingId };
}

describe('full disk during capture', () => {
    test('fails the capture and names the cause', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 2000);

        app.platform.files.isDiskFull = true;
        app.platform.clock.advance(500);
        await waitForStatus(app, 'failed');

        expect(getCaptureState(app)).toMatchObject({ recordingId, problem: 'storage-full' });
    });

    test('keeps the audio that was written before', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);

        app.platform.files.isDiskFull = true;
        app.platform.clock.advance(500);
        await waitForStatus(app, 'failed');

        expect(await restartAndRecover(app)).toMatchObject([{ recState: 'saved', durationMs: expect.closeTo(2000, -2) }]);
    });

    test('keeps a bookmark whose manifest write failed', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 1000);

        app.platform.files.isDiskFull = true;
        app.capture.addBookmark();
        app.platform.files.isDiskFull = false;
        app.platform.clock.advance(1000);
        await app.capture.stopRecording();

        expect(getBookmarkOffsets(app, recordingId)).toEqual([1000]);
    });
});

describe('full disk during the merge', () => {
    test('lists the capture as unsaved', async () => {
        const { app, recordingId } = await stopOnFullDisk();

        expect(getCaptureState(app)).toMatchObject({ status: 'idle', unsavedCaptures: { [recordingId]: { status: 'storage-full' } } });
    });

    test('deletes the incomplete output', async () => {
        const app = await createCaptureApp();
        await recordAudio(app, 2000);
        app.platform.files.beforeOperation = ({ name }) => {
            if (name === 'appendFile') throw new StorageFullError('ENOSPC');
        };

        await app.capture.stopRecording();

        expect(await app.platform.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
    });

    test('saves all audio on Retry', async () => {
        const { app, recordingId } = await stopOnFullDisk();

        app.platform.files.isDiskFull = false;
        await app.capture.retryUnsavedCaptures();

        expect(app.getRecording(recordingId)).toMatchObject({ recState: 'saved', durationMs: expect.closeTo(2000, -2) });
    });

    test('retries when the app returns to the foreground', async () => {
        const { app, recordingId } = await stopOnFullDisk();

        app.platform.lifecycle.setForeground(false);
        app.platform.files.isDiskFull = false;
        app.platform.lifecycle.setForeground(true);
        await waitUntil(() => app.getRecording(recordingId).recState === 'saved');

        expect(getCaptureState(app).unsavedCaptures).toEqual({});
    });

    test('does not block the next start-up', async () => {
        const { app, recordingId } = await stopOnFullDisk();

        await restartAndRecover(app, { configure: platform => (platform.files.isDiskFull = true) });

        expect(app.store.getState().app.startupState).toBe('ready');
        expect(getCaptureState(app).unsavedCaptures[recordingId].status).toBe('storage-full');
    });

    test('is reported at the next start-up', async () => {
        const { app } = await stopOnFullDisk();

        await app.restart({ configure: platform => (platform.files.isDiskFull = true) });

        expect(await waitUntil(() => getNoticeMessages(app)[0])).toBe(app.i18n.t('captureProblem.unsavedNotice'));
    });

    test('does not block another capture', async () => {
        const { app } = await stopOnFullDisk();
        app.platform.files.isDiskFull = false;

        const recordingId = await recordAudio(app, 1000);

        expect(await app.capture.stopRecording()).toBe(recordingId);
    });
});

describe('full disk between the merge and its commit', () => {
    async function stopAndFailCommit() {
        const app = await createCaptureApp();
        const { files } = app.platform;
        const recordingId = await recordAudio(app, 2000);
        app.capture.addBookmark();
        app.platform.clock.advance(1000);
        files.beforeOperation = ({ name }) => (files.isDiskFull ||= name === 'movePath');
        await app.capture.stopRecording();
        await deleteTombstonedFiles(app).catch(noop);
        return { app, recordingId };
    }

    test('keeps the parts', async () => {
        const { app } = await stopAndFailCommit();

        expect(await listCaptureFiles(app)).toContain(app.platform.recorder.partPaths[0]);
    });

    test('loses nothing at the next launch', async () => {
        const { app, recordingId } = await stopAndFailCommit();
        const { title, durationMs } = app.getRecording(recordingId);

        expect(await restartAndRecover(app)).toMatchObject([{ id: recordingId, title, durationMs, isLocalOnly: false }]);
        expect(getBookmarkOffsets(app, recordingId)).toEqual([2000]);
    });
});

describe('failing database write', () => {
    async function stopWithFailingDatabase() {
        const app = await createCaptureApp();
        app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
        const recordingId = await recordAudio(app, 2000);
        await app.capture.stopRecording();
        await expect(app.persistence.waitForCommit()).rejects.toThrow();
        return { app, recordingId };
    }

    test('is reported without affecting the capture', async () => {
        const { app, recordingId } = await stopWithFailingDatabase();

        expect(app.store.getState().app.hasCommitFailed).toBe(true);
        expect(app.getRecording(recordingId).durationMs).toBeCloseTo(2000, -2);
    });

    test('keeps the parts', async () => {
        const { app } = await stopWithFailingDatabase();

        expect(await listCaptureFiles(app)).toContain(app.platform.recorder.partPaths[0]);
    });

    test('loses nothing at the next launch', async () => {
        const { app, recordingId } = await stopWithFailingDatabase();
        const { title, createdAt, durationMs, audioPath } = app.getRecording(recordingId);

        expect(await restartAndRecover(app)).toMatchObject([{ id: recordingId, title, createdAt, durationMs, audioPath }]);
    });
});
