import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeWav } from '~/audio/wav';
import { isPocketSphinxInstalled } from '~/dev/fakes/node/pocketsphinx-recognizer';
import { concatenateAudio, createSilence, readSampleLine } from '~/dev/testing/synthetic-audio';
import { RUN_DIRECTORY } from './support/build-paths';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';

const SPEECH_PATH = join(RUN_DIRECTORY, 'microphone-input.wav');
/** "We will send the report to the city council on Friday." */
const SAMPLE_LINE_INDEX = 6;
/** Chromium loops the file. Two repetitions keep one intact when a loaded machine drops audio. */
const RECORDING_DURATION_MS = 9000;

test.use({
    launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${SPEECH_PATH}`]),
    recognizerKind: 'pocketsphinx',
    initialConditions: { microphone: 'real', canRecognizeDuringCapture: false },
});

test("speech from Chromium's microphone appears as words recognized by PocketSphinx", async ({ app, page }) => {
    expect(isPocketSphinxInstalled(), 'PocketSphinx and its en-us model are installed').toBe(true);
    await writeFile(SPEECH_PATH, encodeWav(concatenateAudio(createSilence(1000), await readSampleLine(SAMPLE_LINE_INDEX))));
    await app.launch('/record');

    await app.getButton('capture.start').tap();
    await app.waitForPartDuration(RECORDING_DURATION_MS);
    await app.getButton('capture.stop').tap();

    await expect(page.getByTestId('segment-text')).toContainText([/report to the city council/i]);
});
