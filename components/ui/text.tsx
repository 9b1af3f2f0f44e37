import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useThemeColors, type ColorToken } from '~/theme/colors';
import { FONT_WEIGHTS, MAX_FONT_SCALES, TEXT_VARIANTS, type TextVariant } from '~/theme/typography';

// React Native swaps left and right text alignment in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorToken;
    weight?: keyof typeof FONT_WEIGHTS;
    align?: keyof typeof ALIGNMENT_CLASSES;
    /** Gives all digits the same width, for times and counters. */
    isTabular?: boolean;
}

/** A block of text. For a span that inherits its style, nest React Native's Text. */
export function Text({
    variant = 'body',
    color = 'text',
    weight,
    align = 'start',
    isTabular,
    className,
    style,
    ...textProps
}: TextProps): ReactNode {
    const colors = useThemeColors();
    const { lineHeight, ...fontStyle } = TEXT_VARIANTS[variant];
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            // Unlike View, React Native's Text ignores aria-live.
            accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
            className={clsx(ALIGNMENT_CLASSES[align], className)}
            style={[
                fontStyle,
                // iOS does not scale lineHeight to fit, so a frame that rounds below it shrinks the font to its minimum size.
                !textProps.adjustsFontSizeToFit && { lineHeight },
                { color: colors[color] },
                weight && { fontWeight: FONT_WEIGHTS[weight] },
                isTabular && { fontVariant: ['tabular-nums'] },
                style,
            ]}
            {...textProps}
        />
    );
}
