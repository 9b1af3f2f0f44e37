import { TONE_COLORS, useThemeColors, type ColorPair, type ColorToken } from '~/theme/colors';

const BUTTON_VARIANTS = {
    primary: { foreground: 'on-accent', background: 'primary-strong' },
    secondary: { foreground: 'text', background: 'control' },
    /** On the canvas. */
    surface: { foreground: 'text', background: 'surface' },
    /** On a card or sheet. */
    muted: { foreground: 'text', background: 'surface-muted' },
    tinted: TONE_COLORS.info,
    danger: { foreground: 'on-accent', background: 'danger-strong' },
    link: { foreground: 'info', background: null },
    plain: { foreground: 'text-secondary', background: null },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export function useButtonColors(variant: ButtonVariant): { foreground: ColorToken; backgroundColor: string | undefined } {
    const colors = useThemeColors();
    const { foreground, background } = BUTTON_VARIANTS[variant];
    return { foreground, backgroundColor: background ? colors[background] : undefined };
}
