import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { ExternalFile } from '~/platform/file-storage';
import {
    importFinished,
    importRejected,
    importRejectionsDismissed,
    importsCancelled,
    importsQueued,
    type ImportItem,
    type ImportRejection,
} from '~/store/imports-slice';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import type { RootState } from '~/store/store';
import { watchState } from '~/store/watch-state';
import type { CoreServices } from '../core-services';
import { createRejection, isRetryable } from './import-error';
import { commitImport, importFile } from './import-file';

/** The items whose source file is still needed. */
function selectOpenItems({ imports }: RootState): ImportItem[] {
    return [...imports.pendingItems, ...imports.rejections.filter(isRetryable)];
}

function selectIsImporting({ imports }: RootState): boolean {
    return imports.pendingItems.length > 0;
}

/** Imports files one at a time, and reports progress and rejections through the store. No method rejects. */
export class ImportService {
    private importMutex = new Mutex();
    private abortController = new AbortController();
    private releaseWakeLock = noop;
    private readonly pickerMutex = new Mutex();
    private readonly shareTargetMutex = new Mutex();
    /** The shared files that have been queued since the share target was last cleared. */
    private readonly receivedUris = new Set<string>();

    constructor(private readonly core: CoreServices) {}

    /** Imports shared-in files now and on every return to the foreground. */
    start(): void {
        const { platform, store } = this.core;
        // iOS suspends the app, and the import with it, when the screen locks.
        watchState(store, selectIsImporting, isImporting => {
            if (isImporting) this.releaseWakeLock = platform.systemUi.keepScreenAwake();
            else this.releaseWakeLock();
        });
        void this.processShareTarget();
        platform.lifecycle.subscribeToForeground(isForeground => {
            if (isForeground) void this.processShareTarget();
        });
    }

    async pickAndImportFiles(): Promise<void> {
        if (this.pickerMutex.isLocked()) return;
        try {
            const files = await this.pickerMutex.runExclusive(() => this.core.platform.filePicker.pickAudioFiles());
            await this.importFiles(files, { isShared: false });
        } catch {
            this.showUnreadableNotice();
        }
    }

    retryImport({ file, isShared, language }: ImportRejection): Promise<void> {
        return this.importItems([{ id: createUuid(), file, isShared, language }]);
    }

    /** Drops every pending file. The files that are already in the library stay. */
    cancelImports(): Promise<void> {
        const { store } = this.core;
        const { pendingItems } = store.getState().imports;
        this.abortController.abort();
        this.importMutex.cancel();
        this.abortController = new AbortController();
        // A native copy cannot be interrupted, and a stalled one would hold the old mutex forever.
        this.importMutex = new Mutex();
        store.dispatch(importsCancelled());
        return this.releaseSources(pendingItems);
    }

    dismissRejections(rejections: ImportRejection[]): Promise<void> {
        this.core.store.dispatch(importRejectionsDismissed(rejections.map(rejection => rejection.id)));
        return this.releaseSources(rejections.filter(isRetryable));
    }

    private importFiles(files: ExternalFile[], { isShared }: { isShared: boolean }): Promise<void> {
        const language = selectTranscriptLanguage(this.core.store.getState());
        return this.importItems(files.map(file => ({ id: createUuid(), file, isShared, language })));
    }

    private async importItems(items: ImportItem[]): Promise<void> {
        this.core.store.dispatch(importsQueued(items));
        await Promise.all(items.map(item => this.importItem(item)));
    }

    private async importItem(item: ImportItem): Promise<void> {
        const { store } = this.core;
        const { signal } = this.abortController;
        try {
            const recording = await this.importMutex.runExclusive(() => importFile(this.core, item, signal));
            // Outside the mutex, so that a batch does not wait one commit interval per file.
            await commitImport(this.core, recording);
        } catch (error) {
            if (!signal.aborted) store.dispatch(importRejected(createRejection(item, error)));
        }
        if (signal.aborted) return;
        store.dispatch(importFinished(item.id));
        if (!selectOpenItems(store.getState()).some(({ id }) => id === item.id)) await this.releaseSources([item]);
    }

    private async releaseSources(items: ImportItem[]): Promise<void> {
        for (const { file, isShared } of items) {
            if (isShared) await this.processShareTarget();
            // The system purges a temporary copy that remains.
            else await this.core.platform.files.releaseExternalFile(file).catch(noop);
        }
    }

    /** Queues new shared files. Clearing deletes every shared file, so it waits until none is pending or can be retried. */
    private processShareTarget(): Promise<void> {
        const { platform, store } = this.core;
        return this.shareTargetMutex
            .runExclusive(async () => {
                const newFiles = (await platform.shareTarget.getSharedFiles()).filter(file => !this.receivedUris.has(file.uri));
                for (const file of newFiles) this.receivedUris.add(file.uri);
                if (newFiles.length > 0) void this.importFiles(newFiles, { isShared: true });

                if (this.receivedUris.size === 0 || selectOpenItems(store.getState()).some(item => item.isShared)) return;
                await platform.shareTarget.clearSharedFiles();
                this.receivedUris.clear();
            })
            .catch(() => this.showUnreadableNotice());
    }

    private showUnreadableNotice(): void {
        this.core.notices.showNotice({ message: this.core.i18n.t('importRejection.unreadable') });
    }
}
