import { fileTombstoneRemoved, fileTombstonesAdded, selectAllFileTombstones } from '~/store/file-tombstones-slice';
import type { CoreServices } from '../core-services';

type FileDeletionDependencies = Pick<CoreServices, 'platform' | 'store' | 'persistence'>;

/** Unlinks every file that has a tombstone, after the tombstone is durable. */
export async function deleteTombstonedFiles({ platform, store, persistence }: FileDeletionDependencies): Promise<void> {
    const tombstones = selectAllFileTombstones(store.getState());
    if (tombstones.length === 0) return;
    await persistence.waitForCommit();
    for (const { id: path } of tombstones) {
        await platform.files.deletePath(path);
        store.dispatch(fileTombstoneRemoved(path));
    }
}

/**
 * Deletes files that the library no longer references. Call it in the same synchronous run as the action that drops the references:
 * the tombstones then share its transaction, so recovery never adopts a deleted file.
 */
export function deleteLibraryFiles(dependencies: FileDeletionDependencies, paths: string[]): Promise<void> {
    dependencies.store.dispatch(fileTombstonesAdded(paths.map(path => ({ id: path }))));
    return deleteTombstonedFiles(dependencies);
}
