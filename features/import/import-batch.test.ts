import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createTestApp } from '~/dev/testing/create-test-app';
import { createWavFile, importFiles, listRejections, listStoredPaths, listTitles } from '~/dev/testing/transfer-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { COMMIT_INTERVAL_MS } from '~/store/persistence';
import { settingsChanged } from '~/store/settings-slice';

let app;
let batch;

beforeEach(async () => {
    app = await createTestApp({ settings: { transcriptLanguage: 'de' } });
    batch = [createWavFile(app, 'a.wav', 100), createWavFile(app, 'b.wav', 200), createWavFile(app, 'c.wav', 300)];
});

/** The copy of file ends when callback has finished. */
function runDuringCopy(file, callback) {
    const { files } = app.platform;
    const copyExternalFile = files.copyExternalFile.bind(files);
    files.copyExternalFile = async (copiedFile, path) => {
        await copyExternalFile(copiedFile, path);
        if (copiedFile.uri === file.uri) await callback();
    };
}

test('adds a whole batch without waiting for a commit between files', async () => {
    await app.restart({ commitIntervalMs: COMMIT_INTERVAL_MS, configure: platform => platform.clock.freeze() });
    void importFiles(app, ...batch);
    await waitUntil(() => listTitles(app).length === 3);

    expect(listTitles(app)).toEqual(['a', 'b', 'c']);
});

test('gives every file the language that was selected when the batch was picked', async () => {
    runDuringCopy(batch[1], () => app.store.dispatch(settingsChanged({ transcriptLanguage: 'en' })));

    expect((await importFiles(app, ...batch)).map(recording => recording.language)).toEqual(['de', 'de', 'de']);
});

test('keeps the screen awake until the batch ends', async () => {
    const { systemUi } = app.platform;
    let wasAwake;
    runDuringCopy(batch[0], () => (wasAwake = systemUi.isScreenKeptAwake));
    await importFiles(app, batch[0]);
    await waitUntil(() => !systemUi.isScreenKeptAwake);

    expect(wasAwake).toBe(true);
});

describe('cancelImports', () => {
    function cancelDuringSecondCopy() {
        runDuringCopy(batch[1], () => app.importer.cancelImports());
        return importFiles(app, ...batch);
    }

    test('keeps only the files that were complete', async () => {
        const recordings = await cancelDuringSecondCopy();

        expect(listTitles(app)).toEqual(['a']);
        expect(await listStoredPaths(app)).toEqual([recordings[0].audioPath]);
    });

    test('reports no rejection', async () => {
        await cancelDuringSecondCopy();

        expect(listRejections(app)).toEqual([]);
    });

    test('releases the temporary system copies', async () => {
        await cancelDuringSecondCopy();

        expect(app.platform.files.releasedExternalFiles).toEqual(expect.arrayContaining(batch));
    });

    test('lets a new import start although the cancelled copy never ends', async () => {
        await new Promise(resolve => {
            runDuringCopy(batch[0], () => new Promise(() => resolve()));
            void importFiles(app, batch[0]);
        });
        await app.importer.cancelImports();
        await importFiles(app, batch[1]);

        expect(listTitles(app)).toEqual(['b']);
        expect(app.store.getState().imports.pendingItems).toEqual([]);
    });

    test('clears a shared file whose copy never ends', async () => {
        app.platform.files.copyExternalFile = () => new Promise(() => {});
        app.platform.shareTarget.sharedFiles = [batch[0]];
        app.platform.lifecycle.setForeground(false);
        app.platform.lifecycle.setForeground(true);
        await waitUntil(() => app.store.getState().imports.pendingItems.length === 1);
        await app.importer.cancelImports();

        expect(existsSync(fileURLToPath(batch[0].uri))).toBe(false);
    });
});
