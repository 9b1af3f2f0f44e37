import type TcpSocket from 'react-native-tcp-socket';
import type { TcpConnection } from '../network';

/** The native reader has no flow control of its own, so a peer that sends more unread data than this is disconnected. */
const MAX_UNREAD_BYTES = 16 * 1024 * 1024;

export type Socket = InstanceType<typeof TcpSocket.Socket>;
export type EncodeBase64 = (bytes: Uint8Array) => string;

/** Android crashes on any call except destroy to a socket that it has removed, so isClosed guards every call. */
export class PhoneTcpConnection implements TcpConnection {
    private readonly unreadChunks: Uint8Array[] = [];
    private readonly pendingReads: ((chunk: Uint8Array | null) => void)[] = [];
    private readonly pendingWrites = new Set<(error: Error) => void>();
    private unreadByteCount = 0;
    private isClosed = false;

    constructor(
        private readonly socket: Socket,
        private readonly encodeBase64: EncodeBase64,
    ) {
        // data is a string only after setEncoding. The copy replaces Buffer, which overrides Uint8Array methods.
        socket.on('data', data => this.receiveChunk(new Uint8Array(data as Uint8Array)));
        socket.on('end', () => this.close());
        socket.on('error', () => this.close());
        socket.on('close', () => this.close());
        socket.setNoDelay(true);
    }

    writeBytes(bytes: Uint8Array): Promise<void> {
        if (this.isClosed) return Promise.reject(new Error('The connection is closed'));
        return new Promise((resolve, reject) => {
            this.pendingWrites.add(reject);
            // The library passes a base64 string through, and would encode anything else in JavaScript.
            this.socket.write(this.encodeBase64(bytes), 'base64', error => {
                this.pendingWrites.delete(reject);
                if (error) reject(error);
                else resolve();
            });
        });
    }

    async readBytes(): Promise<Uint8Array | null> {
        const chunk = this.unreadChunks.shift();
        if (!chunk) return this.isClosed ? null : new Promise(resolve => this.pendingReads.push(resolve));
        this.unreadByteCount -= chunk.length;
        return chunk;
    }

    close(): void {
        if (this.isClosed) return;
        this.isClosed = true;
        this.socket.destroy();
        this.pendingReads.splice(0).forEach(resolve => resolve(null));
        // The library never calls the callback of a write that a disconnection has dropped.
        this.pendingWrites.forEach(reject => reject(new Error('The connection closed during a write')));
    }

    private receiveChunk(chunk: Uint8Array): void {
        if (this.isClosed) return;
        const resolveRead = this.pendingReads.shift();
        if (resolveRead) return resolveRead(chunk);
        this.unreadChunks.push(chunk);
        this.unreadByteCount += chunk.length;
        if (this.unreadByteCount > MAX_UNREAD_BYTES) this.close();
    }
}
