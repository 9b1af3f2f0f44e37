import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { SystemUi } from '../system';

/** Keeps the splash screen visible until hideSplashScreen. Call it before the first render. */
export function holdSplashScreen(): void {
    SplashScreen.preventAutoHideAsync().catch(noop);
}

/** The asynchronous calls reject while Android has no activity, and then there is no window to change. */
export const systemUi: SystemUi = {
    applyTheme({ preference, isDark, backgroundColor }) {
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
        setBackgroundColorAsync(backgroundColor).catch(noop);
        // The style is the color of the buttons, contrary to the library's documentation.
        if (Platform.OS === 'android') NavigationBar.setStyle(isDark ? 'light' : 'dark');
    },
    hideSplashScreen: () => SplashScreen.hide(),
    keepScreenAwake() {
        const tag = createUuid();
        activateKeepAwakeAsync(tag).catch(noop);
        return () => void deactivateKeepAwake(tag).catch(noop);
    },
};
