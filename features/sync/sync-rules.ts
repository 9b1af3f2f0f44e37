import type { Recording } from '~/data/tables/recordings';
import type { SyncError, SyncItem } from '~/data/tables/sync';
import { isInLibrary } from '~/store/recordings-slice';

const RETRY_DELAYS_MS = [5000, 20_000, 60_000];
const TRANSIENT_ERRORS: (SyncError | null)[] = ['connection-lost', 'transfer-failed'];

/** The only rule that lets any part of a recording leave the phone. */
export function isSyncAllowed(recording: Recording | undefined): boolean {
    return recording !== undefined && isInLibrary(recording) && !recording.isLocalOnly;
}

export function canSendAudio(recording: Recording | undefined): boolean {
    return isSyncAllowed(recording) && recording?.audioPath !== null;
}

function isTranscribing(recording: Recording): boolean {
    return recording.transcriptState === 'queued' || recording.transcriptState === 'running';
}

export function canRemoveAudio(recording: Recording | undefined): boolean {
    return recording?.syncState === 'synced' && canSendAudio(recording) && !isTranscribing(recording);
}

/** An update is a full snapshot, so it waits for a running transcription, which changes the revision with every window. */
function isUpdateDue(item: SyncItem, recording: Recording): boolean {
    return item.syncedRevision < recording.revision && recording.transcriptState !== 'running';
}

/** True when the item has audio or an update that may be sent. */
export function isItemPending(item: SyncItem, recording: Recording): boolean {
    return isSyncAllowed(recording) && (item.state !== 'done' || isUpdateDue(item, recording));
}

/** Returns null unless the item has failed and has an automatic retry left. */
export function getRetryDelayMs(item: SyncItem): number | null {
    if (item.state !== 'failed' || !TRANSIENT_ERRORS.includes(item.error)) return null;
    return RETRY_DELAYS_MS[item.attempts - 1] ?? null;
}

export function getSentPercent(item: SyncItem): number {
    return item.totalBytes > 0 ? Math.floor((100 * item.bytesSent) / item.totalBytes) : 0;
}

/** Summarizes a recording's items. One desktop with a complete copy makes it synced. */
export function deriveSyncState(recording: Recording, items: SyncItem[]): Recording['syncState'] {
    const itemStates = items.map(item => item.state);
    if (recording.localAudioRemoved || itemStates.includes('done')) return 'synced';
    return (['sending', 'failed', 'queued'] as const).find(state => itemStates.includes(state)) ?? 'local';
}
