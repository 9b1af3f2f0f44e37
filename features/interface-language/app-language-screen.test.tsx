import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { renderApp } from '~/dev/testing/render-app';
import { isInterfaceLanguage, SPOKEN_LANGUAGES } from '~/i18n/languages';

async function searchList(query: string) {
    renderApp(await createTestApp(), '/settings/app-language');
    fireEvent.changeText(await screen.findByLabelText('Search languages'), query);
}

it.each(['Spanish', 'espanol'])('finds Spanish and its completeness by "%s"', async query => {
    await searchList(query);
    expect(await screen.findByRole('radio', { name: 'español, Spanish, 100% translated' })).toBeVisible();
});

it('omits a language that only a recognizer has', async () => {
    await searchList(SPOKEN_LANGUAGES.find(language => !isInterfaceLanguage(language)).englishName);
    expect(await screen.findByText('No results')).toBeVisible();
});
