const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withStringsXml } = require('expo/config-plugins');

const LOCALE_DIRECTORY = path.join(__dirname, '../i18n/locales');
const english = require('../i18n/locales/en.json');

/** A missing translation falls back to English, because iOS would otherwise show the key. */
function getNativeTexts(translations) {
    const permissions = { ...english.permissions, ...translations.permissions };
    const recordingNotification = { ...english.recordingNotification, ...translations.recordingNotification };
    return {
        ios: {
            NSMicrophoneUsageDescription: permissions.microphone,
            NSSpeechRecognitionUsageDescription: permissions.speechRecognition,
            NSLocalNetworkUsageDescription: permissions.localNetwork,
            NSFaceIDUsageDescription: permissions.faceId,
        },
        // These override the resources that the expo-audio patch defines.
        android: {
            recording_notification_title: recordingNotification.title,
            recording_notification_pause: recordingNotification.pause,
        },
    };
}

function readLocales() {
    const locales = { en: getNativeTexts(english) };
    for (const fileName of fs.readdirSync(LOCALE_DIRECTORY).filter(name => name.endsWith('.json'))) {
        const translations = require(path.join(LOCALE_DIRECTORY, fileName));
        if (translations.permissions) locales[path.basename(fileName, '.json')] = getNativeTexts(translations);
    }
    return locales;
}

/** Supplies the texts that the system shows on the app's behalf. They follow the system's language, not the interface language. */
module.exports = function withNativeTexts(config) {
    const locales = readLocales();
    const ios = { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...locales.en.ios } };
    return withStringsXml({ ...config, locales, ios }, modConfig => {
        const items = Object.entries(locales.en.android).map(([name, value]) => AndroidConfig.Resources.buildResourceItem({ name, value }));
        modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
        return modConfig;
    });
};
