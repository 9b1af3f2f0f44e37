import { INTERFACE_LANGUAGES, resolveInterfaceLanguage } from './languages';

it.each([
    ['de-CH', 'de'],
    ['zh-TW', 'zh-Hant'],
    ['zh-HK', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh', 'zh-Hans'],
    ['no-NO', 'nb'],
    ['iw-IL', 'he'],
    ['in-ID', 'id'],
    ['tl-PH', 'fil'],
    ['tlh', 'en'],
])('resolves %s to %s', (languageTag, expectedCode) => {
    expect(resolveInterfaceLanguage([languageTag]).code).toBe(expectedCode);
});

it('skips an unsupported first preference', () => {
    expect(resolveInterfaceLanguage(['tlh', 'fr-CA']).code).toBe('fr');
});

it('resolves the code of every interface language to that language', () => {
    expect(INTERFACE_LANGUAGES.map(({ code }) => resolveInterfaceLanguage([code]))).toEqual(INTERFACE_LANGUAGES);
});
