import { DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useThemeColors } from './colors';
import palette from './palette.json';

/** Must be rendered inside a route, because the router installs its default theme below the app's providers. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactNode {
    const colors = useThemeColors();
    const theme = useMemo(() => {
        const { primary, background, surface, text, control, recording } = colors;
        return {
            ...DefaultTheme,
            dark: colors === palette.dark,
            colors: { primary, background, card: surface, text, border: control, notification: recording },
        };
    }, [colors]);
    return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
