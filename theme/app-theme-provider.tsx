import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { ThemeColorsContext, type ThemeColors } from './colors';
import palette from './palette.json';

/** Converts #1677ff to "22 119 255", the form that Tailwind's opacity modifiers need. */
function toRgbChannels(hexColor: string): string {
    return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
    return vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, toRgbChannels(color)])));
}

function createPaperTheme(colors: ThemeColors, isDark: boolean): MD3Theme {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            primary: colors.primary,
            onPrimary: colors['on-accent'],
            background: colors.background,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.control,
            onSurfaceVariant: colors['text-secondary'],
            inverseSurface: colors.text,
            inverseOnSurface: colors.surface,
            inversePrimary: isDark ? palette.dark['info-surface'] : palette.dark.info,
            error: colors.danger,
            backdrop: `${colors.scrim}80`,
            elevation: { ...baseTheme.colors.elevation, level3: isDark ? colors['surface-muted'] : colors.surface },
        },
    };
}

/** Feeds one palette to NativeWind, Paper and the status bar. */
export function AppThemeProvider({ isDark, children }: { isDark: boolean; children: ReactNode }): ReactNode {
    const colors = isDark ? palette.dark : palette.light;
    const colorVariables = useMemo(() => createColorVariables(colors), [colors]);
    const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
    return (
        <ThemeColorsContext value={colors}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <View className="flex-1" style={colorVariables}>
                <PaperProvider theme={paperTheme}>{children}</PaperProvider>
            </View>
        </ThemeColorsContext>
    );
}
