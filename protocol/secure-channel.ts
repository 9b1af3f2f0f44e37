import { noop } from 'es-toolkit';
import type { CancelTimer, Clock } from '~/platform/clock';
import { ConnectionLostError, PeerError } from './errors';
import { MessageAssembler, splitIntoFragments } from './fragments';
import type { FrameConnection } from './frame-connection';
import { encodeFrames } from './frames';
import { MAX_UNADMITTED_MESSAGE_BYTES, PING_INTERVAL_MS } from './limits';
import { decodeMessage, encodeHeader } from './message-codec';
import type { Message, MessageHeader } from './messages';
import type { NoiseSession } from './noise-xx';

const FINAL_MESSAGE_TIMEOUT_MS = 2000;

export interface ChannelOptions {
    clock: Clock;
    /** Wraps each ping, for a side that must hold a lock while it writes. */
    schedulePing?(sendPing: () => Promise<void>): Promise<void>;
}

/** Exchanges encrypted messages after the handshake, and sends the heartbeat. */
export class SecureChannel {
    readonly handshakeHash: Uint8Array;
    readonly remotePublicKey: Uint8Array;
    private readonly assembler = new MessageAssembler(MAX_UNADMITTED_MESSAGE_BYTES);
    private cancelPingTimer: CancelTimer = noop;

    constructor(
        readonly connection: FrameConnection,
        private readonly session: NoiseSession,
        private readonly options: ChannelOptions,
    ) {
        this.handshakeHash = session.handshakeHash;
        this.remotePublicKey = session.remotePublicKey;
        this.restartPingTimer();
    }

    /** Raises the size limit of received messages. Call it once the peer is admitted. */
    setMaxMessageBytes(maxMessageBytes: number): void {
        this.assembler.maxMessageBytes = maxMessageBytes;
    }

    /** All frames of a message are encrypted and written in one synchronous run, so concurrent messages never interleave. */
    async sendMessage(header: MessageHeader, body?: Uint8Array): Promise<void> {
        this.connection.throwIfClosed();
        this.cancelPingTimer();
        const fragments = splitIntoFragments(encodeHeader(header), body);
        await this.connection.writeBytes(encodeFrames(fragments.map(fragment => this.session.sendCipher.encryptBytes(fragment))));
        this.restartPingTimer();
    }

    /** Sends without waiting. A failed write closes the connection, which receiveMessage reports. */
    postMessage(header: MessageHeader): void {
        this.sendMessage(header).catch(noop);
    }

    /** Skips pings, and throws PeerError for an error message. Calls must not overlap. */
    async receiveMessage(): Promise<Message> {
        while (true) {
            const frame = await this.connection.reader.readFrame();
            this.connection.throwIfClosed();
            const bytes = this.assembler.addFragment(this.session.receiveCipher.decryptBytes(frame));
            if (!bytes) continue;
            const message = decodeMessage(bytes);
            if (message.type === 'error') throw new PeerError(message.code);
            if (message.type !== 'ping') return message;
        }
    }

    /** Sends a last message on a best-effort basis, then closes. Never rejects. */
    async closeWithMessage(header: MessageHeader, reason?: Error): Promise<void> {
        await this.connection.runWithTimeout(FINAL_MESSAGE_TIMEOUT_MS, () => this.sendMessage(header)).catch(noop);
        this.close(reason);
    }

    close(reason: Error = new ConnectionLostError('Connection closed locally')): void {
        this.cancelPingTimer();
        this.connection.close(reason);
    }

    private restartPingTimer(): void {
        this.cancelPingTimer();
        const { clock, schedulePing } = this.options;
        const sendPing = (): Promise<void> => this.sendMessage({ type: 'ping' }).catch(noop);
        this.cancelPingTimer = clock.startTimer(PING_INTERVAL_MS, () => (schedulePing ? schedulePing(sendPing) : sendPing()));
    }
}
