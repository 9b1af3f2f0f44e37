import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getAudioPath, TEMPORARY_DIRECTORY } from '~/data/paths';
import { MAX_TITLE_LENGTH, type Recording } from '~/data/tables/recordings';
import type { ExternalFile } from '~/platform/file-storage';
import { recordingsRemoved } from '~/store/recordings-removed';
import { getAudioExtension } from '~/utils/audio-formats';
import { addCapturedRecording } from '../capture/new-recording';
import type { CoreServices } from '../core-services';
import { findDuplicate } from './find-duplicate';
import { ImportError } from './import-error';
import { stageAudio, type StagedAudio } from './stage-audio';

/** Requires a letter, so that the end of "Notes 2027.01.08" is not an extension. */
const FILE_EXTENSION = /\.\d?[a-z][a-z\d]{1,3}$/i;

function createTitle({ i18n }: CoreServices, fileName: string): string {
    // iOS reports file names in decomposed form.
    const baseName = fileName.normalize('NFC').replace(FILE_EXTENSION, '').replace(/\s+/g, ' ').trim();
    return [...baseName].slice(0, MAX_TITLE_LENGTH).join('') || i18n.t('importStatus.defaultTitle');
}

/** Resolves to the file's audio at its final path. After a rejection no file is left. */
async function storeAudio(core: CoreServices, file: ExternalFile, recordingId: string): Promise<StagedAudio> {
    const { files } = core.platform;
    const stagingDirectory = `${TEMPORARY_DIRECTORY}/import-${recordingId}`;
    try {
        const audio = await stageAudio(core.platform, file, stagingDirectory);
        const duplicate = await findDuplicate(core, audio);
        if (duplicate) throw new ImportError('duplicate', duplicate.id);
        const path = getAudioPath(recordingId, getAudioExtension(audio.path));
        await files.movePath(audio.path, path);
        return { ...audio, path };
    } finally {
        // The next start-up deletes whatever remains.
        await files.deletePath(stagingDirectory).catch(noop);
    }
}

/** Adds file to the store as a recording that is queued for transcription. It is durable only after commitImport. */
export async function importFile(core: CoreServices, file: ExternalFile): Promise<Recording> {
    const id = createUuid();
    const audio = await storeAudio(core, file, id);
    return addCapturedRecording(core, {
        id,
        title: createTitle(core, file.name),
        createdAt: core.platform.clock.getEpochMs(),
        source: 'imported',
        durationMs: audio.durationMs,
        audioPath: audio.path,
        audioBytes: audio.sizeBytes,
        audioSha256: audio.sha256,
        transcriptState: 'queued',
    });
}

/** Waits until the recording is durable. When its transaction fails, removes the recording and its audio, and rejects. */
export async function commitImport({ persistence, store, platform }: CoreServices, { id, audioPath }: Recording): Promise<void> {
    try {
        await persistence.waitForCommit();
    } catch (error) {
        store.dispatch(recordingsRemoved([id]));
        if (audioPath !== null) await platform.files.deletePath(audioPath);
        throw error;
    }
}
