import { PENDING_RESPONSE } from '~/dev/fakes/fake-system-recognizer';
import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createTestApp } from '~/dev/testing/create-test-app';
import { readSampleLine } from '~/dev/testing/synthetic-audio';
import { waitUntil } from '~/dev/testing/wait-until';

const MODEL_ID = 'whisper-base';
const MODEL_PREFERENCE = { engine: 'model', modelId: MODEL_ID };

async function createAppWithModel() {
    const app = await createTestApp({ settings: MODEL_PREFERENCE });
    await addReadyModel(app, MODEL_ID);
    return app;
}

async function startModelJob(app, language) {
    app.platform.modelRecognizer.queueResponses(PENDING_RESPONSE);
    const recording = await app.addRecording({ ...MODEL_PREFERENCE, language, transcriptState: 'queued', audio: await readSampleLine(0) });
    await waitUntil(() => app.platform.modelRecognizer.requests.length > 0);
    return recording;
}

async function waitForJobEnd(app, { id }) {
    await waitUntil(() => ['done', 'failed'].includes(app.getRecording(id).transcriptState));
    return app.getRecording(id);
}

test('deletes the files of a ready model', async () => {
    const app = await createAppWithModel();

    await app.models.deleteModel(MODEL_ID);

    expect(await app.platform.files.listFiles('models')).toEqual([]);
});

test('switches the engine to system when the selected model is deleted', async () => {
    const app = await createAppWithModel();

    await app.models.deleteModel(MODEL_ID);

    expect(app.store.getState().settings).toMatchObject({ engine: 'system', modelId: null });
});

test('keeps the engine when another model is deleted', async () => {
    const app = await createAppWithModel();
    await addReadyModel(app, 'moonshine-tiny-en');

    await app.models.deleteModel('moonshine-tiny-en');

    expect(app.store.getState().settings).toMatchObject(MODEL_PREFERENCE);
});

test('frees the space while database writes fail', async () => {
    const app = await createAppWithModel();
    app.platform.sqlite.writeError = new Error('SQLITE_FULL');

    await app.models.deleteModel(MODEL_ID);

    expect(await app.platform.files.listFiles('models')).toEqual([]);
});

test('shows a notice when the files cannot be deleted', async () => {
    const app = await createAppWithModel();
    jest.spyOn(app.platform.files, 'deletePath').mockRejectedValueOnce(new Error('EIO'));

    await app.models.deleteModel(MODEL_ID);

    expect(app.notices.pendingNotices.getValue()).toEqual([{ message: app.i18n.t('models.deleteFailed') }]);
});

describe('deleting a model during its job', () => {
    test('fails the job when no other engine has the language', async () => {
        const app = await createAppWithModel();
        const recording = await startModelJob(app, 'sw');

        await app.models.deleteModel(MODEL_ID);

        expect(await waitForJobEnd(app, recording)).toMatchObject({ transcriptState: 'failed', transcriptError: 'needs-model' });
    });

    test('continues the queue with the next recording', async () => {
        const app = await createAppWithModel();
        await startModelJob(app, 'sw');
        const nextRecording = await app.addRecording({ language: 'en-US', transcriptState: 'queued', audio: await readSampleLine(1) });

        await app.models.deleteModel(MODEL_ID);

        expect(await waitForJobEnd(app, nextRecording)).toMatchObject({ transcriptState: 'done', engine: 'system' });
    });

    test('releases the model', async () => {
        const app = await createAppWithModel();
        const { modelEvents } = app.platform.modelRuntime;
        await startModelJob(app, 'sw');

        await app.models.deleteModel(MODEL_ID);
        await waitUntil(() => modelEvents.length > 1);

        expect(modelEvents.map(event => event.type)).toEqual(['load', 'release']);
    });
});
