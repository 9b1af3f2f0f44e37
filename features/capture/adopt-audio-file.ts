import { v4 as createUuid, validate as isUuid } from 'uuid';
import type { Recording } from '~/data/tables/recordings';
import type { FileInfo } from '~/platform/file-storage';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { addCapturedRecording, createDefaultTitle } from './new-recording';

/** Adds an audio file that no recording references to the library. It is local-only, since the user's last choice is unknown. */
export async function adoptAudioFile(core: CoreServices, file: FileInfo): Promise<void> {
    // An undecodable file is adopted too: the user can still share it with a repair tool, or delete it.
    const durationMs = await core.platform.decoder.readDurationMs(file.path).catch(() => null);
    const fields: Partial<Recording> = {
        recState: 'saved',
        transcriptState: 'queued',
        durationMs: Math.round(durationMs ?? 0),
        audioPath: file.path,
        audioBytes: file.sizeBytes,
        isLocalOnly: true,
    };
    const [baseName] = file.path.slice(file.path.lastIndexOf('/') + 1).split('.');
    const namedRecording = selectRecording(core.store.getState(), baseName);

    // On a full disk, a manifest is deleted before its save is committed. The capture's row still has its title and bookmarks.
    if (namedRecording && namedRecording.recState !== 'saved') {
        core.store.dispatch(recordingUpdated({ id: namedRecording.id, changes: fields }));
        return;
    }
    // With the id from the file name, restoring a backup does not duplicate the recording.
    const id = isUuid(baseName) && !namedRecording ? baseName : createUuid();
    const createdAt = Math.round(file.modifiedAt);
    addCapturedRecording(core, { ...fields, id, createdAt, title: createDefaultTitle(core, createdAt, 'recovered') });
}
