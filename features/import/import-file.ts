import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getAudioPath, TEMPORARY_DIRECTORY } from '~/data/paths';
import { MAX_TITLE_LENGTH } from '~/data/tables/recordings';
import type { ImportItem } from '~/store/imports-slice';
import { recordingsRemoved } from '~/store/recordings-removed';
import { getAudioExtension } from '~/utils/audio-formats';
import { throwIfAborted } from '~/utils/throw-if-aborted';
import type { CoreServices } from '../core-services';
import { findDuplicate } from './find-duplicate';
import { ImportError } from './import-error';
import { addImportedRecording, deleteJournalEntry, writeJournalEntry, type ImportedRecording } from './import-journal';
import { stageAudio } from './stage-audio';

/** Requires a letter, so that the end of "Notes 2027.01.08" is not an extension. */
const FILE_EXTENSION = /\.\d?[a-z][a-z\d]{1,3}$/i;

function createTitle({ i18n }: CoreServices, fileName: string): string {
    // iOS reports file names in decomposed form.
    const baseName = fileName.normalize('NFC').replace(FILE_EXTENSION, '').replace(/\s+/g, ' ').trim();
    return [...baseName].slice(0, MAX_TITLE_LENGTH).join('') || i18n.t('importStatus.defaultTitle');
}

/** Adds the file to the store as a recording that is queued for transcription. It is durable only after commitImport. */
export async function importFile(core: CoreServices, { file, language }: ImportItem, signal: AbortSignal): Promise<ImportedRecording> {
    const { files, clock } = core.platform;
    const id = createUuid();
    const stagingDirectory = `${TEMPORARY_DIRECTORY}/import-${id}`;
    try {
        const audio = await stageAudio(core.platform, file, stagingDirectory, signal);
        const duplicate = await findDuplicate(core, audio);
        if (duplicate) throw new ImportError('duplicate', duplicate.id);
        throwIfAborted(signal);

        const recording = {
            id,
            title: createTitle(core, file.name),
            createdAt: clock.getEpochMs(),
            language,
            durationMs: audio.durationMs,
            audioPath: getAudioPath(id, getAudioExtension(audio.path)),
            audioBytes: audio.sizeBytes,
            audioSha256: audio.sha256,
        };
        await writeJournalEntry(files, recording);
        await files.movePath(audio.path, recording.audioPath);
        addImportedRecording(core, recording);
        return recording;
    } catch (error) {
        await deleteJournalEntry(files, id);
        throw error;
    } finally {
        // The next start-up deletes whatever remains.
        await files.deletePath(stagingDirectory).catch(noop);
    }
}

/** Waits until the recording is durable. When its transaction fails, removes the recording and its audio, and rejects. */
export async function commitImport({ persistence, store, platform }: CoreServices, { id, audioPath }: ImportedRecording): Promise<void> {
    try {
        await persistence.waitForCommit();
    } catch (error) {
        store.dispatch(recordingsRemoved([id]));
        await platform.files.deletePath(audioPath);
        throw error;
    } finally {
        await deleteJournalEntry(platform.files, id);
    }
}
