import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import type { DiscoveredService, SocketAddress } from '~/platform/network';
import { MAX_MESSAGE_BYTES_TO_PHONE } from '~/protocol/limits';
import { encodeHeader } from '~/protocol/message-codec';
import type { ResultContent } from '~/protocol/messages';
import type { ReadonlyObservable } from '~/utils/observable-value';
import { createTcpConnection } from '../fakes/node/loopback-tcp-client';
import { Advertiser } from './advertiser';
import { ConnectionHandler } from './connection-handler';
import type { DesktopContext } from './desktop-context';
import { PairingResponder } from './pairing-responder';
import type { RecordingKey } from './recording-archive';

export const LOOPBACK_HOST = '127.0.0.1';

/** A running desktop stand-in. Its methods are the actions of the desktop's user. */
export class Desktop {
    readonly address: SocketAddress;
    readonly pairing: PairingResponder;
    readonly advertiser: Advertiser;
    readonly advertisements: ReadonlyObservable<DiscoveredService[]>;
    private readonly connections: ConnectionHandler;
    private readonly handlersBySocket = new Map<Socket, Promise<unknown>>();

    /** @param server A listening server. */
    constructor(
        readonly context: DesktopContext,
        private readonly server: Server,
    ) {
        this.address = { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port };
        this.pairing = new PairingResponder(context);
        this.advertiser = new Advertiser(context.clock, context.name, this.address);
        this.advertisements = this.advertiser.services;
        this.connections = new ConnectionHandler(context, this.pairing);
        server.on('connection', socket => {
            const handler = this.connections.handleConnection(createTcpConnection(socket));
            this.handlersBySocket.set(
                socket,
                handler.finally(() => this.handlersBySocket.delete(socket)),
            );
        });
    }

    isPhoneConnected(phoneId: string): boolean {
        return this.connections.sessionsByPhoneId.has(phoneId);
    }

    confirmPairing(code: string): void {
        this.pairing.confirmCode(code);
        this.advertiser.stopInvitation();
    }

    unpairPhone(phoneId: string): void {
        this.context.phones.removePhone(phoneId);
        void this.connections.sessionsByPhoneId.get(phoneId)?.channel.closeWithMessage({ type: 'unpair' });
    }

    /** Sends at once when the phone is connected, and otherwise after its next hello. Throws RangeError for invalid arguments. */
    sendResult(key: RecordingKey, content: ResultContent): void {
        const { recordingId, phoneId } = key;
        const recording = this.context.archive.findRecording(key);
        if (!recording) throw new RangeError(`recordingId ${recordingId} is not in the archive`);
        const byteCount = encodeHeader({ type: 'result', recordingId, revision: Number.MAX_SAFE_INTEGER, ...content }).length;
        if (byteCount > MAX_MESSAGE_BYTES_TO_PHONE)
            throw new RangeError(`Result length ${byteCount} exceeds the limit of ${MAX_MESSAGE_BYTES_TO_PHONE} bytes`);
        this.context.archive.saveResult(recording, content);
        this.connections.sessionsByPhoneId.get(phoneId)?.postPendingResult(recordingId);
    }

    dropConnections(): void {
        for (const session of this.connections.sessionsByPhoneId.values()) session.channel.close();
        for (const socket of this.handlersBySocket.keys()) socket.destroy();
    }

    /** Resolves when the port is free and every file is closed. Safe to call repeatedly. */
    async stop(): Promise<void> {
        this.advertiser.stop();
        const serverClosed = once(this.server.close(), 'close');
        this.dropConnections();
        await Promise.all([serverClosed, ...this.handlersBySocket.values()]);
    }
}
