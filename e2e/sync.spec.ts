import type { Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import type { AppDriver } from './support/app-driver';
import { test as appTest, expect } from './support/fixtures';
import { pairWithDesktop, showPairingCode } from './support/sync-steps';

/** 3.8 MB of audio, which is four chunks. */
const INTERVIEW = { title: 'Harbor ferry interview', durationMs: 120_000, segments: ['When did you notice it?', 'In the spring.'] };

const test = appTest.extend<{ desktopPage: Page }>({
    async desktopPage({ browser, server }, provideFixture) {
        const desktopPage = await browser.newPage();
        await desktopPage.goto(server.desktopPageUrl);
        await provideFixture(desktopPage);
        await desktopPage.close();
    },
});

async function openSyncedRecording(app: AppDriver): Promise<string> {
    const recordingId = await app.addRecording(INTERVIEW);
    await app.navigate(`/recording/${recordingId}`);
    await expect(app.getByText('syncState.synced')).toBeVisible();
    return recordingId;
}

test.beforeEach(({ app }) => app.launch());

test('shows the desktop as admitted once its user confirms the code', async ({ app, page, desktopPage }) => {
    const code = await showPairingCode(app);

    await expect(desktopPage.getByLabel('Pairing code')).toHaveText(code);
    await desktopPage.getByRole('button', { name: 'Codes match' }).click();

    await expect(page.getByTestId('paired-device')).toContainText('Admitted');
    await expect(desktopPage.getByRole('list', { name: 'Phones' })).toContainText('Admitted');
});

test('pairs after an invitation from the desktop', async ({ app, page, desktopPage }) => {
    await app.navigate('/sync');

    await desktopPage.getByRole('button', { name: 'Invite a phone' }).click();
    await app.getButton('pairing.accept').click();
    await expect(desktopPage.getByLabel('Pairing code')).toHaveText((await page.getByTestId('pairing-code').textContent())!);
    await app.getButton('pairing.codesMatch').click();
    await desktopPage.getByRole('button', { name: 'Codes match' }).click();
    await app.getButton('actions.done').click();

    await expect(app.getByText('syncDevice.connected')).toBeVisible();
});

test('resumes a dropped transfer after Retry', async ({ app, page, server, desktopPage }) => {
    const queueRow = page.getByTestId('sync-item');
    await pairWithDesktop(app, server.desktop);
    await desktopPage.getByLabel('Transfers').selectOption('Stall halfway');
    await expect.poll(() => server.desktop.context.transferCondition).toBe('stall-halfway');
    await app.addRecording(INTERVIEW);
    await expect(queueRow).toContainText('27%');

    // Repeats when the automatic retry comes first, as it can on a loaded machine.
    await expect(async () => {
        await desktopPage.getByRole('button', { name: 'Drop connection' }).click();
        await expect(queueRow).toContainText('Connection lost at 1 MB of 3.8 MB', { timeout: 10_000 });
        await app.getButton('syncQueue.retryRecording').click({ timeout: 10_000 });
    }).toPass();
    await expect(queueRow).toContainText('27%');
    await desktopPage.getByLabel('Transfers').selectOption('Full speed');

    await expect(app.getByText('syncQueue.allSynced')).toBeVisible();
    await expect(desktopPage.getByRole('list', { name: 'Recordings' })).toContainText(INTERVIEW.title);
});

test('removes local audio and keeps the transcript', async ({ app, page, server }) => {
    const audioSize = app.getByText('storageUsage.audio', { size: '3.8 MB' });
    await pairWithDesktop(app, server.desktop);
    const recordingId = await openSyncedRecording(app);
    const audioPath = server.phone.platform.files.getAbsolutePath(`audio/${recordingId}.wav`);
    expect(existsSync(audioPath)).toBe(true);
    await app.navigate('/settings/storage');
    await expect(audioSize).toBeVisible();
    await app.getButton('actions.back').click();

    await app.getButton('actions.more').click();
    await app.getButton('audioRemoval.remove').click();
    await app.getButton('audioRemoval.confirm').click();

    await expect(app.excludeHidden(page.getByText('Audio kept on your desktop'))).toBeVisible();
    await expect(page.getByTestId('segment-text')).toHaveText(INTERVIEW.segments);
    await expect.poll(() => existsSync(audioPath)).toBe(false);
    await app.navigate('/settings/storage');
    await expect(app.getByText('storageUsage.used')).toBeVisible();
    await expect(app.getByText('storageUsage.audio')).toHaveCount(0);
});

test('shows a result below the transcript and updates the speakers', async ({ app, page, server, desktopPage }) => {
    await pairWithDesktop(app, server.desktop);
    await openSyncedRecording(app);

    await desktopPage.getByRole('button', { name: 'Write result' }).click();
    await desktopPage.getByLabel('Summary').fill('The channel is silting up.');
    await desktopPage.getByLabel('Action items').fill('Ask for the survey\nRide the early boat');
    await desktopPage.getByLabel('Speaker names').fill('S1 = Interviewer\nS2 = Captain');
    await desktopPage.getByLabel('Speaker turns').fill('00:05-00:08 S2');
    await desktopPage.getByRole('button', { name: 'Send' }).click();

    await expect(page.getByText('The channel is silting up.')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveText(['Ask for the survey', 'Ride the early boat']);
    await expect(page.getByTestId(/^(active-)?segment$/)).toContainText(['Interviewer', 'Captain']);
});

test('shows markup in a title as text on the desktop page', async ({ app, server, desktopPage }) => {
    const title = '<b>Budget</b> & "more"';
    await pairWithDesktop(app, server.desktop);

    await app.addRecording({ title });

    await expect(desktopPage.getByRole('heading', { name: title })).toBeVisible();
});
