import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { PEAK_COUNT } from '~/audio/peaks';
import { useServices } from '~/features/services-context';

const FLAT_PEAKS = new Array<number>(PEAK_COUNT).fill(0);

/** Returns a flat waveform until the peaks are loaded. It stays flat for an undecodable file, which Play then reports. */
export function useWaveform(recordingId: string): number[] {
    const { playback } = useServices();
    const [peaks, setPeaks] = useState(FLAT_PEAKS);
    useEffect(() => {
        playback.waveforms.loadPeaks(recordingId).then(setPeaks, noop);
    }, [playback, recordingId]);
    return peaks;
}
