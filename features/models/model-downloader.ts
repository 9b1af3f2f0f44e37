import { Mutex } from 'async-mutex';
import { memoize, union } from 'es-toolkit';
import { MODEL_DIRECTORY } from '~/data/paths';
import { createSpeechModel, type ModelErrorCode, type SpeechModel } from '~/data/tables/speech-models';
import { StorageFullError } from '~/platform/file-storage';
import type { CatalogModel } from '~/platform/model-runtime';
import type { ConnectionType } from '~/platform/network';
import { selectCaptureRecordingId } from '~/store/capture-slice';
import { settingsChanged } from '~/store/settings-slice';
import {
    selectAllSpeechModels,
    selectSpeechModel,
    speechModelRemoved,
    speechModelSaved,
    speechModelUpdated,
} from '~/store/speech-models-slice';
import { watchState } from '~/store/watch-state';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';
import { ModelDownloadError, type DownloadContext, type DownloadProgress } from './download-context';
import { shouldSelectDownloadedModel } from './download-selection';
import { createEnginePreference } from './engine-selection';
import { installModel, isModelInstalled } from './model-installation';
import { getModelPaths } from './model-paths';

/** The transfer's share of SpeechModel.progress. Extraction has the rest. */
export const TRANSFER_PERCENT = 90;

export function isConnectionAllowed(connectionType: ConnectionType, speechModel: SpeechModel): boolean {
    return connectionType === 'wifi' || (connectionType === 'cellular' && speechModel.isMobileDataAllowed);
}

function getOverallPercent({ phase, fraction }: DownloadProgress): number {
    return Math.floor(phase === 'transferring' ? fraction * TRANSFER_PERCENT : TRANSFER_PERCENT + fraction * (100 - TRANSFER_PERCENT));
}

function getErrorCode(error: unknown): ModelErrorCode {
    if (error instanceof ModelDownloadError) return error.code;
    return error instanceof StorageFullError ? 'storage-full' : 'install-failed';
}

/** Installs the models whose state is 'downloading', one at a time. A paused download keeps that state. */
export class ModelDownloader {
    /** The last known type. A download queries the system again before each request. */
    readonly connectionType = new ObservableValue<ConnectionType>('wifi');
    readonly activeDownload = new ObservableValue<(DownloadProgress & { modelId: string }) | null>(null);
    private abortController: AbortController | null = null;
    private readonly queueMutex = new Mutex();
    /** Orders the download and the deletion of one model's files. */
    private readonly getFileMutex = memoize((_modelId: string) => new Mutex());

    constructor(private readonly core: CoreServices) {}

    /** Finishes interrupted deletions and resumes interrupted downloads. */
    async start(): Promise<void> {
        const { platform, store } = this.core;
        const directoryNames = (await platform.files.listFiles(MODEL_DIRECTORY)).map(file => file.path.split('/')[1]);
        for (const modelId of union(directoryNames, store.getState().speechModels.ids)) {
            if (await this.isOrphaned(modelId)) await this.deleteModel(modelId);
        }
        platform.network.subscribeToConnectionType(connectionType => this.connectionType.setValue(connectionType));
        this.connectionType.subscribe(() => this.restartTransfer());
        watchState(store, selectCaptureRecordingId, () => this.scheduleDownloads());
        this.scheduleDownloads();
    }

    /** Starts a download, or retries a failed one from its partial file. */
    downloadModel(modelId: string, requestedLanguage: string | null = null): void {
        const speechModel = this.getSpeechModel(modelId);
        if (speechModel && speechModel.state !== 'failed') return;
        this.core.store.dispatch(speechModelSaved(createSpeechModel({ id: modelId, state: 'downloading', requestedLanguage })));
        this.scheduleDownloads();
    }

    allowMobileData(modelId: string): void {
        this.updateSpeechModel(modelId, { isMobileDataAllowed: true });
        this.scheduleDownloads();
    }

    /** Deletes a model or cancels its download. Does not wait for the database, which may need the freed space. Shows its own errors. */
    async deleteModel(modelId: string): Promise<void> {
        const { platform, store, nativeQueueMutex, notices, i18n } = this.core;
        const wasReady = this.getSpeechModel(modelId)?.state === 'ready';
        if (this.activeDownload.getValue()?.modelId === modelId) this.abortController?.abort();
        if (store.getState().settings.modelId === modelId) store.dispatch(settingsChanged(createEnginePreference(null)));
        store.dispatch(speechModelRemoved(modelId));

        const deleteFiles = async (): Promise<void> => {
            const isRequestedAgain = this.getSpeechModel(modelId) !== undefined;
            if (!isRequestedAgain) await platform.files.deletePath(getModelPaths(modelId).baseDirectory);
        };
        try {
            // The runtime must not lose a file while it loads the model.
            await this.getFileMutex(modelId).runExclusive(() => (wasReady ? nativeQueueMutex.runExclusive(deleteFiles) : deleteFiles()));
        } catch {
            notices.showNotice({ message: i18n.t('models.deleteFailed') });
        }
    }

    private getSpeechModel(modelId: string): SpeechModel | undefined {
        return selectSpeechModel(this.core.store.getState(), modelId);
    }

    private findCatalogModel(modelId: string): CatalogModel | undefined {
        return this.core.platform.modelCatalog.find(model => model.id === modelId);
    }

    private updateSpeechModel(modelId: string, changes: Partial<SpeechModel>): void {
        this.core.store.dispatch(speechModelUpdated({ id: modelId, changes }));
    }

    /** True after a process death during a deletion, and for a model that an app update removed from the catalog. */
    private async isOrphaned(modelId: string): Promise<boolean> {
        const speechModel = this.getSpeechModel(modelId);
        const model = this.findCatalogModel(modelId);
        if (!speechModel || !model) return true;
        return speechModel.state === 'ready' && !(await isModelInstalled(this.core.platform.files, model));
    }

    /** A request does not survive a change of connection, and must not continue on mobile data without consent. */
    private restartTransfer(): void {
        if (this.activeDownload.getValue()?.phase === 'transferring') this.abortController?.abort();
        this.scheduleDownloads();
    }

    private scheduleDownloads(): void {
        for (const { id, state } of selectAllSpeechModels(this.core.store.getState())) {
            if (state !== 'downloading') continue;
            void this.queueMutex.runExclusive(() => this.getFileMutex(id).runExclusive(() => this.runDownload(id)));
        }
    }

    private async runDownload(modelId: string): Promise<void> {
        const { platform, store } = this.core;
        const model = this.findCatalogModel(modelId);
        if (!model || this.getSpeechModel(modelId)?.state !== 'downloading') return;
        const abortController = new AbortController();
        const context = this.createContext(model, abortController);
        this.abortController = abortController;
        this.activeDownload.setValue({ modelId, phase: 'transferring', fraction: 0 });
        // iOS suspends the app, and the download with it, when the screen locks.
        const releaseWakeLock = platform.systemUi.keepScreenAwake();
        try {
            await installModel(context);
            if (context.signal.aborted) return;
            // Before the state change, which queues the recordings that were waiting for a model.
            if (shouldSelectDownloadedModel(store.getState(), platform.modelCatalog, model)) {
                store.dispatch(settingsChanged(createEnginePreference(modelId)));
            }
            this.updateSpeechModel(modelId, { state: 'ready', progress: 100, path: context.paths.installedDirectory });
        } catch (error) {
            if (!context.signal.aborted) this.updateSpeechModel(modelId, { state: 'failed', error: getErrorCode(error) });
        } finally {
            // Discards native progress events that arrive after the run.
            abortController.abort();
            this.activeDownload.setValue(null);
            releaseWakeLock();
        }
    }

    private createContext(model: CatalogModel, abortController: AbortController): DownloadContext {
        const { platform, persistence, nativeQueueMutex } = this.core;
        return {
            platform,
            persistence,
            nativeQueueMutex,
            model,
            paths: getModelPaths(model.id),
            signal: abortController.signal,
            checkConnection: async () => {
                // A request can fail before the change event arrives.
                this.connectionType.setValue(await platform.network.getConnectionType());
                const speechModel = this.getSpeechModel(model.id);
                if (!speechModel || !isConnectionAllowed(this.connectionType.getValue(), speechModel)) abortController.abort();
            },
            checkCapture: () => {
                if (selectCaptureRecordingId(this.core.store.getState()) !== null) abortController.abort();
            },
            reportProgress: progress => {
                if (abortController.signal.aborted) return;
                this.activeDownload.setValue({ ...progress, modelId: model.id });
                const percent = getOverallPercent(progress);
                if (percent !== this.getSpeechModel(model.id)?.progress) this.updateSpeechModel(model.id, { progress: percent });
            },
        };
    }
}
