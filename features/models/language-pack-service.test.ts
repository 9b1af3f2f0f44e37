import { createTestApp } from '~/dev/testing/create-test-app';
import { waitUntil } from '~/dev/testing/wait-until';
import { PACK_POLL_INTERVAL_MS, PACK_TIMEOUT_MS } from './language-pack-service';

const WITHOUT_PACK = { installed: [], installable: ['de-DE'] };
const WITH_PACK = { installed: ['de-DE'], installable: [] };

/** The system accepts the request and downloads the pack later. */
async function createApp() {
    const app = await createTestApp({ configure: platform => (platform.systemRecognizer.languages = WITHOUT_PACK) });
    jest.spyOn(app.platform.systemRecognizer, 'installLanguagePack').mockResolvedValue();
    return app;
}

test('detects a pack that arrives after the request has resolved', async () => {
    const { platform, languagePacks } = await createApp();
    await languagePacks.installLanguagePack('de-DE');

    platform.systemRecognizer.languages = WITH_PACK;
    platform.clock.advance(PACK_POLL_INTERVAL_MS);
    await waitUntil(() => languagePacks.pendingTag.getValue() === null);

    expect(languagePacks.systemLanguages.getValue()).toEqual(WITH_PACK);
});

test('stops waiting for a pack after the timeout', async () => {
    const { platform, languagePacks } = await createApp();
    await languagePacks.installLanguagePack('de-DE');
    expect(languagePacks.pendingTag.getValue()).toBe('de-DE');

    platform.clock.advance(PACK_TIMEOUT_MS + PACK_POLL_INTERVAL_MS);

    expect(languagePacks.pendingTag.getValue()).toBeNull();
});

test('shows a notice when the system rejects the request', async () => {
    const { platform, languagePacks, notices, i18n } = await createApp();
    platform.systemRecognizer.installLanguagePack.mockRejectedValue(new Error('ERROR_NETWORK'));

    await languagePacks.installLanguagePack('de-DE');

    expect(notices.pendingNotices.getValue()).toEqual([{ message: i18n.t('engine.packFailed') }]);
});

test('lists the languages again on a return to the foreground', async () => {
    const { platform, languagePacks } = await createApp();
    platform.lifecycle.setForeground(false);
    platform.systemRecognizer.languages = WITH_PACK;

    platform.lifecycle.setForeground(true);
    await waitUntil(() => languagePacks.systemLanguages.getValue().installed.length > 0);

    expect(languagePacks.systemLanguages.getValue()).toEqual(WITH_PACK);
});
