import { readFileSync } from 'node:fs';
import { AUDIO_DIRECTORY, DATABASE_DIRECTORY } from '~/data/paths';
import { createTestApp, type TestApp } from '~/dev/testing/create-test-app';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectAllRecordings, selectDeletedRecordings, selectLibraryRecordings } from '~/store/recordings-slice';

const DAY_MS = 24 * 3_600_000;
/** The index stores trigrams without the prefix that they share with the previous one, so the tests look for two characters. */
const SECRET_WORD = 'жщюяф';

async function hasSecretOnDisk(app: TestApp) {
    const { files } = app.platform;
    const databaseFiles = await files.listFiles(DATABASE_DIRECTORY);
    return databaseFiles.some(({ path }) => readFileSync(files.getAbsolutePath(path)).includes('юя'));
}

async function createAppWithDeletedRecording() {
    const app = await createTestApp();
    const recording = await app.addRecording({
        title: SECRET_WORD,
        note: SECRET_WORD,
        segments: ['Opening', `The source is ${SECRET_WORD}`],
        bookmarks: [{ offsetMs: 0, comment: SECRET_WORD }],
    });
    app.deletion.moveToRecentlyDeleted([recording.id]);
    await app.persistence.waitForCommit();
    return { app, recording };
}

describe('Recently deleted', () => {
    test('takes a recording out of the library', async () => {
        const { app } = await createAppWithDeletedRecording();
        expect(selectLibraryRecordings(app.store.getState())).toEqual([]);
    });

    test('restores a recording unchanged after 29 days', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        app.platform.clock.setEpochMs(app.platform.clock.getEpochMs() + 29 * DAY_MS);
        await app.restart();
        app.deletion.restoreRecordings([recording.id]);
        expect(selectLibraryRecordings(app.store.getState())).toEqual([recording]);
    });

    test('purges a recording at the first launch after 30 days', async () => {
        const { app } = await createAppWithDeletedRecording();
        app.platform.clock.setEpochMs(app.platform.clock.getEpochMs() + 30 * DAY_MS);
        await app.restart();
        expect(selectDeletedRecordings(app.store.getState())).toEqual([]);
    });

    test('purges a recording on a return to the foreground after 30 days', async () => {
        const { app } = await createAppWithDeletedRecording();
        app.platform.lifecycle.setForeground(false);
        app.platform.clock.advance(30 * DAY_MS);
        app.platform.lifecycle.setForeground(true);
        expect(selectDeletedRecordings(app.store.getState())).toEqual([]);
    });
});

describe('permanent deletion', () => {
    test('unlinks the audio file', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        await app.deletion.deletePermanently([recording.id]);
        expect(await app.platform.files.listFiles(AUDIO_DIRECTORY)).toEqual([]);
    });

    test('erases the text from the database file, its log and the search index', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        expect(await hasSecretOnDisk(app)).toBe(true);
        await app.deletion.deletePermanently([recording.id]);
        expect(await hasSecretOnDisk(app)).toBe(false);
    });

    test('keeps the transcripts of other recordings', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        const otherRecording = await app.addRecording({ segments: ['Kept'] });
        await app.deletion.deletePermanently([recording.id]);
        expect(await app.transcripts.readSegments(otherRecording.id)).toMatchObject([{ text: 'Kept' }]);
    });

    test('finishes at the next launch when the file was not unlinked', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        app.platform.files.beforeOperation = () => {
            throw new Error('EIO');
        };
        await app.deletion.deletePermanently([recording.id]);
        await app.restart();
        await waitUntil(() => !app.store.getState().settings.hasUnerasedText);
        expect(selectAllRecordings(app.store.getState())).toEqual([]);
        expect(await app.platform.files.listFiles(AUDIO_DIRECTORY)).toEqual([]);
        expect(await hasSecretOnDisk(app)).toBe(false);
    });

    test('keeps the audio and shows a notice when the transaction fails', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
        await app.deletion.deletePermanently([recording.id]);
        expect(await app.platform.files.listFiles(AUDIO_DIRECTORY)).toHaveLength(1);
        expect(app.notices.pendingNotices.getValue()).toEqual([{ message: app.i18n.t('deleted.eraseFailed') }]);
    });

    test('frees space on a full disk', async () => {
        const { app, recording } = await createAppWithDeletedRecording();
        app.platform.files.isDiskFull = true;
        await app.deletion.deletePermanently([recording.id]);
        expect(await app.platform.files.listFiles(AUDIO_DIRECTORY)).toEqual([]);
    });
});
