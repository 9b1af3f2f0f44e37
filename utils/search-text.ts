import type { TextRange } from './text-range';

/**
 * Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and tatweel, and invisible formatting characters.
 * The vowel signs of Indic scripts and Thai are kept, because they distinguish words.
 */
const IGNORED_CHARACTERS =
    /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe0e\ufe0f]|[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function mapToAsciiDigits(digits: string): Record<string, string> {
    return Object.fromEntries([...digits].map((digit, value) => [digit, String(value)]));
}

/** Characters that Unicode decomposition leaves distinct although users type them interchangeably. */
const FOLDED_CHARACTERS: Record<string, string> = {
    ß: 'ss',
    ς: 'σ',
    ı: 'i',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    æ: 'ae',
    œ: 'oe',
    ی: 'ي',
    ک: 'ك',
    ى: 'ي',
    ة: 'ه',
    '‘': "'",
    '’': "'",
    // The modifier letters that Uzbek and Ukrainian use as apostrophes.
    '\u02bb': "'",
    '\u02bc': "'",
    '\u2010': '-',
    ...mapToAsciiDigits('٠١٢٣٤٥٦٧٨٩'),
    ...mapToAsciiDigits('۰۱۲۳۴۵۶۷۸۹'),
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Folds case and accents. The search index stores this form, so a change needs a migration that rebuilds search_text. */
export function normalizeForSearch(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, '')
        .replace(FOLDED_CHARACTER_PATTERN, character => FOLDED_CHARACTERS[character]);
}

/** For each code unit of normalizeForSearch(text), returns the range of text that produced it. */
function mapToSourceRanges(text: string): TextRange[] {
    const sourceRanges: TextRange[] = [];
    let startIndex = 0;
    for (const character of text) {
        const range = { startIndex, endIndex: startIndex + character.length };
        const normalizedLength = character <= '\x7f' ? 1 : normalizeForSearch(character).length;
        // An ignored accent belongs to the preceding letter.
        if (normalizedLength === 0 && sourceRanges.length > 0) sourceRanges[sourceRanges.length - 1].endIndex = range.endIndex;
        for (let unitIndex = 0; unitIndex < normalizedLength; unitIndex++) sourceRanges.push(range);
        startIndex = range.endIndex;
    }
    return sourceRanges;
}

/** Finds the occurrences of query in text, ignoring case and accents. The ranges index the original text. */
export function findMatchRanges(text: string, query: string): TextRange[] {
    const normalizedQuery = normalizeForSearch(query.trim());
    const normalizedText = normalizeForSearch(text);
    let matchIndex = normalizedQuery === '' ? -1 : normalizedText.indexOf(normalizedQuery);
    if (matchIndex === -1) return [];

    const sourceRanges = mapToSourceRanges(text);
    const matches: TextRange[] = [];
    while (matchIndex !== -1) {
        const matchEndIndex = matchIndex + normalizedQuery.length;
        matches.push({ startIndex: sourceRanges[matchIndex].startIndex, endIndex: sourceRanges[matchEndIndex - 1].endIndex });
        matchIndex = normalizedText.indexOf(normalizedQuery, matchEndIndex);
    }
    return matches;
}
