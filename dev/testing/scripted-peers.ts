import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { SocketAddress, TcpConnection } from '~/platform/network';
import { acceptChannel, initiateChannel } from '~/protocol/handshake';
import { createKeyPair } from '~/protocol/keys';
import { requireMessageType, type Message, type MessageType } from '~/protocol/messages';
import type { SecureChannel } from '~/protocol/secure-channel';
import { createTcpConnection } from '../fakes/node/loopback-tcp-client';
import { nodeCryptoProvider as crypto } from '../fakes/node/node-crypto-provider';
import { createFrozenClock } from './frozen-clock';
import { registerCleanup } from './test-cleanup';
import { waitUntil } from './wait-until';

/** A desktop that only runs the handshake. The test sends and receives every message. */
export interface ScriptedDesktop {
    address: SocketAddress;
    publicKey: Uint8Array;
    acceptNextChannel(): Promise<SecureChannel>;
}

/** Listens on a free loopback port until the end of the current test. */
export async function startLoopbackServer(handleSocket: (socket: Socket) => void): Promise<SocketAddress> {
    const sockets: Socket[] = [];
    const server = createServer({ noDelay: true }, socket => {
        sockets.push(socket.on('error', () => socket.destroy()));
        handleSocket(socket);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    registerCleanup(() => {
        server.close();
        for (const socket of sockets) socket.destroy();
    });
    return { host: '127.0.0.1', port: (server.address() as AddressInfo).port };
}

export function openSocket(address: SocketAddress): TcpConnection {
    const socket = createTcpConnection(connect({ ...address, noDelay: true }));
    registerCleanup(socket.close);
    return socket;
}

function closeAfterTest(channel: SecureChannel): SecureChannel {
    registerCleanup(() => channel.close());
    return channel;
}

export async function startScriptedDesktop(): Promise<ScriptedDesktop> {
    const keyPair = createKeyPair(crypto);
    const pendingSockets: TcpConnection[] = [];
    return {
        address: await startLoopbackServer(socket => pendingSockets.push(createTcpConnection(socket))),
        publicKey: keyPair.publicKey,
        async acceptNextChannel() {
            const socket = await waitUntil(() => pendingSockets.shift());
            return closeAfterTest(await acceptChannel({ socket, crypto, clock: createFrozenClock(), keyPair }));
        },
    };
}

/** A phone that only runs the handshake. */
export async function connectScriptedPhone(
    address: SocketAddress,
    keyPair = createKeyPair(crypto),
    clock = createFrozenClock(),
): Promise<SecureChannel> {
    return closeAfterTest(await initiateChannel({ socket: openSocket(address), crypto, clock, keyPair }, () => true));
}

export async function receiveMessage<Type extends MessageType>(channel: SecureChannel, expectedType: Type): Promise<Message<Type>> {
    return requireMessageType(await channel.receiveMessage(), expectedType);
}
