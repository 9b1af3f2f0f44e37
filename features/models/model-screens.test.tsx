import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { PENDING_RESPONSE } from '~/dev/fakes/fake-system-recognizer';
import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createTestApp } from '~/dev/testing/create-test-app';
import { createModelDownloadFixture } from '~/dev/testing/model-download-fixture';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';
import { readSampleLine } from '~/dev/testing/synthetic-audio';

describe('model manager', () => {
    test('recommends a model for the language in the link', async () => {
        renderApp(await createTestApp(), '/settings/models?language=sw');

        expect(await screen.findByText('For Kiswahili')).toBeOnTheScreen();
        expect(within(screen.getByLabelText('Omnilingual')).getByText('Recommended')).toBeOnTheScreen();
    });

    test('shows the reason for a failure, and succeeds on Retry', async () => {
        const { app, host } = await createModelDownloadFixture();
        host.setBehavior({ fault: 'corrupt' });
        renderApp(app, '/settings/models');
        await pressControl('button', 'Get: Moonshine Tiny');
        await screen.findByText('The download was damaged and has been removed.');

        host.setBehavior({ fault: 'none' });
        await pressControl('button', 'Retry: Moonshine Tiny');

        expect(await screen.findByText('In use')).toBeOnTheScreen();
    });

    test('asks before using mobile data', async () => {
        const { app, host } = await createModelDownloadFixture();
        app.platform.network.setConnectionType('cellular');
        renderApp(app, '/settings/models');
        await pressControl('button', 'Get: Moonshine Tiny');
        await screen.findByText('Waiting for Wi-Fi');
        expect(host.requests).toEqual([]);

        await pressControl('button', 'Use mobile data');

        expect(await screen.findByText('In use')).toBeOnTheScreen();
    });

    test('deletes a model after confirmation', async () => {
        const app = await createTestApp();
        await addReadyModel(app, 'moonshine-tiny-en');
        renderApp(app, '/settings/models');

        await pressControl('button', 'Delete: Moonshine Tiny');
        await pressControl('button', 'Delete');

        expect(await screen.findByRole('button', { name: 'Get: Moonshine Tiny' })).toBeOnTheScreen();
    });

    test('disables the download of a model that exceeds the memory', async () => {
        renderApp(await createTestApp({ configure: platform => (platform.device.totalMemoryBytes = 4e9) }), '/settings/models');

        expect(await screen.findByRole('button', { name: 'Get: Whisper Turbo' })).toBeDisabled();
    });
});

describe('TranscriptionSetup', () => {
    test('installs a missing language pack in one tap', async () => {
        const app = await createTestApp({
            configure: platform => (platform.systemRecognizer.languages = { installed: [], installable: ['en-US'] }),
        });
        renderApp(app, '/record');

        await pressControl('button', 'Get');

        expect(await screen.findByRole('button', { name: 'Phone’s recognizer' })).toBeOnTheScreen();
    });

    test('downloads a missing model in one tap', async () => {
        const { app } = await createModelDownloadFixture();
        await app.restart({ configure: platform => (platform.systemRecognizer.languages = { installed: [], installable: [] }) });
        renderApp(app, '/record');

        await pressControl('button', 'Get');

        expect(await screen.findByRole('button', { name: 'Parakeet 110M' })).toBeOnTheScreen();
    });

    test('allows recording without an engine', async () => {
        renderApp(await createTestApp({ settings: { transcriptLanguage: 'sw' } }), '/record');

        await screen.findByText(/To transcribe Kiswahili/);

        expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
    });
});

describe('RetranscribeSheet', () => {
    async function openSheet(app, segment) {
        const recording = await app.addRecording({ audio: await readSampleLine(0), segments: [segment] });
        renderApp(app, `/recording/${recording.id}`);
        await pressControl('button', 'More actions');
        await pressControl('button', 'Transcribe again');
        return recording;
    }

    test('transcribes with the selected language and engine', async () => {
        const app = await createTestApp();
        await addReadyModel(app, 'whisper-base');
        await addReadyModel(app, 'whisper-turbo');
        app.platform.modelRecognizer.queueResponses(PENDING_RESPONSE);
        await openSheet(app, { text: 'Original text' });

        await pressControl('button', /Spoken language/);
        fireEvent.changeText(await screen.findByLabelText('Search languages'), 'swahili');
        await pressControl('radio', /Kiswahili/);
        await pressControl('radio', /Whisper Base/);
        await pressControl('button', 'Transcribe');

        await waitFor(() => expect(app.platform.modelRecognizer.requests).toMatchObject([{ language: 'sw' }]));
        expect(app.platform.modelRuntime.modelEvents).toEqual([{ type: 'load', modelId: 'whisper-base' }]);
    });

    async function openSheetForAllRecordings(app) {
        renderApp(app, '/');
        await pressControl('button', 'Select');
        await pressControl('button', 'Select all');
        await pressControl('button', 'Transcribe again');
    }

    test('queues every selected recording that has audio', async () => {
        const app = await createTestApp();
        app.platform.systemRecognizer.queueResponses(PENDING_RESPONSE);
        const first = await app.addRecording({ audio: await readSampleLine(0), segments: ['First'] });
        const second = await app.addRecording({ audio: await readSampleLine(1), segments: ['Second'] });
        await app.addRecording({ audioPath: null, localAudioRemoved: true, segments: ['Third'] });
        await openSheetForAllRecordings(app);

        await pressControl('button', 'Transcribe');

        await waitFor(() => expect(new Set(app.store.getState().transcriptionJobs.ids)).toEqual(new Set([first.id, second.id])));
    });

    test('asks when one of the selected recordings has edits', async () => {
        const app = await createTestApp();
        await app.addRecording({ createdAt: 2000, segments: ['Original text'] });
        await app.addRecording({ createdAt: 1000, segments: [{ text: 'Edited text', edited: true }] });
        await openSheetForAllRecordings(app);

        await pressControl('button', 'Transcribe');

        expect(await screen.findByText('Replace your edits?')).toBeOnTheScreen();
    });

    test('asks before replacing edits', async () => {
        const app = await createTestApp();
        const recording = await openSheet(app, { text: 'Edited text', edited: true });

        await pressControl('button', 'Transcribe');

        expect(await screen.findByText('Replace your edits?')).toBeOnTheScreen();
        expect(app.getRecording(recording.id).transcriptState).toBe('done');
    });
});
