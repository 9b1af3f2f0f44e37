import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { findMatchRanges } from '~/utils/search-text';
import type { TextRange } from '~/utils/text-range';
import type { TranscriptItem } from '../transcript/transcript-items';
import type { TranscriptScroller } from '../transcript/transcript-scroller';

interface TranscriptMatch extends TextRange {
    itemIndex: number;
    /** The position of the match in its segment's text, from 0 to 1. */
    textFraction: number;
}

export interface TranscriptSearch {
    /** Null while the search is closed. */
    query: string | null;
    setQuery(query: string | null): void;
    matchCount: number;
    matchIndex: number;
    currentMatch: TranscriptMatch | undefined;
    /** Moves by step matches, and wraps around at both ends. */
    stepMatch(step: 1 | -1): void;
}

function findMatches(items: TranscriptItem[], query: string): TranscriptMatch[] {
    return items.flatMap((item, itemIndex) => {
        if (item.kind !== 'segment') return [];
        const { text } = item.segment;
        return findMatchRanges(text, query).map(range => ({ ...range, itemIndex, textFraction: range.startIndex / text.length }));
    });
}

/** Finds text in the open transcript and keeps the current match near the top of the list, above the keyboard. */
export function useTranscriptSearch(scroller: TranscriptScroller, items: TranscriptItem[]): TranscriptSearch {
    const [query, setQuery] = useState<string | null>(null);
    const [selectedIndex, setSelectedIndex] = useState(0);
    const deferredQuery = useDeferredValue(query);
    const matches = useMemo(() => (deferredQuery ? findMatches(items, deferredQuery) : []), [items, deferredQuery]);
    const matchIndex = Math.max(0, Math.min(selectedIndex, matches.length - 1));
    const currentMatch = matches.at(matchIndex);

    const itemIndex = currentMatch?.itemIndex;
    const textFraction = currentMatch?.textFraction ?? 0;
    useEffect(() => {
        if (itemIndex !== undefined) void scroller.scrollToRegion(scroller.getRegion(itemIndex, textFraction), false);
    }, [scroller, itemIndex, textFraction]);

    return {
        query,
        matchCount: matches.length,
        matchIndex,
        currentMatch,
        setQuery(newQuery) {
            setQuery(newQuery);
            setSelectedIndex(0);
        },
        stepMatch(step) {
            if (matches.length > 0) setSelectedIndex((matchIndex + step + matches.length) % matches.length);
        },
    };
}
