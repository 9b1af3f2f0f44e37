import type { TextStyle } from 'react-native';

export const FONT_WEIGHTS = { light: '300', regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const TEXT_VARIANTS = {
    timer: { fontSize: 64, lineHeight: 76, fontWeight: FONT_WEIGHTS.light },
    title: { fontSize: 28, lineHeight: 36, fontWeight: FONT_WEIGHTS.bold },
    subtitle: { fontSize: 24, lineHeight: 32, fontWeight: FONT_WEIGHTS.bold },
    heading: { fontSize: 21, lineHeight: 30, fontWeight: FONT_WEIGHTS.semibold },
    row: { fontSize: 17, lineHeight: 24, fontWeight: FONT_WEIGHTS.medium },
    transcript: { fontSize: 17, lineHeight: 26, fontWeight: FONT_WEIGHTS.regular },
    body: { fontSize: 15, lineHeight: 22, fontWeight: FONT_WEIGHTS.regular },
    caption: { fontSize: 13, lineHeight: 20, fontWeight: FONT_WEIGHTS.regular },
    label: { fontSize: 12, lineHeight: 18, fontWeight: FONT_WEIGHTS.semibold },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large variants grow less with the system text size, as the systems' own titles do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { timer: 1.1, title: 1.3, subtitle: 1.4, heading: 1.5 };
