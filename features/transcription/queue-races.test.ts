import { range } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { createSeededRandom } from '~/dev/samples/seeded-random';
import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createTestApp } from '~/dev/testing/create-test-app';
import { concatenateAudio, createSilence } from '~/dev/testing/synthetic-audio';
import { createSyllables, queueRecording, waitForTexts } from '~/dev/testing/transcription-fixtures';

const IMPORT_COUNT = 6;
const COMMAND_COUNT = 150;
const LANGUAGES = ['en-US', 'sw'];
/** Each window has 500 ms of padding on both sides, so the windows last 2, 3 and 4 s. */
const AUDIO = concatenateAudio(
    ...[1000, 2000, 3000].flatMap(speechMs => [createSilence(1000), createSyllables(speechMs), createSilence(1000)]),
);

const describeRequest = ({ language, durationMs }) => ({ text: `${language} ${Math.round(durationMs / 1000)}`, words: [] });

function listCommands({ transcription, deletion, platform }, recordingId, language) {
    return [
        () => transcription.cancelTranscription(recordingId),
        () => transcription.queueRecording(recordingId),
        () => transcription.retranscribe(recordingId, { language, engine: 'system', modelId: null }),
        () => deletion.moveToRecentlyDeleted([recordingId]),
        () => deletion.restoreRecordings([recordingId]),
        () => [false, true].forEach(isForeground => platform.lifecycle.setForeground(isForeground)),
    ];
}

async function runRandomCommands(app, recordingIds, seed) {
    const getRandom = createSeededRandom(seed);
    const pickItem = items => items[Math.floor(getRandom() * items.length)];
    const completions = [];
    for (let commandIndex = 0; commandIndex < COMMAND_COUNT; commandIndex++) {
        const runCommand = pickItem(listCommands(app, pickItem(recordingIds), pickItem(LANGUAGES)));
        completions.push(runCommand());
        for (let tickCount = pickItem([0, 1, 10, 100]); tickCount > 0; tickCount--) await setImmediate();
    }
    await Promise.all(completions);
}

test.each([1, 2])('transcribes every window exactly once after random commands with seed %d', async seed => {
    const app = await createTestApp();
    await addReadyModel(app, 'whisper-base');
    app.platform.systemRecognizer.defaultResponse = describeRequest;
    app.platform.modelRecognizer.defaultResponse = describeRequest;
    const recordingIds = await Promise.all(
        range(IMPORT_COUNT).map(index => queueRecording(app, { source: 'imported', language: LANGUAGES[index % 2], audio: AUDIO })),
    );

    await runRandomCommands(app, recordingIds, seed);
    app.deletion.restoreRecordings(recordingIds);

    for (const recordingId of recordingIds) {
        expect(app.getRecording(recordingId).transcriptError).toBeNull();
        await app.transcription.queueRecording(recordingId);
        const texts = await waitForTexts(app, recordingId);
        expect(texts).toEqual([2, 3, 4].map(seconds => `${app.getRecording(recordingId).language} ${seconds}`));
    }
});
