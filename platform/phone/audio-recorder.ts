import type * as ExpoAudio from 'expo-audio';
import type { AudioRecorder, PartEndReason, RecorderStatus } from '../audio-recorder';
import type { Clock } from '../clock';
import type { Unsubscribe } from '../unsubscribe';
import { getBaseName } from './document-paths';
import type { OperatingSystem } from './operating-system';

const SILENCE_DB = -160;
const PEAK_HOLD_MS = 40;
const PART_DIRECTORIES = { ios: 'ExpoAudio', android: 'Audio' };

type RecorderLibrary = Pick<typeof ExpoAudio, 'AudioModule' | 'AudioQuality' | 'IOSOutputFormat'>;

/** The expo-audio patch adds isPausedByUser. */
type FinishEvent = ExpoAudio.RecordingStatus & { isPausedByUser?: boolean };

function createRecordingOptions(audio: RecorderLibrary): Omit<ExpoAudio.RecordingOptions, 'web'> {
    return {
        directory: 'document',
        // iOS selects the ADTS container from the extension.
        extension: '.aac',
        sampleRate: 44_100,
        numberOfChannels: 1,
        bitRate: 64_000,
        isMeteringEnabled: true,
        android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
        ios: { outputFormat: audio.IOSOutputFormat.MPEG4AAC, audioQuality: audio.AudioQuality.HIGH },
    };
}

function getEndReason(event: FinishEvent): PartEndReason {
    if (event.hasError) return 'error';
    return event.isPausedByUser ? 'paused' : 'interrupted';
}

/** Each part has its own native recorder, because the finish event of a part can arrive after the next part has started. */
export class PhoneAudioRecorder implements AudioRecorder {
    readonly partDirectory: string;
    private readonly partEndListeners = new Set<(reason: PartEndReason) => void>();
    private readonly heartbeatListeners = new Set<() => void>();
    private recorder: ExpoAudio.AudioRecorder | null = null;
    private heldPeak = { levelDb: SILENCE_DB, expiryMs: 0 };

    constructor(
        private readonly audio: RecorderLibrary,
        private readonly operatingSystem: OperatingSystem,
        private readonly clock: Clock,
    ) {
        this.partDirectory = PART_DIRECTORIES[operatingSystem];
    }

    async preparePart(): Promise<string> {
        await this.stopPart();
        const options = createRecordingOptions(this.audio);
        // The constructor takes flattened platform options, and prepareToRecordAsync takes nested ones.
        const recorder = new this.audio.AudioModule.AudioRecorder({ ...options, ...options[this.operatingSystem] });
        this.recorder = recorder;
        this.watchForHeartbeat(recorder);
        this.watchForFinish(recorder);
        await recorder.prepareToRecordAsync(options);
        if (!recorder.uri) throw new Error('The prepared recorder has no uri');
        return `${this.partDirectory}/${getBaseName(recorder.uri)}`;
    }

    async startPart(): Promise<void> {
        this.recorder?.record();
        // After a failed start on iOS, only this property is false. getStatus reports isRecording regardless.
        if (!this.recorder?.isRecording) throw new Error('The recorder did not start');
    }

    async stopPart(): Promise<void> {
        const { recorder } = this;
        if (!recorder) return;
        this.recorder = null;
        // stop rejects without the microphone permission. release closes the file in that case.
        await recorder.stop().catch(() => undefined);
        recorder.removeAllListeners('recordingStatusUpdate');
        recorder.release();
    }

    getStatus(): RecorderStatus {
        if (!this.recorder) return { isRecording: false, partDurationMs: 0, levelDb: SILENCE_DB };
        const { durationMillis, metering } = this.recorder.getStatus();
        return { isRecording: this.recorder.isRecording, partDurationMs: durationMillis, levelDb: this.holdPeak(metering ?? SILENCE_DB) };
    }

    subscribeToPartEnd(listener: (reason: PartEndReason) => void): Unsubscribe {
        this.partEndListeners.add(listener);
        return () => this.partEndListeners.delete(listener);
    }

    subscribeToHeartbeat(listener: () => void): Unsubscribe {
        this.heartbeatListeners.add(listener);
        return () => this.heartbeatListeners.delete(listener);
    }

    /** Android reports the peak since the previous getStatus call, so the second of two consecutive calls would read silence. */
    private holdPeak(levelDb: number): number {
        const nowMs = this.clock.getMonotonicMs();
        if (nowMs >= this.heldPeak.expiryMs || levelDb > this.heldPeak.levelDb) this.heldPeak = { levelDb, expiryMs: nowMs + PEAK_HOLD_MS };
        return this.heldPeak.levelDb;
    }

    /** The expo-audio patch sends these events on Android. iOS keeps timers running during a capture. */
    private watchForHeartbeat(recorder: ExpoAudio.AudioRecorder): void {
        recorder.addListener('recordingStatusUpdate', event => {
            if (!event.isFinished) this.heartbeatListeners.forEach(listener => listener());
        });
    }

    /** Reports the first finish event that stopPart did not cause. iOS can send two for one interruption. */
    private watchForFinish(recorder: ExpoAudio.AudioRecorder): void {
        const subscription = recorder.addListener('recordingStatusUpdate', event => {
            if (!event.isFinished || this.recorder !== recorder) return;
            subscription.remove();
            this.partEndListeners.forEach(listener => listener(getEndReason(event)));
        });
    }
}
