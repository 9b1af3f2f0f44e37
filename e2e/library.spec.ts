import { expect, test } from './support/fixtures';
import { startSwipe } from './support/library-steps';

test('opens a search result at its moment', async ({ app, page }) => {
    await app.launch();
    await app.addRecording({ title: 'Ferry', segments: ['Good morning', 'Who pays?', 'Ask José about the dredging'] });
    await page.getByRole('searchbox').pressSequentially('JOSE');
    await page.getByRole('button', { name: 'Ask José about the dredging' }).click();
    await expect(page.getByTestId('elapsed-time')).toHaveText('00:10');
});

test('restores a swiped recording from Recently deleted after a relaunch', async ({ app, page }) => {
    await app.launch();
    await app.addRecording({ title: 'Ferry', segments: ['Good morning'] });
    const endSwipe = await startSwipe(page.getByRole('button', { name: 'Ferry' }));
    await endSwipe();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(app.getByText('library.emptyTitle')).toBeVisible();

    await app.waitForCommit();
    await app.launch();
    await app.getButton('deleted.title').click();
    await app.getButton('deleted.restore').click();
    await app.getButton('actions.back').click();
    await page.getByRole('button', { name: 'Ferry' }).click();
    await expect(page.getByTestId('segment-text')).toHaveText('Good morning');
});
