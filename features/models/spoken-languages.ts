import { sortBy, uniq } from 'es-toolkit';
import { findInterfaceLanguage, INTERFACE_LANGUAGES, type InterfaceLanguage } from '~/i18n/languages';
import { normalizeForSearch } from '~/utils/search-text';

/** Returns the languages whose own or English name contains query: prefix matches first, then by English name. */
export function searchLanguages(query: string): InterfaceLanguage[] {
    const normalizedQuery = normalizeForSearch(query.trim());
    const matches = INTERFACE_LANGUAGES.map(language => ({
        language,
        names: [language.name, language.englishName].map(normalizeForSearch),
    })).filter(({ names }) => names.some(name => name.includes(normalizedQuery)));
    return sortBy(matches, [
        ({ names }) => !names.some(name => name.startsWith(normalizedQuery)),
        ({ language }) => language.englishName,
    ]).map(({ language }) => language);
}

export function listDistinctLanguages(languageTags: string[]): InterfaceLanguage[] {
    return uniq(languageTags.flatMap(tag => findInterfaceLanguage(tag) ?? []));
}

/** Prefers the phone's own tag for language, whose region selects the recognizer's accent and spelling. */
export function getSpokenLanguageTag(language: InterfaceLanguage, preferredTags: string[]): string {
    return preferredTags.find(tag => findInterfaceLanguage(tag) === language) ?? language.code;
}
