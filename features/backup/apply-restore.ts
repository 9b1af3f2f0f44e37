import { createRecording, type Recording } from '~/data/tables/recordings';
import { createSegment } from '~/data/tables/segments';
import { bookmarkSaved } from '~/store/bookmarks-slice';
import { desktopResultSaved } from '~/store/desktop-results-slice';
import { restoringRecordingsChanged } from '~/store/imports-slice';
import { recordingAdded, recordingsUpdated, recordingUpdated } from '~/store/recordings-slice';
import { mapWithProgress, type ReportProgress } from '~/utils/cancellable-task';
import type { CoreServices } from '../core-services';
import type { RecordingDetails } from './backup-format';
import type { BackupReader } from './backup-reader';
import { mergeCollections, mergeCorrections } from './merge-library';
import type { RestoreItem } from './plan-restore';
import { deleteJournal, deleteOrphanedAudio, writeJournal } from './restore-journal';

/** Bounds the transcripts that wait in memory for a commit. */
const MAX_UNCOMMITTED_JSON_BYTES = 4_000_000;

export interface StagedItem extends RestoreItem {
    /** The verified audio file and its destination. Null for a recording without audio. */
    paths: { stagedPath: string; audioPath: string } | null;
}

interface StagedRestore {
    reader: BackupReader;
    stagedItems: StagedItem[];
    deletedIds: string[];
}

/** Adds a recording and all of its rows in one transaction. */
function addRows({ transcripts }: CoreServices, details: RecordingDetails, localFields: Partial<Recording>): Promise<void> {
    const recordingId = details.recording.id;
    const syncState = details.recording.localAudioRemoved ? 'synced' : 'local';
    return transcripts.updateSegments(recordingId, () => details.segments.map(segment => createSegment({ ...segment, recordingId })), [
        recordingAdded(createRecording({ ...details.recording, syncState, ...localFields })),
        ...details.bookmarks.map(bookmark => bookmarkSaved({ ...bookmark, recordingId })),
        ...details.desktopResults.map(result => desktopResultSaved({ ...result, recordingId })),
    ]);
}

async function restoreItem(core: CoreServices, reader: BackupReader, item: StagedItem, collectionIds: Map<string, string>): Promise<void> {
    const { audio, paths } = item;
    const audioFields = { audioPath: paths?.audioPath ?? null, audioBytes: audio?.sizeBytes ?? 0, audioSha256: audio?.sha256 ?? null };
    if (paths) await core.platform.files.movePath(paths.stagedPath, paths.audioPath);
    if (item.isAudioOnly) {
        core.store.dispatch(recordingUpdated({ id: item.recordingId, changes: audioFields }));
    } else {
        const details = await reader.readDetails(item.details);
        await addRows(core, details, { ...audioFields, collectionId: collectionIds.get(details.recording.collectionId ?? '') ?? null });
    }
}

async function restoreItems(core: CoreServices, { reader, stagedItems }: StagedRestore, reportProgress: ReportProgress): Promise<void> {
    const collectionIds = mergeCollections(core.store, reader.manifest.collections);
    let uncommittedBytes = 0;
    await mapWithProgress(stagedItems, { getByteCount: item => item.details.sizeBytes, reportProgress }, async item => {
        await restoreItem(core, reader, item, collectionIds);
        uncommittedBytes += item.details.sizeBytes;
        if (uncommittedBytes < MAX_UNCOMMITTED_JSON_BYTES) return;
        await core.persistence.waitForCommit();
        uncommittedBytes = 0;
    });
}

/** Adds a verified backup to the library. Whenever it stops, each recording is either complete or absent, so it can be repeated. */
export async function applyRestore(core: CoreServices, restore: StagedRestore, reportProgress: ReportProgress): Promise<void> {
    const { store, persistence, platform } = core;
    const { reader, stagedItems, deletedIds } = restore;
    // Stops before any change when the database is failing, and makes the journal of an earlier attempt obsolete.
    await persistence.waitForCommit();
    await writeJournal(
        platform.files,
        stagedItems.flatMap(item => item.paths?.audioPath ?? []),
    );
    store.dispatch(restoringRecordingsChanged([...deletedIds, ...stagedItems.map(item => item.recordingId)]));
    try {
        mergeCorrections(store, reader.manifest.corrections);
        store.dispatch(recordingsUpdated(deletedIds.map(id => ({ id, changes: { deletedAt: null } }))));
        await restoreItems(core, restore, reportProgress);
    } finally {
        store.dispatch(restoringRecordingsChanged([]));
        await deleteOrphanedAudio(core);
        // When this commit fails, the journal remains for the next launch.
        await persistence.waitForCommit();
        await deleteJournal(platform.files);
    }
}
