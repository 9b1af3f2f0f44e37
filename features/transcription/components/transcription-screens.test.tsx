import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { renderApp } from '~/dev/testing/render-app';
import { advanceCaptureInBackground, queueRecording, SAMPLE_TEXTS, startStalledJob } from '~/dev/testing/transcription-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { RecognitionError } from '~/platform/speech-recognizer';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

const openRecording = recordingId => renderApp(app, `/recording/${recordingId}`);
const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('labels each transcript state in the library', async () => {
    await app.addRecording({ segments: ['Hello.'] });
    await app.addRecording({ transcriptState: 'none' });
    await app.addRecording({ transcriptState: 'failed', transcriptError: 'engine-failed' });
    await app.addRecording({ transcriptState: 'failed', transcriptError: 'needs-model', language: 'sw' });
    await startStalledJob(app);
    await app.addRecording({ transcriptState: 'queued', source: 'imported' });
    renderApp(app, '/');
    for (const label of ['Transcribed', 'Not transcribed', 'Transcription failed', 'Needs a model', /^Transcribing \d+%$/, 'Waiting']) {
        expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
});

describe('status card', () => {
    test('shows the percentage, the time left and the finished segments of a running job', async () => {
        const { recordingId } = await startStalledJob(app);
        openRecording(recordingId);
        expect(await screen.findByText(SAMPLE_TEXTS[0])).toBeOnTheScreen();
        expect(screen.getByText(`${app.getRecording(recordingId).transcriptProgress}%`)).toBeOnTheScreen();
        expect(screen.getByText(/^About .+ left$/)).toBeOnTheScreen();
    });

    test('disappears when a cancelled job is continued to its end', async () => {
        openRecording((await startStalledJob(app)).recordingId);
        await pressButton('Cancel');
        await pressButton('Continue');
        expect(await screen.findByText(SAMPLE_TEXTS[2])).toBeOnTheScreen();
        await waitFor(() => expect(screen.queryByText('Transcribing on this phone')).not.toBeOnTheScreen());
    });

    test('says that a queued job waits for the running capture', async () => {
        await app.capture.startRecording();
        openRecording(await queueRecording(app));
        expect(await screen.findByText('Continues when you stop recording.')).toBeOnTheScreen();
    });

    test('retries a failed job', async () => {
        openRecording(await queueRecording(app, { transcriptState: 'failed', transcriptError: 'repeated-crash' }));
        await pressButton('Retry');
        expect(await screen.findByText(SAMPLE_TEXTS[2])).toBeOnTheScreen();
    });

    test('leads to the models for a language without an engine', async () => {
        openRecording(await queueRecording(app, { language: 'sw' }));
        expect(await screen.findByText('Download a model for this language in Settings.')).toBeOnTheScreen();
        await pressButton('Get a model');
        expect(screen).toHavePathnameWithParams('/settings/models?language=sw');
    });

    test('transcribes after the user grants the microphone permission', async () => {
        app.platform.permissions.microphoneStatus = 'undetermined';
        openRecording(await queueRecording(app, { transcriptState: 'failed', transcriptError: 'permission-denied' }));
        await pressButton('Allow access');
        expect(await screen.findByText(SAMPLE_TEXTS[2])).toBeOnTheScreen();
    });

    test('returns to the old transcript when a failed retranscription is cancelled', async () => {
        const { id } = await app.addRecording({ segments: ['Old text.'] });
        await app.transcription.retranscribe(id, { language: 'sw', engine: 'system', modelId: null });
        openRecording(id);
        await screen.findByText('Needs a model');
        await pressButton('Cancel');
        await waitFor(() => expect(screen.queryByText('Needs a model')).not.toBeOnTheScreen());
        expect(screen.getByText('Old text.')).toBeOnTheScreen();
    });
});

describe('live transcript', () => {
    async function startCapture() {
        app.platform.clock.freeze();
        await app.capture.startRecording();
    }

    test('explains the delay until the first words', async () => {
        await startCapture();
        renderApp(app, '/record');
        expect(await screen.findByText('Words appear here a few seconds after they’re spoken.')).toBeOnTheScreen();
    });

    test('shows the latest segments and marks the one with a bookmark', async () => {
        await startCapture();
        advanceCaptureInBackground(app, 5000);
        app.capture.addBookmark();
        advanceCaptureInBackground(app, 7000);
        renderApp(app, '/record');
        expect(await screen.findByText(SAMPLE_TEXTS[1])).toBeOnTheScreen();
        expect(screen.getAllByLabelText('Marked')).toHaveLength(1);
    });

    test('says that the audio is safe after a failure', async () => {
        app.platform.systemRecognizer.queueResponses(new RecognitionError('permission-denied', 'not-allowed'));
        await startCapture();
        advanceCaptureInBackground(app, 6000);
        renderApp(app, '/record');
        expect(await screen.findByText(/^The live transcript stopped\. Your audio is safe/)).toBeOnTheScreen();
    });

    test('is absent when the recognizer cannot run during a capture', async () => {
        app.platform.systemRecognizer.canRunDuringCapture = false;
        await startCapture();
        await waitUntil(() => app.transcription.liveState.getValue());
        renderApp(app, '/record');
        await screen.findByRole('button', { name: /^Stop/ });
        expect(screen.queryByText('Live transcript')).not.toBeOnTheScreen();
    });
});
