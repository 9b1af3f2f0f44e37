import { createContext, use } from 'react';
import palette from './palette.json';

export type ThemeColors = typeof palette.light;
export type ColorToken = keyof ThemeColors;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export interface ColorPair {
    foreground: ColorToken;
    /** Null is transparent. */
    background: ColorToken | null;
}

export const TONE_COLORS = {
    neutral: { foreground: 'text-secondary', background: 'surface-muted' },
    info: { foreground: 'info', background: 'info-surface' },
    success: { foreground: 'success', background: 'success-surface' },
    warning: { foreground: 'warning', background: 'warning-surface' },
    danger: { foreground: 'danger', background: 'danger-surface' },
} satisfies Record<Tone, ColorPair>;

export const ThemeColorsContext = createContext<ThemeColors>(palette.light);

export function useThemeColors(): ThemeColors {
    return use(ThemeColorsContext);
}

/** The shadow of elements that float above the canvas, such as the docked player. */
export const FLOATING_SHADOW = { boxShadow: `0 2px 20px ${palette.light.scrim}14` };
