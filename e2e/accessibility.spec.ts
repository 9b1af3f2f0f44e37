import { SAMPLE_RECORDINGS } from '~/dev/samples/sample-recordings';
import { listSeriousFindings } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SETTINGS_ROUTES = [
    'about',
    'app-language',
    'backup',
    'engine',
    'licenses',
    'models',
    'privacy',
    'spoken-language',
    'storage',
    'vocabulary',
];
const PATHS = [
    '/',
    '/record',
    '/sync',
    '/settings',
    '/recently-deleted',
    `/recording/${SAMPLE_RECORDINGS.ferryInterview.id}`,
    ...SETTINGS_ROUTES.map(route => `/settings/${route}`),
];

test('has no serious axe finding on any route', async ({ app, page }) => {
    await app.launch();
    await app.loadSampleLibrary();
    await app.waitForCommit();
    for (const path of PATHS) {
        await app.launch(path);
        await page.getByRole('heading').first().waitFor();
        expect.soft(await listSeriousFindings(page), path).toEqual([]);
    }
});
