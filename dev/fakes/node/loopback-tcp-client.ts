import { connect, isIPv4, type Socket } from 'node:net';
import type { SocketAddress, TcpClient, TcpConnection } from '~/platform/network';
import { ProcessLifetime } from './process-lifetime';

export function isLoopbackAddress(host: string): boolean {
    return isIPv4(host) && host.startsWith('127.');
}

/** Adapts a connected socket. */
export function createTcpConnection(socket: Socket): TcpConnection {
    // readBytes and writeBytes report a failure, but Node throws an error event that has no listener.
    socket.on('error', () => {});
    socket.setNoDelay();
    const chunks = socket[Symbol.asyncIterator]();
    return {
        writeBytes: bytes => new Promise((resolve, reject) => socket.write(bytes, error => (error ? reject(error) : resolve()))),
        readBytes: () =>
            chunks.next().then(
                ({ done, value }) => (done ? null : new Uint8Array(value)),
                () => null,
            ),
        close: () => void socket.destroy(),
    };
}

/** Real TCP to loopback addresses only. */
export class LoopbackTcpClient implements TcpClient {
    /** Every openConnection call, including the rejected ones. */
    readonly connectionAttempts: SocketAddress[] = [];
    /** Runs before each write. An error that it throws fails the write. */
    beforeWrite: ((bytes: Uint8Array) => void) | null = null;
    private readonly sockets = new Set<Socket>();

    constructor(private readonly lifetime = new ProcessLifetime()) {
        lifetime.subscribeToTermination(() => this.dropConnections());
    }

    get openSocketCount(): number {
        return this.sockets.size;
    }

    isHostAllowed(host: string): boolean {
        return isLoopbackAddress(host);
    }

    async openConnection(address: SocketAddress, timeoutMs: number): Promise<TcpConnection> {
        const { lifetime } = this;
        const connection = createTcpConnection(await lifetime.runNativeCall(() => this.connectSocket(address, timeoutMs)));
        return {
            writeBytes: bytes =>
                lifetime.runNativeCall(() => {
                    this.beforeWrite?.(bytes);
                    return connection.writeBytes(bytes);
                }),
            readBytes: () => lifetime.runNativeCall(connection.readBytes),
            close: connection.close,
        };
    }

    dropConnections(): void {
        for (const socket of this.sockets) socket.destroy();
    }

    private connectSocket({ host, port }: SocketAddress, timeoutMs: number): Promise<Socket> {
        this.connectionAttempts.push({ host, port });
        if (!isLoopbackAddress(host)) throw new Error(`host ${host} is not a loopback address`);
        const socket = connect({ host, port, timeout: timeoutMs });
        this.sockets.add(socket);
        return new Promise((resolve, reject) => {
            socket.once('connect', () => resolve(socket.setTimeout(0)));
            socket.once('timeout', () => socket.destroy(new Error(`Connection to ${host}:${port} exceeded timeoutMs ${timeoutMs}`)));
            socket.on('error', reject);
            socket.once('close', () => {
                this.sockets.delete(socket);
                reject(new Error(`Connection to ${host}:${port} closed before it was established`));
            });
        });
    }
}
