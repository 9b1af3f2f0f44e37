import type { Locator } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { settingsChanged } from '~/store/settings-slice';
import type { AppDriver } from '../support/app-driver';
import { expect } from '../support/fixtures';
import { defineScenario } from './scenario';

function startDownload(app: AppDriver, modelId: string): Promise<void> {
    return app.evaluate(({ services }, id) => services.models.downloadModel(id), modelId);
}

async function finishDownload(app: AppDriver, modelId: string): Promise<void> {
    await startDownload(app, modelId);
    await expect.poll(async () => (await app.getState()).speechModels.entities[modelId].state).not.toBe('downloading');
}

function getModelButton(app: AppDriver, actionKey: ParseKeys, name: string): Locator {
    return app.getButton('models.action', { action: app.translateKey(actionKey), name });
}

async function openRetranscribeSheet(app: AppDriver): Promise<void> {
    const recordingId = await app.addRecording({
        title: 'Harbor interview',
        segments: [{ text: 'We touched bottom twice.', edited: true }],
    });
    await app.navigate(`/recording/${recordingId}`);
    await app.getButton('actions.more').click();
    await app.getButton('detail.retranscribe').click();
    await app.getByText('retranscribe.hint').waitFor();
}

defineScenario('absent', async ({ app }) => {
    await app.navigate('/settings/models');
    await app.getByText('models.recommended').waitFor();
});

defineScenario('ready-downloading-failed-queued', async ({ app, server }) => {
    await app.navigate('/settings/models');
    await finishDownload(app, 'moonshine-tiny-en');
    await getModelButton(app, 'models.use', 'Moonshine Tiny').click();
    server.modelHost.setBehavior({ fault: 'corrupt' });
    await finishDownload(app, 'whisper-turbo');
    server.modelHost.setBehavior({ fault: 'stall', bytesPerSecond: 250_000 });
    await startDownload(app, 'parakeet-tdt-110m-en');
    await startDownload(app, 'whisper-base');
    await app.getByText('common.timeLeft').waitFor();
});

defineScenario('mobile-data', async ({ app }) => {
    await app.setConditions({ network: 'cellular' });
    await app.navigate('/settings/models?language=hi');
    await getModelButton(app, 'models.get', 'Whisper Turbo').click();
    await app.getButton('models.useMobileData').waitFor();
});

defineScenario('low-storage', async ({ app }) => {
    await finishDownload(app, 'whisper-base');
    await app.setConditions({ storage: 'low' });
    await finishDownload(app, 'whisper-turbo');
    await app.navigate('/settings/models?language=de');
    await app.getByText('modelErrors.storage-full').waitFor();
});

defineScenario('delete-confirmation', async ({ app }) => {
    await finishDownload(app, 'moonshine-tiny-en');
    await app.navigate('/settings/models');
    await getModelButton(app, 'actions.delete', 'Moonshine Tiny').click();
    await app.getByText('models.deleteMessage').waitFor();
});

defineScenario('engine', async ({ app }) => {
    await finishDownload(app, 'moonshine-tiny-en');
    await finishDownload(app, 'whisper-base');
    await app.navigate('/settings/engine');
    await app.getByText('engine.intro').waitFor();
});

defineScenario('engine-needs-pack', async ({ app }) => {
    await app.setConditions({ languagePack: 'installable' });
    await app.launch('/settings/engine');
    await app.getByText('engine.packOffer').waitFor();
});

defineScenario('record-needs-model', async ({ app }) => {
    await app.dispatch(settingsChanged({ transcriptLanguage: 'sw' }));
    await app.navigate('/record');
    await app.getByText('engine.modelOffer').waitFor();
});

defineScenario('record-downloading', async ({ app, server, page }) => {
    server.modelHost.setBehavior({ fault: 'stall' });
    await app.dispatch(settingsChanged({ transcriptLanguage: 'sw' }));
    await app.navigate('/record');
    await app.getButton('models.get').click();
    await page.getByRole('progressbar').waitFor();
});

defineScenario('retranscribe', async ({ app }) => {
    await finishDownload(app, 'parakeet-tdt-110m-en');
    await openRetranscribeSheet(app);
});

defineScenario('retranscribe-language', async ({ app }) => {
    await openRetranscribeSheet(app);
    await app.getByText('settings.spokenLanguage').click();
    await app.getByRole('textbox', 'appLanguage.search').fill('sw');
});

defineScenario('retranscribe-downloading', async ({ app, page, server }) => {
    server.modelHost.setBehavior({ fault: 'stall' });
    await openRetranscribeSheet(app);
    await app.getByText('settings.spokenLanguage').click();
    await app.getByRole('textbox', 'appLanguage.search').fill('swahili');
    await page.getByRole('radio', { name: 'Kiswahili' }).click();
    await app.getButton('models.get').click();
    await page.getByRole('progressbar').waitFor();
});

defineScenario('retranscribe-confirmation', async ({ app }) => {
    await openRetranscribeSheet(app);
    await app.getButton('transcription.start').click();
    await app.getByText('retranscribe.replaceMessage').waitFor();
});
