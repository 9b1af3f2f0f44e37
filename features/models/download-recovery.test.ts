import { addReadyModel } from '~/dev/testing/add-ready-model';
import { createModelDownloadFixture } from '~/dev/testing/model-download-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { listRequiredPaths } from '~/platform/model-runtime';

const onConnection = connectionType => ({ configure: platform => platform.network.setConnectionType(connectionType) });

test('resumes at the length of the partial file after process death', async () => {
    const fixture = await createModelDownloadFixture();
    await fixture.startStalledDownload();
    await fixture.app.restart({ isStarted: false });
    const partialSize = await fixture.getArchiveSize();

    await fixture.app.startApp();

    expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
    expect(fixture.listRequestedOffsets()).toEqual([0, partialSize]);
});

test.each([
    ['verification', 'computeSha256', 'archive.tar.bz2'],
    ['extraction', 'appendFile', 'base-tokens.txt'],
    ['pruning', 'deletePath', 'unused-weights.onnx'],
    ['the rename', 'movePath', 'installed'],
    ['archive deletion', 'deletePath', 'archive.tar.bz2'],
])('finishes offline after process death at %s', async (_phase, operationName, pathSuffix) => {
    const fixture = await createModelDownloadFixture();
    const { platform } = fixture.app;
    let isTerminated = false;
    platform.files.beforeOperation = ({ name, path }) => {
        if (name !== operationName || !path.endsWith(pathSuffix)) return;
        platform.terminate();
        isTerminated = true;
    };
    fixture.app.models.downloadModel(fixture.model.id);
    await waitUntil(() => isTerminated);

    await fixture.app.restart(onConnection('none'));

    expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
    expect(await fixture.listModelFiles()).toEqual(listRequiredPaths(fixture.model, fixture.paths.installedDirectory).sort());
});

test('keeps an installed model whose ready state the database failed to write', async () => {
    const fixture = await createModelDownloadFixture();
    const { files, sqlite } = fixture.app.platform;
    files.beforeOperation = ({ name }) => {
        if (name === 'computeSha256') sqlite.writeError = new Error('SQLITE_IOERR');
    };
    await fixture.downloadModel();

    await fixture.app.restart(onConnection('none'));

    expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
});

test('keeps the consent to mobile data after process death', async () => {
    const fixture = await createModelDownloadFixture();
    await fixture.startStalledDownload();
    fixture.app.models.allowMobileData(fixture.model.id);
    await fixture.app.persistence.waitForCommit();

    await fixture.app.restart(onConnection('cellular'));

    expect(await fixture.waitForResult()).toMatchObject({ state: 'ready' });
});

test('deletes model files that have no database row', async () => {
    const fixture = await createModelDownloadFixture();
    await fixture.app.platform.files.writeFile(fixture.paths.archivePath, 'partial');

    await fixture.app.restart();

    expect(await fixture.listModelFiles()).toEqual([]);
});

test('removes a ready model that lacks a required file', async () => {
    const fixture = await createModelDownloadFixture();
    await addReadyModel(fixture.app, fixture.model.id);
    await fixture.app.persistence.waitForCommit();
    await fixture.app.platform.files.deletePath(listRequiredPaths(fixture.model, fixture.paths.installedDirectory)[0]);

    await fixture.app.restart();

    expect(fixture.getSpeechModel()).toBeUndefined();
});

test('removes a model that is no longer in the catalog', async () => {
    const fixture = await createModelDownloadFixture();
    await addReadyModel(fixture.app, fixture.model.id);
    await fixture.app.persistence.waitForCommit();

    await fixture.app.restart({ overrides: { modelCatalog: [] } });

    expect(fixture.getSpeechModel()).toBeUndefined();
    expect(await fixture.listModelFiles()).toEqual([]);
});
