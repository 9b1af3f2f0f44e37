import fc from 'fast-check';
import { createAdtsFrame, createAdtsStream, createId3Tag } from '~/dev/testing/adts-fixtures';
import type { FileStorage } from '~/platform/file-storage';
import { concatBytes } from '~/utils/bytes';
import { readAdtsFrames } from './adts-parser';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

const payloadsArbitrary = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }), { minLength: 2, maxLength: 12 });
const invalidBytesArbitrary = fc.uint8Array({ maxLength: 2000, size: 'max' });

function createStream(payloads: Uint8Array[]) {
    return concatBytes(payloads.map(payload => createAdtsFrame(payload)));
}

function encodeHex(payloads: Uint8Array[]) {
    return payloads.map(payload => Buffer.from(payload).toString('hex'));
}

async function parsePayloads(bytes: Uint8Array) {
    const files = { readBytes: async (_path, offset, byteCount) => bytes.subarray(offset, offset + byteCount) } as FileStorage;
    const payloads: Uint8Array[] = [];
    await readAdtsFrames(files, { path: 'part.aac', startOffset: 0, endOffset: bytes.length }, frames => {
        payloads.push(...frames.map(frame => frame.payload));
    });
    return encodeHex(payloads);
}

test('returns exactly the complete frames of a stream that is truncated at any byte', async () => {
    await fc.assert(
        fc.asyncProperty(payloadsArbitrary, fc.nat(), async (payloads, randomOffset) => {
            const stream = createStream(payloads);
            const byteCount = randomOffset % (stream.length + 1);
            const expectedPayloads = payloads.filter((_, index) => createStream(payloads.slice(0, index + 1)).length <= byteCount);

            expect(await parsePayloads(stream.subarray(0, byteCount))).toEqual(encodeHex(expectedPayloads));
        }),
        PROPERTY_OPTIONS,
    );
});

test('skips invalid bytes before, between and after frames', async () => {
    await fc.assert(
        fc.asyncProperty(payloadsArbitrary, payloadsArbitrary, invalidBytesArbitrary, async (first, second, invalidBytes) => {
            const bytes = concatBytes([invalidBytes, createStream(first), invalidBytes, createStream(second), invalidBytes]);

            expect(await parsePayloads(bytes)).toEqual(encodeHex([...first, ...second]));
        }),
        PROPERTY_OPTIONS,
    );
});

test('finds no frame in random bytes', async () => {
    await fc.assert(
        fc.asyncProperty(invalidBytesArbitrary, async bytes => {
            expect(await parsePayloads(bytes)).toEqual([]);
        }),
        PROPERTY_OPTIONS,
    );
});

test('keeps every frame across block boundaries, for any frame size', async () => {
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 200, max: 8184 }), async payloadByteCount => {
            const frameCount = Math.ceil(600_000 / payloadByteCount);
            const payloads = Array.from({ length: frameCount }, (_, index) => new Uint8Array(payloadByteCount).fill(index));

            expect(await parsePayloads(createStream(payloads))).toEqual(encodeHex(payloads));
        }),
        { ...PROPERTY_OPTIONS, numRuns: 20 },
    );
});

test('ignores an isolated header inside invalid bytes', async () => {
    const falseFrame = createAdtsFrame(new Uint8Array(4), { sampleRate: 16_000 });
    const bytes = concatBytes([createAdtsStream(3), new Uint8Array(5), falseFrame, new Uint8Array(5), createAdtsStream(3)]);

    expect(await parsePayloads(bytes)).toHaveLength(6);
});

test('skips a leading ID3 tag that contains frames and exceeds one block', async () => {
    const bytes = concatBytes([createId3Tag(createAdtsStream(2000)), createAdtsStream(3)]);

    expect(await parsePayloads(bytes)).toHaveLength(3);
});

test('skips an ID3 tag between frames', async () => {
    const bytes = concatBytes([createAdtsStream(3), createId3Tag(createAdtsStream(5)), createAdtsStream(1)]);

    expect(await parsePayloads(bytes)).toHaveLength(4);
});

test('excludes the CRC from the payload', async () => {
    expect(await parsePayloads(createAdtsFrame(Uint8Array.of(1, 2, 3), { hasCrc: true }))).toEqual(['010203']);
});
