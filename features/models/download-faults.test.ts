import { createModelDownloadFixture } from '~/dev/testing/model-download-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { STALL_TIMEOUT_MS } from './archive-requests';
import { getRequiredFreeBytes } from './model-installation';

const FAULT_ERRORS = [
    ['unavailable', 'unreachable'],
    ['truncate', 'unreachable'],
    ['login-page', 'login-page'],
    ['wrong-size', 'size-mismatch'],
    ['corrupt', 'checksum-mismatch'],
];

async function createFaultyFixture(fault) {
    const fixture = await createModelDownloadFixture();
    fixture.skipRetryDelays();
    fixture.host.setBehavior({ fault });
    return fixture;
}

describe('server faults', () => {
    test.each(FAULT_ERRORS)('fails on the fault %s with the error %s', async (fault, expectedError) => {
        const fixture = await createFaultyFixture(fault);

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: expectedError, path: null });
    });

    test.each(FAULT_ERRORS)('succeeds on Retry after the fault %s', async fault => {
        const fixture = await createFaultyFixture(fault);
        await fixture.downloadModel();

        fixture.host.setBehavior({ fault: 'none' });

        expect(await fixture.downloadModel()).toMatchObject({ state: 'ready', error: null });
    });

    test('fails when the connection is refused', async () => {
        const fixture = await createFaultyFixture('none');
        jest.spyOn(fixture.app.platform.http, 'sendRequest').mockRejectedValue(new Error('ECONNREFUSED'));

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: 'unreachable' });
    });

    test('times out when the server stalls', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();
        fixture.host.setBehavior({ fault: 'stall' });

        await waitUntil(() => {
            fixture.app.platform.clock.advance(STALL_TIMEOUT_MS);
            return fixture.getSpeechModel().state !== 'downloading';
        });

        expect(fixture.getSpeechModel()).toMatchObject({ state: 'failed', error: 'unreachable' });
    });

    test('requests no range after a size mismatch', async () => {
        const fixture = await createFaultyFixture('wrong-size');

        await fixture.downloadModel();

        expect(fixture.listRequestedOffsets()).toEqual([]);
    });

    test('deletes an archive whose checksum does not match', async () => {
        const fixture = await createFaultyFixture('corrupt');

        await fixture.downloadModel();

        expect(await fixture.listModelFiles()).toEqual([]);
    });

    test('replaces the partial file when the server ignores Range', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();

        fixture.host.setBehavior({ fault: 'ignore-range' });
        await fixture.app.restart();

        expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
    });

    test('does not append a login page to the partial file', async () => {
        const fixture = await createModelDownloadFixture();
        await fixture.startStalledDownload();
        await fixture.app.restart({ isStarted: false });
        const partialSize = await fixture.getArchiveSize();
        const { http } = fixture.app.platform;
        const sendRequest = http.sendRequest.bind(http);
        jest.spyOn(http, 'sendRequest').mockImplementation(request => {
            if (request.method === 'GET') fixture.host.setBehavior({ fault: 'login-page' });
            return sendRequest(request);
        });

        await fixture.app.startApp();

        expect(await fixture.waitForResult()).toMatchObject({ error: 'login-page' });
        expect(await fixture.getArchiveSize()).toBe(partialSize);
    });
});

describe('late progress events', () => {
    test('do not change a completed model', async () => {
        const fixture = await createModelDownloadFixture();
        const extractArchive = jest.spyOn(fixture.app.platform.modelRuntime, 'extractArchive');
        const readyModel = await fixture.downloadModel();

        extractArchive.mock.lastCall[0].onProgress(50);

        expect(fixture.getSpeechModel()).toBe(readyModel);
        expect(fixture.app.models.activeDownload.getValue()).toBeNull();
    });

    test('do not restore a cancelled model', async () => {
        const fixture = await createModelDownloadFixture();
        jest.spyOn(fixture.app.platform.modelRuntime, 'extractArchive').mockImplementation(async ({ onProgress }) => {
            void fixture.app.models.deleteModel(fixture.model.id);
            onProgress(50);
        });

        await fixture.downloadModel();
        await fixture.waitUntilIdle();

        expect(fixture.getSpeechModel()).toBeUndefined();
    });
});

describe('storage faults', () => {
    function fillDiskAtWrite({ app }, pathPrefix) {
        app.platform.files.beforeOperation = ({ name, path }) => {
            if (name === 'appendFile' && path.startsWith(pathPrefix)) app.platform.files.isDiskFull = true;
        };
    }

    test('fails before any request when the archive and its extracted files do not fit', async () => {
        const fixture = await createModelDownloadFixture();
        fixture.app.platform.files.freeBytes = getRequiredFreeBytes(fixture.model) - 1;

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: 'storage-full' });
        expect(fixture.host.requests).toEqual([]);
    });

    test('reports a disk that fills during the transfer', async () => {
        const fixture = await createModelDownloadFixture();
        fillDiskAtWrite(fixture, fixture.paths.archivePath);

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: 'storage-full' });
    });

    test('keeps only the archive when the disk fills during extraction', async () => {
        const fixture = await createModelDownloadFixture();
        fillDiskAtWrite(fixture, `${fixture.paths.stagingDirectory}/${fixture.model.rootDirectory}/base-tokens.txt`);

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: 'storage-full' });
        expect(await fixture.listModelFiles()).toEqual([fixture.paths.archivePath]);
    });

    test('fails when the extraction omits a required file', async () => {
        const fixture = await createModelDownloadFixture();
        jest.spyOn(fixture.app.platform.modelRuntime, 'extractArchive').mockResolvedValue();

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: 'install-failed' });
    });

    test('fails before any request when the database write fails', async () => {
        const fixture = await createModelDownloadFixture();
        fixture.app.platform.sqlite.writeError = new Error('SQLITE_IOERR');

        expect(await fixture.downloadModel()).toMatchObject({ state: 'failed', error: 'install-failed' });
        expect(fixture.host.requests).toEqual([]);
    });
});
