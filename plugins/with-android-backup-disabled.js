const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

async function copyRules(config) {
    const destinationPath = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
    await fs.cp(path.join(__dirname, 'data-extraction-rules.xml'), destinationPath);
    return config;
}

function referenceRules(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return config;
}

/** From Android 12, allowBackup=false does not prevent device-to-device transfer. Only data extraction rules do. */
module.exports = function withAndroidBackupDisabled(config) {
    const android = { ...config.android, allowBackup: false };
    return withDangerousMod(withAndroidManifest({ ...config, android }, referenceRules), ['android', copyRules]);
};
