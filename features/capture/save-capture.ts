import { noop, pick, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { getAudioPath, TEMPORARY_DIRECTORY } from '~/data/paths';
import type { Recording } from '~/data/tables/recordings';
import type { FileInfo } from '~/platform/file-storage';
import type { Platform } from '~/platform/platform';
import { bookmarkSaved } from '~/store/bookmarks-slice';
import { recordingsRemoved } from '~/store/recordings-removed';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { deleteLibraryFiles } from '../library/file-deletion';
import { adoptAudioFile } from './adopt-audio-file';
import type { CaptureManifest } from './capture-manifest';
import { groupParts, type InspectedPart, type PartGroup } from './capture-timeline';
import { addCapturedRecording } from './new-recording';
import { AUDIO_BYTES_PER_SECOND } from './storage-limits';

async function inspectParts({ partContainer }: Platform, partPaths: string[]): Promise<InspectedPart[]> {
    const parts: InspectedPart[] = [];
    for (const path of partPaths) parts.push({ path, info: await partContainer.inspectPart(path) });
    return parts;
}

/** A part without a readable frame may hold audio in a format that the container does not know, so it is adopted unless it is tiny. */
async function keepUnreadablePart(core: CoreServices, partPath: string): Promise<void> {
    const { files } = core.platform;
    const file = await files.getFileInfo(partPath);
    if (!file || file.sizeBytes < AUDIO_BYTES_PER_SECOND) return;
    const audioPath = getAudioPath(createUuid(), partPath.slice(partPath.lastIndexOf('.') + 1));
    await files.movePath(partPath, audioPath);
    await adoptAudioFile(core, { ...file, path: audioPath });
}

/** Never merges over the finished file of an earlier attempt. */
async function mergeGroup({ files, partContainer }: Platform, { recordingId, partPaths }: PartGroup): Promise<FileInfo> {
    const audioPath = getAudioPath(recordingId, partContainer.mergedExtension);
    if (!(await files.getFileInfo(audioPath))) {
        const temporaryPath = `${TEMPORARY_DIRECTORY}/merge-${recordingId}.${partContainer.mergedExtension}`;
        try {
            await partContainer.mergeParts(partPaths, temporaryPath);
            await files.movePath(temporaryPath, audioPath);
        } finally {
            await files.deletePath(temporaryPath);
        }
    }
    const audioFile = await files.getFileInfo(audioPath);
    if (!audioFile) throw new Error(`No file exists at audioPath ${audioPath} after the merge`);
    return audioFile;
}

function publishGroup(core: CoreServices, captureRecordingId: string, group: PartGroup, audioFile: FileInfo): void {
    const captureRecording = selectRecording(core.store.getState(), captureRecordingId);
    if (!captureRecording) throw new Error(`The store has no recording with captureRecordingId ${captureRecordingId}`);
    if (group.recordingId !== captureRecording.id) {
        addCapturedRecording(core, {
            ...pick(captureRecording, ['language', 'isLocalOnly', 'recState']),
            id: group.recordingId,
            createdAt: captureRecording.createdAt + Math.round(group.captureOffsetMs),
        });
    }
    for (const bookmark of group.bookmarks) core.store.dispatch(bookmarkSaved(bookmark));
    const changes: Partial<Recording> = {
        recState: 'saved',
        transcriptState: 'queued',
        audioPath: audioFile.path,
        audioBytes: audioFile.sizeBytes,
        durationMs: Math.round(group.durationMs),
        interruptions: group.interruptions,
    };
    core.store.dispatch(recordingUpdated({ id: group.recordingId, changes }));
}

/**
 * Merges the parts of a stopped capture and adds the result to the library. Safe to repeat after a rejection or a crash at any point.
 * Resolves to false, and removes the recording, when the capture has no audio or less than minDurationMs of it.
 */
export async function saveCapture(core: CoreServices, manifest: CaptureManifest, minDurationMs = 0): Promise<boolean> {
    const parts = await inspectParts(core.platform, manifest.getPartPaths());
    const groups = sumBy(parts, part => part.info?.durationMs ?? 0) >= minDurationMs ? groupParts(manifest, parts) : [];
    const audioFiles: FileInfo[] = [];
    for (const group of groups) audioFiles.push(await mergeGroup(core.platform, group));
    for (const part of parts.filter(({ info }) => info === null)) await keepUnreadablePart(core, part.path);

    if (groups.length === 0) core.store.dispatch(recordingsRemoved([manifest.recordingId]));
    groups.forEach((group, index) => publishGroup(core, manifest.recordingId, group, audioFiles[index]));
    if (groups.length > 1) core.notices.showNotice({ message: core.i18n.t('captureProblem.split') });
    // The parts are unlinked only after the commit. Persistence reports and retries a failed commit, and the next launch deletes them.
    deleteLibraryFiles(core, [...manifest.getPartPaths(), manifest.directory]).catch(noop);
    return groups.length > 0;
}
