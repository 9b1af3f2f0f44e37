import type { Clock } from '~/platform/clock';
import type { TcpConnection } from '~/platform/network';
import { ConnectionLostError } from './errors';
import { FrameReader } from './frames';
import { RECEIVE_TIMEOUT_MS } from './limits';

/** A TCP connection with a receive timeout. Once it is closed, every read and write rejects with the first close reason. */
export class FrameConnection {
    readonly reader = new FrameReader(() => this.readBlock());
    private closeReason: Error | null = null;

    constructor(
        private readonly socket: TcpConnection,
        private readonly clock: Clock,
    ) {}

    isOpen(): boolean {
        return this.closeReason === null;
    }

    throwIfClosed(): void {
        if (this.closeReason) throw this.closeReason;
    }

    async writeBytes(bytes: Uint8Array): Promise<void> {
        this.throwIfClosed();
        await this.socket.writeBytes(bytes).catch(cause => this.close(new ConnectionLostError('Socket write failed', { cause })));
        this.throwIfClosed();
    }

    /** Closes the connection unless operation settles within timeoutMs. The operation must reject when the connection closes. */
    async runWithTimeout<Result>(timeoutMs: number, operation: () => Promise<Result>): Promise<Result> {
        const cancelTimer = this.clock.startTimer(timeoutMs, () =>
            this.close(new ConnectionLostError(`No response within ${timeoutMs} ms`)),
        );
        try {
            return await operation();
        } finally {
            cancelTimer();
        }
    }

    close(reason: Error): void {
        this.closeReason ??= reason;
        this.socket.close();
    }

    /** The timeout runs only during a read, so time spent processing a message does not count against the peer. */
    private async readBlock(): Promise<Uint8Array | null> {
        this.throwIfClosed();
        const block = await this.runWithTimeout(RECEIVE_TIMEOUT_MS, () => this.socket.readBytes());
        if (!block) this.close(new ConnectionLostError('Connection closed by the peer'));
        this.throwIfClosed();
        return block;
    }
}
