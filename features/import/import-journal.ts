import { noop } from 'es-toolkit';
import * as v from 'valibot';
import type { FileStorage } from '~/platform/file-storage';
import { selectRecording } from '~/store/recordings-slice';
import { countSchema, hex32BytesSchema, nonEmptyStringSchema, timeMsSchema, uuidSchema } from '~/utils/schemas';
import { addCapturedRecording } from '../capture/new-recording';
import type { CoreServices } from '../core-services';

/** Holds one entry per import, from before its audio is renamed into the library until its recording is durable. */
export const JOURNAL_DIRECTORY = 'import-journal';

const importedRecordingSchema = v.object({
    id: uuidSchema,
    title: v.string(),
    createdAt: v.number(),
    language: nonEmptyStringSchema,
    durationMs: timeMsSchema,
    audioPath: nonEmptyStringSchema,
    audioBytes: countSchema,
    audioSha256: hex32BytesSchema,
});

export type ImportedRecording = v.InferOutput<typeof importedRecordingSchema>;

function getEntryPath(recordingId: string): string {
    return `${JOURNAL_DIRECTORY}/${recordingId}.json`;
}

export function writeJournalEntry(files: FileStorage, recording: ImportedRecording): Promise<void> {
    return files.writeFile(getEntryPath(recording.id), JSON.stringify(recording));
}

/** Never rejects: the next start-up deletes an entry that remains. */
export function deleteJournalEntry(files: FileStorage, recordingId: string): Promise<void> {
    return files.deletePath(getEntryPath(recordingId)).catch(noop);
}

export function addImportedRecording(core: CoreServices, recording: ImportedRecording): void {
    addCapturedRecording(core, { ...recording, source: 'imported', transcriptState: 'queued' });
}

async function replayEntry(core: CoreServices, entryPath: string): Promise<void> {
    const { files } = core.platform;
    const recording = v.parse(importedRecordingSchema, JSON.parse(await files.readText(entryPath)));
    const state = core.store.getState();
    const wasCommitted = selectRecording(state, recording.id) !== undefined || recording.audioPath in state.fileTombstones.entities;
    if (!wasCommitted && (await files.getFileInfo(recording.audioPath))) addImportedRecording(core, recording);
}

/** Completes the imports whose process ended before their commit. Runs before capture recovery adopts their audio without a title. */
export async function replayImportJournal(core: CoreServices): Promise<void> {
    const { platform, persistence } = core;
    for (const { path } of await platform.files.listFiles(JOURNAL_DIRECTORY)) {
        // Capture recovery adopts the audio of an unreadable entry.
        await replayEntry(core, path).catch(noop);
        // When this commit fails, the entry remains for the next start-up.
        persistence
            .waitForCommit()
            .then(() => platform.files.deletePath(path))
            .catch(noop);
    }
}
