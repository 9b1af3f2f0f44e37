import type { TestApp } from '~/dev/testing/create-test-app';
import { createPairedApp, listDevices, listItems } from '~/dev/testing/sync-fixture';
import { settingsChanged } from '~/store/settings-slice';

/** Queues a recording, applies makeChoice while commits fail, and restarts in the background, where nothing is sent. */
async function restartAfterUncommittedChoice(makeChoice: (app: TestApp) => void) {
    const { app } = await createPairedApp();
    app.platform.lifecycle.setForeground(false);
    await app.addRecording();
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
    makeChoice(app);
    await app.persistence.waitForCommit().catch(() => undefined);
    return app.restart({ configure: platform => platform.lifecycle.setForeground(false) });
}

it('keeps a desktop unpaired after a crash', async () => {
    const app = await restartAfterUncommittedChoice(app => app.sync.unpairDevice(listDevices(app)[0].id));
    expect(listDevices(app)).toEqual([]);
});

it('keeps automatic transfers cancelled after a crash', async () => {
    const app = await restartAfterUncommittedChoice(({ store }) => store.dispatch(settingsChanged({ isAutoSyncEnabled: false })));
    expect(listItems(app)).toEqual([]);
});

it('keeps automatic sync on after a crash when it was turned on again', async () => {
    const app = await restartAfterUncommittedChoice(({ store }) => {
        store.dispatch(settingsChanged({ isAutoSyncEnabled: false }));
        store.dispatch(settingsChanged({ isAutoSyncEnabled: true }));
    });
    expect(app.store.getState().settings.isAutoSyncEnabled).toBe(true);
});
