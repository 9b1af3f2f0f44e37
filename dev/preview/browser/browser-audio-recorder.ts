import { v4 as createUuid } from 'uuid';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { createWavHeader, encodeWav, WAV_HEADER_BYTES } from '~/audio/wav';
import { Emitter } from '~/dev/fakes/emitter';
import type { Conditions } from '~/dev/server/conditions';
import type { SetAudioMode } from '~/platform/audio-player';
import type { AudioRecorder, PartEndReason, RecorderStatus } from '~/platform/audio-recorder';
import type { FileStorage } from '~/platform/file-storage';
import type { ReadonlyObservable } from '~/utils/observable-value';
import { openRealMicrophone, openSampleMicrophone, type Microphone } from './microphones';

const DIGITAL_SILENCE_DB = -160;
const IDLE_STATUS: RecorderStatus = { isRecording: false, partDurationMs: 0, levelDb: DIGITAL_SILENCE_DB };

interface Part {
    path: string;
    microphone: Microphone;
}

function measureLevelDb(samples: Float32Array): number {
    const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
    return Math.max(DIGITAL_SILENCE_DB, 10 * Math.log10(meanSquare));
}

/** Writes each part as a WAV header followed by PCM blocks, for createWavPartContainer. */
export class BrowserAudioRecorder implements AudioRecorder {
    readonly partDirectory = 'recorder';

    private readonly partEnds = new Emitter<PartEndReason>();
    readonly subscribeToPartEnd = this.partEnds.subscribe;
    /** Emits nothing, because a browser keeps its timers running during a capture. */
    readonly subscribeToHeartbeat = new Emitter().subscribe;
    private part: Part | null = null;
    private status = IDLE_STATUS;
    /** The number of samples in all parts of the current capture. */
    private capturedSampleCount = 0;

    constructor(
        private readonly files: FileStorage,
        private readonly conditions: ReadonlyObservable<Conditions>,
    ) {}

    /** The mode changes between captures, so each capture starts at the beginning of the sample conversation. */
    readonly setAudioMode: SetAudioMode = async () => {
        this.capturedSampleCount = 0;
    };

    async preparePart(): Promise<string> {
        const path = `${this.partDirectory}/recording-${createUuid()}.wav`;
        const isReal = this.conditions.getValue().microphone === 'real';
        this.part = { path, microphone: await (isReal ? openRealMicrophone() : openSampleMicrophone(this.capturedSampleCount)) };
        await this.files.writeFile(path, createWavHeader(0));
        return path;
    }

    async startPart(): Promise<void> {
        const { part } = this;
        if (!part) throw new Error('startPart requires preparePart first');
        this.status = { ...IDLE_STATUS, isRecording: true };
        part.microphone.start(samples => this.appendSamples(part, samples));
    }

    async stopPart(): Promise<void> {
        this.closePart();
    }

    getStatus(): RecorderStatus {
        return this.status;
    }

    /** Ends the current part as the system would. */
    endPart(reason: PartEndReason): void {
        if (!this.status.isRecording) return;
        this.closePart();
        this.partEnds.emit(reason);
    }

    private closePart(): void {
        this.part?.microphone.close();
        this.part = null;
        this.status = IDLE_STATUS;
    }

    private appendSamples(part: Part, samples: Float32Array): void {
        if (part !== this.part) return;
        if (this.conditions.getValue().isMicrophoneSilent) samples.fill(0);
        this.capturedSampleCount += samples.length;
        const partDurationMs = this.status.partDurationMs + samples.length / SAMPLES_PER_MS;
        this.status = { isRecording: true, partDurationMs, levelDb: measureLevelDb(samples) };
        this.files.appendFile(part.path, encodeWav(samples).subarray(WAV_HEADER_BYTES)).catch(() => {
            if (part === this.part) this.endPart('error');
        });
    }
}
