import { unzipSync, type Unzipped } from 'fflate';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { encodeWav } from '~/audio/wav';
import { AUDIO_DIRECTORY, TEMPORARY_DIRECTORY } from '~/data/paths';
import type { Recording } from '~/data/tables/recordings';
import type { ExternalFile } from '~/platform/file-storage';
import { selectAllRecordings } from '~/store/recordings-slice';
import type { NodeApp } from '../corpus/transcribe-samples';
import { describeExternalFile } from '../fakes/node/node-file-storage';
import type { TestApp } from './create-test-app';
import { createSilence } from './synthetic-audio';

/** Silent, so that its transcription writes no temporary file. */
export function createWavFile(app: TestApp, name: string, durationMs = 1000): ExternalFile {
    return app.createExternalFile(name, encodeWav(createSilence(durationMs)));
}

export function listRecordings(app: NodeApp): Recording[] {
    return selectAllRecordings(app.store.getState());
}

export function listTitles(app: NodeApp): string[] {
    return listRecordings(app).map(recording => recording.title);
}

export function listRejections(app: NodeApp): { name: string; cause: string }[] {
    return app.store.getState().imports.rejections.map(({ file, cause }) => ({ name: file.name, cause }));
}

/** Lists the audio files and the temporary files. */
export async function listStoredPaths({ platform: { files } }: NodeApp): Promise<string[]> {
    return [...(await files.listFiles(AUDIO_DIRECTORY)), ...(await files.listFiles(TEMPORARY_DIRECTORY))].map(file => file.path);
}

/** Picks files for import, and resolves to all recordings afterwards. */
export async function importFiles(app: NodeApp, ...files: ExternalFile[]): Promise<Recording[]> {
    app.platform.filePicker.nextFiles = files;
    await app.importer.pickAndImportFiles();
    return listRecordings(app);
}

/** Returns the absolute path of the file that was last passed to the share sheet. */
export function getSharedPath({ platform }: NodeApp): string {
    const sharedFile = platform.shareSheet.sharedFiles.at(-1);
    if (!sharedFile) throw new Error('The share sheet has received no file');
    return platform.files.getAbsolutePath(sharedFile.path);
}

export function readSharedFile(app: NodeApp): { name: string; bytes: Uint8Array; text: string } {
    const absolutePath = getSharedPath(app);
    const content = readFileSync(absolutePath);
    return { name: basename(absolutePath), bytes: new Uint8Array(content), text: content.toString() };
}

export function unzipSharedFile(app: NodeApp): Unzipped {
    return unzipSync(readSharedFile(app).bytes);
}

export async function createLibraryBackup(app: NodeApp): Promise<ExternalFile> {
    await app.exporter.shareLibraryBackup();
    return describeExternalFile(getSharedPath(app));
}

/** Resolves to the message that the user sees. */
export async function restoreArchive(app: NodeApp, archive: ExternalFile): Promise<string | undefined> {
    app.platform.filePicker.nextFiles = [archive];
    await app.backup.pickAndRestoreBackup();
    return app.backup.restoreOutcome.getValue()?.message;
}

/** Terminates the process before the file operation at operationIndex. Resolves to false when operation finishes first. */
export function terminateDuring({ platform }: NodeApp, operationIndex: number, operation: () => Promise<unknown>): Promise<boolean> {
    return new Promise((resolve, reject) => {
        let operationCount = 0;
        platform.files.beforeOperation = () => {
            if (operationCount++ !== operationIndex) return;
            platform.terminate();
            resolve(true);
        };
        operation().then(() => resolve(false), reject);
    });
}
