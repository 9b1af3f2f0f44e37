import { clamp } from 'es-toolkit';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import type { AppStore } from '~/store/store';
import { ObservableValue, type ReadonlyObservable } from '~/utils/observable-value';

/** The current position of each recording, in milliseconds. The store holds only the last saved position. */
export class PlaybackPositions {
    private readonly positionsByRecordingId = new Map<string, ObservableValue<number>>();

    constructor(private readonly store: AppStore) {}

    getPosition(recordingId: string): ReadonlyObservable<number> {
        return this.getOrCreatePosition(recordingId);
    }

    /** Clamps positionMs to the recording's duration. */
    setPosition(recordingId: string, positionMs: number): void {
        const durationMs = selectRecording(this.store.getState(), recordingId)?.durationMs ?? 0;
        this.getOrCreatePosition(recordingId).setValue(clamp(Math.round(positionMs), 0, durationMs));
    }

    savePositions(): void {
        for (const [id, position] of this.positionsByRecordingId) {
            const recording = selectRecording(this.store.getState(), id);
            if (!recording || recording.playbackPositionMs === position.getValue()) continue;
            this.store.dispatch(recordingUpdated({ id, changes: { playbackPositionMs: position.getValue() } }));
        }
    }

    private getOrCreatePosition(recordingId: string): ObservableValue<number> {
        const savedPositionMs = selectRecording(this.store.getState(), recordingId)?.playbackPositionMs ?? 0;
        const position = this.positionsByRecordingId.get(recordingId) ?? new ObservableValue(savedPositionMs);
        this.positionsByRecordingId.set(recordingId, position);
        return position;
    }
}
