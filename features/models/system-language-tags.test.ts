import { findSystemTag } from './system-language-tags';

const IOS_TAGS = 'en-AU en-GB en-US de-AT de-DE es-419 es-ES hi-IN-translit hi-Latn hi-IN nb-NO zh-CN zh-HK zh-TW'.split(' ');
const ANDROID_TAGS = 'en-US cmn-Hans-CN cmn-Hant-TW yue-Hant-HK iw-IL fil-PH'.split(' ');

test.each([
    ['en-GB', 'en-GB'],
    ['en', 'en-US'],
    ['en-DE', 'en-US'],
    ['de', 'de-DE'],
    ['es-419', 'es-419'],
    ['hi', 'hi-IN'],
    ['no', 'nb-NO'],
    ['zh', 'zh-CN'],
    ['zh-Hans', 'zh-CN'],
    ['zh-Hans-HK', 'zh-CN'],
    ['zh-Hant', 'zh-TW'],
    ['zh-Hant-CN', 'zh-TW'],
    ['zh-Hant-HK', 'zh-HK'],
    ['yue', 'zh-HK'],
    ['sw', undefined],
])('maps %s to the iOS tag %s', (language, expectedTag) => {
    expect(findSystemTag(language, IOS_TAGS)).toBe(expectedTag);
});

test.each([
    ['zh-CN', 'cmn-Hans-CN'],
    ['zh-TW', 'cmn-Hant-TW'],
    ['zh-Hant', 'cmn-Hant-TW'],
    ['zh-Hant-HK', 'yue-Hant-HK'],
    ['he', 'iw-IL'],
    ['tl', 'fil-PH'],
])('maps %s to the Android tag %s', (language, expectedTag) => {
    expect(findSystemTag(language, ANDROID_TAGS)).toBe(expectedTag);
});

test('substitutes neither Simplified Chinese nor Cantonese for Traditional Chinese', () => {
    expect(findSystemTag('zh-Hant', ['zh-CN', 'zh-HK'])).toBeUndefined();
});
