import type * as ExpoAudio from 'expo-audio';
import type { Linking } from 'react-native';
import type { Permissions, PermissionStatus } from '../system';

function convertResponse({ granted, canAskAgain }: ExpoAudio.PermissionResponse): PermissionStatus {
    if (granted) return 'granted';
    // Android reports the status 'denied' after a first refusal, although it still shows its prompt.
    return canAskAgain ? 'undetermined' : 'denied';
}

export function createPermissions(
    audio: Pick<typeof ExpoAudio, 'getRecordingPermissionsAsync' | 'requestRecordingPermissionsAsync'>,
    linking: Pick<typeof Linking, 'openSettings'>,
): Permissions {
    return {
        getMicrophonePermission: async () => convertResponse(await audio.getRecordingPermissionsAsync()),
        async requestMicrophonePermission() {
            // On Android, even a redundant request moves the app to the background for a moment.
            const { granted } = await audio.getRecordingPermissionsAsync();
            return granted ? 'granted' : convertResponse(await audio.requestRecordingPermissionsAsync());
        },
        openSystemSettings: () => linking.openSettings(),
    };
}
