import { computePeaks } from '~/audio/peaks';
import { waveforms } from '~/data/tables/waveforms';
import { queryPeaks } from '~/data/waveform-queries';
import { buildUpserts } from '~/data/write-statements';
import { selectRecording } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';

/** Computes each recording's waveform once and stores it in the waveforms table. */
export class WaveformCache {
    /** Also covers a computation that is still running or whose write is not committed yet. */
    private readonly peaksByRecordingId = new Map<string, Promise<number[]>>();

    constructor(private readonly core: CoreServices) {}

    /** Rejects when the audio cannot be decoded. A failure is not cached. */
    async loadPeaks(recordingId: string): Promise<number[]> {
        const peaks = this.peaksByRecordingId.get(recordingId) ?? this.readOrComputePeaks(recordingId);
        this.peaksByRecordingId.set(recordingId, peaks);
        try {
            return await peaks;
        } catch (error) {
            this.peaksByRecordingId.delete(recordingId);
            throw error;
        }
    }

    private async readOrComputePeaks(recordingId: string): Promise<number[]> {
        const { database, persistence, platform, store } = this.core;
        const storedPeaks = await queryPeaks(database, recordingId);
        if (storedPeaks) return storedPeaks;

        const recording = selectRecording(store.getState(), recordingId);
        if (!recording?.audioPath) throw new Error(`Recording ${recordingId} has no audioPath`);
        const peaks = await computePeaks({ decoder: platform.decoder, path: recording.audioPath, durationMs: recording.durationMs });
        persistence.queueStatements(recordingId, buildUpserts(database, waveforms, [{ id: recordingId, peaks }]));
        return peaks;
    }
}
