import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { renderApp } from '~/dev/testing/render-app';
import { INTERFACE_LANGUAGES } from '~/i18n/languages';
import { LOCALES } from '~/i18n/locale-index';
import english from '~/i18n/locales/en.json';
import { settingsChanged } from '~/store/settings-slice';

const RAW_TEXT_PATTERN = new RegExp(`[{}]|\\b(${Object.keys(english).join('|')})\\.[a-z]`);

/** Collects the text, accessibility labels and placeholders of a rendered tree. */
function listTexts(node) {
    if (typeof node === 'string') return [node];
    const { accessibilityLabel, placeholder } = node.props;
    return [node.props['aria-label'], accessibilityLabel, placeholder, ...(node.children ?? []).flatMap(listTexts)].filter(Boolean);
}

it('renders the four tabs in all 181 languages without a raw key or placeholder', async () => {
    const app = await createTestApp();
    await app.addRecording({ title: 'Ferry', segments: ['Good morning'], bookmarks: [{ offsetMs: 0 }] });
    renderApp(app);
    // A visited tab stays mounted.
    const tabMarkers = ['Ferry', english.capture.startHint, english.sync.introTitle, english.settings.appearance];
    for (const [index, marker] of tabMarkers.entries()) {
        fireEvent.press((await screen.findAllByRole('tab'))[index]);
        await screen.findByText(marker, { includeHiddenElements: true });
    }

    expect(INTERFACE_LANGUAGES).toHaveLength(181);
    for (const { code } of INTERFACE_LANGUAGES) {
        await act(async () => app.store.dispatch(settingsChanged({ uiLanguage: code })));
        const texts = [screen.toJSON()].flat().flatMap(listTexts);
        expect(texts).toEqual(expect.arrayContaining(Object.values(LOCALES[code].loadStrings().tabs)));
        expect({ code, rawTexts: texts.filter(text => RAW_TEXT_PATTERN.test(text)) }).toEqual({ code, rawTexts: [] });
    }
}, 400_000);
