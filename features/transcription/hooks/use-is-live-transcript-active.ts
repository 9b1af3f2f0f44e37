import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';
import { selectCaptureRecordingId } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';

/** Returns whether the running capture has a live transcript to show, including one that has failed. */
export function useIsLiveTranscriptActive(): boolean {
    const liveState = useObservable(useServices().transcription.liveState);
    const recordingId = useAppSelector(selectCaptureRecordingId);
    const isEnabled = useAppSelector(state => state.settings.isLiveTranscriptEnabled);
    return isEnabled && liveState?.recordingId === recordingId && liveState.status !== 'unsupported';
}
