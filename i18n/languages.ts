import { getPrimarySubtag } from '~/utils/language-tag';
import languageEntries from './languages.json';

export interface InterfaceLanguage {
    code: string;
    /** The language's name in itself. */
    name: string;
    englishName: string;
    rtl: boolean;
    /** Tier 1 languages must be completely translated. */
    tier: number;
}

export const INTERFACE_LANGUAGES: InterfaceLanguage[] = languageEntries;
export const FALLBACK_LANGUAGE_CODE = 'en';

const languagesByCode = new Map(INTERFACE_LANGUAGES.map(language => [language.code, language]));

function getChineseCode(languageTag: string): string {
    const isTraditional = /[-_](hant|tw|hk|mo)\b/i.test(languageTag) && !/[-_]hans/i.test(languageTag);
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Maps a BCP-47 tag to its interface language: de for de-CH, zh-Hant for zh-TW. */
export function findInterfaceLanguage(languageTag: string): InterfaceLanguage | undefined {
    const subtag = getPrimarySubtag(languageTag);
    return languagesByCode.get(subtag === 'zh' ? getChineseCode(languageTag) : subtag);
}

/** Returns the interface language of the first supported tag, or English. */
export function resolveInterfaceLanguage(languageTags: string[]): InterfaceLanguage {
    return [...languageTags, FALLBACK_LANGUAGE_CODE].flatMap(tag => findInterfaceLanguage(tag) ?? [])[0];
}

export function isRtlLanguage(languageTag: string): boolean {
    return findInterfaceLanguage(languageTag)?.rtl ?? false;
}
