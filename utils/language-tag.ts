/** Deprecated and macrolanguage subtags that phones still report. */
const CANONICAL_SUBTAGS: Record<string, string> = { in: 'id', iw: 'he', ji: 'yi', jw: 'jv', no: 'nb', tl: 'fil', cmn: 'zh' };

/** Returns the canonical primary subtag of a BCP-47 tag: en for en-US, he for iw-IL. */
export function getPrimarySubtag(languageTag: string): string {
    const subtag = languageTag.split(/[-_]/)[0].toLowerCase();
    return CANONICAL_SUBTAGS[subtag] ?? subtag;
}
