import { mapKeys, omit } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { addAnnotatedRecording } from '~/dev/testing/annotated-recording';
import { createTestApp } from '~/dev/testing/create-test-app';
import { createPairedApp, listItems } from '~/dev/testing/sync-fixture';
import {
    createLibraryBackup,
    listRecordings,
    listStoredPaths,
    listTitles,
    restoreArchive,
    unzipSharedFile,
} from '~/dev/testing/transfer-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { collectionSaved, selectAllCollections } from '~/store/collections-slice';
import { selectAllCorrections } from '~/store/corrections-slice';
import { recordingUpdated } from '~/store/recordings-slice';
import { recordCorrection } from '../corrections/record-correction';

let source;
let target;
let ferry;

beforeEach(async () => {
    source = await createTestApp();
    target = await createTestApp();
    source.store.dispatch(collectionSaved({ id: 'interviews', name: 'Interviews', createdAt: 1 }));
    recordCorrection(source, { originalText: 'Jon', replacementText: 'Joan', language: 'en' });
    ferry = await addAnnotatedRecording(source, {
        collectionId: 'interviews',
        isFavorite: true,
        isLocalOnly: true,
        interruptions: [{ offsetMs: 4000, cause: 'call' }],
    });
});

async function transferLibrary() {
    return restoreArchive(target, await createLibraryBackup(source));
}

describe('a restore on an empty install', () => {
    beforeEach(async () => {
        await transferLibrary();
        await target.restart();
    });

    test('gives an identical audio hash', async () => {
        const restoredSha256 = await target.platform.files.computeSha256(target.getRecording(ferry.id).audioPath);

        expect(restoredSha256).toBe(await source.platform.files.computeSha256(ferry.audioPath));
    });

    test('gives identical segments', async () => {
        expect(await target.transcripts.readSegments(ferry.id)).toEqual(await source.transcripts.readSegments(ferry.id));
    });

    test('gives an identical recording, with its note', () => {
        expect(target.getRecording(ferry.id)).toMatchObject(omit(ferry, ['revision', 'audioSha256']));
    });

    test.each(['bookmarks', 'corrections', 'collections', 'desktopResults'])('gives identical %s', tableName => {
        expect(target.store.getState()[tableName]).toEqual(source.store.getState()[tableName]);
    });
});

describe('a backup', () => {
    test('omits Recently deleted', async () => {
        await source.addRecording({ title: 'Deleted', deletedAt: Date.now() });
        await transferLibrary();

        expect(listTitles(target)).toEqual(['Ferry interview']);
    });

    test('keeps the transcript of a recording whose audio is on a desktop', async () => {
        const { id } = await source.addRecording({ localAudioRemoved: true, syncState: 'synced', segments: ['Still here'] });
        await transferLibrary();

        expect(target.getRecording(id)).toMatchObject({
            audioPath: null,
            localAudioRemoved: true,
            syncState: 'synced',
            previewText: 'Still here',
        });
    });

    test('keeps the transcript of a recording whose audio file is missing', async () => {
        await source.platform.files.deletePath(ferry.audioPath);
        await transferLibrary();

        expect(target.getRecording(ferry.id)).toMatchObject({ audioPath: null, previewText: 'Joan speaking' });
    });

    test('is accepted after it was compressed again under other names', async () => {
        await createLibraryBackup(source);
        const entries = mapKeys(unzipSharedFile(source), (_bytes, name) => `My backup/${name.replace('Ferry', 'F╟rry')}`);
        const bytes = zipSync({ ...entries, '__MACOSX/My backup/._keepsaid-backup.json': strToU8('resource fork') });

        expect(await restoreArchive(target, target.createExternalFile('Archive.zip', bytes))).toBe('Recordings restored: 1');
    });
});

describe('a restore into an existing library', () => {
    test('adds nothing the second time', async () => {
        await transferLibrary();
        const { recordings, bookmarks, corrections, collections } = target.store.getState();

        expect(await transferLibrary()).toBe(target.i18n.t('backup.nothingNew'));
        expect(target.store.getState()).toMatchObject({ recordings, bookmarks, corrections, collections });
        expect(await listStoredPaths(target)).toEqual([ferry.audioPath]);
    });

    test('keeps edits that are newer than the backup', async () => {
        const archive = await createLibraryBackup(source);
        source.store.dispatch(recordingUpdated({ id: ferry.id, changes: { note: 'Newer note' } }));
        await restoreArchive(source, archive);

        expect(source.getRecording(ferry.id).note).toBe('Newer note');
    });

    test('replaces a missing audio file', async () => {
        const archive = await createLibraryBackup(source);
        await source.platform.files.deletePath(ferry.audioPath);
        await restoreArchive(source, archive);

        expect(await source.platform.files.getFileInfo(ferry.audioPath)).toMatchObject({ sizeBytes: ferry.audioBytes });
    });

    test('brings a recording back from Recently deleted', async () => {
        const archive = await createLibraryBackup(source);
        source.deletion.moveToRecentlyDeleted([ferry.id]);
        await restoreArchive(source, archive);

        expect(listRecordings(source)).toMatchObject([{ id: ferry.id, deletedAt: null }]);
    });

    test.each([
        ['skips an unedited recording', '', false],
        ['adds an annotated recording', 'My note', true],
    ])('%s whose audio the library has under another id', async (_description, note, isExpected) => {
        await source.addRecording({ title: 'Archived copy', durationMs: 500, note });
        await target.addRecording({ title: 'Local copy', durationMs: 500 });
        await transferLibrary();

        expect(listTitles(target).includes('Archived copy')).toBe(isExpected);
    });

    test('uses an existing collection of the same name', async () => {
        target.store.dispatch(collectionSaved({ id: 'local', name: 'interviews', createdAt: 2 }));
        await transferLibrary();

        expect(selectAllCollections(target.store.getState())).toHaveLength(1);
        expect(target.getRecording(ferry.id).collectionId).toBe('local');
    });

    test('does not add the opposite of an existing correction', async () => {
        recordCorrection(target, { originalText: 'Joan', replacementText: 'Jon', language: 'en' });
        await transferLibrary();

        expect(selectAllCorrections(target.store.getState())).toMatchObject([{ originalText: 'Joan' }]);
    });

    test('keeps its audio when an earlier deletion of the recording finishes later', async () => {
        const archive = await createLibraryBackup(source);
        jest.spyOn(source.platform.files, 'deletePath').mockRejectedValueOnce(new Error('EBUSY'));
        await source.deletion.deletePermanently([ferry.id]);
        await restoreArchive(source, archive);
        await source.restart();
        await waitUntil(() => source.store.getState().fileTombstones.ids.length === 0);

        expect(await listStoredPaths(source)).toEqual([source.getRecording(ferry.id).audioPath]);
    });
});

test('continues a transcription that was unfinished at the time of the backup', async () => {
    source.platform.lifecycle.setForeground(false);
    const { id } = await source.addRecording({ transcriptState: 'queued', durationMs: 10_000, segments: ['First line'] });
    await transferLibrary();
    await waitUntil(() => target.getRecording(id).transcriptState === 'done');

    expect(await target.transcripts.readSegments(id)).toMatchObject([{ text: 'First line' }]);
});

test('restores a complete transcript as done when its retranscription had failed', async () => {
    await source.transcription.retranscribe(ferry.id, { language: 'sw', engine: 'system', modelId: null });
    await waitUntil(() => source.getRecording(ferry.id).transcriptState === 'failed');
    await transferLibrary();

    expect(target.getRecording(ferry.id)).toMatchObject({ transcriptState: 'done', transcriptProgress: 100 });
});

test('queues no restored recording for a paired desktop', async () => {
    const { app } = await createPairedApp();
    await source.addRecording({ createdAt: app.platform.clock.getEpochMs() + 1000 });

    expect(await restoreArchive(app, await createLibraryBackup(source))).toBe('Recordings restored: 2');
    expect(listItems(app)).toEqual([]);
});
