import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { selectAllRecordings } from '~/store/recordings-slice';
import { createCaptureApp, getBookmarkOffsets, recordAudio, restartAndRecover } from '../testing/capture-fixtures';
import { createTestApp } from '../testing/create-test-app';
import { createModelDownloadFixture } from '../testing/model-download-fixture';
import { createLibraryBackup, listStoredPaths, listTitles, restoreArchive } from '../testing/transfer-fixtures';
import { waitUntil } from '../testing/wait-until';
import { endStorageFault, startStorageFault, STORAGE_FAULTS } from './storage-faults';

// The tests of merging, import, transcription and sync under both faults are beside those features.
describe.each(STORAGE_FAULTS)('%s', fault => {
    test('during a recording loses no earlier audio or bookmark in a crash', async () => {
        const app = await createCaptureApp();
        const recordingId = await recordAudio(app, 1000);
        app.capture.addBookmark();
        app.platform.clock.advance(1000);

        startStorageFault(app, fault);
        await waitUntil(() => app.store.getState().app.hasCommitFailed);

        expect(await restartAndRecover(app)).toMatchObject([{ recState: 'saved', durationMs: expect.closeTo(2000, -2) }]);
        expect(getBookmarkOffsets(app, recordingId)).toEqual([1000]);
    });

    test('during a download keeps the received bytes for the retry', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();
        await fixture.app.restart({ configure: platform => platform.network.setConnectionType('none') });
        await fixture.waitUntilIdle();
        const receivedBytes = await fixture.getArchiveSize();

        startStorageFault(fixture.app, fault);
        fixture.app.platform.network.setConnectionType('wifi');
        await fixture.waitForResult();
        await endStorageFault(fixture.app);

        expect(await fixture.downloadModel()).toMatchObject({ state: 'ready' });
        expect(fixture.listRequestedOffsets()).toEqual([0, receivedBytes]);
    });

    test('during a restore leaves the library complete after a second restore', async () => {
        const sourceApp = await createTestApp();
        await sourceApp.addRecording({ title: 'Restored', durationMs: 2000 });
        const archive = await createLibraryBackup(sourceApp);
        const app = await createTestApp();
        await app.addRecording({ title: 'Existing' });

        startStorageFault(app, fault);
        await restoreArchive(app, archive);
        await endStorageFault(app);
        await restoreArchive(app, archive);
        await app.restart();

        expect(listTitles(app)).toEqual(['Existing', 'Restored']);
        expect(await listStoredPaths(app)).toHaveLength(2);
    });

    describe('during a permanent deletion', () => {
        async function deleteWithFault() {
            const app = await createTestApp();
            const keptRecording = await app.addRecording({ segments: ['Kept'] });
            const deletedRecording = await app.addRecording({ segments: ['Deleted'] });
            startStorageFault(app, fault);
            await app.deletion.deletePermanently([deletedRecording.id]);
            return { app, keptRecording };
        }

        test('shows a notice', async () => {
            const { app } = await deleteWithFault();

            expect(getNoticeMessages(app)).toEqual([app.i18n.t('deleted.eraseFailed')]);
        });

        test('removes only that recording once the fault has ended', async () => {
            const { app, keptRecording } = await deleteWithFault();

            await endStorageFault(app);
            await app.restart();
            await waitUntil(() => !app.store.getState().settings.hasUnerasedText);

            expect(selectAllRecordings(app.store.getState())).toEqual([keptRecording]);
            expect(await listStoredPaths(app)).toEqual([keptRecording.audioPath]);
        });
    });
});
