import { createTestApp } from '~/dev/testing/create-test-app';
import { readSampleLine } from '~/dev/testing/synthetic-audio';
import { queueRecording, readTexts, SAMPLE_TEXTS, stallAfterRequests, waitForTexts } from '~/dev/testing/transcription-fixtures';
import { desktopResultSaved } from '~/store/desktop-results-slice';
import { selectTranscriptionJob } from '~/store/transcription-jobs-slice';
import { watchState } from '~/store/watch-state';

const GERMAN_OPTIONS = { language: 'de', engine: 'system', modelId: null };

let app;

beforeEach(async () => {
    app = await createTestApp({ configure: platform => platform.systemRecognizer.languages.installed.push('de-DE') });
});

async function startStalledRetranscription() {
    const recordingId = await queueRecording(app, { segments: ['Old text.'], transcriptState: 'done' });
    const stalledRequest = stallAfterRequests(app.platform.systemRecognizer, 1);
    await app.transcription.retranscribe(recordingId, GERMAN_OPTIONS);
    await stalledRequest;
    return recordingId;
}

test('keeps the old transcript and language while the job runs', async () => {
    const recordingId = await startStalledRetranscription();
    expect(await readTexts(app, recordingId)).toEqual(['Old text.']);
    expect(app.getRecording(recordingId)).toMatchObject({ language: 'en-US', previewText: 'Old text.' });
});

test('replaces the transcript and language on completion, also after a restart', async () => {
    const recordingId = await startStalledRetranscription();
    await app.persistence.waitForCommit();
    await app.restart();
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
    expect(app.getRecording(recordingId).language).toBe('de');
});

test('restores the state done and deletes the draft on cancellation', async () => {
    const recordingId = await startStalledRetranscription();
    await app.transcription.cancelTranscription(recordingId);
    await app.persistence.waitForCommit();
    expect(app.getRecording(recordingId).transcriptState).toBe('done');
    expect(await app.database.runStatement('SELECT text FROM segments')).toEqual([['Old text.']]);
});

test('discards the draft of an unfinished retranscription', async () => {
    const recordingId = await startStalledRetranscription();
    await app.transcription.retranscribe(recordingId, GERMAN_OPTIONS);
    expect(await waitForTexts(app, recordingId)).toEqual(SAMPLE_TEXTS);
});

test('keeps the transcript of a recording without audio', async () => {
    const { id } = await app.addRecording({ segments: ['Old text.'], localAudioRemoved: true });
    await app.transcription.retranscribe(id, GERMAN_OPTIONS);
    expect(await waitForTexts(app, id)).toEqual(['Old text.']);
});

test('shows a notice when the recording does not exist', async () => {
    await app.transcription.retranscribe('missing', GERMAN_OPTIONS);
    expect(app.notices.pendingNotices.getValue()).toEqual([{ message: 'That didn’t work. Try again.' }]);
});

test('keeps the old transcript when the cancellation arrives with the last checkpoint', async () => {
    const { id } = await app.addRecording({ segments: ['Old text.'], audio: await readSampleLine(0) });
    const cancellation = new Promise(resolve => {
        const selectHasCheckpoint = state => selectTranscriptionJob(state, id)?.checkpointMs > 0;
        watchState(app.store, selectHasCheckpoint, () => resolve(app.transcription.cancelTranscription(id)));
    });
    await app.transcription.retranscribe(id, GERMAN_OPTIONS);
    await cancellation;
    expect(await readTexts(app, id)).toEqual(['Old text.']);
});

describe('speaker names', () => {
    const speakerNames = { S1: 'Ann', S2: 'Bea' };

    function addInterview(speakerKeys) {
        const segments = speakerKeys.map(speakerKey => ({ text: 'Old text.', speakerKey }));
        return queueRecording(app, { segments, speakerNames, transcriptState: 'done' });
    }

    async function retranscribeAndGetNames(recordingId) {
        await app.transcription.retranscribe(recordingId, GERMAN_OPTIONS);
        await waitForTexts(app, recordingId);
        return app.getRecording(recordingId).speakerNames;
    }

    test('does not attribute a whole conversation to its first speaker', async () => {
        expect(await retranscribeAndGetNames(await addInterview(['S1', 'S2']))).toEqual({ S2: 'Bea' });
    });

    test('keeps the name of the only speaker', async () => {
        expect(await retranscribeAndGetNames(await addInterview(['S1', 'S1']))).toEqual(speakerNames);
    });

    test('keeps the names when a desktop result has speaker turns', async () => {
        const recordingId = await addInterview(['S1', 'S2']);
        const speakerTurns = [{ speakerKey: 'S2', startMs: 0, endMs: 2000 }];
        const content = { summary: '', actionItems: [], completedActionItems: [], speakers: speakerNames, speakerTurns };
        app.store.dispatch(
            desktopResultSaved({ id: 'result', recordingId, deviceName: 'Desktop', revision: 1, receivedAt: 0, ...content }),
        );
        expect(await retranscribeAndGetNames(recordingId)).toEqual(speakerNames);
    });
});
