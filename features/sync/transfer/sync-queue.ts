import { uniq } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import { getSyncRowId, type SyncError, type SyncItem } from '~/data/tables/sync';
import type { CoreServices } from '~/features/core-services';
import { recordingsUpdated, selectRecording } from '~/store/recordings-slice';
import { selectAllSyncItems, selectSyncItem, syncItemsRemoved, syncItemsSaved } from '~/store/sync-items-slice';
import { canSendAudio, deriveSyncState, getRetryDelayMs } from '../sync-rules';
import { selectPendingItems, selectRecordingItems } from '../sync-selectors';

function createSyncItem({ id: recordingId, audioBytes }: Recording, deviceId: string, isAutomatic: boolean): SyncItem {
    const id = getSyncRowId(recordingId, deviceId);
    return {
        id,
        recordingId,
        deviceId,
        bytesSent: 0,
        totalBytes: audioBytes,
        state: 'queued',
        error: null,
        attempts: 0,
        syncedRevision: 0,
        isAutomatic,
    };
}

/** Makes every change to the sync items, and keeps each recording's syncState consistent with them. */
export class SyncQueue {
    constructor(
        private readonly core: CoreServices,
        private readonly onItemsQueued: () => void,
    ) {}

    /** Resumes the transfers and retry timers of the previous process. */
    start(): void {
        this.saveItems(this.listItems(item => item.state === 'sending').map(item => ({ ...item, state: 'queued' })));
        for (const item of this.listItems(({ state }) => state === 'failed')) this.scheduleRetry(item.id);
    }

    /** Queues the recordings that may be sent, with a full set of attempts. */
    enqueueRecordings(recordingIds: string[], deviceId: string, { isAutomatic = false } = {}): void {
        const state = this.core.store.getState();
        const recordings = recordingIds.flatMap(recordingId => selectRecording(state, recordingId) ?? []).filter(canSendAudio);
        this.saveItems(recordings.map(recording => createSyncItem(recording, deviceId, isAutomatic)));
        this.onItemsQueued();
    }

    /** Queues the matching failed items, with a full set of attempts. */
    retryItems(isMatch: (item: SyncItem) => boolean): void {
        const items = this.listItems(item => item.state === 'failed' && isMatch(item));
        this.saveItems(items.map(item => ({ ...item, state: 'queued', error: null, attempts: 0, isAutomatic: false })));
        this.onItemsQueued();
    }

    /** Keeps the pending transfers in the queue when automatic sync is turned off later. */
    markPendingItemsRequested(): void {
        const items = selectPendingItems(this.core.store.getState()).filter(item => item.isAutomatic);
        this.saveItems(items.map(item => ({ ...item, isAutomatic: false })));
    }

    /** Does nothing when the item no longer exists. */
    updateItem(itemId: string, changes: Partial<SyncItem>): void {
        const item = this.getItem(itemId);
        if (item) this.saveItems([{ ...item, ...changes }]);
    }

    /** Consumes one attempt of each matching item. */
    failItems(isMatch: (item: SyncItem) => boolean, error: SyncError): void {
        const items = this.listItems(isMatch);
        this.saveItems(items.map(item => ({ ...item, state: 'failed', error, attempts: item.attempts + 1 })));
        for (const item of items) this.scheduleRetry(item.id);
    }

    removeItems(isMatch: (item: SyncItem) => boolean): void {
        const items = this.listItems(isMatch);
        if (items.length === 0) return;
        this.core.store.dispatch(syncItemsRemoved(items.map(item => item.id)));
        this.updateSyncStates(items);
    }

    private scheduleRetry(itemId: string): void {
        const failedItem = this.getItem(itemId);
        const delayMs = failedItem ? getRetryDelayMs(failedItem) : null;
        if (delayMs === null) return;
        this.core.platform.clock.startTimer(delayMs, () => {
            // Items are immutable, so a different reference means that the item was retried or removed in the meantime.
            if (this.getItem(itemId) !== failedItem) return;
            this.updateItem(itemId, { state: 'queued', error: null });
            this.onItemsQueued();
        });
    }

    private getItem(itemId: string): SyncItem | undefined {
        return selectSyncItem(this.core.store.getState(), itemId);
    }

    private listItems(isMatch: (item: SyncItem) => boolean): SyncItem[] {
        return selectAllSyncItems(this.core.store.getState()).filter(isMatch);
    }

    private saveItems(items: SyncItem[]): void {
        if (items.length === 0) return;
        this.core.store.dispatch(syncItemsSaved(items));
        this.updateSyncStates(items);
    }

    private updateSyncStates(changedItems: SyncItem[]): void {
        const state = this.core.store.getState();
        const recordings = uniq(changedItems.flatMap(item => selectRecording(state, item.recordingId) ?? []));
        const updates = recordings.flatMap(recording => {
            const syncState = deriveSyncState(recording, selectRecordingItems(state, recording.id));
            return syncState === recording.syncState ? [] : { id: recording.id, changes: { syncState } };
        });
        if (updates.length > 0) this.core.store.dispatch(recordingsUpdated(updates));
    }
}
