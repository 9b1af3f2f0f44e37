import { PeerError, ProtocolError } from '~/protocol/errors';
import { CHUNK_BYTES, MAX_UNACKNOWLEDGED_CHUNKS } from '~/protocol/limits';
import type { Header } from '~/protocol/messages';
import type { DesktopSession } from '../connection/desktop-session';
import type { ReplyQueue } from '../connection/reply-queue';

interface AudioTransfer {
    session: DesktopSession;
    offer: Header<'offer'>;
    readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
    /** Receives each offset that the desktop has made durable. */
    onProgress(acknowledgedOffset: number): void;
    afterChunk(): Promise<void>;
    maxUnacknowledgedChunks?: number;
}

/** Resolves to the offset after the chunk. */
async function sendChunk({ session, offer, readBytes, afterChunk }: AudioTransfer, offset: number): Promise<number> {
    const expectedLength = Math.min(CHUNK_BYTES, offer.totalBytes - offset);
    const bytes = await readBytes(offset, expectedLength);
    if (bytes.length !== expectedLength)
        throw new Error(`Read length ${bytes.length} at offset ${offset} does not match expectedLength ${expectedLength}`);
    await session.sendMessage({ type: 'chunk', recordingId: offer.recordingId, offset }, bytes);
    await afterChunk();
    return offset + expectedLength;
}

/** Sends from startOffset with a sliding window, and resolves to the complete message. */
async function sendChunks(transfer: AudioTransfer, replies: ReplyQueue, startOffset: number): Promise<Header<'complete'>> {
    const { offer, onProgress, maxUnacknowledgedChunks = MAX_UNACKNOWLEDGED_CHUNKS } = transfer;
    const expectedOffsets: number[] = [];
    let sentOffset = startOffset;
    while (true) {
        if (sentOffset < offer.totalBytes && expectedOffsets.length < maxUnacknowledgedChunks && !replies.hasReply()) {
            sentOffset = await sendChunk(transfer, sentOffset);
            expectedOffsets.push(sentOffset);
            continue;
        }
        const reply = await (sentOffset < offer.totalBytes ? replies.receiveReply('ack') : replies.receiveReply('ack', 'complete'));
        if (reply.type === 'complete') return reply;
        // An ack also covers the chunks before it.
        const acknowledgedCount = expectedOffsets.indexOf(reply.offset) + 1;
        if (acknowledgedCount === 0) throw new ProtocolError(`Ack offset ${reply.offset} is not in expectedOffsets [${expectedOffsets}]`);
        expectedOffsets.splice(0, acknowledgedCount);
        onProgress(reply.offset);
    }
}

/** Resolves only when the desktop has acknowledged the offered hash. */
export function sendAudio(transfer: AudioTransfer): Promise<void> {
    const { session, offer, onProgress } = transfer;
    return session.runExchange(offer, ['accept', 'ack', 'complete'], async replies => {
        const { offset } = await replies.receiveReply('accept');
        if (offset > offer.totalBytes) throw new ProtocolError(`Accept offset ${offset} exceeds totalBytes ${offer.totalBytes}`);
        onProgress(offset);
        const { sha256 } = await sendChunks(transfer, replies, offset);
        if (sha256 !== offer.sha256) throw new PeerError('hash_mismatch');
    });
}
