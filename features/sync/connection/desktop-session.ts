import { ProtocolError } from '~/protocol/errors';
import { HANDSHAKE_TIMEOUT_MS, MAX_MESSAGE_BYTES_TO_PHONE } from '~/protocol/limits';
import { requireMessageType, type Header, type Message, type MessageHeader, type MessageType } from '~/protocol/messages';
import type { SecureChannel } from '~/protocol/secure-channel';
import { UnpairedError } from '../sync-errors';
import { PROGRESS_TIMEOUT_MS, REPLY_TYPES, ReplyQueue, type ReplyType } from './reply-queue';

const UNPAIRING_TYPES: MessageType[] = ['unpair', 'not_paired', 'pair_decline'];

/** The connection to an admitted desktop. One transfer, one update and one verification can run at a time. */
export class DesktopSession {
    private readonly replyQueues = new Map<ReplyType, ReplyQueue>();
    private hasReceivedHello = false;

    constructor(readonly channel: SecureChannel) {}

    isReady(): boolean {
        return this.hasReceivedHello && this.channel.connection.isOpen();
    }

    /** Resolves to the desktop's name. */
    exchangeHellos(phoneName: string): Promise<string> {
        this.channel.setMaxMessageBytes(MAX_MESSAGE_BYTES_TO_PHONE);
        return this.channel.connection.runWithTimeout(HANDSHAKE_TIMEOUT_MS, async () => {
            await this.channel.sendMessage({ type: 'hello', name: phoneName, features: [] });
            const hello = requireMessageType(await this.receiveMessage(), 'hello');
            this.hasReceivedHello = true;
            return hello.name;
        });
    }

    /** Routes messages after the hellos, and rejects with the error that ends the connection. */
    async routeMessages(handleResult: (result: Header<'result'>) => void): Promise<never> {
        while (true) {
            const message = requireMessageType(await this.receiveMessage(), 'result', ...REPLY_TYPES);
            if (message.type === 'result') handleResult(message);
            else this.getReplyQueue(message.type).addReply(message);
        }
    }

    sendMessage(header: MessageHeader, body?: Uint8Array): Promise<void> {
        return this.channel.connection.runWithTimeout(PROGRESS_TIMEOUT_MS, () => this.channel.sendMessage(header, body));
    }

    /** Sends request and passes its replies to handleReplies. A failure closes the session, whose state is then undefined. */
    async runExchange<Result>(
        request: Header<'offer' | 'update' | 'verify'>,
        replyTypes: ReplyType[],
        handleReplies: (replies: ReplyQueue) => Promise<Result>,
    ): Promise<Result> {
        const replies = new ReplyQueue(this.channel.connection, request.recordingId);
        for (const type of replyTypes) this.replyQueues.set(type, replies);
        try {
            await this.sendMessage(request);
            return await handleReplies(replies);
        } catch (error) {
            this.close(error as Error);
            throw error;
        } finally {
            for (const type of replyTypes) this.replyQueues.delete(type);
        }
    }

    close(reason: Error): void {
        this.channel.close(reason);
        for (const replies of this.replyQueues.values()) replies.handleClose();
    }

    private async receiveMessage(): Promise<Message> {
        const message = await this.channel.receiveMessage();
        if (UNPAIRING_TYPES.includes(message.type)) throw new UnpairedError(`Desktop sent ${message.type}`);
        return message;
    }

    private getReplyQueue(type: ReplyType): ReplyQueue {
        const replies = this.replyQueues.get(type);
        if (!replies) throw new ProtocolError(`Received ${type} without a pending request`);
        return replies;
    }
}
