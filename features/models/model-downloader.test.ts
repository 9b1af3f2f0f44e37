import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createModelDownloadFixture } from '~/dev/testing/model-download-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { listRequiredPaths } from '~/platform/model-runtime';
import { selectSpeechModel } from '~/store/speech-models-slice';
import { MAX_RANGE_BYTES } from './archive-requests';

describe('downloadModel', () => {
    test('installs the model and marks it ready', async () => {
        const fixture = await createModelDownloadFixture();

        expect(await fixture.downloadModel()).toMatchObject({ state: 'ready', progress: 100, path: fixture.paths.installedDirectory });
    });

    test('keeps only the required files', async () => {
        const fixture = await createModelDownloadFixture();

        await fixture.downloadModel();

        expect(await fixture.listModelFiles()).toEqual(listRequiredPaths(fixture.model, fixture.paths.installedDirectory).sort());
    });

    test('sends a HEAD request first', async () => {
        const fixture = await createModelDownloadFixture();

        await fixture.downloadModel();

        expect(fixture.host.requests.map(request => request.method)).toEqual(['HEAD', 'HEAD', 'GET', 'GET']);
    });

    test('requests each range through a new redirect, because the redirect URL expires', async () => {
        const fixture = await createModelDownloadFixture({ sizeRatio: 0.045 });

        expect(await fixture.downloadModel()).toMatchObject({ state: 'ready' });
        expect(fixture.listRequestedOffsets()).toEqual([0, MAX_RANGE_BYTES]);
    });

    test('reports the three phases in order', async () => {
        const fixture = await createModelDownloadFixture();
        const phases = new Set();
        fixture.app.models.activeDownload.subscribe(download => download && phases.add(download.phase));

        await fixture.downloadModel();

        expect([...phases]).toEqual(['transferring', 'verifying', 'extracting']);
    });

    test('reports increasing progress', async () => {
        const fixture = await createModelDownloadFixture();
        const percents = [];
        fixture.app.store.subscribe(() => percents.push(fixture.getSpeechModel().progress));

        await fixture.downloadModel();

        expect(new Set(percents).size).toBeGreaterThan(5);
        expect(percents).toEqual([...percents].sort((first, second) => first - second));
    });

    test('downloads once after a double tap', async () => {
        const fixture = await createModelDownloadFixture();

        await Promise.all([fixture.downloadModel(), fixture.downloadModel()]);

        expect(fixture.listRequestedOffsets()).toEqual([0]);
    });

    test('leaves a ready model unchanged', async () => {
        const fixture = await createModelDownloadFixture();
        await addReadyModel(fixture.app, fixture.model.id);

        fixture.app.models.downloadModel(fixture.model.id);

        expect(fixture.getSpeechModel().state).toBe('ready');
    });

    test('defers verification and extraction until the capture stops', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.app.capture.startRecording();
        fixture.app.models.downloadModel(fixture.model.id);
        await fixture.waitUntilIdle();
        expect(await fixture.listModelFiles()).toEqual([fixture.paths.archivePath]);

        await fixture.app.capture.stopRecording();

        expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
    });

    test('keeps the screen awake only during the download', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();
        expect(fixture.app.platform.systemUi.isScreenKeptAwake).toBe(true);

        await fixture.app.models.deleteModel(fixture.model.id);

        expect(fixture.app.platform.systemUi.isScreenKeptAwake).toBe(false);
    });
});

describe('cancellation', () => {
    test('removes the model and its partial file', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();

        await fixture.app.models.deleteModel(fixture.model.id);

        expect(fixture.getSpeechModel()).toBeUndefined();
        expect(await fixture.listModelFiles()).toEqual([]);
    });

    test('starts the next queued model', async () => {
        const fixture = await createModelDownloadFixture();
        const getQueuedModel = () => selectSpeechModel(fixture.app.store.getState(), 'moonshine-tiny-en');
        await fixture.startStalledDownload();
        fixture.app.models.downloadModel('moonshine-tiny-en');

        await fixture.app.models.deleteModel(fixture.model.id);
        await waitUntil(() => getQueuedModel().state !== 'downloading');

        expect(getQueuedModel().state).toBe('ready');
    });

    test('installs a model that is requested again at once', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();

        await Promise.all([fixture.app.models.deleteModel(fixture.model.id), fixture.downloadModel()]);

        expect(fixture.getSpeechModel().state).toBe('ready');
        expect(await fixture.listModelFiles()).toHaveLength(fixture.model.requiredFiles.length);
    });
});

describe('connection changes', () => {
    test('sends no request on mobile data without consent', async () => {
        const fixture = await createModelDownloadFixture();
        fixture.app.platform.network.setConnectionType('cellular');

        fixture.app.models.downloadModel(fixture.model.id);
        await fixture.waitUntilIdle();

        expect(fixture.getSpeechModel().state).toBe('downloading');
        expect(fixture.host.requests).toEqual([]);
    });

    test('pauses when Wi-Fi changes to mobile data', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();

        fixture.app.platform.network.setConnectionType('cellular');
        await fixture.waitUntilIdle();

        expect(fixture.getSpeechModel().state).toBe('downloading');
        expect(fixture.listRequestedOffsets()).toEqual([0]);
    });

    test('continues from the partial file after consent to mobile data', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();
        fixture.app.platform.network.setConnectionType('cellular');
        await fixture.waitUntilIdle();
        const partialSize = await fixture.getArchiveSize();

        fixture.app.models.allowMobileData(fixture.model.id);

        expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
        expect(fixture.listRequestedOffsets()).toEqual([0, partialSize]);
    });

    test.each(['cellular', 'none'])('continues when the connection changes from %s to wifi', async connectionType => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();
        fixture.app.platform.network.setConnectionType(connectionType);
        await fixture.waitUntilIdle();

        fixture.app.platform.network.setConnectionType('wifi');

        expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
    });

    test('checks the connection type even when no change event has arrived', async () => {
        const fixture = await createModelDownloadFixture();
        jest.spyOn(fixture.app.platform.network, 'getConnectionType').mockResolvedValue('cellular');

        fixture.app.models.downloadModel(fixture.model.id);
        await fixture.waitUntilIdle();

        expect(fixture.host.requests).toEqual([]);
    });
});
