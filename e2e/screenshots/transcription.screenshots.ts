import { readSampleSpeech } from '~/dev/testing/synthetic-audio';
import { stallAfterRequests } from '~/dev/testing/transcription-fixtures';
import { defineScenario } from './scenario';

const TITLE = 'Weekly product review';
const OLD_SEGMENTS = ['Let’s start with the numbers from last week.', 'Sign-ups were flat, but more people came back on the second day.'];

async function openRecording(app, fixture) {
    const recordingId = await app.addRecording({ title: TITLE, audio: await readSampleSpeech(0, 18_000), ...fixture });
    await app.navigate(`/recording/${recordingId}`);
    await app.page.getByTestId('recording-title').waitFor();
    return recordingId;
}

async function openRunningJob(app, server) {
    await Promise.all([stallAfterRequests(server.phone.platform.systemRecognizer, 3), openRecording(app, { transcriptState: 'queued' })]);
}

async function startRetranscription(app, language) {
    const recordingId = await openRecording(app, { segments: OLD_SEGMENTS });
    const options = { language, engine: 'system', modelId: null };
    await app.evaluate(({ services }, request) => services.transcription.retranscribe(request.recordingId, request.options), {
        recordingId,
        options,
    });
}

async function startCapture(app) {
    await app.navigate('/record');
    await app.evaluate(({ services }) => services.capture.startRecording());
}

defineScenario('not-transcribed', ({ app }) => openRecording(app, {}));

defineScenario('queued', async ({ app }) => {
    await app.setConditions({ recognizer: 'stalled' });
    await app.addRecording({ audio: await readSampleSpeech(0, 3000), transcriptState: 'queued' });
    await openRecording(app, { source: 'imported', transcriptState: 'queued' });
});

defineScenario('running', ({ app, server }) => openRunningJob(app, server));

defineScenario('cancelled', async ({ app, server }) => {
    await openRunningJob(app, server);
    await app.getButton('actions.cancel').click();
    await app.getButton('transcription.continue').waitFor();
});

defineScenario('needs-model', async ({ app }) => {
    await openRecording(app, { title: 'Mahojiano sokoni', language: 'sw', transcriptState: 'queued' });
    await app.getButton('transcription.getModel').waitFor();
});

for (const transcriptError of ['engine-failed', 'repeated-crash', 'permission-denied', 'storage-full', 'audio-unreadable']) {
    defineScenario(transcriptError, ({ app }) => openRecording(app, { transcriptState: 'failed', transcriptError }));
}

defineScenario('retranscribing', async ({ app, server }) => {
    await Promise.all([stallAfterRequests(server.phone.platform.systemRecognizer, 2), startRetranscription(app, 'en-US')]);
});

defineScenario('retranscription-failed', async ({ app }) => {
    await startRetranscription(app, 'sw');
    await app.getButton('transcription.getModel').waitFor();
});

defineScenario('badges', async ({ app, server }) => {
    await app.addRecording({ title: 'Budget hearing', segments: OLD_SEGMENTS });
    await app.addRecording({ title: 'Story ideas' });
    await app.addRecording({ title: 'Lecture', transcriptState: 'failed', transcriptError: 'engine-failed' });
    await app.addRecording({ title: 'Mahojiano sokoni', language: 'sw', transcriptState: 'failed', transcriptError: 'needs-model' });
    const stalledRequest = stallAfterRequests(server.phone.platform.systemRecognizer, 3);
    await app.addRecording({ title: TITLE, audio: await readSampleSpeech(0, 18_000), transcriptState: 'queued' });
    await app.addRecording({ title: 'Field notes', source: 'imported', transcriptState: 'queued' });
    await stalledRequest;
});

defineScenario('live-empty', async ({ app }) => {
    await app.setConditions({ recognizer: 'stalled' });
    await startCapture(app);
    await app.getByText('liveTranscript.empty').waitFor();
});

defineScenario('live-scrolled', async ({ app, page }) => {
    await startCapture(app);
    await app.waitForPartDuration(15_000);
    await app.evaluate(({ services }) => services.capture.addBookmark());
    await page.getByText('twice in one week').waitFor();
});

defineScenario('live-failed', async ({ app, page }) => {
    await startCapture(app);
    await page.getByText('Good morning').waitFor();
    await app.setConditions({ recognizer: 'failing' });
    await app.getByText('liveTranscript.failed').waitFor();
});
