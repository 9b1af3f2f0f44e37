import { createSegment } from '~/data/tables/segments';
import { createTestApp, type TestApp } from '~/dev/testing/create-test-app';
import { waitUntil } from '~/dev/testing/wait-until';
import { bookmarkSaved, selectBookmarks } from './bookmarks-slice';
import { COMMIT_INTERVAL_MS, CommitError } from './persistence';
import { recordingsRemoved } from './recordings-removed';
import { recordingUpdated } from './recordings-slice';
import { settingsChanged } from './settings-slice';

function renameRecording(app: TestApp, id: string, title: string) {
    app.store.dispatch(recordingUpdated({ id, changes: { title } }));
}

/** Returns an app on a frozen clock, directly after a commit. */
async function createThrottledApp() {
    const app = await createTestApp();
    const { id } = await app.addRecording();
    await app.restart({ commitIntervalMs: COMMIT_INTERVAL_MS, configure: platform => platform.clock.freeze() });
    app.platform.clock.advance(COMMIT_INTERVAL_MS);
    renameRecording(app, id, 'Committed');
    await app.persistence.waitForCommit();
    return { app, id };
}

describe('throttling', () => {
    it('commits once per second under an update every 100 ms', async () => {
        const { app, id } = await createThrottledApp();
        const initialCount = app.platform.sqlite.transactionCount;
        for (let updateIndex = 0; updateIndex < 50; updateIndex++) {
            renameRecording(app, id, `Title ${updateIndex}`);
            app.platform.clock.advance(100);
            await app.transcripts.readSegments(id);
        }
        expect(app.platform.sqlite.transactionCount - initialCount).toBe(5);
    });

    it('commits pending changes on leaving the foreground', async () => {
        const { app, id } = await createThrottledApp();
        renameRecording(app, id, 'Pending');
        app.platform.lifecycle.setForeground(false);
        await app.persistence.waitForCommit();
        await app.restart();
        expect(app.getRecording(id).title).toBe('Pending');
    });

    it('commits without a timer in the background', async () => {
        const { app, id } = await createThrottledApp();
        app.platform.lifecycle.setForeground(false);
        renameRecording(app, id, 'Background');
        await app.persistence.waitForCommit();
        await app.restart();
        expect(app.getRecording(id).title).toBe('Background');
    });
});

describe('stored data', () => {
    it('restores every field of a recording', async () => {
        const app = await createTestApp();
        const recording = await app.addRecording({
            title: `'); DROP TABLE recordings; -- 🎙`,
            isFavorite: true,
            speakerNames: { S1: 'محمد' },
            interruptions: [{ offsetMs: 400, cause: 'call' }],
        });
        await app.restart();
        expect(app.getRecording(recording.id)).toEqual(recording);
    });

    it('restores a setting whose value is false', async () => {
        const app = await createTestApp({ settings: { isAutoSyncEnabled: false } });
        await app.restart();
        expect(app.store.getState().settings.isAutoSyncEnabled).toBe(false);
    });

    it('keeps segments and bookmarks when their recording is updated', async () => {
        const app = await createTestApp();
        const { id } = await app.addRecording({ segments: ['First line'], bookmarks: [{ offsetMs: 500 }] });
        renameRecording(app, id, 'Renamed');
        await app.persistence.waitForCommit();
        await app.restart();
        expect(await app.transcripts.readSegments(id)).toHaveLength(1);
        expect(selectBookmarks(app.store.getState(), id)).toHaveLength(1);
    });

    it('drops writes that arrive after their recording is removed', async () => {
        const app = await createTestApp();
        const { id: recordingId } = await app.addRecording();
        app.store.dispatch(recordingsRemoved([recordingId]));
        app.store.dispatch(bookmarkSaved({ id: 'bookmark', recordingId, offsetMs: 0, comment: '', createdAt: 0 }));
        await app.transcripts.updateSegments(recordingId, () => [
            createSegment({ id: 'segment', recordingId, startMs: 0, endMs: 1, text: 'Late' }),
        ]);
        await app.persistence.waitForCommit();
        expect(await app.database.runStatement('SELECT id FROM segments UNION SELECT id FROM bookmarks')).toEqual([]);
    });
});

describe('a failed transaction', () => {
    async function createAppWithFailedCommit() {
        const app = await createTestApp();
        app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
        app.store.dispatch(settingsChanged({ theme: 'dark' }));
        await waitUntil(() => app.store.getState().app.hasCommitFailed);
        return app;
    }

    it('rejects waitForCommit', async () => {
        const app = await createAppWithFailedCommit();
        await expect(app.persistence.waitForCommit()).rejects.toThrow(CommitError);
    });

    it('is retried without a further change', async () => {
        const app = await createAppWithFailedCommit();
        app.platform.sqlite.writeError = null;
        app.platform.clock.advance(1000);
        await waitUntil(() => !app.store.getState().app.hasCommitFailed);
        await app.restart();
        expect(app.store.getState().settings.theme).toBe('dark');
    });
});
