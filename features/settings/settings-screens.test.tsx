import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createTestApp } from '~/dev/testing/create-test-app';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';
import { selectAllCorrections } from '~/store/corrections-slice';
import { recordingUpdated } from '~/store/recordings-slice';
import { recordCorrection } from '../corrections/record-correction';

const getSettings = app => app.store.getState().settings;
const getCorrections = app => selectAllCorrections(app.store.getState());

describe('overview', () => {
    test('applies the selected theme to the system bars', async () => {
        const app = await createTestApp();
        renderApp(app, '/settings');

        await pressControl('radio', 'Dark');

        await waitFor(() => expect(app.platform.systemUi.theme).toMatchObject({ preference: 'dark', isDark: true }));
    });

    test('turns the live transcript off', async () => {
        const app = await createTestApp();
        renderApp(app, '/settings');

        await pressControl('switch', /Live transcript/);

        expect(getSettings(app).isLiveTranscriptEnabled).toBe(false);
    });

    test('reduces the audio size when local audio is removed', async () => {
        const app = await createTestApp();
        const [first, second] = [await app.addRecording(), await app.addRecording()];
        for (const { id } of [first, second]) app.store.dispatch(recordingUpdated({ id, changes: { audioBytes: 20e6 } }));
        renderApp(app, '/settings');
        await screen.findByText('Audio 40 MB');

        app.store.dispatch(recordingUpdated({ id: first.id, changes: { audioPath: null, localAudioRemoved: true } }));

        expect(await screen.findByText('Audio 20 MB')).toBeOnTheScreen();
    });
});

describe('spoken language', () => {
    test('selects a language that was found by its English name', async () => {
        const app = await createTestApp();
        renderApp(app, '/settings/spoken-language');

        fireEvent.changeText(await screen.findByRole('searchbox'), 'swahili');
        await pressControl('radio', /Kiswahili/);

        expect(getSettings(app).transcriptLanguage).toBe('sw');
    });

    test('names the model that covers a language once it is ready', async () => {
        const app = await createTestApp();
        renderApp(app, '/settings/spoken-language');
        fireEvent.changeText(await screen.findByRole('searchbox'), 'swahili');
        await screen.findByText('Swahili · Needs a model');

        await addReadyModel(app, 'whisper-base');

        expect(await screen.findByText('Swahili · Whisper Base')).toBeOnTheScreen();
    });
});

test('selects a ready model as the engine', async () => {
    const app = await createTestApp();
    await addReadyModel(app, 'whisper-base');
    renderApp(app, '/settings/engine');

    await pressControl('radio', /Whisper Base/);

    expect(getSettings(app)).toMatchObject({ engine: 'model', modelId: 'whisper-base' });
});

describe('vocabulary', () => {
    async function submitCorrection(originalText, replacementText) {
        await pressControl('button', 'Add a correction');
        fireEvent.changeText(await screen.findByLabelText('Transcribed as'), originalText);
        fireEvent.changeText(screen.getByLabelText('Should be'), replacementText);
        await pressControl('button', 'Add');
    }

    async function deleteOnlyCorrection(app) {
        recordCorrection(app, { originalText: 'Jon', replacementText: 'Joan', language: 'en' });
        renderApp(app, '/settings/vocabulary');
        await pressControl('button', 'Delete “Joan”');
    }

    test('adds a correction in the spoken language', async () => {
        const app = await createTestApp();
        renderApp(app, '/settings/vocabulary');

        await submitCorrection(' Jon ', 'Joan');

        expect(await screen.findByText('Instead of “Jon”')).toBeOnTheScreen();
        expect(getCorrections(app)).toMatchObject([{ originalText: 'Jon', replacementText: 'Joan', language: 'en' }]);
    });

    test('rejects a replacement that equals the original', async () => {
        renderApp(await createTestApp(), '/settings/vocabulary');

        await submitCorrection('Jon', 'Jon');

        expect(await screen.findByText('Enter a different spelling.')).toBeOnTheScreen();
    });

    test('deletes a correction', async () => {
        const app = await createTestApp();

        await deleteOnlyCorrection(app);

        expect(getCorrections(app)).toEqual([]);
    });

    test('restores a deleted correction on Undo', async () => {
        const app = await createTestApp();
        await deleteOnlyCorrection(app);

        await pressControl('button', 'Undo');

        expect(getCorrections(app)).toMatchObject([{ replacementText: 'Joan' }]);
    });
});

test('credits the maker and license of a model', async () => {
    renderApp(await createTestApp(), '/settings/about');

    expect(await screen.findByText('© NVIDIA · CC-BY-4.0')).toBeOnTheScreen();
});
