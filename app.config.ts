import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import palette from './theme/palette.json';

const APP_ID = 'app.keepsaid';
/** Both stores require a higher value for every upload. */
const BUILD_NUMBER = 1;

const SHARED_MIME_TYPES = ['audio/*', 'application/ogg', 'video/mp4', 'video/3gpp', 'video/quicktime'];
const SHARE_EXTENSION_PREDICATE =
    'SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ' +
    'ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.audiovisual-content").@count > 0).@count > 0';

const ios: ExpoConfig['ios'] = {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // Sync encrypts with the bundled OpenSSL rather than with the system's cryptography. See docs/release.md.
    config: { usesNonExemptEncryption: true },
    infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSBonjourServices: ['_keepsaid._tcp'],
        // Development builds load their bundle from Metro over the local network.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [
            { NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace', NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'] },
            {
                NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
                NSPrivacyAccessedAPITypeReasons: ['3B52.1', 'C617.1'],
            },
            { NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime', NSPrivacyAccessedAPITypeReasons: ['35F9.1'] },
            { NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults', NSPrivacyAccessedAPITypeReasons: ['1C8F.1', 'CA92.1'] },
        ],
    },
};

const android: ExpoConfig['android'] = {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        // A themed icon uses only the alpha channel.
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: palette.light.primary,
    },
    blockedPermissions: [
        // From Expo's template and the file system libraries.
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        // From react-native-tcp-socket, which needs it only for a connection without a host.
        'android.permission.CHANGE_NETWORK_STATE',
        // From Play Asset Delivery, an unused dependency of react-native-sherpa-onnx.
        'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
        'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
};

const buildProperties = {
    // An app built with Xcode 27 terminates at launch without the scene life cycle.
    ios: { enableSceneSupport: true },
    // Notification channels need API level 26. The debug manifest allows cleartext traffic again for Metro.
    android: { minSdkVersion: 26, usesCleartextTraffic: false },
};

const splashScreenOptions = {
    image: './assets/splash-light.png',
    imageWidth: 160,
    backgroundColor: palette.light.background,
    dark: { image: './assets/splash-dark.png', backgroundColor: palette.dark.background },
};

const sharingOptions = {
    ios: {
        enabled: true,
        appGroupId: `group.${APP_ID}`,
        extensionBundleIdentifier: `${APP_ID}.share`,
        activationRule: SHARE_EXTENSION_PREDICATE,
    },
    android: { enabled: true, singleShareMimeTypes: SHARED_MIME_TYPES, multipleShareMimeTypes: SHARED_MIME_TYPES },
};

const config: ExpoConfig = {
    name: 'Keepsaid',
    slug: 'keepsaid',
    scheme: 'keepsaid',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    // Applies to phones. iPads support every orientation for multitasking.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: palette.light.primary,
    experiments: { typedRoutes: true },
    ios,
    android,
    plugins: [
        'expo-router',
        ['expo-audio', { enableBackgroundRecording: true, enableBackgroundPlayback: true }],
        ['expo-build-properties', buildProperties],
        ['expo-dev-client', { addGeneratedScheme: false }],
        // supportsRTL and forcesRTL must stay unset: on iOS, either one overwrites I18nManager.forceRTL at every launch.
        'expo-localization',
        ['expo-navigation-bar', { enforceContrast: false }],
        ['expo-sharing', sharingOptions],
        'expo-speech-recognition',
        ['expo-splash-screen', splashScreenOptions],
        'react-native-quick-crypto',
        './plugins/with-android-backup-disabled',
        './plugins/with-native-texts',
        './plugins/with-sherpa-ffmpeg-disabled',
    ],
};

export default config;
