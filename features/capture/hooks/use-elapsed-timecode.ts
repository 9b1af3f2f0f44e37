import { useServices } from '~/features/services-context';
import { useObservableSelector } from '~/hooks/use-observable';
import { formatTimecode } from '~/utils/time-format';

/** Renders the caller once per second of the capture. */
export function useElapsedTimecode(): string {
    const { capture } = useServices();
    return useObservableSelector(capture.meter, reading => formatTimecode(reading.elapsedMs));
}
