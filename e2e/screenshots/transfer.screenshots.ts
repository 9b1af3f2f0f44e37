import { readSampleFile } from '~/dev/samples/sample-files';
import { SAMPLE_RECORDINGS } from '~/dev/samples/sample-recordings';
import type { FileStorage } from '~/platform/file-storage';
import type { AppDriver } from '../support/app-driver';
import { defineScenario } from './scenario';

const TEXT_BYTES = new TextEncoder().encode('Minutes of the meeting');

/** Makes a FileStorage method hang after successfulCallCount calls, so that a progress state stays on screen. */
function stallFileOperation(app: AppDriver, methodName: keyof FileStorage, successfulCallCount: number) {
    return app.evaluate(
        ({ platform: { files } }, [name, remainingCount]) => {
            const runOperation = files[name];
            files[name] = (...parameters) => (remainingCount-- > 0 ? runOperation(...parameters) : new Promise(() => {}));
        },
        [methodName, successfulCallCount],
    );
}

async function openExportSheet(app: AppDriver, title: string) {
    await app.longPress(app.page.getByRole('button', { name: title }));
    await app.getButton('actions.share').click();
    await app.getByText('export.text').waitFor();
}

async function openBackupScreen(app: AppDriver) {
    await app.loadSampleLibrary();
    await app.navigate('/settings/backup');
    await app.getButton('backup.create').waitFor();
}

/** Resolves to a backup of the sample library, and leaves the library empty. */
async function backUpAndErase(app: AppDriver) {
    await openBackupScreen(app);
    const archive = await app.readSharedFile(app.getButton('backup.create'));
    await app.evaluate(({ services }) => services.deletion.deletePermanently(services.store.getState().recordings.ids));
    return archive;
}

defineScenario('importing', async ({ app }) => {
    await app.loadSampleLibrary();
    await stallFileOperation(app, 'copyExternalFile', 1);
    const bytes = await readSampleFile('headset.aac');
    const files = ['Pilot’s voice message.aac', 'Port authority call.m4a', 'Town hall.mp3'].map(name => ({ name, bytes }));
    await app.pickFiles(app.getButton('library.import'), files);
    await app.page.waitForFunction(() => window.previewControls.services.store.getState().imports.finishedCount === 1);
});

defineScenario('import-rejected', async ({ app }) => {
    await app.loadSampleLibrary();
    const interviewBytes = await readSampleFile('ferry-interview.m4a');
    await app.pickFiles(app.getButton('library.import'), [
        { name: 'Council meeting, second reading of the harbor budget.wma', bytes: TEXT_BYTES },
        { name: 'Voice 014.m4a', bytes: interviewBytes.slice(0, 200) },
        { name: 'Ferry interview.m4a', bytes: interviewBytes },
    ]);
    await app.getByText('importRejection.duplicate').waitFor();
});

defineScenario('import-rejected-empty', async ({ app }) => {
    await app.pickFiles(app.getButton('library.import'), [{ name: 'Minutes.wma', bytes: TEXT_BYTES }]);
    await app.getByText('importRejection.unsupported').waitFor();
});

defineScenario('export', async ({ app }) => {
    await app.loadSampleLibrary();
    await openExportSheet(app, SAMPLE_RECORDINGS.ferryInterview.title);
});

defineScenario('export-untranscribed', async ({ app }) => {
    await app.addRecording({ title: 'Voice memo' });
    await openExportSheet(app, 'Voice memo');
});

defineScenario('export-preparing', async ({ app }) => {
    await app.loadSampleLibrary();
    await openExportSheet(app, SAMPLE_RECORDINGS.ferryInterview.title);
    await stallFileOperation(app, 'appendFile', 4);
    await app.getByText('export.backupHint').click();
    await app.getButton('actions.cancel').waitFor();
});

defineScenario('backup', ({ app }) => openBackupScreen(app));

defineScenario('backup-preparing', async ({ app }) => {
    await openBackupScreen(app);
    await stallFileOperation(app, 'computeSha256', 2);
    await app.getButton('backup.create').click();
    await app.page.waitForFunction(() => window.previewControls.services.exporter.task.percent.getValue() > 20);
});

defineScenario('backup-restoring', async ({ app }) => {
    const archive = await backUpAndErase(app);
    await stallFileOperation(app, 'computeSha256', 3);
    await app.pickFiles(app.getButton('backup.chooseFile'), [archive]);
    await app.page.waitForFunction(() => window.previewControls.services.backup.restoreTask.percent.getValue() > 30);
});

defineScenario('backup-restored', async ({ app }) => {
    await app.pickFiles(app.getButton('backup.chooseFile'), [await backUpAndErase(app)]);
    await app.getByText('backup.restored').waitFor();
});

defineScenario('backup-refused', async ({ app }) => {
    await app.navigate('/settings/backup');
    await app.pickFiles(app.getButton('backup.chooseFile'), [{ name: 'Photos.zip', bytes: TEXT_BYTES }]);
    await app.getByText('restoreError.foreign').waitFor();
});
