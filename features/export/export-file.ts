import type { Platform } from '~/platform/platform';
import type { ReportProgress } from '~/utils/cancellable-task';
import { ZipWriter } from '~/utils/zip/zip-writer';
import { createDatedName } from './file-names';

/** A file for the share sheet that is not written yet. */
export interface ExportFile {
    name: string;
    mimeType: string;
    writeFile(outputPath: string, reportProgress: ReportProgress): Promise<unknown>;
}

export function describeZipFile(
    { files, clock }: Platform,
    namePrefix: string,
    addEntries: (zip: ZipWriter, reportProgress: ReportProgress) => Promise<unknown>,
): ExportFile {
    const createdAt = clock.getEpochMs();
    return {
        name: `${createDatedName(namePrefix, createdAt)}.zip`,
        mimeType: 'application/zip',
        async writeFile(outputPath, reportProgress) {
            const zip = new ZipWriter(files, outputPath, createdAt);
            await addEntries(zip, reportProgress);
            await zip.finishArchive();
        },
    };
}
