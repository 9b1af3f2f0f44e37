import { noop } from 'es-toolkit';
import type { CoreServices } from '~/features/core-services';

/**
 * Holds an empty file, KIND/ID, for each restriction that may not be committed yet. Commits are throttled, so without it a crash could
 * undo the user's choice and let a queued recording be sent.
 */
const JOURNAL_DIRECTORY = 'sync-restrictions';

/** A choice that stops recordings from being sent. */
export interface SyncRestriction {
    kind: 'local-only' | 'unpaired' | 'automatic-sync-off';
    /** The recording or device that it applies to. */
    id: string;
}

export const AUTOMATIC_SYNC_OFF: SyncRestriction = { kind: 'automatic-sync-off', id: 'all' };

function getEntryPath({ kind, id }: SyncRestriction): string {
    return `${JOURNAL_DIRECTORY}/${kind}/${id}`;
}

async function deleteEntryAfterCommit({ platform, persistence }: CoreServices, entryPath: string): Promise<void> {
    await persistence.waitForCommit();
    await platform.files.deletePath(entryPath);
}

async function updateEntry(core: CoreServices, entryPath: string, isRestricted: boolean): Promise<void> {
    if (!isRestricted) return core.platform.files.deletePath(entryPath);
    await core.platform.files.writeFile(entryPath, '');
    await deleteEntryAfterCommit(core, entryPath);
}

/** Call when the store gains or loses a restriction. After a failed write, the commit still saves the choice. */
export function journalRestriction(core: CoreServices, restriction: SyncRestriction, isRestricted: boolean): void {
    updateEntry(core, getEntryPath(restriction), isRestricted).catch(noop);
}

/** Call before anything is sent. */
export async function replayRestrictions(core: CoreServices, applyRestriction: (restriction: SyncRestriction) => void): Promise<void> {
    for (const { path } of await core.platform.files.listFiles(JOURNAL_DIRECTORY)) {
        const [, kind, id] = path.split('/');
        applyRestriction({ kind: kind as SyncRestriction['kind'], id });
        // After a failure the entry remains for the next launch.
        deleteEntryAfterCommit(core, path).catch(noop);
    }
}
