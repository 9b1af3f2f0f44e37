import type { Recording } from '~/data/tables/recordings';
import type { CoreServices } from '../core-services';
import { describeZipFile, type ExportFile } from './export-file';
import { BaseNameAllocator, createBaseName, createDatedName, DEFAULT_BASE_NAME } from './file-names';
import { TRANSCRIPT_FORMATS, type TranscriptFormat } from './formats/transcript-formats';

/** Separates the recordings with a blank line. */
function describeSingleFile(core: CoreServices, recordings: Recording[], format: TranscriptFormat): ExportFile {
    const { files, clock } = core.platform;
    const { extension, mimeType, renderRecording } = TRANSCRIPT_FORMATS[format];
    const baseName = recordings.length === 1 ? createBaseName(recordings[0].title) : createDatedName(DEFAULT_BASE_NAME, clock.getEpochMs());
    return {
        name: `${baseName}.${extension}`,
        mimeType,
        async writeFile(outputPath, reportProgress) {
            for (const [index, recording] of recordings.entries()) {
                const separator = index === 0 ? '' : '\n';
                await files.appendFile(outputPath, separator + (await renderRecording(core, recording)));
                reportProgress((index + 1) / recordings.length);
            }
        },
    };
}

function describeArchive(core: CoreServices, recordings: Recording[], format: TranscriptFormat): ExportFile {
    const { extension, renderRecording } = TRANSCRIPT_FORMATS[format];
    return describeZipFile(core.platform, DEFAULT_BASE_NAME, async (zip, reportProgress) => {
        const baseNames = new BaseNameAllocator();
        for (const [index, recording] of recordings.entries()) {
            const bytes = new TextEncoder().encode(await renderRecording(core, recording));
            await zip.addBytes(`${baseNames.allocateName(recording.title)}.${extension}`, bytes);
            reportProgress((index + 1) / recordings.length);
        }
    });
}

/** Several recordings share one file as plain text, and one ZIP archive in any other format. */
export function describeTranscriptExport(core: CoreServices, recordings: Recording[], format: TranscriptFormat): ExportFile {
    return recordings.length === 1 || format === 'text'
        ? describeSingleFile(core, recordings, format)
        : describeArchive(core, recordings, format);
}
