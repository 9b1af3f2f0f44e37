import { noop } from 'es-toolkit';
import { ProtocolError } from '~/protocol/errors';
import type { FrameConnection } from '~/protocol/frame-connection';
import { requireMessageType, type Message } from '~/protocol/messages';

/** Ends an exchange with a desktop that pings but makes no progress. Long enough to hash a 2 GB file. */
export const PROGRESS_TIMEOUT_MS = 120_000;

export const REPLY_TYPES = ['accept', 'ack', 'complete', 'update_ack', 'verify_result'] as const;

export type ReplyType = (typeof REPLY_TYPES)[number];

/** Buffers the desktop's replies to one request. */
export class ReplyQueue {
    private readonly replies: Message[] = [];
    private notifyReceiver: () => void = noop;

    constructor(
        private readonly connection: FrameConnection,
        private readonly recordingId: string,
    ) {}

    hasReply(): boolean {
        return this.replies.length > 0;
    }

    addReply(reply: Message<ReplyType>): void {
        if (reply.recordingId !== this.recordingId) {
            throw new ProtocolError(`Reply recordingId ${reply.recordingId} does not match the requested ${this.recordingId}`);
        }
        this.replies.push(reply);
        this.notifyReceiver();
    }

    /** Makes a pending receiveReply reject with the connection's close reason. */
    handleClose(): void {
        this.notifyReceiver();
    }

    async receiveReply<Type extends ReplyType>(...expectedTypes: Type[]): Promise<Message<Type>> {
        while (!this.hasReply()) {
            this.connection.throwIfClosed();
            await this.connection.runWithTimeout(PROGRESS_TIMEOUT_MS, () => new Promise<void>(resolve => (this.notifyReceiver = resolve)));
        }
        const [reply] = this.replies.splice(0, 1);
        return requireMessageType(reply, ...expectedTypes);
    }
}
