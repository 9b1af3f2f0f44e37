import { noop } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import { getSyncRowId } from '~/data/tables/sync';
import type { CoreServices } from '~/features/core-services';
import { selectTrustedDevices } from '~/store/paired-devices-slice';
import type { RootState } from '~/store/store';
import { selectSyncItem } from '~/store/sync-items-slice';
import { watchState } from '~/store/watch-state';
import { AUTOMATIC_SYNC_OFF, journalRestriction } from './restriction-journal';
import { reapplySpeakerTurns } from './results/apply-result';
import { canSendAudio, isItemPending } from './sync-rules';
import { selectRecordingItems } from './sync-selectors';
import type { SyncQueue } from './transfer/sync-queue';
import type { SyncWorker } from './transfer/sync-worker';

interface RecordingChange {
    recording: Recording;
    previous: Recording | undefined;
}

function listRecordingChanges({ recordings }: RootState, previousState: RootState): RecordingChange[] {
    const previousById = previousState.recordings.entities;
    const changedIds = recordings.ids.filter(id => recordings.entities[id] !== previousById[id]);
    return changedIds.map(id => ({ recording: recordings.entities[id], previous: previousById[id] }));
}

/** A recording that returns from Recently deleted is not new: it resumes only the items that it had. */
function isNewlySendable({ recording, previous }: RecordingChange): boolean {
    const wasDeleted = previous !== undefined && previous.deletedAt !== null;
    return canSendAudio(recording) && !canSendAudio(previous) && !wasDeleted;
}

/** Takes the desktops from previousState, which has none when the library is loaded. */
function enqueueNewRecordings(queue: SyncQueue, changes: RecordingChange[], previousState: RootState): void {
    if (!previousState.settings.isAutoSyncEnabled) return;
    const restoredIds = new Set(previousState.imports.restoringRecordingIds);
    const recordings = changes
        .filter(change => isNewlySendable(change) && !restoredIds.has(change.recording.id))
        .map(change => change.recording);
    for (const device of selectTrustedDevices(previousState)) {
        const recordingIds = recordings
            .filter(({ id, createdAt }) => createdAt >= device.pairedAt && !selectSyncItem(previousState, getSyncRowId(id, device.id)))
            .map(recording => recording.id);
        if (recordingIds.length > 0) queue.enqueueRecordings(recordingIds, device.id, { isAutomatic: true });
    }
}

function cancelDisallowedTransfers(queue: SyncQueue, changes: RecordingChange[]): void {
    const disallowedChanges = changes.filter(
        ({ recording, previous }) => canSendAudio(previous) && (recording.isLocalOnly || recording.audioPath === null),
    );
    const recordingIds = new Set(disallowedChanges.map(change => change.recording.id));
    if (recordingIds.size > 0) queue.removeItems(item => item.state !== 'done' && recordingIds.has(item.recordingId));
}

function handleRecordingUpdate(core: CoreServices, recording: Recording, previous: Recording): void {
    // A running capture journals the choice in its manifest.
    if (recording.recState === 'saved' && recording.isLocalOnly !== previous.isLocalOnly) {
        journalRestriction(core, { kind: 'local-only', id: recording.id }, recording.isLocalOnly);
    }
    // After a failed read the segments keep their speakers, and the user can still assign them.
    if (previous.transcriptState === 'running' && recording.transcriptState === 'done') reapplySpeakerTurns(core, recording.id).catch(noop);
}

/** Keeps the queue consistent with the recordings and isAutoSyncEnabled. An action that changes neither costs two comparisons. */
export function watchLibrary(core: CoreServices, queue: SyncQueue, worker: SyncWorker): void {
    function handleStateChange(state: RootState, previousState: RootState): void {
        const { isAutoSyncEnabled } = state.settings;
        if (isAutoSyncEnabled !== previousState.settings.isAutoSyncEnabled) {
            if (state.app.startupState === 'ready') journalRestriction(core, AUTOMATIC_SYNC_OFF, !isAutoSyncEnabled);
            if (!isAutoSyncEnabled) queue.removeItems(item => item.isAutomatic && item.state !== 'done');
        }
        if (state.recordings === previousState.recordings) return;
        const changes = listRecordingChanges(state, previousState);
        cancelDisallowedTransfers(queue, changes);
        enqueueNewRecordings(queue, changes, previousState);
        for (const { recording, previous } of changes) {
            if (selectRecordingItems(state, recording.id).some(item => isItemPending(item, recording))) worker.requestRun();
            if (previous) handleRecordingUpdate(core, recording, previous);
        }
    }

    watchState(core.store, state => state, handleStateChange);
}
