import type { SpeechModel } from '~/data/tables/speech-models';
import { getModelPaths, type ModelPaths } from '~/features/models/model-paths';
import type { CatalogModel } from '~/platform/model-runtime';
import { selectSpeechModel } from '~/store/speech-models-slice';
import { startModelHost, type ModelHost } from '../model-host/model-host';
import { createTestApp, type TestApp } from './create-test-app';
import { registerCleanup } from './test-cleanup';
import { waitUntil } from './wait-until';

/** The only catalog model with unused files. */
const MODEL_ID = 'whisper-base';
const MAX_SKIPPED_DELAY_MS = 5000;

/** An app and a model host, with shortcuts for the download of one model. */
class ModelDownloadFixture {
    readonly model: CatalogModel;
    readonly paths: ModelPaths = getModelPaths(MODEL_ID);

    constructor(
        readonly app: TestApp,
        readonly host: ModelHost,
    ) {
        [this.model] = host.catalog.filter(model => model.id === MODEL_ID);
    }

    getSpeechModel(): SpeechModel | undefined {
        return selectSpeechModel(this.app.store.getState(), MODEL_ID);
    }

    async getArchiveSize(): Promise<number> {
        return (await this.app.platform.files.getFileInfo(this.paths.archivePath))?.sizeBytes ?? 0;
    }

    async listModelFiles(): Promise<string[]> {
        return (await this.app.platform.files.listFiles(this.paths.baseDirectory)).map(file => file.path);
    }

    /** Returns the start offset of each Range request for the catalog URL. */
    listRequestedOffsets(): number[] {
        return this.host.requests
            .filter(({ path, range }) => path === `/models/${MODEL_ID}` && range)
            .map(({ range }) => Number(range?.match(/\d+/)));
    }

    async waitForResult(): Promise<SpeechModel | undefined> {
        await waitUntil(() => this.getSpeechModel()?.state !== 'downloading');
        return this.getSpeechModel();
    }

    downloadModel(language?: string): Promise<SpeechModel | undefined> {
        this.app.models.downloadModel(MODEL_ID, language);
        return this.waitForResult();
    }

    /** Resolves once a partial file exists. The request stays stalled at the middle of the archive, and later requests succeed. */
    async startStalledDownload(language?: string): Promise<void> {
        this.host.setBehavior({ fault: 'stall' });
        this.app.models.downloadModel(MODEL_ID, language);
        await waitUntil(() => this.getArchiveSize());
        this.host.setBehavior({ fault: 'none' });
    }

    /** Resolves when the download has paused or ended. */
    async waitUntilIdle(): Promise<void> {
        await new Promise(resolve => setImmediate(resolve));
        await waitUntil(() => this.app.models.activeDownload.getValue() === null);
    }

    /** Makes retry delays elapse at once. The stall timeout is longer and keeps its duration. */
    skipRetryDelays(): void {
        const { clock } = this.app.platform;
        const { startTimer } = clock;
        jest.spyOn(clock, 'startTimer').mockImplementation((delayMs, callback) =>
            startTimer(delayMs <= MAX_SKIPPED_DELAY_MS ? 0 : delayMs, callback),
        );
    }
}

export async function createModelDownloadFixture({ sizeRatio = 0.005 } = {}): Promise<ModelDownloadFixture> {
    const host = await startModelHost({ sizeRatio });
    registerCleanup(host.close);
    return new ModelDownloadFixture(await createTestApp({ overrides: { modelCatalog: host.catalog } }), host);
}
