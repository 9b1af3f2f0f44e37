import { sortBy, uniq } from 'es-toolkit';
import { findInterfaceLanguage, findSpokenLanguage, SPOKEN_LANGUAGES, type SpokenLanguage } from '~/i18n/languages';
import { normalizeForSearch } from '~/utils/search-text';

/** Returns the languages whose own or English name contains query: prefix matches first, then by English name. */
export function searchLanguages(query: string): SpokenLanguage[] {
    const normalizedQuery = normalizeForSearch(query.trim());
    const matches = SPOKEN_LANGUAGES.map(language => ({
        language,
        names: [language.name, language.englishName].map(normalizeForSearch),
    })).filter(({ names }) => names.some(name => name.includes(normalizedQuery)));
    return sortBy(matches, [
        ({ names }) => !names.some(name => name.startsWith(normalizedQuery)),
        // In a search, the interface languages precede the rarer ones.
        ({ language }) => normalizedQuery !== '' && !findInterfaceLanguage(language.code),
        ({ language }) => language.englishName,
    ]).map(({ language }) => language);
}

export function listDistinctLanguages(languageTags: string[]): SpokenLanguage[] {
    return uniq(languageTags.flatMap(tag => findSpokenLanguage(tag) ?? []));
}

/** Prefers the phone's own tag for language, whose region selects the recognizer's accent and spelling. */
export function getSpokenLanguageTag(language: SpokenLanguage, preferredTags: string[]): string {
    return preferredTags.find(tag => findSpokenLanguage(tag) === language) ?? language.code;
}
