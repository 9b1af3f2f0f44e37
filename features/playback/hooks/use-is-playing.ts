import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';

export function useIsPlaying(recordingId: string): boolean {
    return useObservable(useServices().playback.playingRecordingId) === recordingId;
}
