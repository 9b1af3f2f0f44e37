/** A half-open range of UTF-16 code units. */
export interface TextRange {
    startIndex: number;
    endIndex: number;
}

export function shiftRange<Range extends TextRange>(range: Range, offset: number): Range {
    return { ...range, startIndex: range.startIndex + offset, endIndex: range.endIndex + offset };
}

export function hasOverlap(first: TextRange, second: TextRange): boolean {
    return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}
