import { sumBy } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { FileInfo, FileStorage } from '~/platform/file-storage';
import type { Platform } from '~/platform/platform';
import { AUDIO_MIME_TYPES, getAudioExtension } from '~/utils/audio-formats';
import { mapWithProgress } from '~/utils/cancellable-task';
import { requireFreeBytes } from '~/utils/free-space';
import { describeZipFile, type ExportFile } from './export-file';
import { BaseNameAllocator, createBaseName, DEFAULT_BASE_NAME } from './file-names';

type AudioFile = FileInfo & { title: string };

export function getLocalAudioBytes(recording: Recording): number {
    return recording.audioPath === null ? 0 : recording.audioBytes;
}

/** Omits recordings whose audio is removed or missing. */
export async function listAudioFiles(files: FileStorage, recordings: Recording[]): Promise<AudioFile[]> {
    const audioFiles: AudioFile[] = [];
    for (const { audioPath, title } of recordings) {
        const fileInfo = audioPath === null ? null : await files.getFileInfo(audioPath);
        if (fileInfo) audioFiles.push({ ...fileInfo, title });
    }
    return audioFiles;
}

/** A copy, because the share sheet shows the name that the file has on disk. */
function describeCopy({ files }: Platform, { path, sizeBytes, title }: AudioFile): ExportFile {
    const extension = getAudioExtension(path);
    return {
        name: `${createBaseName(title)}.${extension}`,
        mimeType: AUDIO_MIME_TYPES[extension],
        async writeFile(outputPath) {
            await requireFreeBytes(files, sizeBytes);
            await files.copyFile(path, outputPath);
        },
    };
}

function describeArchive(platform: Platform, audioFiles: AudioFile[]): ExportFile {
    return describeZipFile(platform, DEFAULT_BASE_NAME, async (zip, reportProgress) => {
        const getByteCount = (file: AudioFile): number => file.sizeBytes;
        const baseNames = new BaseNameAllocator();
        await requireFreeBytes(platform.files, sumBy(audioFiles, getByteCount));
        await mapWithProgress(audioFiles, { getByteCount, reportProgress }, (file, reportFileProgress) =>
            zip.addFile(`${baseNames.allocateName(file.title)}.${getAudioExtension(file.path)}`, file, reportFileProgress),
        );
    });
}

export function describeAudioExport(platform: Platform, audioFiles: AudioFile[]): ExportFile {
    return audioFiles.length === 1 ? describeCopy(platform, audioFiles[0]) : describeArchive(platform, audioFiles);
}
