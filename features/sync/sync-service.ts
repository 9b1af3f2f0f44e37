import { pairedDeviceRemoved, pairedDeviceUpdated, selectAllPairedDevices, selectTrustedDevices } from '~/store/paired-devices-slice';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';
import type { CoreServices } from '../core-services';
import { AudioRemover } from './audio-remover';
import { DesktopConnector } from './connection/desktop-connector';
import { DiscoveryMonitor } from './connection/discovery-monitor';
import { NativeQueueLease } from './connection/native-queue-lease';
import { SessionPool } from './connection/session-pool';
import { SyncIdentity } from './connection/sync-identity';
import { InvitationList } from './pairing/invitation-list';
import { PairingController } from './pairing/pairing-controller';
import { journalRestriction, replayRestrictions, type SyncRestriction } from './restriction-journal';
import { ResultReceiver } from './results/result-receiver';
import { InterruptedError, UnpairedError } from './sync-errors';
import { selectUnqueuedRecordings } from './sync-selectors';
import { ItemSender } from './transfer/item-sender';
import { SyncQueue } from './transfer/sync-queue';
import { SyncWorker } from './transfer/sync-worker';
import { watchLibrary } from './watch-library';

/** Connects the parts of sync to each other. Screens call the public parts. */
export class SyncService {
    readonly queue: SyncQueue;
    readonly discovery: DiscoveryMonitor;
    readonly invitations: InvitationList;
    readonly pairing: PairingController;
    readonly audioRemover: AudioRemover;
    private readonly sessions: SessionPool;
    private readonly connector: DesktopConnector;
    private readonly results: ResultReceiver;
    private readonly worker: SyncWorker;

    constructor(private readonly core: CoreServices) {
        const lease = new NativeQueueLease(core.nativeQueueMutex, core.platform.clock, () => this.sessions.interruptTrustedSessions());
        const identity = new SyncIdentity(core, () => this.markAllDevicesRemoved());
        this.results = new ResultReceiver(core, lease);
        this.queue = new SyncQueue(core, () => this.requestSync());
        this.sessions = new SessionPool(core, {
            onResult: (deviceId, session, result) => this.results.receiveResult(deviceId, session, result),
            onSessionReady: () => this.worker.requestRun(),
            onSessionEnded: (deviceId, reason) => this.handleSessionEnd(deviceId, reason),
        });
        const parts = { core, lease, identity, sessions: this.sessions, queue: this.queue };
        this.connector = new DesktopConnector({
            ...parts,
            onAddressesQueued: () => this.worker.requestRun(),
            onVersionMismatch: deviceId =>
                this.queue.failItems(item => item.deviceId === deviceId && item.state === 'queued', 'version-mismatch'),
        });
        this.pairing = new PairingController({
            ...parts,
            unpairDevice: deviceId => this.unpairDevice(deviceId),
            onDeviceTrusted: deviceId => this.handleTrustedDevice(deviceId),
        });
        this.worker = new SyncWorker({
            ...parts,
            store: core.store,
            connector: this.connector,
            sender: new ItemSender(core, this.queue, lease),
        });
        this.audioRemover = new AudioRemover({ ...parts, connector: this.connector });
        this.invitations = new InvitationList(core);
        this.discovery = new DiscoveryMonitor(core, this.invitations, () => this.requestSync());
        // Before start, so that a recording that capture recovers at start-up is queued like any other.
        watchLibrary(core, this.queue, this.worker);
    }

    async start(): Promise<void> {
        await replayRestrictions(this.core, restriction => this.applyRestriction(restriction));
        const unverifiedDevices = selectAllPairedDevices(this.core.store.getState()).filter(device => !device.isCodeVerified);
        for (const device of unverifiedDevices) this.removeDevice(device.id);
        this.queue.start();
        this.discovery.start();
        this.core.platform.lifecycle.subscribeToForeground(isForeground => {
            if (!isForeground) this.sessions.interruptTrustedSessions();
        });
    }

    /** Queues the recordings made since each pairing, and retries every failed item. */
    syncNewRecordings(): void {
        const state = this.core.store.getState();
        for (const device of selectTrustedDevices(state)) {
            const recordings = selectUnqueuedRecordings(state, device.id).filter(recording => recording.createdAt >= device.pairedAt);
            this.queue.enqueueRecordings(
                recordings.map(recording => recording.id),
                device.id,
            );
        }
        this.queue.retryItems(() => true);
        this.queue.markPendingItemsRequested();
    }

    unpairDevice(deviceId: string): void {
        this.removeDevice(deviceId);
        journalRestriction(this.core, { kind: 'unpaired', id: deviceId }, true);
    }

    private applyRestriction({ kind, id }: SyncRestriction): void {
        const { store } = this.core;
        if (kind === 'local-only') store.dispatch(recordingUpdated({ id, changes: { isLocalOnly: true } }));
        if (kind === 'unpaired') this.removeDevice(id);
        if (kind === 'automatic-sync-off') store.dispatch(settingsChanged({ isAutoSyncEnabled: false }));
    }

    private removeDevice(deviceId: string): void {
        this.sessions.closeWithUnpair(deviceId);
        this.core.store.dispatch(pairedDeviceRemoved(deviceId));
        this.removeDeviceItems(deviceId);
    }

    private requestSync(): void {
        this.connector.requestSearch();
        this.worker.requestRun();
    }

    private handleTrustedDevice(deviceId: string): void {
        journalRestriction(this.core, { kind: 'unpaired', id: deviceId }, false);
        // A desktop repeats its results only after a hello.
        if (this.results.takeIgnoredResultFlag(deviceId)) this.sessions.interruptSession(deviceId);
        this.requestSync();
    }

    private handleSessionEnd(deviceId: string, reason: Error): void {
        if (reason instanceof UnpairedError) this.markDeviceRemoved(deviceId);
        else if (reason instanceof InterruptedError) this.connector.requestReconnection(deviceId);
        else this.connector.scheduleSearch();
    }

    private markAllDevicesRemoved(): void {
        for (const device of selectTrustedDevices(this.core.store.getState())) this.markDeviceRemoved(device.id);
    }

    /** Keeps the device in the list, so that the user sees why it no longer syncs. */
    private markDeviceRemoved(deviceId: string): void {
        this.core.store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: { state: 'removed' } }));
        this.removeDeviceItems(deviceId);
    }

    /** Keeps the items of removed audio, which cannot be offered again: their updates resume if the desktop is paired again. */
    private removeDeviceItems(deviceId: string): void {
        const state = this.core.store.getState();
        this.queue.removeItems(item => item.deviceId === deviceId && !selectRecording(state, item.recordingId)?.localAudioRemoved);
    }
}
