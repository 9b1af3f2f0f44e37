import { Mutex } from 'async-mutex';
import { eraseDeletedText } from '~/data/erase-deleted-text';
import { recordingsRemoved } from '~/store/recordings-removed';
import { recordingsUpdated, selectAllRecordings, selectRecording } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';
import type { CoreServices } from '../core-services';
import { addFileTombstones, deleteTombstonedFiles } from './file-deletion';

const RETENTION_DAY_COUNT = 30;

/** Returns the time at which a recording leaves Recently deleted. */
export function getPurgeTime(deletedAt: number): number {
    return deletedAt + RETENTION_DAY_COUNT * 24 * 3_600_000;
}

export class DeletionService {
    private readonly erasureMutex = new Mutex();
    private permanentDeletionCount = 0;

    constructor(private readonly core: CoreServices) {}

    /** Finishes interrupted deletions and purges expired recordings, now and on every return to the foreground. */
    start(): void {
        void this.purgeExpiredRecordings();
        this.core.platform.lifecycle.subscribeToForeground(isForeground => {
            if (isForeground) void this.purgeExpiredRecordings();
        });
    }

    moveToRecentlyDeleted(recordingIds: string[]): void {
        this.setDeletedAt(recordingIds, this.core.platform.clock.getEpochMs());
    }

    restoreRecordings(recordingIds: string[]): void {
        this.setDeletedAt(recordingIds, null);
    }

    /** Resolves once the audio and text are erased from the disk. After a failure it shows a notice, and the next purge retries. */
    async deletePermanently(recordingIds: string[]): Promise<void> {
        const { store, notices, i18n } = this.core;
        if (recordingIds.length > 0) {
            addFileTombstones(
                store,
                recordingIds.flatMap(id => selectRecording(store.getState(), id)?.audioPath ?? []),
            );
            store.dispatch(recordingsRemoved(recordingIds));
            store.dispatch(settingsChanged({ hasUnerasedText: true }));
            this.permanentDeletionCount++;
        }
        try {
            await this.erasureMutex.runExclusive(() => this.eraseDeletedData());
        } catch {
            notices.showNotice({ message: i18n.t('deleted.eraseFailed') });
        }
    }

    private setDeletedAt(recordingIds: string[], deletedAt: number | null): void {
        this.core.store.dispatch(recordingsUpdated(recordingIds.map(id => ({ id, changes: { deletedAt } }))));
    }

    private purgeExpiredRecordings(): Promise<void> {
        const nowMs = this.core.platform.clock.getEpochMs();
        const expiredRecordings = selectAllRecordings(this.core.store.getState()).filter(
            ({ deletedAt }) => deletedAt !== null && getPurgeTime(deletedAt) <= nowMs,
        );
        return this.deletePermanently(expiredRecordings.map(recording => recording.id));
    }

    private async eraseDeletedData(): Promise<void> {
        const { store, persistence, database } = this.core;
        await deleteTombstonedFiles(this.core);
        if (!store.getState().settings.hasUnerasedText) return;

        const coveredDeletionCount = this.permanentDeletionCount;
        await persistence.waitForCommit();
        await eraseDeletedText(database);
        if (this.permanentDeletionCount === coveredDeletionCount) store.dispatch(settingsChanged({ hasUnerasedText: false }));
    }
}
