import { attempt } from 'es-toolkit';
import * as fc from 'fast-check';
import { ProtocolError } from './errors';
import { decodeMessage, encodeHeader } from './message-codec';
import { headerSchema } from './messages';

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };
const recordingId = '3b241101-e2bb-4255-8caf-4136c566a962';

function isDecodedOrRejected(bytes: Uint8Array) {
    const [error] = attempt(() => decodeMessage(bytes));
    return error === null || error instanceof ProtocolError;
}

it('encodes a big-endian header length and the JSON header', () => {
    expect(Buffer.from(encodeHeader({ type: 'ping' })).toString('latin1')).toBe('\x00\x00\x00\x0f{"type":"ping"}');
});

it('ignores unknown fields', () => {
    expect(decodeMessage(encodeHeader({ type: 'unpair', reason: 'new field' }))).toEqual({ type: 'unpair', body: new Uint8Array() });
});

it('reads null as an empty value in a result', () => {
    const header = { type: 'result', recordingId, revision: 1, summary: null, actionItems: null, speakers: null, speakerTurns: null };

    expect(decodeMessage(encodeHeader(header))).toMatchObject({ summary: '', actionItems: [], speakers: {} });
});

it('accepts segments and bookmarks with fields of another implementation', () => {
    const segments = [{ id: 7, start: 0, speakerKey: null, text: 'Hello.' }];
    const bookmarks = [{ timeMs: 5, comment: null }];
    const metadata = { title: 'Interview', createdAt: '2027-01-08T10:00:00', durationMs: 10, language: null, segments, bookmarks };

    expect(decodeMessage(encodeHeader({ type: 'update', recordingId, revision: 1, metadata }))).toMatchObject({ metadata });
});

it('removes control characters and direction overrides from a name', () => {
    expect(decodeMessage(encodeHeader({ type: 'hello', name: '\u202eStudio\ndesktop', features: [] }))).toMatchObject({
        name: 'Studio desktop',
    });
});

it.each([
    ['an unknown type', { type: 'delete' }],
    ['a negative offset', { type: 'ack', recordingId, offset: -1 }],
    ['a fractional offset', { type: 'ack', recordingId, offset: 0.5 }],
    ['a recordingId that is not a UUID', { type: 'verify', recordingId: '../other' }],
    ['a short digest', { type: 'complete', recordingId, sha256: 'abcd' }],
])('rejects %s', (_description, header) => {
    expect(() => decodeMessage(encodeHeader(header))).toThrow(ProtocolError);
});

it('rejects a header length beyond the message', () => {
    expect(() => decodeMessage(encodeHeader({ type: 'ping' }).subarray(0, 10))).toThrow(ProtocolError);
});

it('throws only ProtocolError for arbitrary bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ maxLength: 64 }), isDecodedOrRejected), PROPERTY_OPTIONS);
});

it('throws only ProtocolError for arbitrary values in the fields of each message type', () => {
    const headers = headerSchema.options.map(({ entries }) => {
        const fields = Object.fromEntries(Object.keys(entries).map(name => [name, fc.jsonValue()]));
        return fc.record({ ...fields, type: fc.constant(entries.type.literal) });
    });
    fc.assert(
        fc.property(fc.oneof(...headers), header => isDecodedOrRejected(encodeHeader(header))),
        PROPERTY_OPTIONS,
    );
});
