import { Mutex } from 'async-mutex';
import { StorageFullError } from '~/platform/file-storage';
import { CancellableTask } from '~/utils/cancellable-task';
import { ObservableValue } from '~/utils/observable-value';
import { ZipLimitError } from '~/utils/zip/zip-directory';
import { ZipFormatError } from '~/utils/zip/zip-records';
import type { CoreServices } from '../core-services';
import { getStorageFullMessage } from '../export/storage-message';
import { InvalidBackupError } from './backup-reader';
import { restoreBackup } from './restore-backup';
import { deleteJournal, deleteOrphanedAudio, hasJournal } from './restore-journal';

interface RestoreOutcome {
    isSuccess: boolean;
    /** Translated. */
    message: string;
}

function getFailureMessage(core: CoreServices, error: unknown): string {
    if (error instanceof StorageFullError) return getStorageFullMessage(core, error);
    if (error instanceof InvalidBackupError) return core.i18n.t(`restoreError.${error.code}`);
    if (error instanceof ZipFormatError) return core.i18n.t('restoreError.damaged');
    if (error instanceof ZipLimitError) return core.i18n.t('restoreError.oversized');
    return core.i18n.t('restoreError.interrupted');
}

/** @param restoredCount Null after a cancellation. */
function describeResult({ i18n, getFormatters }: CoreServices, restoredCount: number | null): RestoreOutcome {
    if (restoredCount === null) return { isSuccess: false, message: i18n.t('restoreError.interrupted') };
    if (restoredCount === 0) return { isSuccess: true, message: i18n.t('backup.nothingNew') };
    return { isSuccess: true, message: i18n.t('backup.restored', { number: getFormatters().formatNumber(restoredCount) }) };
}

/** Restores backups. ExportService creates them. */
export class BackupService {
    readonly restoreTask: CancellableTask;
    /** The outcome of the last restore. */
    readonly restoreOutcome = new ObservableValue<RestoreOutcome | null>(null);
    private readonly mutex = new Mutex();

    constructor(private readonly core: CoreServices) {
        this.restoreTask = new CancellableTask(core.platform.systemUi);
    }

    /** Cleans up after a restore that the process did not survive. Runs before capture recovery adopts unknown audio files. */
    async start(): Promise<void> {
        const { platform, notices, i18n } = this.core;
        if (!(await hasJournal(platform.files))) return;
        await deleteOrphanedAudio(this.core);
        await deleteJournal(platform.files);
        notices.showNotice({ message: i18n.t('restoreError.interrupted') });
    }

    /** Reports through restoreOutcome, and never rejects. A call during another restore does nothing. */
    async pickAndRestoreBackup(): Promise<void> {
        if (this.mutex.isLocked()) return;
        try {
            await this.mutex.runExclusive(() => this.restorePickedArchive());
        } catch (error) {
            this.restoreOutcome.setValue({ isSuccess: false, message: getFailureMessage(this.core, error) });
        }
    }

    private async restorePickedArchive(): Promise<void> {
        const archive = await this.core.platform.filePicker.pickArchive();
        if (!archive) return;
        this.restoreOutcome.setValue(null);
        const restoredCount = await this.restoreTask.runOperation(reportProgress => restoreBackup(this.core, archive, reportProgress));
        this.restoreOutcome.setValue(describeResult(this.core, restoredCount));
    }
}
