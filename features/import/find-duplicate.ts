import type { Recording } from '~/data/tables/recordings';
import { selectAllRecordings } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { getAudioSha256 } from '../sync/transfer/recording-metadata';

/** Finds a recording whose audio file is on this phone and equals audio, also in Recently deleted. Hashes only files of the same size. */
export async function findDuplicate(core: CoreServices, audio: { sizeBytes: number; sha256: string }): Promise<Recording | undefined> {
    for (const recording of selectAllRecordings(core.store.getState())) {
        if (recording.audioBytes !== audio.sizeBytes || recording.audioPath === null) continue;
        const hasFile = (await core.platform.files.getFileInfo(recording.audioPath)) !== null;
        if (hasFile && (await getAudioSha256(core, recording)) === audio.sha256) return recording;
    }
    return undefined;
}
