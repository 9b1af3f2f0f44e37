import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { readSampleFile } from '~/dev/samples/sample-files';
import { createAdtsStream, FRAME_DURATION_MS } from '~/dev/testing/adts-fixtures';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { createAdtsContainer } from './adts-container';

async function createParts(...contents: Uint8Array[]) {
    const { files, decoder } = createTestPlatform();
    const partPaths = contents.map((_, index) => `part-${index}.aac`);
    for (const [index, content] of contents.entries()) await files.writeFile(partPaths[index], content);
    return { files, decoder, partPaths, container: createAdtsContainer(files) };
}

function getFrameRange(startFrame: number, endFrame: number) {
    return { startMs: expect.closeTo(startFrame * FRAME_DURATION_MS), endMs: expect.closeTo(endFrame * FRAME_DURATION_MS) };
}

describe('inspectPart', () => {
    test('measures the complete frames of a truncated part', async () => {
        const { container, partPaths } = await createParts(createAdtsStream(100).subarray(0, -1));

        expect((await container.inspectPart(partPaths[0]))?.durationMs).toBeCloseTo(99 * FRAME_DURATION_MS);
    });

    test('returns null for an empty part', async () => {
        const { container, partPaths } = await createParts(new Uint8Array());

        expect(await container.inspectPart(partPaths[0])).toBeNull();
    });

    test('returns null for a missing part', async () => {
        const { container } = await createParts();

        expect(await container.inspectPart('missing.aac')).toBeNull();
    });
});

describe('mergeParts', () => {
    test('writes a file that decodes to the combined duration', async () => {
        const sample = await readSampleFile(SAMPLE_CONVERSATION.fileName);
        const { container, decoder, partPaths } = await createParts(sample.subarray(0, 20_000), sample.subarray(0, 20_000));
        const partInfo = await container.inspectPart(partPaths[0]);

        await container.mergeParts(partPaths, 'merged.m4a');

        expect(await decoder.readDurationMs('merged.m4a')).toBeCloseTo(2 * partInfo!.durationMs, -2);
    });

    test('rejects parts with different sample rates', async () => {
        const { container, partPaths } = await createParts(createAdtsStream(5), createAdtsStream(5, { sampleRate: 16_000 }));

        await expect(container.mergeParts(partPaths, 'merged.m4a')).rejects.toThrow('found 2 formats');
    });

    test('rejects when a write is incomplete', async () => {
        const { container, files, partPaths } = await createParts(createAdtsStream(5));
        jest.spyOn(files, 'appendFile').mockResolvedValueOnce();

        await expect(container.mergeParts(partPaths, 'merged.m4a')).rejects.toThrow('does not match expectedBytes');
    });

    test('reads at most 1 MiB between yields', async () => {
        const { container, files, partPaths } = await createParts(createAdtsStream(12_000));
        const readBytes = jest.spyOn(files, 'readBytes');

        await container.mergeParts(partPaths, 'merged.m4a');

        expect(Math.max(...readBytes.mock.calls.map(([, , byteCount]) => byteCount))).toBeLessThanOrEqual(2 ** 20);
    });
});

describe('extractRange', () => {
    test('starts one frame before the requested range', async () => {
        const { container, partPaths } = await createParts(createAdtsStream(100));
        const range = { startMs: 10 * FRAME_DURATION_MS, endMs: 20 * FRAME_DURATION_MS };

        expect(await container.createRangeExtractor().extractRange(partPaths, range, 'live.m4a')).toEqual(getFrameRange(9, 20));
    });

    test('copies the frames on both sides of a part boundary', async () => {
        const { container, files, partPaths } = await createParts(createAdtsStream(10), new Uint8Array(), createAdtsStream(2));

        await container.createRangeExtractor().extractRange(partPaths, { startMs: 9 * FRAME_DURATION_MS, endMs: 1000 }, 'live.m4a');

        const payload = (await files.readBytes('live.m4a', 0, 10_000)).subarray(-4 * 186);
        expect([...new Set(payload)]).toEqual([8, 9, 0, 1]);
    });

    test('returns null when no complete frame follows startMs', async () => {
        const { container, partPaths } = await createParts(createAdtsStream(11).subarray(0, -1));
        const range = { startMs: 10 * FRAME_DURATION_MS, endMs: 1000 };

        expect(await container.createRangeExtractor().extractRange(partPaths, range, 'live.m4a')).toBeNull();
    });

    test('includes a frame that was incomplete at the previous call', async () => {
        const stream = createAdtsStream(20);
        const { container, files, partPaths } = await createParts(stream.subarray(0, 2000));
        const extractor = container.createRangeExtractor();
        const firstRange = await extractor.extractRange(partPaths, { startMs: 0, endMs: 1000 }, 'first.m4a');
        await files.appendFile(partPaths[0], stream.subarray(2000));

        const secondRange = await extractor.extractRange(partPaths, { startMs: firstRange!.endMs, endMs: 1000 }, 'second.m4a');

        expect(secondRange).toEqual(getFrameRange(9, 20));
    });

    test('ends at a change of sample rate', async () => {
        const { container, partPaths } = await createParts(createAdtsStream(10), createAdtsStream(10, { sampleRate: 16_000 }));

        const range = await container.createRangeExtractor().extractRange(partPaths, { startMs: 0, endMs: 5000 }, 'live.m4a');

        expect(range).toEqual(getFrameRange(0, 10));
    });

    test('reads no indexed frame before the overlap again', async () => {
        const stream = createAdtsStream(5000);
        const { container, files, partPaths } = await createParts(stream);
        const extractor = container.createRangeExtractor();
        await extractor.extractRange(partPaths, { startMs: 0, endMs: 1000 }, 'first.m4a');
        await files.appendFile(partPaths[0], createAdtsStream(10));
        const readBytes = jest.spyOn(files, 'readBytes');

        await extractor.extractRange(partPaths, { startMs: 5000 * FRAME_DURATION_MS, endMs: Infinity }, 'second.m4a');

        expect(Math.min(...readBytes.mock.calls.map(([, offset]) => offset))).toBe(createAdtsStream(4999).length);
    });
});
