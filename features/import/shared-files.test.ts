import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createTestApp } from '~/dev/testing/create-test-app';
import {
    createWavFile,
    listRecordings,
    listRejections,
    listStoredPaths,
    listTitles,
    terminateDuring,
} from '~/dev/testing/transfer-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';

function returnToForeground({ platform: { lifecycle } }) {
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
}

/** Each share replaces the list, as on a phone. */
function shareFiles(app, ...files) {
    app.platform.shareTarget.sharedFiles = files;
    returnToForeground(app);
}

function waitUntilCleared(app) {
    const { shareTarget } = app.platform;
    return new Promise(resolve => (shareTarget.sharedFiles.length === 0 ? resolve() : shareTarget.clearedFiles.subscribe(resolve)));
}

function waitForRejection(app) {
    return waitUntil(() => app.store.getState().imports.pendingItems.length === 0 && app.store.getState().imports.rejections[0]);
}

test('imports the files whose share launched the app', async () => {
    const app = await createTestApp();
    await app.restart({ configure: platform => (platform.shareTarget.sharedFiles = [createWavFile(app, 'message.wav')]) });
    await waitUntilCleared(app);

    expect(listTitles(app)).toEqual(['message']);
});

test('imports shared files on every return to the foreground', async () => {
    const app = await createTestApp();
    shareFiles(app, createWavFile(app, 'first.wav', 1000));
    await waitUntilCleared(app);
    shareFiles(app, createWavFile(app, 'second.wav', 2000));
    await waitUntilCleared(app);

    expect(listTitles(app)).toEqual(['first', 'second']);
});

test('imports a file once when the app returns to the foreground during its import', async () => {
    const app = await createTestApp();
    shareFiles(app, createWavFile(app, 'message.wav'));
    returnToForeground(app);
    await waitUntilCleared(app);

    expect(listTitles(app)).toEqual(['message']);
    expect(listRejections(app)).toEqual([]);
});

test('imports a share that replaces the list during an import', async () => {
    const app = await createTestApp();
    const secondFile = createWavFile(app, 'second.wav', 2000);
    app.platform.files.beforeOperation = ({ name }) => {
        if (name === 'copyExternalFile') app.platform.shareTarget.sharedFiles = [secondFile];
    };
    shareFiles(app, createWavFile(app, 'first.wav', 1000));
    await waitUntilCleared(app);

    expect(listTitles(app)).toEqual(['first', 'second']);
});

test('clears the list after a rejection that no retry can fix', async () => {
    const app = await createTestApp();
    shareFiles(app, app.createExternalFile('notes.txt', 'Minutes'));
    await waitUntilCleared(app);

    expect(listRejections(app)).toEqual([{ name: 'notes.txt', cause: 'unsupported' }]);
});

test.each([
    ['a full disk', (platform, isFailing) => (platform.files.isDiskFull = isFailing)],
    ['a failed database write', (platform, isFailing) => (platform.sqlite.writeError = isFailing ? new Error('SQLITE_IOERR') : null)],
])('keeps a shared file for a retry after %s', async (_description, setFailing) => {
    const app = await createTestApp();
    setFailing(app.platform, true);
    shareFiles(app, createWavFile(app, 'message.wav'));
    const rejection = await waitForRejection(app);
    setFailing(app.platform, false);
    await app.importer.retryImport(rejection);

    expect(listTitles(app)).toEqual(['message']);
    expect(listRejections(app)).toEqual([]);
});

test('keeps a failed shared file when a later share succeeds', async () => {
    const app = await createTestApp();
    const largeFile = { ...createWavFile(app, 'large.wav'), sizeBytes: 1e9 };
    app.platform.files.freeBytes = 5e8;
    shareFiles(app, largeFile);
    await waitForRejection(app);
    const clearSharedFiles = jest.spyOn(app.platform.shareTarget, 'clearSharedFiles');
    shareFiles(app, createWavFile(app, 'small.wav'));
    await waitUntil(() => listRecordings(app)[0]?.transcriptState === 'done');

    expect(clearSharedFiles).not.toHaveBeenCalled();
});

test('deletes a failed shared file when its rejection is dismissed', async () => {
    const app = await createTestApp();
    const file = createWavFile(app, 'message.wav');
    app.platform.files.isDiskFull = true;
    shareFiles(app, file);
    await app.importer.dismissRejections([await waitForRejection(app)]);

    expect(existsSync(fileURLToPath(file.uri))).toBe(false);
});

test('has exactly one recording of a shared file after termination at any file operation', async () => {
    for (let operationIndex = 0, wasTerminated = true; wasTerminated; operationIndex++) {
        const app = await createTestApp();
        wasTerminated = await terminateDuring(app, operationIndex, () => {
            shareFiles(app, createWavFile(app, 'message.wav'));
            return waitUntilCleared(app);
        });
        const { sharedFiles } = app.platform.shareTarget;
        await app.restart({ configure: platform => (platform.shareTarget.sharedFiles = sharedFiles) });
        await waitUntilCleared(app);

        expect(listRecordings(app)).toHaveLength(1);
        expect(await listStoredPaths(app)).toEqual([listRecordings(app)[0].audioPath]);
    }
});
