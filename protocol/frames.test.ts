import * as fc from 'fast-check';
import { ConnectionLostError } from './errors';
import { encodeFrames, FrameReader } from './frames';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 200 };
const blockSizes = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

/** Delivers bytes in blocks of the repeating sizes, and resolves to the frames before the end of the stream. */
async function readAllFrames(bytes: Uint8Array, sizes: number[]) {
    let offset = 0;
    let blockIndex = 0;
    const reader = new FrameReader(async () => {
        const block = bytes.subarray(offset, offset + sizes[blockIndex++ % sizes.length]);
        offset += block.length;
        return block.length > 0 ? block : null;
    });
    const frames: Uint8Array[] = [];
    try {
        while (true) frames.push(await reader.readFrame());
    } catch (error) {
        if (error instanceof ConnectionLostError) return frames;
        throw error;
    }
}

it('prefixes a frame with its big-endian length', () => {
    expect([...encodeFrames([new Uint8Array(0x0102)]).subarray(0, 2)]).toEqual([1, 2]);
});

it('reads the same frames for any block sizes', async () => {
    const property = fc.asyncProperty(fc.array(fc.uint8Array({ maxLength: 600, size: 'max' })), blockSizes, async (frames, sizes) => {
        expect(await readAllFrames(encodeFrames(frames), sizes)).toEqual(frames);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});

it('reads only complete frames from arbitrary bytes', async () => {
    const property = fc.asyncProperty(fc.uint8Array({ max: 2, maxLength: 2000, size: 'max' }), blockSizes, async (bytes, sizes) => {
        const consumedBytes = encodeFrames(await readAllFrames(bytes, sizes));
        expect(Buffer.compare(consumedBytes, bytes.subarray(0, consumedBytes.length))).toBe(0);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
});
