import { fileTombstoneRemoved, fileTombstonesAdded, selectAllFileTombstones } from '~/store/file-tombstones-slice';
import type { AppStore } from '~/store/store';
import type { CoreServices } from '../core-services';

/** Below this much free space, a failed transaction is attributed to a full disk. */
const FULL_DISK_FREE_BYTES = 10_000_000;

type FileDeletionDependencies = Pick<CoreServices, 'platform' | 'store' | 'persistence'>;

/**
 * Call in the same synchronous run as the action that drops the library's references to paths.
 * The tombstones then share its transaction, so recovery never adopts a deleted file.
 */
export function addFileTombstones(store: AppStore, paths: string[]): void {
    store.dispatch(fileTombstonesAdded(paths.map(path => ({ id: path }))));
}

/** Unlinks every file that has a tombstone, after the tombstone is durable. */
export async function deleteTombstonedFiles({ platform, store, persistence }: FileDeletionDependencies): Promise<void> {
    const tombstones = selectAllFileTombstones(store.getState());
    if (tombstones.length === 0) return;
    try {
        await persistence.waitForCommit();
    } catch (error) {
        // On a full disk the transaction can succeed only after the files are unlinked.
        if ((await platform.files.getFreeBytes()) >= FULL_DISK_FREE_BYTES) throw error;
    }
    for (const { id: path } of tombstones) {
        await platform.files.deletePath(path);
        store.dispatch(fileTombstoneRemoved(path));
    }
}

/** Adds tombstones for paths, as addFileTombstones describes, and unlinks the files. */
export function deleteLibraryFiles(dependencies: FileDeletionDependencies, paths: string[]): Promise<void> {
    addFileTombstones(dependencies.store, paths);
    return deleteTombstonedFiles(dependencies);
}
