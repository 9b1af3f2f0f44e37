import plist from '@expo/plist';
import { difference, uniq } from 'es-toolkit';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_ROOT, resolveAutolinking, runExpoCommand } from './expo-commands';

// A temporary project leaves a developer's own ios/ and android/ directories untouched.
const PROJECT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'keepsaid-prebuild-'));
const readProjectFile = relativePath => readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
const readPlist = fileName => plist.parse(readProjectFile(`ios/Keepsaid/${fileName}`));
const autolinking = {};

beforeAll(() => {
    for (const name of ['app.config.ts', 'package.json']) cpSync(path.join(REPOSITORY_ROOT, name), path.join(PROJECT_DIRECTORY, name));
    for (const name of ['assets', 'modules', 'node_modules', 'plugins', 'theme']) {
        symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(PROJECT_DIRECTORY, name));
    }
    runExpoCommand('expo', ['prebuild', '--no-install'], PROJECT_DIRECTORY);
    autolinking.ios = resolveAutolinking('ios');
    autolinking.android = resolveAutolinking('android');
}, 600_000);

afterAll(() => rmSync(PROJECT_DIRECTORY, { recursive: true }));

describe.each(['ios', 'android'])('autolinking for %s', platform => {
    test('links the native libraries from outside the Expo SDK', () => {
        const expectedNames = [
            '@dr.pogodin/react-native-fs',
            '@siteed/audio-studio',
            'expo-quick-actions',
            'expo-speech-recognition',
            'keepsaid-native',
            'react-native-nitro-modules',
            'react-native-quick-base64',
            'react-native-quick-crypto',
            'react-native-sherpa-onnx',
            'react-native-tcp-socket',
            'react-native-zeroconf',
        ];
        expect(difference(expectedNames, autolinking[platform].packageNames)).toEqual([]);
    });

    test('links no downloader, push or update service', () => {
        expect(autolinking[platform].packageNames.filter(name => /downloader|firebase|notifications|^expo-updates$/.test(name))).toEqual(
            [],
        );
    });

    test('builds expo-audio from its patched source', () => {
        expect(autolinking[platform].buildFromSource).toContain('expo-audio');
    });
});

describe('the iOS project', () => {
    test('adopts the scene life cycle', () => {
        expect(readPlist('Info.plist').UIApplicationSceneManifest).toMatchObject({ UIApplicationSupportsMultipleScenes: false });
    });

    test('has audio as its only background mode', () => {
        expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
    });

    test("describes exactly the permissions that the app uses, without a library's default text", () => {
        const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) => key.endsWith('UsageDescription'));
        expect(Object.fromEntries(descriptions)).toEqual({
            NSFaceIDUsageDescription: expect.stringContaining('Keepsaid'),
            NSLocalNetworkUsageDescription: expect.stringContaining('Keepsaid'),
            NSMicrophoneUsageDescription: expect.stringContaining('Keepsaid'),
            NSSpeechRecognitionUsageDescription: expect.stringContaining('Keepsaid'),
        });
    });

    test('declares the Bonjour service type', () => {
        expect(readPlist('Info.plist').NSBonjourServices).toContain('_keepsaid._tcp');
    });

    test('forbids arbitrary cleartext loads', () => {
        expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    });

    test('leaves the layout direction to the app', () => {
        expect(Object.keys(readPlist('Info.plist')).filter(key => key.endsWith('RTL'))).toEqual([]);
    });

    test('has the App Group as its only entitlement', () => {
        expect(readPlist('Keepsaid.entitlements')).toEqual({ 'com.apple.security.application-groups': ['group.app.keepsaid'] });
    });

    test('has a share extension for audio', () => {
        expect(readProjectFile('ios/expo-sharing-extension/Info.plist')).toContain('public.audiovisual-content');
    });

    test('declares no tracking or data collection', () => {
        expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    });

    test('builds sherpa without FFmpeg', () => {
        expect(readProjectFile('ios/Podfile')).toContain("ENV['SHERPA_ONNX_DISABLE_FFMPEG'] = '1'");
    });
});

describe('the Android project', () => {
    const getManifestPath = moduleDirectory => path.join(PROJECT_DIRECTORY, moduleDirectory, 'src/main/AndroidManifest.xml');
    const readManifest = async manifestPath => (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
    const getName = element => element.$['android:name'];
    let manifest;
    let application;

    beforeAll(async () => {
        manifest = await readManifest(getManifestPath('android/app'));
        application = manifest.application[0];
    });

    /** Covers the linked npm packages. Their Maven dependencies are resolved only in a Gradle build. */
    function listLibraryPermissions() {
        const packageDirectories = autolinking.android.packageNames.flatMap(name => [`node_modules/${name}`, `modules/${name}`]);
        const manifestPaths = packageDirectories.map(directory => getManifestPath(`${directory}/android`)).filter(existsSync);
        const manifestsText = manifestPaths.map(manifestPath => readFileSync(manifestPath, 'utf8')).join('');
        return [...manifestsText.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
    }

    test('requests only the permissions that the app uses, after merging the library manifests', () => {
        const declaredNames = uniq([...manifest['uses-permission'].map(getName), ...listLibraryPermissions()]);
        const removedNames = manifest['uses-permission'].filter(element => element.$['tools:node'] === 'remove').map(getName);
        const mergedNames = difference(declaredNames, removedNames).map(name => name.replace('android.permission.', ''));
        expect(mergedNames.sort()).toEqual([
            'ACCESS_NETWORK_STATE',
            'ACCESS_WIFI_STATE',
            'CHANGE_WIFI_MULTICAST_STATE',
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'FOREGROUND_SERVICE_MICROPHONE',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'POST_NOTIFICATIONS',
            'RECORD_AUDIO',
            'USE_BIOMETRIC',
            'USE_FINGERPRINT',
            'VIBRATE',
        ]);
    });

    test('has a microphone foreground service that other apps cannot start', () => {
        const service = application.service.find(element => getName(element).endsWith('AudioRecordingService'));
        expect(service.$).toMatchObject({ 'android:foregroundServiceType': 'microphone', 'android:exported': 'false' });
    });

    test('disables backups', () => {
        expect(application.$).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    test.each(['cloud-backup', 'device-transfer'])('excludes the files directory from %s', sectionName => {
        const [, sectionText] = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml').split(sectionName);
        expect(sectionText).toContain('<exclude domain="file" path="." />');
    });

    test('forbids cleartext HTTP', () => {
        expect(application.$['android:usesCleartextTraffic']).toBe('false');
    });

    test.each(['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'])('accepts audio through %s', actionName => {
        const intentFilter = application.activity[0]['intent-filter'].find(filter => getName(filter.action[0]) === actionName);
        expect(intentFilter.data.map(element => element.$['android:mimeType'])).toContain('audio/*');
    });

    test('supports right-to-left layout', () => {
        expect(application.$['android:supportsRtl']).toBe('true');
    });

    test('builds sherpa without FFmpeg', () => {
        expect(readProjectFile('android/gradle.properties')).toContain('sherpaOnnxDisableFfmpeg=true');
    });
});
