import { join } from 'node:path';
import { createTemporaryDirectory } from '~/dev/testing/test-cleanup';
import { StorageFullError } from '~/platform/file-storage';
import { NodeFileStorage } from './node-file-storage';

function createFiles() {
    return new NodeFileStorage(join(createTemporaryDirectory(), 'root'));
}

test('rejects a path outside rootDirectory', async () => {
    await expect(createFiles().writeFile('../root-sibling/file.txt', 'text')).rejects.toThrow('outside rootDirectory');
});

test('lists files recursively with paths relative to rootDirectory', async () => {
    const files = createFiles();
    await files.writeFile('models/tiny/tokens.txt', 'abc');

    expect(await files.listFiles('models')).toMatchObject([{ path: 'models/tiny/tokens.txt', sizeBytes: 3 }]);
});

test('rejects a move onto an existing file', async () => {
    const files = createFiles();
    await files.writeFile('first.txt', 'first');
    await files.writeFile('second.txt', 'second');

    await expect(files.movePath('first.txt', 'second.txt')).rejects.toThrow('already exists');
});

test('rejects a write while the disk is full', async () => {
    const files = createFiles();
    files.isDiskFull = true;

    await expect(files.appendFile('file.txt', 'text')).rejects.toBeInstanceOf(StorageFullError);
});
