import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { appendFileSync, statSync } from 'node:fs';
import { SAMPLE_CONVERSATION, SAMPLES } from '~/dev/samples/sample-audio';
import { getSampleFilePath } from '~/dev/samples/sample-files';
import type { AudioMode, SetAudioMode } from '~/platform/audio-player';
import type { AudioRecorder, PartEndReason, RecorderStatus } from '~/platform/audio-recorder';
import type { CancelTimer } from '~/platform/clock';
import { Emitter } from '../emitter';
import type { FakePermissions } from '../fake-system';
import type { TestClock } from '../test-clock';
import { LoopingAdtsSource } from './looping-adts-source';
import type { NodeFileStorage } from './node-file-storage';
import type { ProcessLifetime } from './process-lifetime';

const WRITE_INTERVAL_MS = 250;
const DIGITAL_SILENCE_DB = -160;

interface RecorderDependencies {
    files: NodeFileStorage;
    clock: TestClock;
    permissions: FakePermissions;
    lifetime: ProcessLifetime;
}

/** Copies the frames of an ADTS file into part files as clock time passes, also in the background. A part continues the previous one. */
export class NodeAudioRecorder implements AudioRecorder {
    readonly partDirectory = 'recorder';
    /** The level that getStatus reports during capture. */
    levelDb = -24;
    /** Records digital silence, as Android does during a call. */
    isSilenced = false;
    /** Discards frames while getStatus still reports capture. */
    isStalled = false;
    /** With false, a full disk discards frames without an event, as it can on Android. */
    reportsWriteErrors = true;
    /** While set, startPart rejects with this error. */
    startError: Error | null = null;
    /** Runs synchronously after frames were appended to the part at startOffset. */
    afterWrite: ((partPath: string, startOffset: number) => void) | null = null;
    readonly partPaths: string[] = [];
    readonly audioModes: AudioMode[] = [];
    /** The duration of all frames written so far, in all parts. */
    writtenDurationMs = 0;

    private readonly partEnds = new Emitter<PartEndReason>();
    readonly subscribeToPartEnd = this.partEnds.subscribe;
    private readonly heartbeats = new Emitter();
    readonly subscribeToHeartbeat = this.heartbeats.subscribe;
    private state: 'idle' | 'prepared' | 'recording' | 'failed' = 'idle';
    private nextSource = new LoopingAdtsSource(getSampleFilePath(SAMPLE_CONVERSATION.fileName));
    private part = { path: '', source: this.nextSource, startMs: 0, frameCount: 0 };
    private cancelTimer: CancelTimer | null = null;

    constructor(private readonly dependencies: RecorderDependencies) {}

    /** As on iOS, the playback mode stops a running recorder without an event. */
    readonly setAudioMode: SetAudioMode = mode =>
        this.dependencies.lifetime.runNativeCall(() => {
            this.audioModes.push(mode);
            if (mode === 'playback' && this.state === 'recording') this.closePart();
        });

    async preparePart(): Promise<string> {
        const { files, permissions } = this.dependencies;
        if (this.state !== 'idle') throw new Error(`preparePart requires stopPart first in state ${this.state}`);
        if (permissions.microphoneStatus !== 'granted') throw new Error(`microphoneStatus is ${permissions.microphoneStatus}`);
        const path = `${this.partDirectory}/recording-${randomUUID()}.aac`;
        this.state = 'prepared';
        this.part = { path, source: this.nextSource, startMs: 0, frameCount: 0 };
        await files.writeFile(path, '');
        this.partPaths.push(path);
        return path;
    }

    startPart(): Promise<void> {
        return this.dependencies.lifetime.runNativeCall(() => {
            if (this.state !== 'prepared') throw new Error(`startPart requires preparePart first in state ${this.state}`);
            if (this.audioModes.at(-1) !== 'recording') throw new Error("startPart requires the audio mode 'recording'");
            if (this.startError) throw this.startError;
            this.state = 'recording';
            this.part.startMs = this.dependencies.clock.getMonotonicMs();
            this.scheduleWrite();
        });
    }

    stopPart(): Promise<void> {
        return this.dependencies.lifetime.runNativeCall(() => this.closePart());
    }

    getStatus(): RecorderStatus {
        if (this.state !== 'recording') return { isRecording: false, partDurationMs: 0, levelDb: DIGITAL_SILENCE_DB };
        const partDurationMs = this.dependencies.clock.getMonotonicMs() - this.part.startMs;
        return { isRecording: true, partDurationMs, levelDb: this.isSilenced ? DIGITAL_SILENCE_DB : this.levelDb };
    }

    /** Ends the running part from the native side. */
    endPart(reason: PartEndReason): void {
        if (this.state !== 'recording') throw new Error(`endPart requires a running part, but state is ${this.state}`);
        this.closePart();
        if (reason === 'error') this.state = 'failed';
        this.partEnds.emit(reason);
    }

    /** The next part starts at the beginning of this mono ADTS file. */
    selectSource(absolutePath: string): void {
        this.nextSource = new LoopingAdtsSource(absolutePath);
    }

    /** The next part has a sample rate of 16 kHz instead of 44.1 kHz. */
    connectHeadset(): void {
        this.selectSource(getSampleFilePath(SAMPLES.headset.fileName));
    }

    private closePart(): void {
        this.cancelTimer?.();
        if (this.state === 'recording') this.writeDueFrames();
        this.state = 'idle';
    }

    private scheduleWrite(): void {
        this.cancelTimer = this.dependencies.clock.startNativeTimer(WRITE_INTERVAL_MS, () => {
            if (this.dependencies.files.isDiskFull && this.reportsWriteErrors) return this.endPart('error');
            this.writeDueFrames();
            this.scheduleWrite();
            this.heartbeats.emit();
        });
    }

    private writeDueFrames(): void {
        const { files } = this.dependencies;
        const { path, source, frameCount } = this.part;
        const dueFrameCount = Math.floor(this.getStatus().partDurationMs / source.frameDurationMs) - frameCount;
        const frames = Array.from({ length: dueFrameCount }, () => (this.isSilenced ? source.silentFrame : source.readNextFrame()));
        this.part.frameCount += frames.length;
        if (this.isStalled || files.isDiskFull) return;
        const absolutePath = files.getAbsolutePath(path);
        const startOffset = statSync(absolutePath, { throwIfNoEntry: false })?.size ?? 0;
        appendFileSync(absolutePath, Buffer.concat(frames));
        this.afterWrite?.(path, startOffset);
        this.writtenDurationMs += frames.length * source.frameDurationMs;
    }
}
