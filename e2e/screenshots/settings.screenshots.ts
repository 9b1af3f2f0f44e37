import { correctionSaved } from '~/store/corrections-slice';
import { settingsChanged } from '~/store/settings-slice';
import { defineScenario } from './scenario';

const CORRECTIONS = [
    { originalText: 'Jon', replacementText: 'Joan', language: 'en' },
    { originalText: 'bath a metric', replacementText: 'bathymetric', language: 'en' },
    { originalText: 'key side', replacementText: 'quayside', language: 'en' },
    { originalText: 'Meier', replacementText: 'Mayr', language: 'de' },
];

defineScenario('overview', async ({ app }) => {
    await app.loadSampleLibrary();
    await app.evaluate(({ services }) => services.models.downloadModel('moonshine-tiny-en'));
    await app.navigate('/settings');
    await app.getByText('models.readyCount').waitFor();
});

defineScenario('overview-end', async ({ app }) => {
    await app.navigate('/settings');
    await app.getByText('appLock.title').click();
    await app.getButton('about.title').scrollIntoViewIfNeeded();
});

defineScenario('spoken-language', async ({ app }) => {
    await app.navigate('/settings/spoken-language');
    await app.getByText('appLanguage.allLanguages').waitFor();
});

defineScenario('spoken-language-no-results', async ({ app }) => {
    await app.navigate('/settings/spoken-language');
    await app.getByRole('searchbox', 'appLanguage.search').fill('Klingon');
    await app.getByText('common.noResults').waitFor();
});

defineScenario('vocabulary-empty', async ({ app }) => {
    await app.navigate('/settings/vocabulary');
    await app.getByText('vocabulary.emptyTitle').waitFor();
});

defineScenario('vocabulary', async ({ app }) => {
    for (const correction of CORRECTIONS)
        await app.dispatch(correctionSaved({ ...correction, id: correction.originalText, count: 1, updatedAt: 0 }));
    await app.navigate('/settings/vocabulary');
    await app.getByText('vocabulary.intro').waitFor();
});

defineScenario('vocabulary-invalid-entry', async ({ app }) => {
    await app.navigate('/settings/vocabulary');
    await app.getButton('vocabulary.add').click();
    await app.getByRole('textbox', 'vocabulary.original').fill('Jon');
    await app.getButton('actions.add').click();
    await app.getByText('vocabulary.required').waitFor();
});

defineScenario('storage', async ({ app }) => {
    await app.loadSampleLibrary();
    await app.navigate('/settings/storage');
    await app.getByText('storageUsage.used').waitFor();
});

defineScenario('privacy', async ({ app }) => {
    await app.navigate('/settings/privacy');
    await app.getByText('privacy.deviceText').waitFor();
});

defineScenario('about', async ({ app }) => {
    await app.navigate('/settings/about');
    await app.getByText('about.modelCredits').waitFor();
});

defineScenario('license', async ({ app, page }) => {
    await app.navigate('/settings/licenses');
    await page.getByRole('button', { name: '@babel/runtime' }).click();
    await page.getByText('Permission is hereby granted').waitFor();
});

defineScenario('locked-while-recording', async ({ app }) => {
    await app.activateShortcut();
    await app.getButton('capture.stop').waitFor();
    await app.dispatch(settingsChanged({ isAppLockEnabled: true }));
    await app.getButton('appLock.unlock').waitFor();
});
