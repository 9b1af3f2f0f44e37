import type { Locator } from '@playwright/test';
import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { startSwipe } from './support/library-steps';

async function getCenterX(locator: Locator) {
    const box = (await locator.boundingBox())!;
    return box.x + box.width / 2;
}

async function selectLanguage(app: AppDriver, englishName: string) {
    await app.getByRole('tab', 'tabs.settings').click();
    await app.getByText('appLanguage.title').click();
    await app.page.getByRole('searchbox').fill(englishName);
    await app.page.getByRole('radio', { name: englishName }).first().click();
    await app.loadTranslations();
}

test('check 8: mirrors the layout after Arabic is selected and shows its completeness', async ({ app, page }) => {
    await app.launch();
    const libraryTabX = await getCenterX(app.getByRole('tab', 'tabs.library'));
    await selectLanguage(app, 'Arabic');
    await app.waitForRelaunch(() => page.getByRole('alertdialog').locator(app.getButton('appLanguage.reload')).click());

    const { width } = page.viewportSize()!;
    await app.navigate('/settings');
    expect(await getCenterX(app.getByRole('tab', 'tabs.library'))).toBeCloseTo(width - libraryTabX, 0);
    await app.getByText('appLanguage.title').click();
    expect(await getCenterX(app.getButton('actions.back'))).toBeGreaterThan(width * 0.8);
    const percentage = page.getByRole('radio', { name: 'Arabic', checked: true }).getByText(/100|١٠٠/);
    expect(await getCenterX(percentage)).toBeLessThan(width * 0.3);
});

test('applies German without a reload', async ({ app, page }) => {
    await app.launch();
    await selectLanguage(app, 'German');
    await expect(page.getByRole('button', { name: 'Zurück' })).toBeVisible();
});

test.describe('in Arabic', () => {
    test.use({ initialConditions: { deviceLanguage: 'ar' } });

    test('deletes with a swipe to the right', async ({ app, page }) => {
        await app.launch();
        await app.addRecording({ title: 'Ferry' });
        const endSwipe = await startSwipe(page.getByRole('button', { name: 'Ferry' }));
        await endSwipe();
        await expect(page.getByRole('alertdialog')).toBeVisible();
    });

    test('keeps the transport controls left to right', async ({ app }) => {
        await app.launch();
        await app.navigate(`/recording/${await app.addRecording({ segments: ['Good morning'] })}`);
        expect(await getCenterX(app.getButton('player.skipBack'))).toBeLessThan(await getCenterX(app.getButton('player.skipForward')));
    });
});
