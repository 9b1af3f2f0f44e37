import { noop, range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { truncateSync } from 'node:fs';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { listZipEntries, ZipLimitError } from './zip-directory';
import { readZipEntry } from './zip-reader';
import { ZipFormatError } from './zip-records';
import { ZipWriter } from './zip-writer';

const ARCHIVE_PATH = 'archive.zip';
/** Spans several blocks, stored or deflated. */
const LONG_TEXT = range(200_000).join(' ');

let files;

beforeEach(() => {
    ({ files } = createTestPlatform());
});

async function openArchive(bytes?) {
    if (bytes) await files.writeFile(ARCHIVE_PATH, bytes);
    const source = { files, ...(await files.getFileInfo(ARCHIVE_PATH)) };
    return { source, entries: await listZipEntries(source) };
}

async function readLastEntry({ source, entries }) {
    return strFromU8(await readZipEntry(source, entries.at(-1), Infinity));
}

test('writes names and content that another implementation reads', async () => {
    await files.writeFile('input', LONG_TEXT);
    const zip = new ZipWriter(files, ARCHIVE_PATH, Date.now());
    await zip.addFile('مقابلة/北京 🎙.txt', await files.getFileInfo('input'), noop);
    await zip.finishArchive();

    expect(strFromU8(unzipSync(await files.readBytes(ARCHIVE_PATH, 0, Infinity))['مقابلة/北京 🎙.txt'])).toBe(LONG_TEXT);
});

test('computes the same CRC-32 across blocks as another implementation', async () => {
    await files.writeFile('input', LONG_TEXT);
    const { crc32 } = await new ZipWriter(files, 'output.zip', 0).addFile('text', await files.getFileInfo('input'), noop);

    expect((await openArchive(zipSync({ text: strToU8(LONG_TEXT) }, { level: 0 }))).entries).toMatchObject([{ crc32 }]);
});

test('writes and reads 66,000 entries', async () => {
    const writes = [];
    const zip = new ZipWriter({ appendFile: async (_path, bytes) => void writes.push(bytes) }, ARCHIVE_PATH, 0);
    for (const index of range(66_000)) await zip.addBytes(`${index}.txt`, Buffer.from(String(index)));
    await zip.finishArchive();
    const bytes = Buffer.concat(writes);

    expect(Object.keys(unzipSync(bytes))).toHaveLength(66_000);
    expect(await readLastEntry(await openArchive(bytes))).toBe('65999');
});

test('writes and reads an entry beyond 4 GiB', async () => {
    // A sparse prefix stands in for earlier entries.
    await files.writeFile(ARCHIVE_PATH, '');
    truncateSync(files.getAbsolutePath(ARCHIVE_PATH), 5e9);
    const zip = Object.assign(new ZipWriter(files, ARCHIVE_PATH, 0), { offset: 5e9 });
    await zip.addBytes('last.txt', strToU8('Beyond 4 GiB'));
    await zip.finishArchive();

    expect(await readLastEntry(await openArchive())).toBe('Beyond 4 GiB');
});

test('reads a deflated entry', async () => {
    expect(await readLastEntry(await openArchive(zipSync({ text: strToU8(LONG_TEXT) }, { level: 1 })))).toBe(LONG_TEXT);
});

test('stops inflating an entry that exceeds its declared size', async () => {
    const { source, entries } = await openArchive(zipSync({ zeros: new Uint8Array(100_000) }));

    await expect(readZipEntry(source, { ...entries[0], sizeBytes: 10 }, Infinity)).rejects.toThrow(ZipFormatError);
});

test('refuses to read an entry above maxBytes into memory', async () => {
    const { source, entries } = await openArchive(zipSync({ zeros: new Uint8Array(11) }));

    await expect(readZipEntry(source, entries[0], 10)).rejects.toThrow(ZipLimitError);
});

test.each([0, 10, -1])('rejects an archive that is truncated at index %i', async endIndex => {
    await expect(openArchive(zipSync({ text: strToU8('Hello') }).slice(0, endIndex))).rejects.toThrow(ZipFormatError);
});
