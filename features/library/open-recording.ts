import { router } from 'expo-router';

export function openRecording(recordingId: string, positionMs?: number): void {
    router.navigate({
        pathname: '/recording/[id]',
        params: positionMs === undefined ? { id: recordingId } : { id: recordingId, positionMs },
    });
}
