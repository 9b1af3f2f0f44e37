import type { Database } from '~/data/database';
import { buildSegmentStatements, type SegmentChange } from '~/data/segment-queries';
import type { CancelTimer, Clock } from '~/platform/clock';
import type { SqlStatement } from '~/platform/sql-connection';
import type { AppLifecycle } from '~/platform/system';
import { appStateChanged } from './app-slice';
import { selectRecording } from './recordings-slice';
import { buildStateStatements, hasPersistentChanges } from './state-statements';
import type { AppStore, RootState } from './store';

export const COMMIT_INTERVAL_MS = 1000;
const RETRY_DELAY_MS = 1000;

/** A write to a table that the store does not mirror. It is dropped when its recording is removed first. */
interface QueuedWrite {
    recordingId: string;
    statements: SqlStatement[];
    segmentChange?: SegmentChange;
}

interface CommitWaiter {
    resolve(): void;
    reject(error: CommitError): void;
}

interface PersistenceDependencies {
    store: AppStore;
    database: Database;
    clock: Clock;
    lifecycle: AppLifecycle;
    commitIntervalMs: number;
}

/** A transaction failed. Its changes stay in memory and are retried. */
export class CommitError extends Error {
    override readonly name = 'CommitError';
}

/** Writes store changes and queued writes to SQLite in one transaction, at most once per commitIntervalMs in the foreground. */
export class Persistence {
    private committedState: RootState | null = null;
    private readonly queuedWrites: QueuedWrite[] = [];
    private readonly waiters: CommitWaiter[] = [];
    private lastCommitStartMs = -Infinity;
    private isCommitting = false;
    private cancelTimer: CancelTimer | null = null;

    constructor(private readonly dependencies: PersistenceDependencies) {}

    /** Takes the current store state as the content of the database. */
    start(): void {
        const { store, lifecycle } = this.dependencies;
        this.committedState = store.getState();
        store.subscribe(() => this.scheduleCommit());
        lifecycle.subscribeToForeground(() => this.scheduleCommit());
    }

    queueStatements(recordingId: string, statements: SqlStatement[]): void {
        this.queuedWrites.push({ recordingId, statements });
        this.scheduleCommit();
    }

    queueSegmentChange(recordingId: string, segmentChange: SegmentChange): void {
        this.queuedWrites.push({
            recordingId,
            segmentChange,
            statements: buildSegmentStatements(this.dependencies.database, segmentChange),
        });
        this.scheduleCommit();
    }

    /** Returns the uncommitted segment changes in order, for one recording or for all. */
    getPendingSegmentChanges(recordingId?: string): SegmentChange[] {
        return this.queuedWrites
            .filter(write => recordingId === undefined || write.recordingId === recordingId)
            .flatMap(write => write.segmentChange ?? []);
    }

    /** Resolves once every change made before the call is durable. Rejects with CommitError when that transaction fails. */
    waitForCommit(): Promise<void> {
        if (!this.isCommitting && !this.hasPendingChanges()) return Promise.resolve();
        return new Promise((resolve, reject) => {
            this.waiters.push({ resolve, reject });
            this.scheduleCommit();
        });
    }

    private hasPendingChanges(): boolean {
        if (!this.committedState) return false;
        return this.queuedWrites.length > 0 || hasPersistentChanges(this.committedState, this.dependencies.store.getState());
    }

    private scheduleCommit(): void {
        if (this.isCommitting) return;
        if (!this.hasPendingChanges()) {
            for (const waiter of this.waiters.splice(0)) waiter.resolve();
            return;
        }
        const { clock, lifecycle, commitIntervalMs } = this.dependencies;
        const delayMs = this.lastCommitStartMs + commitIntervalMs - clock.getMonotonicMs();
        // Android suspends timers in the background, and either system can terminate a background process without notice.
        if (delayMs <= 0 || !lifecycle.isForeground()) void this.commitChanges();
        else this.startCommitTimer(delayMs);
    }

    private startCommitTimer(delayMs: number): void {
        this.cancelTimer ??= this.dependencies.clock.startTimer(delayMs, () => {
            this.cancelTimer = null;
            this.scheduleCommit();
        });
    }

    private async commitChanges(): Promise<void> {
        this.isCommitting = true;
        this.cancelTimer?.();
        this.cancelTimer = null;
        // Changes made in one synchronous run, such as a segment and its checkpoint, must share a transaction.
        await Promise.resolve();

        const coveredWaiterCount = this.waiters.length;
        const error = await this.writeTransaction();
        this.dependencies.store.dispatch(appStateChanged({ hasCommitFailed: error !== null }));
        this.isCommitting = false;

        if (error) {
            for (const waiter of this.waiters.splice(0)) waiter.reject(error);
            this.startCommitTimer(RETRY_DELAY_MS);
        } else {
            for (const waiter of this.waiters.splice(0, coveredWaiterCount)) waiter.resolve();
            this.scheduleCommit();
        }
    }

    private async writeTransaction(): Promise<CommitError | null> {
        const { store, database, clock } = this.dependencies;
        const state = store.getState();
        const writeCount = this.queuedWrites.length;
        this.lastCommitStartMs = clock.getMonotonicMs();
        try {
            await database.runTransaction([
                ...buildStateStatements(database, this.committedState ?? state, state),
                ...this.queuedWrites.filter(write => selectRecording(state, write.recordingId)).flatMap(write => write.statements),
            ]);
        } catch (cause) {
            return new CommitError('Database transaction failed', { cause });
        }
        this.committedState = state;
        this.queuedWrites.splice(0, writeCount);
        return null;
    }
}
