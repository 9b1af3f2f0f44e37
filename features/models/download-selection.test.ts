import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createModelDownloadFixture } from '~/dev/testing/model-download-fixture';
import { settingsChanged } from '~/store/settings-slice';

let fixture;

beforeEach(async () => {
    fixture = await createModelDownloadFixture();
});

function getSettings() {
    return fixture.app.store.getState().settings;
}

test('selects a model that was downloaded for the transcription language', async () => {
    await fixture.downloadModel('en');

    expect(getSettings()).toMatchObject({ engine: 'model', modelId: fixture.model.id });
});

test('keeps the selected engine until the model is ready', async () => {
    await fixture.startStalledDownload('en');

    expect(getSettings().engine).toBe('system');
});

test('selects the model when its download ends after a restart', async () => {
    await fixture.startStalledDownload('en');
    await fixture.app.restart();
    await fixture.waitForResult();

    expect(getSettings().modelId).toBe(fixture.model.id);
});

test('keeps the selected engine after a download for another language', async () => {
    await fixture.downloadModel('de');

    expect(getSettings().engine).toBe('system');
});

test('keeps the selected engine when the model is unreliable for the language', async () => {
    fixture.app.store.dispatch(settingsChanged({ transcriptLanguage: 'hi' }));
    await fixture.downloadModel('hi');

    expect(getSettings().engine).toBe('system');
});

test('keeps a selected model that is more accurate', async () => {
    await addReadyModel(fixture.app, 'whisper-turbo');
    fixture.app.store.dispatch(settingsChanged({ engine: 'model', modelId: 'whisper-turbo' }));
    await fixture.downloadModel('en');

    expect(getSettings().modelId).toBe('whisper-turbo');
});
