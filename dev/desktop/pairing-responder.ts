import { ProtocolError } from '~/protocol/errors';
import { MAX_PAIRINGS_PER_PERIOD, PAIRING_TIMEOUT_MS } from '~/protocol/limits';
import { requireMessageType, type Header } from '~/protocol/messages';
import { answerPairing, PairingDeclinedError } from '~/protocol/pairing-exchange';
import { RateLimiter } from '~/protocol/rate-limiter';
import type { SecureChannel } from '~/protocol/secure-channel';
import type { DesktopContext } from './desktop-context';
import { ReportedError } from './reported-error';

/** What the desktop's user sees. */
export interface PairingPrompt {
    phoneName: string;
    code: string;
    isConfirmed: boolean;
}

interface PairingRequest extends PairingPrompt {
    phoneId: string;
    channel: SecureChannel;
    deadlineMs: number;
}

/** The desktop's side of pairing, for one phone at a time. */
export class PairingResponder {
    readonly rateLimiter: RateLimiter;
    private isBusy = false;
    private request: PairingRequest | null = null;

    constructor(private readonly context: DesktopContext) {
        this.rateLimiter = new RateLimiter(context.clock, MAX_PAIRINGS_PER_PERIOD);
    }

    /** A confirmed code stays visible until it expires, because the phone's user may not have compared it yet. */
    getPrompt(): PairingPrompt | null {
        if (!this.request) return null;
        const { phoneId, phoneName, code, isConfirmed, channel, deadlineMs } = this.request;
        const isActive = isConfirmed ? this.context.phones.isAdmitted(phoneId) : channel.connection.isOpen();
        return isActive && this.context.clock.getMonotonicMs() < deadlineMs ? { phoneName, code, isConfirmed } : null;
    }

    /** @param code The code that the user compared, so that a late click cannot admit a newer request. */
    confirmCode(code: string): void {
        const { request } = this;
        if (!request || request.isConfirmed || this.getPrompt()?.code !== code)
            throw new RangeError(`No pending pairing has the code ${code}`);
        this.context.phones.admitPhone({ id: request.phoneId, name: request.phoneName });
        request.isConfirmed = true;
        request.channel.postMessage({ type: 'pair_confirm' });
    }

    declineRequest(): void {
        if (!this.request || this.request.isConfirmed) return;
        void this.request.channel.closeWithMessage({ type: 'pair_decline' });
        this.request = null;
    }

    /** Resolves when the phone is admitted and has sent hello. */
    async pairPhone(channel: SecureChannel, phoneId: string, commit: Header<'pair_commit'>): Promise<void> {
        if (this.isBusy || this.rateLimiter.isLimitReached()) throw new ReportedError('pairing_unavailable');
        // Every pair_nonce counts: with it, a peer can compute the code and disconnect before any prompt appears.
        this.rateLimiter.recordEvent();
        this.isBusy = true;
        try {
            await channel.connection.runWithTimeout(PAIRING_TIMEOUT_MS, () => this.runExchange(channel, phoneId, commit));
        } finally {
            this.isBusy = false;
        }
    }

    private async runExchange(channel: SecureChannel, phoneId: string, commit: Header<'pair_commit'>): Promise<void> {
        const { clock, crypto, name, keyPair, phones } = this.context;
        const deadlineMs = clock.getMonotonicMs() + PAIRING_TIMEOUT_MS;
        const code = await answerPairing({ channel, crypto, name, publicKey: keyPair.publicKey }, commit.commitment);
        const request: PairingRequest = { phoneId, phoneName: commit.name, code, isConfirmed: false, channel, deadlineMs };
        this.request = request;

        const message = requireMessageType(await channel.receiveMessage(), 'hello', 'pair_decline', 'unpair');
        if (message.type !== 'hello') {
            // pair_decline can cross pair_confirm on the network.
            if (request.isConfirmed) phones.removePhone(phoneId);
            throw new PairingDeclinedError(`Phone sent ${message.type}`);
        }
        if (!request.isConfirmed) throw new ProtocolError('Received hello before pair_confirm');
    }
}
