import { ProtocolError } from '~/protocol/errors';
import { MAX_MESSAGE_BYTES_TO_DESKTOP } from '~/protocol/limits';
import type { Message } from '~/protocol/messages';
import type { SecureChannel } from '~/protocol/secure-channel';
import { AudioReceiver } from './audio-receiver';
import type { DesktopContext } from './desktop-context';

/** The connection of an admitted phone, from the desktop's hello onward. */
export class PhoneSession {
    private readonly audioReceiver: AudioReceiver;

    constructor(
        private readonly context: DesktopContext,
        readonly channel: SecureChannel,
        private readonly phoneId: string,
    ) {
        this.audioReceiver = new AudioReceiver(context, channel, phoneId);
    }

    /** Handles messages in order, and rejects with the error that ends the connection. */
    async handleMessages(): Promise<never> {
        this.channel.setMaxMessageBytes(MAX_MESSAGE_BYTES_TO_DESKTOP);
        this.channel.postMessage({ type: 'hello', name: this.context.name, features: [] });
        for (const { phoneId, recordingId } of this.context.archive.listRecordings()) {
            if (phoneId === this.phoneId) this.postPendingResult(recordingId);
        }
        try {
            while (true) await this.handleMessage(await this.channel.receiveMessage());
        } finally {
            await this.audioReceiver.close();
        }
    }

    postPendingResult(recordingId: string): void {
        const result = this.context.archive.findRecording({ phoneId: this.phoneId, recordingId })?.result;
        if (result && !result.isAcknowledged)
            this.channel.postMessage({ type: 'result', recordingId, revision: result.revision, ...result.content });
    }

    private async handleMessage(message: Message): Promise<void> {
        const { phoneId } = this;
        const { archive, phones } = this.context;
        switch (message.type) {
            case 'offer':
                return this.audioReceiver.handleOffer(message);
            case 'chunk':
                return this.audioReceiver.handleChunk(message);
            case 'update':
                this.audioReceiver.updateOffer(message);
                archive.updateMetadata({ phoneId, recordingId: message.recordingId }, message.revision, message.metadata);
                return this.channel.sendMessage({ type: 'update_ack', recordingId: message.recordingId, revision: message.revision });
            case 'result_ack':
                return archive.acknowledgeResult({ phoneId, recordingId: message.recordingId }, message.revision);
            case 'verify': {
                const sha256 = await archive.computeAudioSha256({ phoneId, recordingId: message.recordingId });
                return this.channel.sendMessage({ type: 'verify_result', recordingId: message.recordingId, sha256 });
            }
            case 'unpair':
            case 'pair_decline':
                phones.removePhone(phoneId);
                return this.channel.close();
            default:
                throw new ProtocolError(`Message type ${message.type} is invalid after hello`);
        }
    }
}
