import type * as ExpoAudio from 'expo-audio';
import type { SetAudioMode } from '../audio-player';

export function createAudioModeSetter(audio: Pick<typeof ExpoAudio, 'setAudioModeAsync'>): SetAudioMode {
    // setAudioModeAsync resets every omitted field.
    return mode =>
        audio.setAudioModeAsync({
            allowsRecording: mode === 'recording',
            allowsBackgroundRecording: mode === 'recording',
            interruptionMode: 'doNotMix',
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            shouldRouteThroughEarpiece: false,
        });
}
