import { bytesToUtf8, createView, utf8ToBytes } from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import { concatBytes } from '~/utils/bytes';
import { ProtocolError } from './errors';
import { headerSchema, type Message, type MessageHeader } from './messages';

const HEADER_LENGTH_BYTES = 4;

/** Returns the part of a message that precedes its body: the header length and the JSON header. */
export function encodeHeader(header: MessageHeader): Uint8Array {
    const headerBytes = utf8ToBytes(JSON.stringify(header));
    const lengthBytes = new Uint8Array(HEADER_LENGTH_BYTES);
    createView(lengthBytes).setUint32(0, headerBytes.length);
    return concatBytes([lengthBytes, headerBytes]);
}

function parseHeader(headerBytes: Uint8Array): MessageHeader {
    try {
        return v.parse(headerSchema, JSON.parse(bytesToUtf8(headerBytes)));
    } catch (cause) {
        throw new ProtocolError('Message header does not match the schema', { cause });
    }
}

/** Throws ProtocolError for any invalid input. */
export function decodeMessage(bytes: Uint8Array): Message {
    if (bytes.length < HEADER_LENGTH_BYTES) throw new ProtocolError(`Message length ${bytes.length} is below ${HEADER_LENGTH_BYTES}`);
    const bodyOffset = HEADER_LENGTH_BYTES + createView(bytes).getUint32(0);
    if (bodyOffset > bytes.length) throw new ProtocolError(`bodyOffset ${bodyOffset} exceeds the message length ${bytes.length}`);
    return { ...parseHeader(bytes.subarray(HEADER_LENGTH_BYTES, bodyOffset)), body: bytes.subarray(bodyOffset) };
}
