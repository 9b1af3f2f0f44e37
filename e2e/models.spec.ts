import { statSync } from 'node:fs';
import { join } from 'node:path';
import { getModelPaths } from '~/features/models/model-paths';
import { expect, test } from './support/fixtures';

const MODEL_ID = 'parakeet-tdt-110m-en';

test('resumes a model download after a force quit, then transcribes in airplane mode', async ({ app, page, server }) => {
    const { modelHost, phone } = server;
    const modelCard = page.getByRole('group', { name: 'Parakeet 110M' });
    const archivePath = join(phone.dataDirectory, getModelPaths(MODEL_ID).archivePath);
    const getArchiveSize = () => statSync(archivePath, { throwIfNoEntry: false })?.size ?? 0;

    await test.step('force-quit during the download', async () => {
        modelHost.setBehavior({ fault: 'stall' });
        await app.launch('/settings');
        await page.getByRole('button', { name: 'Offline models' }).click();
        await modelCard.getByRole('button', { name: 'Get' }).click();
        await expect.poll(getArchiveSize).toBeGreaterThan(0);
        await app.forceQuit();
    });

    await test.step('resume at the length of the partial file', async () => {
        const partialSize = getArchiveSize();
        const earlierRequestCount = modelHost.requests.length;
        modelHost.setBehavior({ fault: 'none' });
        await app.launch('/settings/models');
        await expect(modelCard.getByRole('img', { name: 'In use' })).toBeVisible();
        const firstGet = modelHost.requests.slice(earlierRequestCount).find(request => request.method === 'GET');
        expect(firstGet.range).toMatch(new RegExp(`^bytes=${partialSize}-`));
    });

    await test.step('transcribe with the model and without a request', async () => {
        await app.waitForCommit();
        const earlierRequestCount = modelHost.requests.length;
        await app.setConditions({ network: 'airplane' });
        await app.launch('/record');
        await app.getButton('capture.start').click();
        await app.waitForPartDuration(4000);
        await app.getButton('capture.stop').click();

        const readRecordings = async () => Object.values((await app.getState()).recordings.entities);
        await expect.poll(readRecordings).toMatchObject([{ transcriptState: 'done', engine: 'model', modelId: MODEL_ID }]);
        await expect(page.getByTestId('segment-text').first()).toBeVisible();
        expect(phone.platform.systemRecognizer.requests).toEqual([]);
        expect(phone.platform.http.requests).toEqual([]);
        expect(modelHost.requests).toHaveLength(earlierRequestCount);
    });
});
