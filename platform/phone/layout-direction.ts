import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../system';

export const layoutDirection: LayoutDirection = {
    isRtl: () => I18nManager.isRTL,
    setRtl(isRtl) {
        // allowRTL(false) keeps a left-to-right interface unmirrored on a phone whose own language is right-to-left.
        I18nManager.allowRTL(isRtl);
        I18nManager.forceRTL(isRtl);
    },
    reloadApp: () => reloadAppAsync('Layout direction changed'),
};
