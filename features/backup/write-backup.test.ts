import { strFromU8 } from 'fflate';
import { addAnnotatedRecording } from '~/dev/testing/annotated-recording';
import { createTestApp } from '~/dev/testing/create-test-app';
import { createLibraryBackup, readSharedFile, unzipSharedFile } from '~/dev/testing/transfer-fixtures';
import { collectionSaved } from '~/store/collections-slice';
import { recordCorrection } from '../corrections/record-correction';

let app;
let ferry;

beforeEach(async () => {
    app = await createTestApp();
    app.store.dispatch(collectionSaved({ id: 'interviews', name: 'Interviews', createdAt: 1 }));
    recordCorrection(app, { originalText: 'Jon', replacementText: 'Joan', language: 'en' });
    ferry = await addAnnotatedRecording(app, { collectionId: 'interviews' });
});

test('writes ordinary files named after the titles', async () => {
    await createLibraryBackup(app);
    const entries = unzipSharedFile(app);

    expect(Object.keys(entries)).toEqual([
        'recordings/Ferry interview.txt',
        'recordings/Ferry interview.json',
        'recordings/Ferry interview.wav',
        'keepsaid-backup.json',
    ]);
    expect(strFromU8(entries['recordings/Ferry interview.txt'])).toContain('[00:00] Ana: Joan speaking');
});

test('writes nothing about the rest of the library for a selection', async () => {
    const memo = await app.addRecording({ title: 'Memo' });
    await app.exporter.shareSelectionBackup([memo.id]);

    expect(readSharedFile(app).text).toContain('Memo');
    expect(readSharedFile(app).text).not.toMatch(/Ferry|Interviews|Joan/);
});

test('omits a recording that is permanently deleted while the backup is written', async () => {
    const backup = createLibraryBackup(app);
    await app.deletion.deletePermanently([ferry.id]);
    await backup;

    expect(readSharedFile(app).text).not.toContain(ferry.title);
});
