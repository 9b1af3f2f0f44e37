import { noop, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getAudioPath, TEMPORARY_DIRECTORY } from '~/data/paths';
import type { ExternalFile, FileStorage } from '~/platform/file-storage';
import { mapWithProgress, scaleProgress, type ReportProgress } from '~/utils/cancellable-task';
import { requireFreeBytes } from '~/utils/free-space';
import type { CoreServices } from '../core-services';
import { applyRestore, type StagedItem } from './apply-restore';
import { BackupReader } from './backup-reader';
import { planRestore, type RestoreItem } from './plan-restore';

const STAGING_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;
const ARCHIVE_PATH = `${STAGING_DIRECTORY}/backup.zip`;

/** An external file can be read only sequentially, and the directory of a ZIP archive is at its end. */
async function copyArchive(files: FileStorage, archive: ExternalFile): Promise<void> {
    try {
        await requireFreeBytes(files, archive.sizeBytes ?? 0);
        await files.copyExternalFile(archive, ARCHIVE_PATH);
    } finally {
        // The system purges a temporary copy that remains.
        await files.releaseExternalFile(archive).catch(noop);
    }
}

/** Avoids the usual path while an earlier deletion of the same recording is pending, because that would delete the restored file. */
function chooseAudioPath({ store }: CoreServices, recordingId: string, extension: string): string {
    const audioPath = getAudioPath(recordingId, extension);
    return audioPath in store.getState().fileTombstones.entities ? getAudioPath(createUuid(), extension) : audioPath;
}

async function extractAudio(
    core: CoreServices,
    reader: BackupReader,
    items: RestoreItem[],
    reportProgress: ReportProgress,
): Promise<StagedItem[]> {
    const getByteCount = (item: RestoreItem): number => item.audio?.sizeBytes ?? 0;
    await requireFreeBytes(
        core.platform.files,
        sumBy(items, item => getByteCount(item) + item.details.sizeBytes),
    );
    return mapWithProgress(items, { getByteCount, reportProgress }, async (item, reportItemProgress): Promise<StagedItem> => {
        if (item.audio === null) return { ...item, paths: null };
        const stagedPath = `${STAGING_DIRECTORY}/${item.recordingId}`;
        await reader.extractFile(item.audio, stagedPath, reportItemProgress);
        return { ...item, paths: { stagedPath, audioPath: chooseAudioPath(core, item.recordingId, item.audio.extension) } };
    });
}

/** Resolves to the number of restored recordings. The library changes only after everything to be added is verified. */
export async function restoreBackup(core: CoreServices, archive: ExternalFile, reportProgress: ReportProgress): Promise<number> {
    const { files } = core.platform;
    try {
        await copyArchive(files, archive);
        const reader = await BackupReader.openArchive(core.platform, ARCHIVE_PATH);
        const { missingItems, deletedIds } = await planRestore(core, reader, scaleProgress(reportProgress, 0.1, 0.2));
        const stagedItems = await extractAudio(core, reader, missingItems, scaleProgress(reportProgress, 0.2, 0.8));
        await applyRestore(core, { reader, stagedItems, deletedIds }, scaleProgress(reportProgress, 0.8, 1));
        return new Set([...missingItems.map(item => item.recordingId), ...deletedIds]).size;
    } finally {
        // The next start-up deletes whatever remains.
        await files.deletePath(STAGING_DIRECTORY).catch(noop);
    }
}
