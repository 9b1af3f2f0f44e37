import type { HttpResponse, TcpConnection } from '~/platform/network';
import type { NodePlatform } from '../fakes/node/node-platform';
import { isLocalNetworkReachable, type Conditions } from './conditions';
import { HandleTable } from './handle-table';
import type { Handle, NetworkFunctions } from './rpc-contract';

interface NetworkDependencies {
    platform: NodePlatform;
    getConditions(): Conditions;
    getSignal(handle: Handle): AbortSignal;
}

/** An attempt that the conditions block is logged like any other, so that the privacy check covers it. */
export function createNetworkFunctions({ platform: { http, tcp }, getConditions, getSignal }: NetworkDependencies): NetworkFunctions {
    const responses = new HandleTable<HttpResponse>();
    const sockets = new HandleTable<TcpConnection>();
    return {
        async sendRequest(handle, request) {
            if (getConditions().network === 'airplane') {
                http.requests.push(request);
                throw new Error(`url ${request.url} is unreachable in airplane mode`);
            }
            const response = await http.sendRequest({ ...request, signal: getSignal(handle) });
            responses.set(handle, response);
            return { status: response.status, headers: response.headers };
        },
        async readResponseChunk(handle) {
            if (getConditions().network === 'airplane') throw new Error('Airplane mode closed the connection');
            return responses.requireValue(handle).readChunk();
        },

        async openSocket(handle, address, timeoutMs) {
            if (!isLocalNetworkReachable(getConditions())) {
                tcp.connectionAttempts.push(address);
                throw new Error(`host ${address.host} is unreachable without the local network`);
            }
            sockets.set(handle, await tcp.openConnection(address, timeoutMs));
        },
        writeToSocket: (handle, bytes) => sockets.requireValue(handle).writeBytes(bytes),
        readFromSocket: handle => sockets.requireValue(handle).readBytes(),
        closeSocket: handle => sockets.requireValue(handle).close(),
    };
}
