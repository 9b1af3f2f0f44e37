import { encodeWav } from '~/audio/wav';
import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { readSampleFile } from '~/dev/samples/sample-files';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { createSilence, decodeSamples, readSampleSpeech } from '~/dev/testing/synthetic-audio';
import { findSampleWords } from '../sample-matching';

const { fileName, lines } = SAMPLE_CONVERSATION;

async function recognizeSamples(samples: Float32Array) {
    const { files, systemRecognizer } = createTestPlatform({ recognizerKind: 'pocketsphinx' });
    await files.writeFile('window.wav', encodeWav(samples));
    const { signal } = new AbortController();
    return systemRecognizer.recognizeFile({ wavPath: 'window.wav', durationMs: samples.length / 16, language: 'en-US', hints: [], signal });
}

test('ffmpeg decodes the requested range', async () => {
    const { files, decoder } = createTestPlatform({ decoderKind: 'ffmpeg' });
    await files.writeFile(fileName, await readSampleFile(fileName));

    const samples = await decodeSamples(decoder, fileName, lines[5].startMs, lines[5].endMs);

    expect(findSampleWords(samples).map(word => word.text)).toEqual(lines[5].text.split(' '));
});

test('PocketSphinx returns words without fillers or pronunciation suffixes', async () => {
    const { text } = await recognizeSamples(await readSampleSpeech(lines[6].startMs - 300, lines[6].endMs + 300));

    expect(text).toBe('we will send the report to the city council on friday');
});

test('PocketSphinx includes leading silence in word times', async () => {
    const { words } = await recognizeSamples(await readSampleSpeech(lines[6].startMs - 1500, lines[6].endMs + 300));

    expect(Math.abs(words[0].startMs - 1500)).toBeLessThan(150);
});

test('PocketSphinx returns no word for silence', async () => {
    expect(await recognizeSamples(createSilence(2000))).toEqual({ text: '', words: [] });
});
