import { AUDIO_DIRECTORY } from '~/data/paths';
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

async function unlinkFiles({ platform, store }: FileDeletionDependencies, paths: string[]): Promise<void> {
    for (const path of paths) {
        await platform.files.deletePath(path);
        store.dispatch(fileTombstoneRemoved(path));
    }
}

/** Unlinks every file that has a tombstone, after the tombstone is durable. */
export async function deleteTombstonedFiles(dependencies: FileDeletionDependencies): Promise<void> {
    const { platform, store, persistence } = dependencies;
    const paths = selectAllFileTombstones(store.getState()).map(tombstone => tombstone.id);
    if (paths.length === 0) return;
    try {
        await persistence.waitForCommit();
    } catch (error) {
        if ((await platform.files.getFreeBytes()) >= FULL_DISK_FREE_BYTES) throw error;
        // On a full disk the transaction needs the space of deleted audio. Recovery needs the files of a capture until it succeeds.
        const audioPaths = paths.filter(path => path.startsWith(`${AUDIO_DIRECTORY}/`));
        return unlinkFiles(dependencies, audioPaths);
    }
    await unlinkFiles(dependencies, paths);
}

/** Adds tombstones for paths, as addFileTombstones describes, and unlinks the files. */
export function deleteLibraryFiles(dependencies: FileDeletionDependencies, paths: string[]): Promise<void> {
    addFileTombstones(dependencies.store, paths);
    return deleteTombstonedFiles(dependencies);
}
