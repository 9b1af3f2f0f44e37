import { defineScenario } from './scenario';

defineScenario('list', async ({ app, page }) => {
    await app.navigate('/settings/app-language');
    await page.getByRole('radio', { name: 'Afrikaans' }).waitFor();
});

defineScenario('reload-prompt', async ({ app, page }) => {
    const name = (await page.evaluate(() => document.dir)) === 'rtl' ? 'English' : 'Arabic';
    await app.navigate('/settings/app-language');
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('radio', { name }).click();
    await page.getByRole('alertdialog').waitFor();
});
