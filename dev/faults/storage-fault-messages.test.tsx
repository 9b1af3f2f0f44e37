import { screen } from 'expo-router/testing-library';
import { createCaptureApp, recordAudio, waitForStatus } from '../testing/capture-fixtures';
import { createTestApp } from '../testing/create-test-app';
import { createModelDownloadFixture } from '../testing/model-download-fixture';
import { renderApp } from '../testing/render-app';
import { waitForTranscriptState } from '../testing/transcription-fixtures';
import { createWavFile, importFiles } from '../testing/transfer-fixtures';
import { startStorageFault, STORAGE_FAULTS } from './storage-faults';

test.each(STORAGE_FAULTS)('%s shows the banner for unsaved changes', async fault => {
    const app = await createTestApp();
    const { id } = await app.addRecording();
    startStorageFault(app, fault);
    app.deletion.moveToRecentlyDeleted([id]);
    await expect(app.persistence.waitForCommit()).rejects.toThrow();

    renderApp(app);

    expect(await screen.findByText(app.i18n.t('startup.commitFailed'))).toBeOnTheScreen();
});

test('a full disk during a recording shows how much is saved', async () => {
    const app = await createCaptureApp();
    await recordAudio(app, 5500);
    startStorageFault(app, 'a full disk');
    app.platform.clock.advance(500);
    await waitForStatus(app, 'failed');

    renderApp(app, '/record');

    expect(await screen.findByText(/^Storage is full\. Everything up to 0?0:05 is saved/)).toBeOnTheScreen();
});

test.each([
    ['a full disk', 'importRejection.storage-full'],
    ['a failing database write', 'importRejection.save-failed'],
] as const)('%s during an import shows %s', async (fault, messageKey) => {
    const app = await createTestApp();
    startStorageFault(app, fault);
    await importFiles(app, createWavFile(app, 'memo.wav'));

    renderApp(app);

    expect(await screen.findByText(app.i18n.t(messageKey))).toBeOnTheScreen();
});

test.each(STORAGE_FAULTS)('%s at the start of a transcription shows the cause', async fault => {
    const app = await createTestApp();
    const { id } = await app.addRecording();
    startStorageFault(app, fault);
    await app.transcription.queueRecording(id);
    await waitForTranscriptState(app, id, 'failed');

    renderApp(app, `/recording/${id}`);

    expect(await screen.findByText(app.i18n.t('transcriptError.storage-full'))).toBeOnTheScreen();
});

test.each([
    ['a full disk', /^Installing this model takes .+ of free space/],
    ['a failing database write', /^The model couldn’t be saved/],
] as const)('%s at the start of a download shows %s', async (fault, expectedMessage) => {
    const fixture = await createModelDownloadFixture();
    startStorageFault(fixture.app, fault);
    await fixture.downloadModel();

    renderApp(fixture.app, '/settings/models');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
