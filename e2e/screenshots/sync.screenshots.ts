import { join } from 'node:path';
import type { DevServer } from '~/dev/server/dev-server';
import type { AppDriver } from '../support/app-driver';
import { SCREENSHOT_DIRECTORY } from '../support/build-paths';
import { expect, test } from '../support/fixtures';
import { admitOnDesktop, confirmPairing, pairWithDesktop, showPairingCode } from '../support/sync-steps';
import { defineScenario } from './scenario';

const TITLES = ['Field notes, north marsh', 'Mahojiano sokoni', 'Weekly product review'];

const INTERVIEW = {
    title: 'Harbor ferry interview',
    durationMs: 120_000,
    segments: ['Come out on the early boat and you can see the depth gauge for yourself.', 'I will. Thank you for your time.'],
};

const RESULT = {
    summary: 'The channel has been silting up since dredging stopped, and the planned survey never took place.',
    actionItems: ['Ask the harbor office for the survey records', 'Ride the early boat at low tide'],
    speakers: { S1: 'Interviewer', S2: 'Captain' },
    speakerTurns: [{ startMs: 0, endMs: 3000, speakerKey: 'S2' }],
};

async function stallTransfers(app: AppDriver, { desktop }: DevServer): Promise<void> {
    await pairWithDesktop(app, desktop);
    desktop.context.transferCondition = 'stall-halfway';
    for (const title of TITLES) await app.addRecording({ title, durationMs: 120_000 });
    await expect.poll(async () => Object.values((await app.getState()).syncItems.entities)[0].bytesSent).toBeGreaterThan(0);
}

async function syncInterview(app: AppDriver, { desktop }: DevServer): Promise<string> {
    await pairWithDesktop(app, desktop);
    const recordingId = await app.addRecording(INTERVIEW);
    await app.getByText('syncQueue.allSynced').waitFor();
    return recordingId;
}

defineScenario('first-visit', async ({ app, page }) => {
    await app.navigate('/sync');
    await page.getByTestId('pair-desktop').waitFor();
});

defineScenario('permission-denied', async ({ app }) => {
    await app.setConditions({ isLocalNetworkDenied: true });
    await app.navigate('/sync');
    await app.getByText('sync.permissionTitle').waitFor();
});

defineScenario('no-wifi', async ({ app, server }) => {
    await pairWithDesktop(app, server.desktop);
    await server.desktop.stop();
    await app.setConditions({ network: 'none' });
    await app.addRecording({ title: TITLES[2] });
    await app.getByText('sync.noWifiTitle').waitFor();
});

defineScenario('searching', async ({ app }) => {
    await app.setConditions({ isDiscoveryEmpty: true });
    await app.navigate('/sync');
    await app.getByText('sync.searching').waitFor();
});

defineScenario('none-found', async ({ app }) => {
    await app.setConditions({ isDiscoveryEmpty: true });
    await app.navigate('/sync');
    await app.getByText('sync.noneFoundTitle').waitFor();
});

defineScenario('invalid-address', async ({ app }) => {
    await app.navigate('/sync');
    await app.getButton('pairing.byAddress').click();
    await app.getByRole('textbox', 'pairing.addressLabel').fill('192.168.1');
    await app.getButton('pairing.pair').click();
    await app.getByText('pairing.addressInvalid').waitFor();
});

defineScenario('pairing-outgoing', ({ app }) => showPairingCode(app));

defineScenario('pairing-incoming', async ({ app, server }) => {
    await app.navigate('/sync');
    server.desktop.advertiser.startInvitation();
    await app.getButton('pairing.accept').waitFor();
});

defineScenario('pairing-declined', async ({ app, server }) => {
    await showPairingCode(app);
    await expect.poll(() => server.desktop.pairing.getPrompt()).not.toBeNull();
    server.desktop.pairing.declineRequest();
    await app.getByText('pairing.declined').waitFor();
});

defineScenario('pairing-expired', async ({ app }) => {
    await showPairingCode(app);
    await app.evaluate(({ platform }) => void (platform.clock.getMonotonicMs = () => performance.now() + 120_000));
    await app.getButton('pairing.codesMatch').click();
    await app.getByText('pairing.expired').waitFor();
});

defineScenario('admitted-unverified', async ({ app, server }) => {
    await admitOnDesktop(server.desktop, await showPairingCode(app));
    await app.getByText('syncDevice.unverified').waitFor();
});

defineScenario('earlier-recordings', async ({ app, server }) => {
    for (const title of TITLES) await app.addRecording({ title, durationMs: 60_000 });
    await confirmPairing(app, server.desktop);
});

defineScenario('desktop-away', async ({ app, server }) => {
    await pairWithDesktop(app, server.desktop);
    await server.desktop.stop();
    await app.addRecording({ title: TITLES[2] });
    await app.getByText('syncDevice.away').waitFor();
});

defineScenario('sending', ({ app, server }) => stallTransfers(app, server));

defineScenario('waiting-to-retry', async ({ app, server }) => {
    await stallTransfers(app, server);
    server.desktop.dropConnections();
    await app.getByText('syncQueue.retryPending').waitFor();
});

defineScenario('failed', async ({ app, server }) => {
    await pairWithDesktop(app, server.desktop);
    server.desktop.context.transferCondition = 'disk-full';
    await app.addRecording(INTERVIEW);
    await app.getByText('syncQueue.diskFull').waitFor();
});

defineScenario('all-synced', ({ app, server }) => syncInterview(app, server));

defineScenario('unpair-confirmation', async ({ app, server }) => {
    await pairWithDesktop(app, server.desktop);
    await app.getButton('syncDevice.options').click();
    await app.getButton('syncDevice.unpair').click();
    await app.getByText('syncDevice.unpairMessage').waitFor();
});

defineScenario('unpaired-by-desktop', async ({ app, server: { desktop } }) => {
    await pairWithDesktop(app, desktop);
    desktop.unpairPhone(desktop.context.phones.listPhones()[0].id);
    await app.getByText('syncDevice.removed').waitFor();
});

defineScenario('results-audio-removed', async ({ app, page, server }) => {
    const recordingId = await syncInterview(app, server);
    server.desktop.sendResult(server.desktop.context.archive.listRecordings()[0], RESULT);
    await app.evaluate(({ services }, id) => services.sync.audioRemover.removeLocalAudio([id]), recordingId);
    await app.launch(`/recording/${recordingId}`);
    await page.getByRole('checkbox', { name: RESULT.actionItems[1] }).click();
});

// Not a scenario, because the app's page may not open another origin.
test('desktop-page', async ({ app, context, server }, { project }) => {
    await app.launch();
    await syncInterview(app, server);
    const desktopPage = await context.newPage();
    await desktopPage.setViewportSize({ width: 900, height: 860 });
    await desktopPage.goto(server.desktopPageUrl);
    await desktopPage.getByText(INTERVIEW.title).waitFor();
    await desktopPage.screenshot({ path: join(SCREENSHOT_DIRECTORY, project.name, 'sync-desktop-page.png') });
    await desktopPage.getByRole('button', { name: 'Write result' }).click();
    await desktopPage.screenshot({ path: join(SCREENSHOT_DIRECTORY, project.name, 'sync-desktop-result-form.png') });
});
