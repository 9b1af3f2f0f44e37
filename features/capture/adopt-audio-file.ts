import { v4 as createUuid, validate as isUuid } from 'uuid';
import type { FileInfo } from '~/platform/file-storage';
import { selectRecording } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { addCapturedRecording, createDefaultTitle } from './new-recording';

/** Keeps the id in the file name where possible, so that restoring a backup does not duplicate the recording. */
function chooseRecordingId({ store }: CoreServices, audioPath: string): string {
    const [baseName] = audioPath.slice(audioPath.lastIndexOf('/') + 1).split('.');
    return isUuid(baseName) && !selectRecording(store.getState(), baseName) ? baseName : createUuid();
}

/** Adds an audio file that no recording references. It is local-only, since the user's choice is unknown. */
export async function adoptAudioFile(core: CoreServices, file: FileInfo): Promise<void> {
    // An undecodable file is adopted too: the user can still share it with a repair tool, or delete it.
    const durationMs = await core.platform.decoder.readDurationMs(file.path).catch(() => null);
    const createdAt = Math.round(file.modifiedAt);
    addCapturedRecording(core, {
        id: chooseRecordingId(core, file.path),
        title: createDefaultTitle(core, createdAt, 'recovered'),
        createdAt,
        durationMs: Math.round(durationMs ?? 0),
        audioPath: file.path,
        audioBytes: file.sizeBytes,
        transcriptState: 'queued',
        isLocalOnly: true,
    });
}
