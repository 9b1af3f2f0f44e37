import { AUDIO_DIRECTORY } from '~/data/paths';
import type { FileStorage } from '~/platform/file-storage';
import { selectAllRecordings } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';

/** Lists the audio paths of a restore, one per line, from before the first file is moved there until the last recording is durable. */
const JOURNAL_PATH = 'restore-journal.txt';

export function writeJournal(files: FileStorage, audioPaths: string[]): Promise<void> {
    return files.writeFile(JOURNAL_PATH, audioPaths.join('\n'));
}

export function deleteJournal(files: FileStorage): Promise<void> {
    return files.deletePath(JOURNAL_PATH);
}

export async function hasJournal(files: FileStorage): Promise<boolean> {
    return (await files.getFileInfo(JOURNAL_PATH)) !== null;
}

/** Deletes the journal's files that have no recording. Recovery would adopt them without their text, and the next restore would skip them. */
export async function deleteOrphanedAudio({ platform: { files }, store }: CoreServices): Promise<void> {
    const journalPaths = new Set((await files.readText(JOURNAL_PATH)).split('\n'));
    const referencedPaths = new Set(selectAllRecordings(store.getState()).map(recording => recording.audioPath));
    for (const { path } of await files.listFiles(AUDIO_DIRECTORY)) {
        if (journalPaths.has(path) && !referencedPaths.has(path)) await files.deletePath(path);
    }
}
