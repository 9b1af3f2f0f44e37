import { omit } from 'es-toolkit';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { createTestApp } from '~/dev/testing/create-test-app';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import {
    createLibraryBackup,
    listRecordings,
    listStoredPaths,
    listTitles,
    readSharedFile,
    restoreArchive,
    terminateDuring,
    unzipSharedFile,
} from '~/dev/testing/transfer-fixtures';
import { RESERVED_BYTES } from '~/utils/free-space';
import { computeCrc32 } from '~/utils/zip/crc32';
import { CENTRAL_HEADER } from '~/utils/zip/zip-records';
import { recordCorrection } from '../corrections/record-correction';
import { FORMAT_VERSION, MANIFEST_NAME, MAX_JSON_BYTES } from './backup-format';

let source;
let archive;
let app;

beforeEach(async () => {
    source = await createTestApp();
    recordCorrection(source, { originalText: 'Jon', replacementText: 'Joan', language: 'en' });
    await source.addRecording({ title: 'First', createdAt: 2, durationMs: 100, segments: ['First text'] });
    await source.addRecording({ title: 'Second', createdAt: 1, durationMs: 200, segments: ['Second text'] });
    archive = await createLibraryBackup(source);
    app = await createTestApp();
});

/** Changes one bit at the last occurrence of text in the archive. */
function corruptArchiveAt(text) {
    const bytes = Buffer.from(readSharedFile(source).bytes);
    bytes[bytes.lastIndexOf(text)] ^= 1;
    return bytes;
}

/** Sets the encryption flag of the manifest, which is the last entry of the central directory. */
function markAsEncrypted() {
    const bytes = Buffer.from(readSharedFile(source).bytes);
    const headerOffset = bytes.lastIndexOf(MANIFEST_NAME) - CENTRAL_HEADER.byteCount;
    bytes.set(CENTRAL_HEADER.encodeFields({ ...CENTRAL_HEADER.decodeFields(bytes, headerOffset), flags: 1 }), headerOffset);
    return bytes;
}

function rewriteManifest(changeManifest) {
    const entries = unzipSharedFile(source);
    const manifest = JSON.parse(strFromU8(entries[MANIFEST_NAME]));
    changeManifest(manifest, entries);
    return zipSync({ ...entries, [MANIFEST_NAME]: strToU8(JSON.stringify(manifest)) });
}

/** Changes the last recording and keeps its checksums valid. */
function rewriteRecording(changes) {
    return rewriteManifest((manifest, entries) => {
        const reference = manifest.recordings.at(-1).details;
        const details = JSON.parse(strFromU8(entries[reference.name]));
        const bytes = strToU8(JSON.stringify({ ...details, recording: { ...details.recording, ...changes } }));
        entries[reference.name] = bytes;
        Object.assign(reference, {
            sizeBytes: bytes.length,
            crc32: computeCrc32(bytes),
            sha256: createHash('sha256').update(bytes).digest('hex'),
        });
    });
}

async function expectEmptyLibrary() {
    expect(app.store.getState()).toMatchObject({ recordings: { ids: [] }, corrections: { ids: [] } });
    expect(await listStoredPaths(app)).toEqual([]);
}

async function expectOnlyCompleteRecordings() {
    const recordings = listRecordings(app);
    for (const { id, title } of recordings) expect(await app.transcripts.readSegments(id)).toMatchObject([{ text: `${title} text` }]);
    expect(await listStoredPaths(app)).toEqual(recordings.map(recording => recording.audioPath).sort());
}

test.each([
    ['a text file', 'foreign', () => 'Minutes of the meeting on Tuesday, January 5'],
    ['an empty file', 'foreign', () => ''],
    ['a ZIP archive without a manifest', 'foreign', () => zipSync({ 'photo.jpg': strToU8('image') })],
    [
        'a newer format version',
        'newer',
        () => rewriteManifest(manifest => Object.assign(manifest, { version: FORMAT_VERSION + 1, recordings: 0 })),
    ],
    ['a manifest above the size limit', 'oversized', () => zipSync({ [MANIFEST_NAME]: new Uint8Array(MAX_JSON_BYTES + 1) }, { level: 0 })],
    ['a password-protected archive', 'encrypted', markAsEncrypted],
    ['a truncated archive', 'damaged', () => readSharedFile(source).bytes.slice(0, -100)],
    ['a changed bit in the last audio file', 'damaged', () => corruptArchiveAt('WAVE')],
    ['a changed bit in a transcript', 'damaged', () => corruptArchiveAt('Second text')],
    ['a changed bit in the manifest', 'damaged', () => corruptArchiveAt('Joan')],
    ['a missing audio file', 'damaged', () => zipSync(omit(unzipSharedFile(source), ['recordings/Second.wav']))],
    ['a recording that is listed twice', 'damaged', () => rewriteManifest(({ recordings }) => recordings.push(recordings[0]))],
    ['a path in an extension', 'damaged', () => rewriteManifest(({ recordings }) => (recordings[1].audio.extension = '/../../x'))],
    ['a path in a recording id', 'damaged', () => rewriteRecording({ id: '../database/keepsaid' })],
    ['a title that is not a string', 'damaged', () => rewriteRecording({ title: null })],
])('refuses %s as %s and changes nothing', async (_description, code, createContent) => {
    expect(await restoreArchive(app, app.createExternalFile('backup.zip', createContent()))).toBe(app.i18n.t(`restoreError.${code}`));
    await expectEmptyLibrary();
});

test('refuses an archive that would not fit before copying it', async () => {
    app.platform.files.freeBytes = RESERVED_BYTES;

    expect(await restoreArchive(app, { ...archive, sizeBytes: 3e9 })).toMatch(/Free up 3\sGB/);
});

test('refuses an archive whose content would not fit before extracting it', async () => {
    app.platform.files.freeBytes = RESERVED_BYTES + 1e9;
    const bytes = rewriteManifest(({ recordings }) => (recordings[0].audio.sizeBytes = 9e9));

    expect(await restoreArchive(app, app.createExternalFile('backup.zip', bytes))).toMatch(/Free up 8\sGB/);
});

test('changes nothing when the disk fills during extraction', async () => {
    const { files } = app.platform;
    files.beforeOperation = ({ name }) => (files.isDiskFull ||= name === 'computeSha256');

    expect(await restoreArchive(app, archive)).toMatch(/Not enough space/);
    await expectEmptyLibrary();
});

test('changes nothing when it is cancelled during extraction', async () => {
    app.platform.files.beforeOperation = ({ name }) => name === 'appendFile' && app.backup.restoreTask.cancelOperation();
    await restoreArchive(app, archive);

    await expectEmptyLibrary();
});

test('reports a failing database, and leaves no audio without a recording at the next launch', async () => {
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
    expect(await restoreArchive(app, archive)).toBe(app.i18n.t('restoreError.interrupted'));
    await app.restart();

    expect(getNoticeMessages(app)).toEqual([app.i18n.t('restoreError.interrupted')]);
    await expectEmptyLibrary();
});

test('can be repeated to completion after termination at any file operation', async () => {
    for (let operationIndex = 0, wasTerminated = true; wasTerminated; operationIndex++) {
        app = await createTestApp();
        wasTerminated = await terminateDuring(app, operationIndex, () => restoreArchive(app, archive));
        await app.restart();
        await expectOnlyCompleteRecordings();

        await restoreArchive(app, archive);
        expect(listTitles(app)).toEqual(['First', 'Second']);
    }
});

test('leaves no partial archive when the disk fills during a backup', async () => {
    const { audioPath } = await app.addRecording();
    const { files } = app.platform;
    files.beforeOperation = ({ name }) => (files.isDiskFull ||= name === 'computeSha256');
    await app.exporter.shareLibraryBackup();

    expect(getNoticeMessages(app)).toEqual([expect.stringMatching(/Not enough space/)]);
    expect(await listStoredPaths(app)).toEqual([audioPath]);
});
