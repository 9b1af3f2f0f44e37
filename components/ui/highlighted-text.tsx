import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextRange } from '~/utils/text-range';
import { Text, type TextProps } from './text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
    text: string;
    /** Ordered and without overlaps. */
    ranges: TextRange[];
}

export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps): ReactNode {
    return (
        <Text {...textProps}>
            {ranges.map((range, index) => (
                <Fragment key={range.startIndex}>
                    {text.slice(ranges[index - 1]?.endIndex ?? 0, range.startIndex)}
                    <NativeText className="rounded bg-info-surface font-medium text-info">
                        {text.slice(range.startIndex, range.endIndex)}
                    </NativeText>
                </Fragment>
            ))}
            {text.slice(ranges.at(-1)?.endIndex ?? 0)}
        </Text>
    );
}
