import type { Unsubscribe } from './unsubscribe';

export interface RecorderStatus {
    isRecording: boolean;
    /** Time recorded into the current part, from a clock rather than from samples. */
    partDurationMs: number;
    /** Input level in dBFS. Digital silence is -160. */
    levelDb: number;
}

/** Why a part ended without stopPart: a call or another app, the Pause action of Android's notification, or a recorder error. */
export type PartEndReason = 'interrupted' | 'paused' | 'error';

/** Records a sequence of part files. There is no pause: resuming a native recorder can erase its earlier audio. */
export interface AudioRecorder {
    /** The FileStorage directory in which the recorder creates its part files. */
    readonly partDirectory: string;
    /** Resolves to the path of the next part file. No audio is captured before startPart. */
    preparePart(): Promise<string>;
    /** Rejects when capture did not start. */
    startPart(): Promise<void>;
    /** Closes the current part. Safe in every state, and required after an error before the next preparePart. */
    stopPart(): Promise<void>;
    getStatus(): RecorderStatus;
    /** The listener runs from a native event, so it also runs in the background. */
    subscribeToPartEnd(listener: (reason: PartEndReason) => void): Unsubscribe;
    /** Where the system suspends timers during a capture, the listener runs from a native event at least once per second of a part. */
    subscribeToHeartbeat(listener: () => void): Unsubscribe;
}
