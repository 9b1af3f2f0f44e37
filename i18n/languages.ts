import { getPrimarySubtag } from '~/utils/language-tag';
import languageEntries from './languages.json';
import spokenOnlyEntries from './spoken-only-languages.json';

export interface SpokenLanguage {
    code: string;
    /** The language's name in itself. */
    name: string;
    englishName: string;
    rtl: boolean;
}

export interface InterfaceLanguage extends SpokenLanguage {
    /** Tier 1 languages must be completely translated. */
    tier: number;
}

export const INTERFACE_LANGUAGES: InterfaceLanguage[] = languageEntries;
/** Adds the languages that only a recognizer has. Their names are those of Unicode CLDR. */
export const SPOKEN_LANGUAGES: SpokenLanguage[] = [...INTERFACE_LANGUAGES, ...spokenOnlyEntries];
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

export function isInterfaceLanguage(language: SpokenLanguage): language is InterfaceLanguage {
    return languagesByCode.has(language.code);
}

export function findSpokenLanguage(languageTag: string): SpokenLanguage | undefined {
    const subtag = getPrimarySubtag(languageTag);
    return findInterfaceLanguage(languageTag) ?? spokenOnlyEntries.find(({ code }) => code === subtag);
}

export function isRtlLanguage(languageTag: string): boolean {
    return findSpokenLanguage(languageTag)?.rtl ?? false;
}
