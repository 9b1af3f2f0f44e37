import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import type { Recording } from '~/data/tables/recordings';
import { StorageFullError } from '~/platform/file-storage';
import { selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { CancellableTask } from '~/utils/cancellable-task';
import { describeBackup, selectLibraryContent, selectSelectionContent } from '../backup/write-backup';
import type { CoreServices } from '../core-services';
import { describeAudioExport, listAudioFiles } from './audio-export';
import type { ExportFile } from './export-file';
import { canExportTranscripts, type TranscriptFormat } from './formats/transcript-formats';
import { getStorageFullMessage } from './storage-message';
import { describeTranscriptExport } from './transcript-export';

/** How long a shared file outlives the share sheet. On Android the receiving app can open it after the sheet has closed. */
export const SHARED_FILE_RETENTION_MS = 10 * 60_000;

export function selectRecordings(state: RootState, recordingIds: string[]): Recording[] {
    return recordingIds.flatMap(id => selectRecording(state, id) ?? []);
}

/** Writes a temporary file and opens the share sheet. A failure shows a notice, and a call during another export does nothing. */
export class ExportService {
    /** Runs while the file is being written. */
    readonly task: CancellableTask;
    private readonly mutex = new Mutex();
    private readonly retainedDirectories = new Set<string>();

    constructor(private readonly core: CoreServices) {
        this.task = new CancellableTask(core.platform.systemUi);
    }

    shareTranscripts(recordingIds: string[], format: TranscriptFormat): Promise<void> {
        const { store, notices, i18n } = this.core;
        return this.runExport(async () => {
            const recordings = selectRecordings(store.getState(), recordingIds);
            if (canExportTranscripts(recordings, format)) await this.shareFile(describeTranscriptExport(this.core, recordings, format));
            else notices.showNotice({ message: i18n.t('export.noTranscript') });
        });
    }

    shareAudio(recordingIds: string[]): Promise<void> {
        const { store, platform, notices, i18n } = this.core;
        return this.runExport(async () => {
            const audioFiles = await listAudioFiles(platform.files, selectRecordings(store.getState(), recordingIds));
            if (audioFiles.length > 0) await this.shareFile(describeAudioExport(platform, audioFiles));
            if (audioFiles.length < recordingIds.length) notices.showNotice({ message: i18n.t('export.audioMissing') });
        });
    }

    shareLibraryBackup(): Promise<void> {
        const content = selectLibraryContent(this.core.store.getState());
        return this.runExport(() => this.shareFile(describeBackup(this.core, content)));
    }

    shareSelectionBackup(recordingIds: string[]): Promise<void> {
        const state = this.core.store.getState();
        const content = selectSelectionContent(state, selectRecordings(state, recordingIds));
        return this.runExport(() => this.shareFile(describeBackup(this.core, content)));
    }

    private async runExport(operation: () => Promise<void>): Promise<void> {
        if (this.mutex.isLocked()) return;
        try {
            await this.mutex.runExclusive(() => this.runWithSpaceRecovery(operation));
        } catch (error) {
            const message = error instanceof StorageFullError ? getStorageFullMessage(this.core, error) : this.core.i18n.t('export.failed');
            this.core.notices.showNotice({ message });
        }
    }

    /** A backup that is still retained can occupy the space that its repetition needs. */
    private async runWithSpaceRecovery(operation: () => Promise<void>): Promise<void> {
        try {
            await operation();
        } catch (error) {
            if (!(error instanceof StorageFullError) || this.retainedDirectories.size === 0) throw error;
            for (const outputDirectory of this.retainedDirectories) await this.deleteOutput(outputDirectory);
            await operation();
        }
    }

    private async deleteOutput(outputDirectory: string): Promise<void> {
        this.retainedDirectories.delete(outputDirectory);
        // The next start-up deletes whatever remains.
        await this.core.platform.files.deletePath(outputDirectory).catch(noop);
    }

    private async shareFile({ name, mimeType, writeFile }: ExportFile): Promise<void> {
        const { shareSheet, clock } = this.core.platform;
        const outputDirectory = `${TEMPORARY_DIRECTORY}/export-${createUuid()}`;
        const outputPath = `${outputDirectory}/${name}`;
        try {
            const isWritten = await this.task.runOperation(async reportProgress => {
                await writeFile(outputPath, reportProgress);
                reportProgress(1);
                return true;
            });
            if (!isWritten) return await this.deleteOutput(outputDirectory);
            await shareSheet.shareFile(outputPath, mimeType);
            this.retainedDirectories.add(outputDirectory);
            clock.startTimer(SHARED_FILE_RETENTION_MS, () => this.deleteOutput(outputDirectory));
        } catch (error) {
            await this.deleteOutput(outputDirectory);
            throw error;
        }
    }
}
