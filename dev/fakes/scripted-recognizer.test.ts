import { encodeWav } from '~/audio/wav';
import { SAMPLE_CONVERSATION } from '../samples/sample-audio';
import { createTestPlatform } from '../testing/create-test-platform';
import { concatenateAudio, createNoise, createSilence, createTone, readSampleLine, readSampleSpeech } from '../testing/synthetic-audio';
import { PENDING_RESPONSE } from './fake-system-recognizer';

const { lines } = SAMPLE_CONVERSATION;
const request = { wavPath: 'window.wav', durationMs: 1000, language: 'en-US', hints: [], signal: new AbortController().signal };

async function recognizeSamples(samples: Float32Array) {
    const { files, systemRecognizer } = createTestPlatform();
    await files.writeFile(request.wavPath, encodeWav(samples));
    return systemRecognizer.recognizeFile(request);
}

test('returns the words of the sample lines in a window', async () => {
    const { text } = await recognizeSamples(await readSampleSpeech(3000, 12_000));

    expect(text).toBe(`${lines[1].text} ${lines[2].text}`);
});

test('reports word times relative to the window', async () => {
    const { words } = await recognizeSamples(concatenateAudio(createSilence(2000), await readSampleLine(3)));

    expect(Math.abs(words[0].startMs - 2000)).toBeLessThanOrEqual(20);
});

test('returns only the words inside a window that truncates a line', async () => {
    const { words } = lines[3];

    const { text } = await recognizeSamples(await readSampleSpeech(words[4].startMs, words[9].endMs));

    expect(text).toBe('when the ferry touched the bottom');
});

test('recognizes a quiet line in noise', async () => {
    const noise = createNoise(5000, { amplitude: 0.002 });
    const samples = (await readSampleLine(4)).map((sample, index) => sample * 0.1 + noise[index]);

    expect((await recognizeSamples(samples)).text).toBe(lines[4].text);
});

test.each([
    ['silence', () => createSilence(5000)],
    ['noise', () => createNoise(5000, { amplitude: 0.3 })],
    ['a tone between pauses', () => concatenateAudio(createSilence(200), createTone(1000), createSilence(200))],
    ['reversed speech', async () => (await readSampleSpeech(0, 20_000)).reverse()],
])('returns no word for %s', async (_name, createSamples) => {
    expect(await recognizeSamples(await createSamples())).toEqual({ text: '', words: [] });
});

test('rejects a pending request when it is aborted', async () => {
    const { systemRecognizer } = createTestPlatform();
    const controller = new AbortController();
    systemRecognizer.queueResponses(PENDING_RESPONSE);

    const result = systemRecognizer.recognizeFile({ ...request, signal: controller.signal });
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'aborted' });
});
