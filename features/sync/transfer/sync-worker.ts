import type { SyncItem } from '~/data/tables/sync';
import { selectRecording } from '~/store/recordings-slice';
import type { AppStore } from '~/store/store';
import type { DesktopConnector } from '../connection/desktop-connector';
import type { NativeQueueLease } from '../connection/native-queue-lease';
import type { SessionPool } from '../connection/session-pool';
import { selectPendingItems } from '../sync-selectors';
import type { ItemSender, SendJob } from './item-sender';

interface WorkerDependencies {
    store: AppStore;
    lease: NativeQueueLease;
    sessions: SessionPool;
    connector: DesktopConnector;
    sender: ItemSender;
}

/** Connects to desktops and sends one item at a time, until nothing can be sent. */
export class SyncWorker {
    private isRunning = false;

    constructor(private readonly dependencies: WorkerDependencies) {}

    /** Call after any change that can create work. */
    requestRun(): void {
        if (this.isRunning) return;
        this.isRunning = true;
        void this.runUntilIdle();
    }

    private async runUntilIdle(): Promise<void> {
        // Lets the caller finish a sequence of dispatches first.
        await Promise.resolve();
        while (this.hasWork()) await this.dependencies.lease.runWithLease(() => this.runJobs());
        this.isRunning = false;
    }

    /** Does not yield between connecting and sending: a long inference would close each new session before it had sent anything. */
    private async runJobs(): Promise<void> {
        const { connector, sender, lease } = this.dependencies;
        while (this.hasWork()) {
            if (connector.hasPendingAddresses()) await connector.connectPendingAddresses();
            const job = this.findNextJob();
            if (job) await sender.runJob(job);
            await lease.yieldAfterTimeSlice();
        }
    }

    private hasWork(): boolean {
        return this.dependencies.connector.hasPendingAddresses() || this.findNextJob() !== undefined;
    }

    /** An update that has failed runs last, so that it cannot block the others. */
    private findNextJob(): SendJob | undefined {
        const jobs = selectPendingItems(this.dependencies.store.getState()).flatMap(item => this.createJob(item) ?? []);
        return jobs.find(job => job.item.error === null) ?? jobs[0];
    }

    private createJob(item: SyncItem): SendJob | null {
        const recording = selectRecording(this.dependencies.store.getState(), item.recordingId);
        const session = this.dependencies.sessions.getTrustedSession(item.deviceId);
        return item.state !== 'failed' && session && recording ? { item, recording, session } : null;
    }
}
