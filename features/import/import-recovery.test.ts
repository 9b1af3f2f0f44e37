import { createTestApp } from '~/dev/testing/create-test-app';
import { createWavFile, importFiles, listRecordings, listStoredPaths, listTitles } from '~/dev/testing/transfer-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { COMMIT_INTERVAL_MS } from '~/store/persistence';
import { settingsChanged } from '~/store/settings-slice';
import { JOURNAL_DIRECTORY } from './import-journal';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

/** The frozen clock delays every commit after the first one. */
async function terminateBeforeCommit(file) {
    await app.restart({ commitIntervalMs: COMMIT_INTERVAL_MS, configure: platform => platform.clock.freeze() });
    app.store.dispatch(settingsChanged({ transcriptLanguage: 'de' }));
    await app.persistence.waitForCommit();
    void importFiles(app, file);
    await waitUntil(() => listTitles(app).length === 1);
    app.platform.terminate();
}

function waitForEmptyJournal() {
    return waitUntil(async () => (await app.platform.files.listFiles(JOURNAL_DIRECTORY)).length === 0);
}

test('completes an import that was terminated before its commit', async () => {
    await terminateBeforeCommit(createWavFile(app, 'Harbor interview.wav'));
    await app.restart({ commitIntervalMs: 0 });
    await waitForEmptyJournal();

    expect(listRecordings(app)).toMatchObject([{ title: 'Harbor interview', source: 'imported', language: 'de', isLocalOnly: false }]);
});

test('does not restore a deleted recording from a stale journal entry', async () => {
    app.platform.files.beforeOperation = ({ name, path }) => {
        if (name === 'deletePath' && path.startsWith(JOURNAL_DIRECTORY)) throw new Error('EIO');
    };
    const [{ id }] = await importFiles(app, createWavFile(app, 'memo.wav'));
    app.platform.files.deletePath = () => Promise.reject(new Error('EIO'));
    await app.deletion.deletePermanently([id]);
    await app.restart();
    await waitForEmptyJournal();

    expect(listRecordings(app)).toEqual([]);
});

test('discards a truncated journal entry', async () => {
    await app.platform.files.writeFile(`${JOURNAL_DIRECTORY}/entry.json`, '{"id":');
    await app.restart();
    await waitForEmptyJournal();

    expect(app.store.getState().app.startupState).toBe('ready');
    expect(await listStoredPaths(app)).toEqual([]);
});
