import { requireNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator } from '../system';
import type { AppSwitcherModule } from './native-modules';

const appSwitcher = requireNativeModule<AppSwitcherModule>('AppSwitcher');

export const authenticator: Authenticator = {
    // isEnrolledAsync is false on a phone that has a passcode but no biometrics.
    isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticateUser: async promptMessage => (await authenticateAsync({ promptMessage })).success,
    setAppSwitcherImageHidden: isHidden => appSwitcher.setImageHidden(isHidden),
};
