import { v4 as createUuid } from 'uuid';
import type { HttpClient, TcpClient } from '~/platform/network';
import { createAbortableHandle, type ServerRpc } from './server-connection';

export function createRemoteHttpClient(rpc: ServerRpc): HttpClient {
    return {
        async sendRequest({ signal, ...request }) {
            const handle = createAbortableHandle(rpc, signal);
            const { status, headers } = await rpc.sendRequest(handle, request);
            return { status, headers, readChunk: () => rpc.readResponseChunk(handle) };
        },
    };
}

export function createRemoteTcpClient(rpc: ServerRpc): TcpClient {
    return {
        isHostAllowed: host => host === '127.0.0.1',
        async openConnection(address, timeoutMs) {
            const handle = createUuid();
            await rpc.openSocket(handle, address, timeoutMs);
            return {
                writeBytes: bytes => rpc.writeToSocket(handle, bytes),
                readBytes: () => rpc.readFromSocket(handle),
                close: () => void rpc.closeSocket(handle),
            };
        },
    };
}
