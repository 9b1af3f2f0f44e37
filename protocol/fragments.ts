import { concatBytes } from '~/utils/bytes';
import { EMPTY_BYTES } from './cipher-state';
import { ProtocolError } from './errors';

/** Noise's limit of 65,535 bytes, less the tag and the flag byte. */
const MAX_FRAGMENT_BYTES = 65_518;
const CONTINUATION_FLAG = 0;
const FINAL_FLAG = 1;

/** Splits a message into transport plaintexts, each starting with its flag byte. Joining its two parts first would copy every chunk twice. */
export function splitIntoFragments(encodedHeader: Uint8Array, body = EMPTY_BYTES): Uint8Array[] {
    const messageLength = encodedHeader.length + body.length;
    const getBodyOffset = (offset: number): number => Math.max(0, offset - encodedHeader.length);
    const fragments: Uint8Array[] = [];
    for (let offset = 0; offset < messageLength; offset += MAX_FRAGMENT_BYTES) {
        const endOffset = offset + MAX_FRAGMENT_BYTES;
        const flag = endOffset >= messageLength ? FINAL_FLAG : CONTINUATION_FLAG;
        const bodyPart = body.subarray(getBodyOffset(offset), getBodyOffset(endOffset));
        fragments.push(concatBytes([Uint8Array.of(flag), encodedHeader.subarray(offset, endOffset), bodyPart]));
    }
    return fragments;
}

export class MessageAssembler {
    private readonly parts: Uint8Array[] = [];
    private byteCount = 0;

    constructor(public maxMessageBytes: number) {}

    /** Returns the message that the fragment completes, or null when more fragments follow. */
    addFragment(fragment: Uint8Array): Uint8Array | null {
        const flag = fragment[0];
        if (flag !== CONTINUATION_FLAG && flag !== FINAL_FLAG) throw new ProtocolError(`Fragment flag ${flag} is neither 0 nor 1`);
        this.byteCount += fragment.length - 1;
        if (this.byteCount > this.maxMessageBytes) {
            throw new ProtocolError(`Message length ${this.byteCount} exceeds maxMessageBytes ${this.maxMessageBytes}`);
        }
        // Empty fragments do not count toward the limit, so they must not use memory.
        if (fragment.length > 1) this.parts.push(fragment.subarray(1));
        if (flag === CONTINUATION_FLAG) return null;
        this.byteCount = 0;
        return concatBytes(this.parts.splice(0));
    }
}
