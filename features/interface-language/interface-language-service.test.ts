import { createTestApp, type TestApp } from '~/dev/testing/create-test-app';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectLibraryRecordings } from '~/store/recordings-slice';

function getDirectionState(app: TestApp) {
    return app.interfaceLanguage.directionState.getValue();
}

it('follows the language of the phone at the first launch', async () => {
    const app = await createTestApp({ configure: platform => (platform.device.preferredLanguages = ['zh-TW']) });
    expect(app.i18n.language).toBe('zh-Hant');
});

it('applies a language of the same direction without a reload', async () => {
    const app = await createTestApp({ settings: { uiLanguage: 'de' } });
    expect([app.i18n.language, getDirectionState(app)]).toEqual(['de', 'applied']);
});

it('loads only English and the selected language', async () => {
    const app = await createTestApp({ settings: { uiLanguage: 'de' } });
    expect(Object.keys(app.i18n.store.data).sort()).toEqual(['de', 'en']);
});

it('applies a right-to-left language after one reload', async () => {
    const app = await createTestApp({ settings: { uiLanguage: 'ar' } });
    await app.interfaceLanguage.requestReload();
    expect(app.platform.layoutDirection.reloadCount).toBe(1);
    await app.restart();
    expect([app.platform.layoutDirection.isRtl(), getDirectionState(app)]).toEqual([true, 'applied']);
});

it('offers a reload at launch after the phone changed to a right-to-left language', async () => {
    const app = await createTestApp({ configure: platform => (platform.device.preferredLanguages = ['he-IL']) });
    expect(app.notices.pendingNotices.getValue()).toMatchObject([{ action: { label: app.i18n.t('appLanguage.reload') } }]);
});

it('asks to reopen the app when the reload did not change the direction', async () => {
    const app = await createTestApp({ settings: { uiLanguage: 'ar' } });
    await app.interfaceLanguage.requestReload();
    await app.restart({ configure: platform => (platform.layoutDirection.isRtlNow = false) });
    await app.interfaceLanguage.requestReload();
    expect(app.platform.layoutDirection.reloadCount).toBe(0);
    expect(app.notices.pendingNotices.getValue()).toEqual([{ message: app.i18n.t('appLanguage.reopen') }]);
});

it('reloads only after a running capture is saved', async () => {
    const app = await createTestApp({ settings: { uiLanguage: 'ar' } });
    await app.capture.startRecording();
    app.platform.clock.advance(3000);
    await app.interfaceLanguage.requestReload();
    expect(app.platform.layoutDirection.reloadCount).toBe(0);
    await app.capture.stopRecording();
    await waitUntil(() => app.platform.layoutDirection.reloadCount === 1);
    await app.restart();
    expect(selectLibraryRecordings(app.store.getState())).toMatchObject([{ interruptions: [] }]);
});

it('does not reload while changes cannot be saved', async () => {
    const app = await createTestApp({ settings: { uiLanguage: 'ar' } });
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
    await app.interfaceLanguage.requestReload();
    expect([app.platform.layoutDirection.reloadCount, getDirectionState(app)]).toEqual([0, 'needs-reload']);
});
