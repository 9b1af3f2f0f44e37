import { uniq } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import { selectRecording } from '~/store/recordings-slice';
import { mapWithProgress, type ReportProgress } from '~/utils/cancellable-task';
import type { CoreServices } from '../core-services';
import { listAudioFiles } from '../export/audio-export';
import { findDuplicate } from '../import/find-duplicate';
import type { ManifestItem, RecordingDetails } from './backup-format';
import { InvalidBackupError, type BackupReader } from './backup-reader';

export interface RestoreItem extends ManifestItem {
    recordingId: string;
    /** True when the recording exists and only its audio file is missing. */
    isAudioOnly: boolean;
}

interface Comparison {
    item: RestoreItem;
    existing: Recording | undefined;
}

interface RestorePlan {
    /** The recordings and audio files that this phone lacks. */
    missingItems: RestoreItem[];
    /** The recordings that this phone has in Recently deleted. */
    deletedIds: string[];
}

function hasUserEdits({ recording, segments, bookmarks }: RecordingDetails): boolean {
    const hasSpeakerNames = Object.keys(recording.speakerNames).length > 0;
    return recording.note !== '' || hasSpeakerNames || bookmarks.length > 0 || segments.some(segment => segment.edited);
}

/** A file that was imported on two phones has two ids. It counts as one recording unless skipping it would lose the user's edits. */
async function findExistingRecording(
    core: CoreServices,
    { audio }: ManifestItem,
    details: RecordingDetails,
): Promise<Recording | undefined> {
    const recording = selectRecording(core.store.getState(), details.recording.id);
    if (recording || audio === null || hasUserEdits(details)) return recording;
    return findDuplicate(core, audio);
}

/** Audio that the user has removed to free space is not missing. */
async function isAudioMissing({ platform }: CoreServices, recording: Recording): Promise<boolean> {
    return !recording.localAudioRemoved && (await listAudioFiles(platform.files, [recording])).length === 0;
}

async function compareWithLibrary(core: CoreServices, item: ManifestItem, details: RecordingDetails): Promise<Comparison> {
    const recordingId = details.recording.id;
    const existing = await findExistingRecording(core, item, details);
    const isAudioOnly = existing?.id === recordingId && item.audio !== null && (await isAudioMissing(core, existing));
    return { item: { ...item, recordingId, isAudioOnly }, existing };
}

/** Validates the details of every recording in the backup and compares them with the library. It holds one transcript at a time. */
export async function planRestore(core: CoreServices, reader: BackupReader, reportProgress: ReportProgress): Promise<RestorePlan> {
    const getByteCount = (item: ManifestItem): number => item.details.sizeBytes;
    const comparisons = await mapWithProgress(reader.manifest.recordings, { getByteCount, reportProgress }, async item =>
        compareWithLibrary(core, item, await reader.readDetails(item.details)),
    );
    const recordingIds = new Set(comparisons.map(({ item }) => item.recordingId));
    if (recordingIds.size < comparisons.length) throw new InvalidBackupError('damaged', 'The manifest lists a recording more than once');
    return {
        missingItems: comparisons.filter(({ item, existing }) => !existing || item.isAudioOnly).map(({ item }) => item),
        deletedIds: uniq(comparisons.flatMap(({ existing }) => (existing && existing.deletedAt !== null ? existing.id : []))),
    };
}
