import { findInterfaceLanguage } from '~/i18n/languages';
import { getSpokenLanguageTag, searchLanguages } from './spoken-languages';

test.each([
    ['German', 'de'],
    ['deutsch', 'de'],
    [' espanol ', 'es'],
    ['日本', 'ja'],
])('ranks the best match for "%s" first: %s', (query, expectedCode) => {
    expect(searchLanguages(query)[0].code).toBe(expectedCode);
});

test('uses the region of a preferred language', () => {
    expect(getSpokenLanguageTag(findInterfaceLanguage('en'), ['de-CH', 'en-GB'])).toBe('en-GB');
});
