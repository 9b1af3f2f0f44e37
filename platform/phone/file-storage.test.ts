import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import * as fileSystem from '~/dev/testing/fake-expo-file-system';
import { createTemporaryDirectory } from '~/dev/testing/test-cleanup';
import { StorageFullError } from '../file-storage';
import { createDocumentPaths } from './document-paths';
import { createIosExternalFiles } from './external-files';
import { PhoneFileStorage } from './file-storage';

function createStorage(availableDiskSpace = 1e9) {
    const paths = createDocumentPaths(`${pathToFileURL(createTemporaryDirectory())}/`);
    const externalFiles = createIosExternalFiles(fileSystem, paths);
    const flushedContents = [];
    const fileFlush = { flushFile: async absolutePath => void flushedContents.push(await readFile(absolutePath, 'utf8')) };
    const files = new PhoneFileStorage({ ...fileSystem, Paths: { availableDiskSpace }, fileFlush }, paths, externalFiles);
    return { paths, externalFiles, files, flushedContents };
}

function failNextWrite(message) {
    jest.spyOn(fileSystem.File.prototype, 'open').mockImplementationOnce(() => {
        throw new Error(message);
    });
}

test('replaces the content of a file', async () => {
    const { files } = createStorage();
    await files.writeFile('a/b/note.txt', 'a longer text');
    await files.writeFile('a/b/note.txt', 'محمد');
    expect(await files.readText('a/b/note.txt')).toBe('محمد');
});

test('appends before appendFile returns', () => {
    const { files, paths } = createStorage();
    void files.appendFile('capture/manifest', 'first\n');
    void files.appendFile('capture/manifest', 'second\n');
    expect(readFileSync(paths.getAbsolutePath('capture/manifest'), 'utf8')).toBe('first\nsecond\n');
});

test('returns fewer bytes at the end of a file', async () => {
    const { files } = createStorage();
    await files.writeFile('data', Uint8Array.of(1, 2, 3));
    expect(await files.readBytes('data', 1, 10)).toEqual(Uint8Array.of(2, 3));
});

test('lists nested files with decoded relative paths', async () => {
    const { files } = createStorage();
    await files.writeFile('models/50% [1]/é #.bin', 'abc');
    expect(await files.listFiles('models')).toMatchObject([{ path: 'models/50% [1]/é #.bin', sizeBytes: 3 }]);
});

test('lists no files in a missing directory', async () => {
    expect(await createStorage().files.listFiles('audio')).toEqual([]);
});

test('returns no file information for a missing path', async () => {
    expect(await createStorage().files.getFileInfo('missing')).toBeNull();
});

test.each([
    ['file', 'temporary/model/weights', 'models/tiny/weights'],
    ['directory', 'temporary/model', 'models/tiny'],
])('moves a %s to a new parent directory', async (_kind, sourcePath, destinationPath) => {
    const { files } = createStorage();
    await files.writeFile('temporary/model/weights', 'abc');
    await files.movePath(sourcePath, destinationPath);
    expect(await files.listFiles('')).toMatchObject([{ path: 'models/tiny/weights' }]);
});

test.each([
    ['file', 'temporary/model/weights'],
    ['directory', 'temporary'],
])('flushes the content of a %s before moving it', async (_kind, sourcePath) => {
    const { files, flushedContents } = createStorage();
    await files.writeFile('temporary/model/weights', 'abc');
    await files.movePath(sourcePath, 'destination');
    expect(flushedContents).toEqual(['abc']);
});

test('rejects a move to an existing directory', async () => {
    const { files } = createStorage();
    await files.writeFile('source/a', '');
    await files.writeFile('destination/b', '');
    await expect(files.movePath('source', 'destination')).rejects.toThrow('already exists');
});

test('deletes a directory with its contents', async () => {
    const { files } = createStorage();
    await files.writeFile('temporary/a/b', '');
    await files.deletePath('temporary');
    expect(await files.listFiles('')).toEqual([]);
});

test('ignores the deletion of a missing path', async () => {
    await expect(createStorage().files.deletePath('missing')).resolves.toBeUndefined();
});

test.each([
    ['write failed: ENOSPC (No space left on device)', 1e9],
    ['Error Domain=NSCocoaErrorDomain Code=640', 1e9],
    ['Die Datei konnte nicht gesichert werden.', 0],
])('reports a full disk for "%s" with %d free bytes', async (message, availableDiskSpace) => {
    failNextWrite(message);
    await expect(createStorage(availableDiskSpace).files.appendFile('a', 'text')).rejects.toThrow(StorageFullError);
});

test('passes other write errors through', async () => {
    failNextWrite('EACCES');
    await expect(createStorage().files.writeFile('a', 'text')).rejects.toThrow('EACCES');
});

describe('an external file on iOS', () => {
    async function createExternalFile() {
        const { files, externalFiles } = createStorage();
        const absolutePath = join(createTemporaryDirectory(), 'Team meeting.m4a');
        writeFileSync(absolutePath, 'audio');
        return { files, absolutePath, externalFile: await externalFiles.describeFile(pathToFileURL(absolutePath).href) };
    }

    test('has a decoded name and a size', async () => {
        expect((await createExternalFile()).externalFile).toMatchObject({ name: 'Team meeting.m4a', sizeBytes: 5 });
    });

    test('is copied into a new directory', async () => {
        const { files, externalFile } = await createExternalFile();
        await files.copyExternalFile(externalFile, 'temporary/import');
        expect(await files.readText('temporary/import')).toBe('audio');
    });

    test('is deleted on release', async () => {
        const { files, externalFile, absolutePath } = await createExternalFile();
        await files.releaseExternalFile(externalFile);
        expect(existsSync(absolutePath)).toBe(false);
    });
});
