import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

test('the panel loads the sample library into the framed app', async ({ app: { page }, server }) => {
    const phone = page.frameLocator('iframe');
    await page.goto(server.url);
    await phone.getByText('No recordings yet').waitFor();

    await page.getByRole('button', { name: 'Load sample library' }).click();

    await expect(phone.getByText('Harbor ferry interview')).toBeVisible();
});

test('a condition from the panel outlasts a reload', async ({ app: { page }, server }) => {
    const explanation = page.frameLocator('iframe').getByText('Microphone is off');
    await page.goto(`${server.url}/record`);
    await page.getByLabel('Permission').selectOption('Denied');
    await explanation.waitFor();

    await page.reload();

    await expect(explanation).toBeVisible();
});
