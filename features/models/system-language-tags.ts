import { sortBy } from 'es-toolkit';
import { findInterfaceLanguage } from '~/i18n/languages';
import { getPrimarySubtag } from '~/utils/language-tag';

/** The default region of each language with several system variants, where it differs from the uppercase subtag (de-DE). */
const DEFAULT_REGIONS: Record<string, string> = {
    ar: 'SA',
    bn: 'BD',
    en: 'US',
    pt: 'BR',
    sv: 'SE',
    ta: 'IN',
    ur: 'PK',
    yue: 'HK',
    zh: 'CN',
};

function getRegion(languageTag: string): string | undefined {
    const [, ...subtags] = languageTag.toUpperCase().split(/[-_]/);
    return subtags.find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag));
}

/** Returns the primary subtag, with the script for Mandarin. iOS names its Cantonese recognizer zh-HK. */
function getLanguageCode(languageTag: string): string {
    const subtag = getPrimarySubtag(languageTag);
    if (subtag !== 'zh') return subtag;
    return /^zh[-_]hk$/i.test(languageTag) ? 'yue' : (findInterfaceLanguage(languageTag)?.code ?? subtag);
}

/** Returns the tag in systemTags that recognizes language best, unchanged, because iOS accepts only exact tags. */
export function findSystemTag(language: string, systemTags: string[]): string | undefined {
    const subtag = getPrimarySubtag(language);
    const defaultRegion = DEFAULT_REGIONS[subtag] ?? subtag.toUpperCase();
    const region = getRegion(language) ?? defaultRegion;
    const isHongKongChinese = findInterfaceLanguage(language)?.code === 'zh-Hant' && region === 'HK';
    const languageCodes = isHongKongChinese ? ['yue', 'zh-Hant'] : [getLanguageCode(language)];
    const candidates = systemTags.filter(tag => languageCodes.includes(getLanguageCode(tag))).map(tag => ({ tag, region: getRegion(tag) }));
    return sortBy(candidates, [
        candidate => candidate.region !== region,
        candidate => candidate.region !== defaultRegion,
        // A longer tag is a variant such as hi-IN-translit.
        candidate => candidate.tag.length,
    ]).at(0)?.tag;
}
