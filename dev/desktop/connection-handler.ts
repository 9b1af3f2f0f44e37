import { Mutex } from 'async-mutex';
import { memoize, noop, once } from 'es-toolkit';
import type { TcpConnection } from '~/platform/network';
import { ConnectionLostError } from '~/protocol/errors';
import { acceptChannel } from '~/protocol/handshake';
import { computeDeviceId } from '~/protocol/keys';
import { RECEIVE_TIMEOUT_MS } from '~/protocol/limits';
import { requireMessageType, type Header } from '~/protocol/messages';
import type { SecureChannel } from '~/protocol/secure-channel';
import type { DesktopContext } from './desktop-context';
import type { PairingResponder } from './pairing-responder';
import { PhoneSession } from './phone-session';
import { getErrorCode } from './reported-error';

const MAX_UNAUTHENTICATED_CONNECTIONS = 8;
/** Ends an unauthenticated connection that sends only pings. */
const FIRST_MESSAGE_TIMEOUT_MS = 60_000;

/** Keeps reading until the phone closes, because closing with unread data resets the connection and can lose the message. */
async function sendFinalMessage(channel: SecureChannel, header: Header<'error' | 'not_paired'>): Promise<void> {
    const discardMessages = async (): Promise<never> => {
        while (true) await channel.receiveMessage();
    };
    channel.postMessage(header);
    await channel.connection.runWithTimeout(RECEIVE_TIMEOUT_MS, discardMessages).catch(noop);
}

/** Takes each connection through the handshake and admission, and keeps one session per phone. */
export class ConnectionHandler {
    readonly sessionsByPhoneId = new Map<string, PhoneSession>();
    private readonly getSessionMutex = memoize((_phoneId: string) => new Mutex(new ConnectionLostError('Replaced by a newer connection')));
    private unauthenticatedCount = 0;

    constructor(
        private readonly context: DesktopContext,
        private readonly pairing: PairingResponder,
    ) {}

    /** Resolves when the connection has ended, for any reason. */
    async handleConnection(socket: TcpConnection): Promise<void> {
        if (this.unauthenticatedCount >= MAX_UNAUTHENTICATED_CONNECTIONS) return socket.close();
        this.unauthenticatedCount++;
        const releaseSlot = once(() => void this.unauthenticatedCount--);
        const { clock, crypto, keyPair } = this.context;
        const channel = await acceptChannel({ socket, clock, crypto, keyPair }).catch(() => null);
        if (channel) await this.handleChannel(channel, releaseSlot);
        releaseSlot();
    }

    private async handleChannel(channel: SecureChannel, onAuthenticated: () => void): Promise<void> {
        const phoneId = computeDeviceId(this.context.crypto, channel.remotePublicKey);
        try {
            const firstMessage = await channel.connection.runWithTimeout(FIRST_MESSAGE_TIMEOUT_MS, () => channel.receiveMessage());
            const request = requireMessageType(firstMessage, 'hello', 'pair_commit');
            if (request.type === 'pair_commit') await this.pairing.pairPhone(channel, phoneId, request);
            if (!this.context.phones.isAdmitted(phoneId)) return await sendFinalMessage(channel, { type: 'not_paired' });
            onAuthenticated();
            await this.runSession(channel, phoneId);
        } catch (error) {
            const code = getErrorCode(error);
            if (code === 'internal_error') console.error(error);
            if (code) await sendFinalMessage(channel, { type: 'error', code });
        } finally {
            channel.close();
        }
    }

    /** Closes the phone's older connections, including a waiting one, and waits until their partial file is released. */
    private runSession(channel: SecureChannel, phoneId: string): Promise<never> {
        this.sessionsByPhoneId.get(phoneId)?.channel.close();
        const mutex = this.getSessionMutex(phoneId);
        mutex.cancel();
        return mutex.runExclusive(() => {
            const session = new PhoneSession(this.context, channel, phoneId);
            this.sessionsByPhoneId.set(phoneId, session);
            return session.handleMessages().finally(() => this.sessionsByPhoneId.delete(phoneId));
        });
    }
}
