import { Mutex } from 'async-mutex';
import { differenceBy, noop, partition, shuffle, uniqBy } from 'es-toolkit';
import type { PairedDevice } from '~/data/tables/sync';
import type { CancelTimer } from '~/platform/clock';
import type { SocketAddress } from '~/platform/network';
import { formatAddress } from '~/protocol/address';
import { UnknownKeyError, VersionMismatchError } from '~/protocol/errors';
import { selectPairedDevice, selectTrustedDevices } from '~/store/paired-devices-slice';
import { connectionStatusChanged, type ConnectionStatus } from '~/store/sync-slice';
import { openChannel, type ChannelDependencies } from './open-channel';
import type { SessionPool } from './session-pool';
import { KeychainError } from './sync-identity';

/** The last delay repeats. */
const SEARCH_DELAYS_MS = [5000, 15_000, 30_000];
/** Anyone on the network can advertise any number of addresses, so each search tries a random sample. */
const MAX_DISCOVERED_ADDRESSES = 8;

interface ConnectorDependencies extends ChannelDependencies {
    sessions: SessionPool;
    /** Called when hasPendingAddresses may have become true. */
    onAddressesQueued(): void;
    onVersionMismatch(deviceId: string): void;
}

function getFailureStatus(error: unknown): ConnectionStatus {
    if (error instanceof KeychainError) return 'keychain-failed';
    if (error instanceof VersionMismatchError) return 'incompatible';
    return error instanceof UnknownKeyError ? 'address-taken' : 'away';
}

/** Connects to trusted desktops. Advertisements identify no desktop, so it tries each candidate address and checks the key. */
export class DesktopConnector {
    private readonly mutex = new Mutex();
    private pendingAddresses: SocketAddress[] = [];
    private failedSearchCount = 0;
    private cancelSearchTimer: CancelTimer = noop;

    constructor(private readonly dependencies: ConnectorDependencies) {}

    /** Queues every candidate address and restarts the backoff. */
    requestSearch(): void {
        this.failedSearchCount = 0;
        this.queueAddresses(this.listCandidateAddresses());
    }

    /** Queues only the desktop's last address. */
    requestReconnection(deviceId: string): void {
        const device = selectPairedDevice(this.dependencies.core.store.getState(), deviceId);
        if (device) this.queueAddresses([{ host: device.host, port: device.port }]);
    }

    scheduleSearch(): void {
        const delayMs = SEARCH_DELAYS_MS[Math.min(this.failedSearchCount, SEARCH_DELAYS_MS.length - 1)];
        this.cancelSearchTimer();
        this.cancelSearchTimer = this.dependencies.core.platform.clock.startTimer(delayMs, () => {
            this.failedSearchCount++;
            this.queueAddresses(this.listCandidateAddresses());
        });
    }

    hasPendingAddresses(): boolean {
        const { platform, store } = this.dependencies.core;
        return this.pendingAddresses.length > 0 && store.getState().sync.permission === 'granted' && platform.lifecycle.isForeground();
    }

    /** Tries the queued addresses one at a time. Call it while holding the lease. Never rejects. */
    connectPendingAddresses(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            while (this.hasPendingAddresses() && this.listMissingDevices().length > 0) {
                const [address] = this.pendingAddresses.splice(0, 1);
                await this.connectAddress(address).catch(error => this.reportFailure(address, error));
            }
            this.pendingAddresses = [];
            if (this.listMissingDevices().length > 0) this.scheduleSearch();
            else this.failedSearchCount = 0;
        });
    }

    private queueAddresses(addresses: SocketAddress[]): void {
        if (this.listMissingDevices().length === 0) return;
        this.pendingAddresses = uniqBy([...addresses, ...this.pendingAddresses.slice(0, MAX_DISCOVERED_ADDRESSES)], formatAddress);
        this.dependencies.onAddressesQueued();
    }

    private listMissingDevices(): PairedDevice[] {
        const { core, sessions } = this.dependencies;
        return selectTrustedDevices(core.store.getState()).filter(device => !sessions.hasSession(device.id));
    }

    /** Ordered by likelihood: an advertisement with the desktop's name, its last address, any other advertisement. */
    private listCandidateAddresses(): SocketAddress[] {
        const { core, sessions } = this.dependencies;
        const state = core.store.getState();
        const [connectedDevices, missingDevices] = partition(selectTrustedDevices(state), device => sessions.hasSession(device.id));
        const desktopGroups = partition(state.sync.nearbyDesktops, desktop => missingDevices.some(device => device.name === desktop.name));
        const [namedAddresses, otherAddresses] = desktopGroups.map(desktops =>
            shuffle(desktops.flatMap(desktop => desktop.addresses)).slice(0, MAX_DISCOVERED_ADDRESSES),
        );
        const lastAddresses = missingDevices.map(({ host, port }) => ({ host, port }));
        return differenceBy([...namedAddresses, ...lastAddresses, ...otherAddresses], connectedDevices, formatAddress);
    }

    private async connectAddress(address: SocketAddress): Promise<void> {
        const isMissing = (deviceId: string): boolean => this.listMissingDevices().some(device => device.id === deviceId);
        const desktopChannel = await this.dependencies.lease.yieldWhilePending(openChannel(this.dependencies, address, isMissing));
        const isStillNeeded = isMissing(desktopChannel.deviceId) && this.dependencies.core.platform.lifecycle.isForeground();
        if (isStillNeeded) await this.dependencies.sessions.startSession(desktopChannel).started;
        else desktopChannel.channel.close();
    }

    private reportFailure(address: SocketAddress, error: unknown): void {
        const status = getFailureStatus(error);
        for (const { id: deviceId } of this.listMissingDevices().filter(device => formatAddress(device) === formatAddress(address))) {
            this.dependencies.core.store.dispatch(connectionStatusChanged({ deviceId, status }));
            if (status === 'incompatible') this.dependencies.onVersionMismatch(deviceId);
        }
    }
}
