import { encodeWav } from '~/audio/wav';
import { SAMPLES } from '~/dev/samples/sample-audio';
import { readSampleFile } from '~/dev/samples/sample-files';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { createNoise, decodeSamples } from '~/dev/testing/synthetic-audio';

const PATH = 'input';

async function createDecoder(content: Uint8Array | string) {
    const { files, decoder } = createTestPlatform();
    await files.writeFile(PATH, content);
    return decoder;
}

test.each([SAMPLES.conversation, SAMPLES.fieldNotes])('reads the duration of $fileName', async ({ fileName, durationMs }) => {
    const decoder = await createDecoder(await readSampleFile(fileName));

    expect(await decoder.readDurationMs(PATH)).toBeCloseTo(durationMs, -2);
});

test('decodes exactly the requested range', async () => {
    const decoder = await createDecoder(await readSampleFile(SAMPLES.conversation.fileName));
    const allSamples = await decodeSamples(decoder, PATH);

    expect(await decodeSamples(decoder, PATH, 7500, 9000)).toEqual(allSamples.slice(120_000, 144_000));
});

test('delivers no block after an abort', async () => {
    const decoder = await createDecoder(encodeWav(createNoise(3000)));
    const controller = new AbortController();
    const onBlock = jest.fn(() => controller.abort());

    await decoder.decodeFile({ path: PATH, startMs: 0, signal: controller.signal, onBlock });

    expect(onBlock).toHaveBeenCalledTimes(1);
});

test('rejects a text file as an unsupported format', async () => {
    const decoder = await createDecoder('This is not audio.');

    await expect(decoder.readDurationMs(PATH)).rejects.toMatchObject({ code: 'unsupported-format' });
});
