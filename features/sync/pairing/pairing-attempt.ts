import { bytesToHex } from '@noble/ciphers/utils.js';
import { noop } from 'es-toolkit';
import type { SocketAddress } from '~/platform/network';
import { HANDSHAKE_TIMEOUT_MS, PAIRING_TIMEOUT_MS } from '~/protocol/limits';
import { receivePairingMessage, requestPairing } from '~/protocol/pairing-exchange';
import { isTrustedDevice, pairedDeviceSaved, pairedDeviceUpdated, selectPairedDevice } from '~/store/paired-devices-slice';
import { syncStateChanged, type CodeComparison, type NearbyDesktop, type Pairing } from '~/store/sync-slice';
import { openChannel, type ChannelDependencies, type DesktopChannel } from '../connection/open-channel';
import type { SessionPool } from '../connection/session-pool';
import { classifyPairingError } from './pairing-failure';

export type PairingTarget = Pick<NearbyDesktop, 'name' | 'addresses'>;

export interface PairingDependencies extends ChannelDependencies {
    sessions: SessionPool;
    unpairDevice(deviceId: string): void;
    onDeviceTrusted(deviceId: string): void;
}

/** One pairing, from connecting until both users have confirmed the code. Any other outcome leaves no pairing behind. */
export class PairingAttempt {
    private desktopChannel: DesktopChannel | null = null;
    private comparison: CodeComparison | null = null;
    private isFinished = false;
    private notifyFinished: () => void = noop;

    constructor(
        private readonly dependencies: PairingDependencies,
        readonly target: PairingTarget,
    ) {}

    /** Holds the lease until the attempt finishes, because a disconnection would end it. */
    start(): void {
        const finished = new Promise<void>(resolve => (this.notifyFinished = resolve));
        void this.dependencies.lease.runWithLease(() => {
            if (!this.isFinished) this.runExchange().catch(error => this.handleError(error));
            return finished;
        });
    }

    confirmCode(): void {
        if (!this.isFinished && !this.failIfExpired()) this.updateComparison({ isCodeVerified: true });
    }

    /** Does nothing to a pairing that has succeeded. */
    cancelAttempt(): void {
        this.abortAttempt(null);
    }

    /** Rejects when the connection ends, also after the attempt has finished. */
    private async runExchange(): Promise<void> {
        const desktopChannel = await this.connectToAnyAddress(this.target.addresses);
        const { channel, deviceId } = desktopChannel;
        if (this.isFinished) return channel.close();
        if (isTrustedDevice(selectPairedDevice(this.dependencies.core.store.getState(), deviceId)))
            return this.finishKnownDesktop(desktopChannel);
        this.desktopChannel = desktopChannel;

        const { desktopName } = await this.exchangeNonces(desktopChannel);
        await receivePairingMessage(channel, 'pair_confirm');
        if (this.isFinished || this.failIfExpired()) return;
        this.saveUnverifiedDevice(desktopChannel, desktopName);
        const session = this.dependencies.sessions.startSession(desktopChannel);
        this.updateComparison({ isAdmitted: true });
        throw await session.ended;
    }

    private async connectToAnyAddress([address, ...otherAddresses]: SocketAddress[]): Promise<DesktopChannel> {
        try {
            return await openChannel(this.dependencies, address, () => true);
        } catch (error) {
            if (otherAddresses.length === 0 || this.isFinished) throw error;
            return this.connectToAnyAddress(otherAddresses);
        }
    }

    private async exchangeNonces({ channel }: DesktopChannel): Promise<CodeComparison> {
        const { platform, i18n } = this.dependencies.core;
        const { clock, crypto, device } = platform;
        const deadlineMs = clock.getMonotonicMs() + PAIRING_TIMEOUT_MS;
        clock.startTimer(PAIRING_TIMEOUT_MS, () => this.abortAttempt({ phase: 'failed', failure: 'expired' }));
        const { publicKey } = await this.dependencies.identity.getKeyPair();
        const reply = await channel.connection.runWithTimeout(HANDSHAKE_TIMEOUT_MS, () =>
            requestPairing({ channel, crypto, name: device.modelName, publicKey }),
        );
        const desktopName = reply.desktopName || i18n.t('sync.unnamedDesktop');
        this.comparison = { phase: 'comparing', desktopName, code: reply.code, deadlineMs, isAdmitted: false, isCodeVerified: false };
        if (!this.isFinished) this.showPairing(this.comparison);
        return this.comparison;
    }

    private saveUnverifiedDevice({ channel, deviceId, address }: DesktopChannel, name: string): void {
        const { platform, store } = this.dependencies.core;
        const nowEpochMs = platform.clock.getEpochMs();
        const identityFields = { id: deviceId, name, publicKey: bytesToHex(channel.remotePublicKey) };
        store.dispatch(
            pairedDeviceSaved({
                ...identityFields,
                ...address,
                state: 'admitted',
                isCodeVerified: false,
                pairedAt: nowEpochMs,
                lastSeenAt: nowEpochMs,
            }),
        );
    }

    private updateComparison(changes: Partial<CodeComparison>): void {
        if (!this.comparison || !this.desktopChannel) return;
        this.comparison = { ...this.comparison, ...changes };
        if (!this.comparison.isAdmitted || !this.comparison.isCodeVerified) return this.showPairing(this.comparison);
        const { deviceId } = this.desktopChannel;
        this.dependencies.core.store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: { isCodeVerified: true } }));
        this.finishAsPaired(deviceId);
    }

    /** The user chose a desktop that is already paired, typically at a new address. */
    private finishKnownDesktop({ channel, deviceId, address }: DesktopChannel): void {
        channel.close();
        this.dependencies.core.store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: address }));
        this.finishAsPaired(deviceId);
    }

    private finishAsPaired(deviceId: string): void {
        this.finishAttempt({ phase: 'paired', deviceId });
        this.dependencies.onDeviceTrusted(deviceId);
    }

    /** The expiry timer does not run in the background. */
    private failIfExpired(): boolean {
        const isExpired = this.comparison !== null && this.dependencies.core.platform.clock.getMonotonicMs() >= this.comparison.deadlineMs;
        if (isExpired) this.abortAttempt({ phase: 'failed', failure: 'expired' });
        return isExpired;
    }

    private handleError(error: unknown): void {
        if (!this.failIfExpired()) this.abortAttempt({ phase: 'failed', failure: classifyPairingError(error, this.comparison !== null) });
    }

    private abortAttempt(outcome: Pairing | null): void {
        if (this.isFinished) return;
        if (this.desktopChannel && this.comparison?.isAdmitted) this.dependencies.unpairDevice(this.desktopChannel.deviceId);
        else void this.desktopChannel?.channel.closeWithMessage({ type: 'pair_decline' });
        this.finishAttempt(outcome);
    }

    private finishAttempt(outcome: Pairing | null): void {
        this.isFinished = true;
        this.notifyFinished();
        this.showPairing(outcome);
    }

    private showPairing(pairing: Pairing | null): void {
        this.dependencies.core.store.dispatch(syncStateChanged({ pairing }));
    }
}
