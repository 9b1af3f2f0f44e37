import PluralRules from 'intl-pluralrules/plural-rules';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from './expo-commands';

/** Returns the installed source without line comments, and with each run of whitespace as one space. */
function readSource(relativePath) {
    const source = readFileSync(path.join(REPOSITORY_ROOT, 'node_modules', relativePath), 'utf8');
    return source.replace(/^\s*\/\/.*$/gm, '').replace(/\s+/g, ' ');
}

describe('expo-speech-recognition', () => {
    test('fails on iOS without on-device support, before it creates a request that would send audio to Apple', () => {
        expect(readSource('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift')).toContain(
            'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition { throw RecognizerError.nilRecognizer } let request =',
        );
    });

    test('lists only on-device locales as installed on iOS', () => {
        expect(readSource('expo-speech-recognition/ios/ExpoSpeechRecognitionModule.swift')).toMatch(
            /installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition/,
        );
    });

    test('lists pending language packs instead of online languages on Android', () => {
        const directory = 'expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition';
        expect(readSource(`${directory}/ExpoSpeechRecognitionModule.kt`)).toContain(
            '.union(installedLocales) .union(recognitionSupport.pendingOnDeviceLanguages) .sorted()',
        );
    });

    test('does not log transcripts on Android', () => {
        const source = readSource('expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt');
        expect(source).toContain('private fun log(message: String) { }');
    });
});

describe('expo-audio on iOS', () => {
    test('stops recorders on an interruption', () => {
        expect(readSource('expo-audio/ios/AudioModule.swift')).toContain('{ recorder in recorder.stopForInterruption() }');
    });

    test('allows haptics during recording', () => {
        expect(readSource('expo-audio/ios/AudioRecorder.swift')).toContain('setAllowHapticsAndSystemSoundsDuringRecording(true)');
    });
});

describe('expo-audio on Android', () => {
    const readKotlinSource = fileName => readSource(`expo-audio/android/src/main/java/expo/modules/audio/${fileName}`);

    test('records without the notification permission', () => {
        expect(readKotlinSource('AudioRecorder.kt')).not.toContain('throw NotificationPermissionsException');
    });

    test('polls for calls while recording', () => {
        expect(readKotlinSource('AudioRecorder.kt')).toContain('isRecording = true isPaused = false pollForInterruption()');
    });

    test('sends heartbeats while recording', () => {
        expect(readKotlinSource('AudioRecorder.kt')).toContain('} else { emitHeartbeat() }');
    });

    test("distinguishes the notification's action from an interruption", () => {
        expect(readKotlinSource('service/AudioRecordingService.kt')).toContain('stopRecording(isPausedByUser = true)');
    });

    test("takes the notification's action label from a resource", () => {
        expect(readKotlinSource('service/AudioRecordingService.kt')).toContain('getString(R.string.recording_notification_pause)');
    });

    test('pauses playback when headphones disconnect', () => {
        expect(readKotlinSource('AudioPlayer.kt')).toContain('setHandleAudioBecomingNoisy(true)');
    });
});

describe('react-native-tcp-socket on Android', () => {
    const source = readSource('react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java');

    test('does not bind the process to a network', () => {
        expect(source).not.toContain('bindProcessToNetwork');
    });

    test('shuts down the timeout thread of each connection', () => {
        expect(source).toContain('awaitingNetwork.await(); exec.shutdownNow();');
    });
});

test('expo-quick-actions reports a shortcut that recreates the Android activity', () => {
    const directory = 'expo-quick-actions/android/src/main/java/expo/modules.quickactions';
    expect(readSource(`${directory}/QuickActionsReactActivityLifecycleListener.kt`)).toContain('handleShortcutIntent(it)');
});

test('expo-quick-actions keeps a shortcut that launches the iOS scene', () => {
    expect(readSource('expo-quick-actions/ios/AppDelegate.swift')).toContain('initialAction = shortcutItem NotificationCenter');
});

test('intl-pluralrules selects the plural form of a count above 999', () => {
    expect(new PluralRules('ar').select(1003)).toBe('few');
});
