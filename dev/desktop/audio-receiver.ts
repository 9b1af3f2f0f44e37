import { delay, pick } from 'es-toolkit';
import { join } from 'node:path';
import { ProtocolError } from '~/protocol/errors';
import { CHUNK_BYTES } from '~/protocol/limits';
import type { Header, Message } from '~/protocol/messages';
import type { SecureChannel } from '~/protocol/secure-channel';
import { AUDIO_MIME_TYPES } from '~/utils/audio-formats';
import type { DesktopContext } from './desktop-context';
import { computeFileSha256 } from './durable-files';
import { deleteExpiredPartials, PartialFile } from './partial-file';
import { ReportedError } from './reported-error';
import { applyTransferCondition } from './transfer-condition';

/** The format becomes a file extension, so only these are accepted. */
const AUDIO_FORMATS = [...Object.keys(AUDIO_MIME_TYPES), 'aac'];

interface Transfer {
    offer: Header<'offer'>;
    partial: PartialFile;
}

/** Receives the audio files of one connection, one at a time. */
export class AudioReceiver {
    private transfer: Transfer | null = null;

    constructor(
        private readonly context: DesktopContext,
        private readonly channel: SecureChannel,
        private readonly phoneId: string,
    ) {}

    async handleOffer(offer: Header<'offer'>): Promise<void> {
        const { archive, clock, partialDirectory } = this.context;
        const { recordingId, sha256, totalBytes, format } = offer;
        if (this.transfer)
            throw new ProtocolError(`Received an offer during the transfer of recordingId ${this.transfer.offer.recordingId}`);
        if (!AUDIO_FORMATS.includes(format)) throw new ProtocolError(`Offer format ${format} is not in AUDIO_FORMATS`);

        const key = { phoneId: this.phoneId, recordingId };
        if ((await archive.computeAudioSha256(key)) === sha256) {
            archive.updateMetadata(key, offer.revision, offer.metadata);
            await this.channel.sendMessage({ type: 'accept', recordingId, offset: totalBytes });
            return this.channel.sendMessage({ type: 'complete', recordingId, sha256 });
        }

        deleteExpiredPartials(partialDirectory, clock.getEpochMs());
        const partial = await PartialFile.open(join(partialDirectory, `${this.phoneId}.${recordingId}.${sha256}`));
        this.transfer = { offer, partial };
        await this.channel.sendMessage({ type: 'accept', recordingId, offset: partial.offset });
        if (partial.offset >= totalBytes) await this.completeTransfer(this.transfer);
    }

    async handleChunk({ recordingId, offset, body }: Message<'chunk'>): Promise<void> {
        const { transfer, channel } = this;
        if (transfer?.offer.recordingId !== recordingId) throw new ProtocolError(`Chunk recordingId ${recordingId} has no accepted offer`);
        const { offer, partial } = transfer;
        const expectedLength = Math.min(CHUNK_BYTES, offer.totalBytes - partial.offset);
        if (offset !== partial.offset) throw new ProtocolError(`Chunk offset ${offset} does not match expectedOffset ${partial.offset}`);
        if (body.length !== expectedLength)
            throw new ProtocolError(`Chunk length ${body.length} does not match expectedLength ${expectedLength}`);

        const isConnectionOpen = (): boolean => channel.connection.isOpen();
        await applyTransferCondition(() => this.context.transferCondition, {
            offset,
            byteCount: body.length,
            totalBytes: offer.totalBytes,
            isConnectionOpen,
        });
        channel.connection.throwIfClosed();
        await partial.appendBytes(body);
        void this.postAcknowledgement({ type: 'ack', recordingId, offset: partial.offset });
        if (partial.offset === offer.totalBytes) await this.completeTransfer(transfer);
    }

    /** A recording in transfer is not in the archive yet, so its update replaces the metadata of its offer. */
    updateOffer({ recordingId, revision, metadata }: Header<'update'>): void {
        const { transfer } = this;
        if (transfer?.offer.recordingId !== recordingId || revision < transfer.offer.revision) return;
        transfer.offer = { ...transfer.offer, revision, metadata };
    }

    /** Keeps the partial file for a later offer. */
    async close(): Promise<void> {
        await this.transfer?.partial.close();
        this.transfer = null;
    }

    private async completeTransfer({ offer, partial }: Transfer): Promise<void> {
        await this.close();
        if ((await computeFileSha256(partial.path)) !== offer.sha256) {
            await partial.deleteFiles();
            throw new ReportedError('hash_mismatch');
        }
        const fields = pick(offer, ['recordingId', 'format', 'totalBytes', 'sha256', 'revision', 'metadata']);
        this.context.archive.addRecording({ phoneId: this.phoneId, ...fields }, partial.path);
        await partial.deleteFiles();
        await this.postAcknowledgement({ type: 'complete', recordingId: offer.recordingId, sha256: offer.sha256 });
    }

    private async postAcknowledgement(header: Header<'ack' | 'complete'>): Promise<void> {
        if (this.context.ackDelayMs > 0) await delay(this.context.ackDelayMs);
        this.channel.postMessage(header);
    }
}
