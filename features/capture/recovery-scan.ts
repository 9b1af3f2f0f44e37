import { v5 as deriveUuid } from 'uuid';
import { AUDIO_DIRECTORY, CAPTURE_DIRECTORY, getAudioPath } from '~/data/paths';
import type { FileInfo } from '~/platform/file-storage';
import { selectAllFileTombstones } from '~/store/file-tombstones-slice';
import { selectAllRecordings } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { CaptureManifest } from './capture-manifest';
import { getGroupRecordingId } from './capture-timeline';

export interface RecoveryScan {
    /** Captures that an earlier process did not save. */
    manifests: CaptureManifest[];
    /** Finished audio that belongs to no recording and no manifest. */
    unknownAudioFiles: FileInfo[];
}

/** Lists the files of directory that are neither in knownPaths nor covered by a tombstone. */
async function listUnknownFiles({ platform, store }: CoreServices, directory: string, knownPaths: string[]): Promise<FileInfo[]> {
    const excludedPaths = new Set([...knownPaths, ...selectAllFileTombstones(store.getState()).map(tombstone => tombstone.id)]);
    const files = await platform.files.listFiles(directory);
    return files.filter(({ path }) => !excludedPaths.has(path) && !excludedPaths.has(path.slice(0, path.lastIndexOf('/'))));
}

async function loadManifests(core: CoreServices): Promise<CaptureManifest[]> {
    const files = await listUnknownFiles(core, CAPTURE_DIRECTORY, []);
    const recordingIds = new Set(files.map(({ path }) => path.split('/')[1]));
    const manifests = [...recordingIds].map(recordingId => new CaptureManifest(core.platform.files, recordingId));
    await Promise.all(manifests.map(manifest => manifest.loadEntries()));
    return manifests;
}

/** The manifest exists only in memory. Its id is derived from the part, so a repeated recovery does not duplicate the recording. */
function createOrphanManifest(core: CoreServices, { path, modifiedAt }: FileInfo): CaptureManifest {
    return new CaptureManifest(core.platform.files, deriveUuid(`${path}/${modifiedAt}`, deriveUuid.URL), [{ type: 'part', path }]);
}

/** Lists every path at which an interrupted save of the manifest can have left a finished file. */
function listMergedPaths({ platform }: CoreServices, manifest: CaptureManifest): string[] {
    return manifest
        .getPartPaths()
        .map((_path, groupIndex) =>
            getAudioPath(getGroupRecordingId(manifest.recordingId, groupIndex), platform.partContainer.mergedExtension),
        );
}

/** Finds the audio that the library does not list. It must not run during a capture, whose open part it would report. */
export async function scanForRecovery(core: CoreServices): Promise<RecoveryScan> {
    const storedManifests = await loadManifests(core);
    const knownPartPaths = storedManifests.flatMap(manifest => manifest.getPartPaths());
    const orphanedParts = await listUnknownFiles(core, core.platform.recorder.partDirectory, knownPartPaths);
    const manifests = [...storedManifests, ...orphanedParts.map(part => createOrphanManifest(core, part))];

    const knownAudioPaths = [
        ...selectAllRecordings(core.store.getState()).flatMap(recording => recording.audioPath ?? []),
        ...manifests.flatMap(manifest => listMergedPaths(core, manifest)),
    ];
    return { manifests, unknownAudioFiles: await listUnknownFiles(core, AUDIO_DIRECTORY, knownAudioPaths) };
}
