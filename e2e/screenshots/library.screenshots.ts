import { SAMPLE_RECORDINGS } from '~/dev/samples/sample-recordings';
import { collectionSaved } from '~/store/collections-slice';
import type { AppDriver } from '../support/app-driver';
import { startSwipe } from '../support/library-steps';
import { defineScenario } from './scenario';

const { productReview, ferryInterview, fieldNotes } = SAMPLE_RECORDINGS;

/** Resolves to the first row. */
async function showSampleLibrary(app: AppDriver) {
    await app.loadSampleLibrary();
    const row = app.page.getByRole('button', { name: productReview.title });
    await row.waitFor();
    return row;
}

defineScenario('empty', ({ app }) => app.getByText('library.emptyTitle').waitFor());

defineScenario('populated', ({ app }) => showSampleLibrary(app));

defineScenario('swipe-action', async ({ app }) => startSwipe(await showSampleLibrary(app)));

defineScenario('delete-confirmation', async ({ app, page }) => {
    const endSwipe = await startSwipe(await showSampleLibrary(app));
    await endSwipe();
    await page.getByRole('alertdialog').waitFor();
});

defineScenario('deleted', async ({ app, page }) => {
    await app.longPress(await showSampleLibrary(app));
    await app.getButton('actions.delete').click();
    await page.getByRole('alertdialog').locator(app.getButton('actions.delete')).click();
    await app.getByText('library.deleted').waitFor();
});

defineScenario('row-menu', async ({ app }) => {
    await app.longPress(await showSampleLibrary(app));
    await app.getButton('actions.rename').waitFor();
});

defineScenario('move-to-collection', async ({ app }) => {
    await app.longPress(await showSampleLibrary(app));
    await app.getButton('collections.moveTo').click();
    await app.getByText('collections.none').waitFor();
});

defineScenario('selection', async ({ app, page }) => {
    await showSampleLibrary(app);
    await app.getButton('library.select').click();
    await page.getByRole('checkbox', { name: productReview.title }).click();
    await page.getByRole('checkbox', { name: ferryInterview.title }).click();
});

defineScenario('search-results', async ({ app, page }) => {
    await showSampleLibrary(app);
    await page.getByRole('searchbox').fill('dredging');
    await page.getByText(productReview.title).waitFor({ state: 'hidden' });
    await page.getByText(ferryInterview.title).waitFor();
});

defineScenario('no-results', async ({ app, page }) => {
    await showSampleLibrary(app);
    await page.getByRole('searchbox').fill('zeppelin');
    await app.getByText('common.noResults').waitFor();
});

defineScenario('empty-collection', async ({ app, page }) => {
    await app.dispatch(collectionSaved({ id: 'archive', name: 'Archive', createdAt: 0 }));
    await showSampleLibrary(app);
    await page.getByRole('radio', { name: 'Archive' }).click();
    await app.getByText('library.emptyFilterTitle').waitFor();
});

defineScenario('recently-deleted', async ({ app }) => {
    await showSampleLibrary(app);
    await app.evaluate(({ services }, ids) => services.deletion.moveToRecentlyDeleted(ids), [ferryInterview.id, fieldNotes.id]);
    await app.navigate('/recently-deleted');
    await app.getButton('deleted.restore').first().waitFor();
});
