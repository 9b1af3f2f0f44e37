import { attempt } from 'es-toolkit';
import * as fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { ProtocolError } from './errors';
import { MessageAssembler, splitIntoFragments } from './fragments';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 200 };

it.each([
    [65_518, [[1, 65_519]]],
    [
        65_519,
        [
            [0, 65_519],
            [1, 2],
        ],
    ],
])('splits %i bytes into the flags and lengths %j', (byteCount, expected) => {
    expect(splitIntoFragments(new Uint8Array(byteCount)).map(fragment => [fragment[0], fragment.length])).toEqual(expected);
});

it('reassembles a message of any length', () => {
    const property = fc.property(fc.integer({ min: 1, max: 200_000 }), fc.uint8Array({ minLength: 1 }), (byteCount, pattern) => {
        const message = Buffer.alloc(byteCount, pattern);
        const assembler = new MessageAssembler(byteCount);
        const outputs = splitIntoFragments(message).map(fragment => assembler.addFragment(fragment));
        expect(message.equals(outputs.at(-1)!)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

it('rejects a message at the fragment that exceeds the limit, before its final fragment', () => {
    const assembler = new MessageAssembler(4096);
    assembler.addFragment(new Uint8Array(1 + 4096));

    expect(() => assembler.addFragment(new Uint8Array(2))).toThrow(ProtocolError);
});

it.each([[[]], [[2, 0]]])('rejects the fragment %j, which has no valid flag', bytes => {
    expect(() => new MessageAssembler(4096).addFragment(Uint8Array.from(bytes))).toThrow(ProtocolError);
});

it('throws ProtocolError or stays within the limit for arbitrary fragments', () => {
    const property = fc.property(fc.array(fc.uint8Array({ max: 2, maxLength: 40, size: 'max' })), fragments => {
        const assembler = new MessageAssembler(50);
        for (const fragment of fragments) {
            const [error, message] = attempt(() => assembler.addFragment(fragment));
            if (error) return error instanceof ProtocolError;
            if (message && message.length > 50) return false;
        }
        return true;
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

it.each([10, 65_518, 70_000])('keeps the bytes of a body after a header of %i bytes', headerLength => {
    const message = randomBytes(200_000);

    const fragments = splitIntoFragments(message.subarray(0, headerLength), message.subarray(headerLength));

    expect(Buffer.concat(fragments.map(fragment => fragment.subarray(1))).equals(message)).toBe(true);
});
