import { noop } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { CoreServices } from '~/features/core-services';
import { recordingUpdated } from '~/store/recordings-slice';

/** Holds an empty file, named RECORDING_ID, for each recording whose isLocalOnly is true but may not be committed. */
const JOURNAL_DIRECTORY = 'local-only';

async function deleteEntryAfterCommit({ platform, persistence }: CoreServices, entryPath: string): Promise<void> {
    await persistence.waitForCommit();
    await platform.files.deletePath(entryPath);
}

/** Commits are throttled, so without the journal a crash could undo the choice and let a queued recording be sent. */
export async function journalLocalOnlyChoice(core: CoreServices, { id, isLocalOnly }: Recording): Promise<void> {
    const entryPath = `${JOURNAL_DIRECTORY}/${id}`;
    if (!isLocalOnly) return core.platform.files.deletePath(entryPath);
    await core.platform.files.writeFile(entryPath, '');
    await deleteEntryAfterCommit(core, entryPath);
}

/** Call before anything is sent. */
export async function restoreLocalOnlyChoices(core: CoreServices): Promise<void> {
    for (const { path } of await core.platform.files.listFiles(JOURNAL_DIRECTORY)) {
        core.store.dispatch(recordingUpdated({ id: path.slice(JOURNAL_DIRECTORY.length + 1), changes: { isLocalOnly: true } }));
        // After a failure the entry remains for the next launch.
        deleteEntryAfterCommit(core, path).catch(noop);
    }
}
