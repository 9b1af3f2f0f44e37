import { findSpokenLanguage } from '~/i18n/languages';
import { bundledModelCatalog } from '~/platform/model-catalog';
import { getSpokenLanguageTag, searchLanguages } from './spoken-languages';

test.each([
    ['German', 'de'],
    ['deutsch', 'de'],
    [' espanol ', 'es'],
    ['日本', 'ja'],
    ['ja', 'ja'],
    ['hakka', 'hak'],
])('ranks the best match for "%s" first: %s', (query, expectedCode) => {
    expect(searchLanguages(query)[0].code).toBe(expectedCode);
});

test.each(bundledModelCatalog.filter(model => model.modelType !== 'omnilingual'))('lists every language of $name', ({ languages }) => {
    expect(languages.filter(language => !findSpokenLanguage(language))).toEqual([]);
});

test('uses the region of a preferred language', () => {
    expect(getSpokenLanguageTag(findSpokenLanguage('en'), ['de-CH', 'en-GB'])).toBe('en-GB');
});
