import { isRtlLanguage } from '~/i18n/languages';
import type { LayoutDirection } from '~/platform/system';

const STORAGE_KEY = 'layoutDirection';

/** Follows deviceLanguage until the app sets a direction, as React Native does. */
export function createBrowserLayoutDirection(deviceLanguage: string): LayoutDirection {
    const storedDirection = localStorage.getItem(STORAGE_KEY);
    const isRtlAtLaunch = storedDirection === null ? isRtlLanguage(deviceLanguage) : storedDirection === 'rtl';
    return {
        isRtl: () => isRtlAtLaunch,
        setRtl: isRtl => localStorage.setItem(STORAGE_KEY, isRtl ? 'rtl' : 'ltr'),
        reloadApp: async () => location.replace('/'),
    };
}
