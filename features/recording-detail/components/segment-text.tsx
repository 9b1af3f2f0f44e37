import { useMemo, type ReactNode } from 'react';
import { Text as NativeText, type GestureResponderHandlers, type TextStyle } from 'react-native';
import type { Direction } from '~/components/ui/direction-view';
import type { Segment } from '~/data/tables/segments';
import type { Token } from '~/features/corrections/tokens';
import { useThemeColors, type ThemeColors } from '~/theme/colors';
import { TEXT_VARIANTS } from '~/theme/typography';
import { findMatchRanges } from '~/utils/search-text';
import { hasOverlap, type TextRange } from '~/utils/text-range';
import { buildTextSpans, type TextSpan } from '../transcript/text-spans';

interface Highlights {
    activeWord: TextRange | undefined;
    currentMatch: TextRange | undefined;
}

interface SegmentTextProps extends Highlights {
    segment: Segment;
    direction: Direction;
    query: string | null;
    /** Reports the token under a touch as it starts, or undefined beside the text. */
    onTouchToken(token: Token | undefined): void;
}

function getSpanStyle(span: TextSpan, { activeWord, currentMatch }: Highlights, colors: ThemeColors): TextStyle | undefined {
    if (currentMatch && hasOverlap(span, currentMatch)) return { color: colors['on-accent'], backgroundColor: colors['primary-strong'] };
    if (span.isMatch) return { color: colors.text, backgroundColor: `${colors.primary}40` };
    if (!activeWord) return undefined;
    if (hasOverlap(span, activeWord)) return { color: colors.info, backgroundColor: colors['info-surface'] };
    return span.startIndex >= activeWord.endIndex ? { color: colors['text-secondary'] } : undefined;
}

/** Observes the start of a touch without claiming it, so that one Pressable around the text handles every tap and long press. */
function observeTouchStart(onTouchStart: () => void): GestureResponderHandlers {
    return {
        onStartShouldSetResponderCapture() {
            onTouchStart();
            return false;
        },
    };
}

export function SegmentText({ segment, direction, query, onTouchToken, ...highlights }: SegmentTextProps): ReactNode {
    const colors = useThemeColors();
    const spans = useMemo(() => buildTextSpans(segment, query ? findMatchRanges(segment.text, query) : []), [segment, query]);
    const replacementStyle: TextStyle = {
        textDecorationLine: 'underline',
        textDecorationStyle: 'dotted',
        textDecorationColor: colors.info,
    };
    return (
        <NativeText
            style={[TEXT_VARIANTS.transcript, { color: colors.text, writingDirection: direction }]}
            {...observeTouchStart(() => onTouchToken(undefined))}>
            {spans.map(span => (
                <NativeText
                    key={span.startIndex}
                    style={[getSpanStyle(span, highlights, colors), span.isReplacement && replacementStyle]}
                    {...observeTouchStart(() => onTouchToken(span.token))}>
                    {segment.text.slice(span.startIndex, span.endIndex)}
                </NativeText>
            ))}
        </NativeText>
    );
}
