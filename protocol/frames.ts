import { concatBytes } from '~/utils/bytes';
import { EMPTY_BYTES } from './cipher-state';
import { ConnectionLostError } from './errors';

const LENGTH_BYTES = 2;

/** Prefixes each Noise message with its length as a big-endian uint16. */
export function encodeFrames(noiseMessages: Uint8Array[]): Uint8Array {
    return concatBytes(noiseMessages.flatMap(message => [Uint8Array.of(message.length >> 8, message.length & 0xff), message]));
}

/** Reads frames from a stream that delivers bytes in blocks of any size. Calls must not overlap. */
export class FrameReader {
    private bufferedBytes = EMPTY_BYTES;

    /** @param readBlock Resolves to null at the end of the stream. */
    constructor(private readonly readBlock: () => Promise<Uint8Array | null>) {}

    async readFrame(): Promise<Uint8Array> {
        const [highByte, lowByte] = await this.readBytes(LENGTH_BYTES);
        return this.readBytes((highByte << 8) | lowByte);
    }

    async readBytes(byteCount: number): Promise<Uint8Array> {
        const bytes = new Uint8Array(byteCount);
        let offset = 0;
        while (offset < byteCount) {
            const block = this.bufferedBytes.length > 0 ? this.bufferedBytes : await this.readBlock();
            if (!block) throw new ConnectionLostError(`Connection closed after ${offset} of ${byteCount} expected bytes`);
            const copiedByteCount = Math.min(block.length, byteCount - offset);
            bytes.set(block.subarray(0, copiedByteCount), offset);
            this.bufferedBytes = block.subarray(copiedByteCount);
            offset += copiedByteCount;
        }
        return bytes;
    }
}
