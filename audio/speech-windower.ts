import { findQuietestFrameIndex, FRAME_MS, FRAME_SAMPLE_COUNT, measureFrameLevels, SAMPLES_PER_MS } from './frame-levels';
import { getDetectionStartMs, PauseDetector, type ClassifiedFrame } from './pause-detector';
import { SampleBuffer } from './sample-buffer';
import { WindowPlanner, type WindowBounds } from './window-planner';

export interface SpeechWindow extends WindowBounds {
    samples: Float32Array;
}

/** Cuts a stream of samples into speech windows. It holds at most one window plus the detector's lookahead. */
export class SpeechWindower {
    /** The offset of the first sample to add. It precedes startMs, because the noise floor depends on earlier audio. */
    readonly inputStartMs: number;

    private readonly detector = new PauseDetector();
    private readonly planner: WindowPlanner;
    private readonly buffer: SampleBuffer;
    private measuredEndIndex: number;
    private remainingHistoryFrameCount: number;

    /** @param startMs No window contains audio before this offset. */
    constructor(startMs: number, maxWindowMs: number) {
        const alignedStartMs = Math.ceil(startMs / FRAME_MS) * FRAME_MS;
        this.inputStartMs = getDetectionStartMs(alignedStartMs);
        this.planner = new WindowPlanner(alignedStartMs, maxWindowMs);
        this.measuredEndIndex = this.inputStartMs * SAMPLES_PER_MS;
        this.buffer = new SampleBuffer(this.measuredEndIndex);
        this.remainingHistoryFrameCount = (alignedStartMs - this.inputStartMs) / FRAME_MS;
    }

    /** All audio before this offset is in a returned window or has no speech. */
    getPendingStartMs(): number {
        return this.planner.getPendingStartMs();
    }

    /** Returns the windows that these samples complete. */
    addSamples(samples: Float32Array): SpeechWindow[] {
        this.buffer.discardSamplesBefore(Math.min(this.measuredEndIndex, this.getPendingStartMs() * SAMPLES_PER_MS));
        this.buffer.appendSamples(samples);
        const levelsDb = measureFrameLevels(this.buffer.getSamples(this.measuredEndIndex, this.buffer.getEndIndex()));
        this.measuredEndIndex += levelsDb.length * FRAME_SAMPLE_COUNT;
        return this.attachSamples(this.planWindows(this.detector.addLevels(levelsDb)));
    }

    /** Returns the remaining windows at the end of the stream. */
    flushWindows(): SpeechWindow[] {
        return this.attachSamples([...this.planWindows(this.detector.flushFrames()), ...this.planner.flushWindows()]);
    }

    private planWindows(frames: ClassifiedFrame[]): WindowBounds[] {
        const historyFrameCount = Math.min(this.remainingHistoryFrameCount, frames.length);
        this.remainingHistoryFrameCount -= historyFrameCount;
        return this.planner.addFrames(frames.slice(historyFrameCount));
    }

    private attachSamples(windows: WindowBounds[]): SpeechWindow[] {
        return windows.map(bounds => ({
            ...bounds,
            samples: this.buffer.getSamples(bounds.startMs * SAMPLES_PER_MS, bounds.endMs * SAMPLES_PER_MS),
        }));
    }
}

/** Splits a window at the quietest point in the middle third of its speech. */
export function splitWindow(window: SpeechWindow): [SpeechWindow, SpeechWindow] {
    const { samples, startMs, speechStartMs, speechEndMs } = window;
    const getFrameIndex = (fraction: number): number =>
        Math.round((speechStartMs + (speechEndMs - speechStartMs) * fraction - startMs) / FRAME_MS);
    const frameIndex = findQuietestFrameIndex(measureFrameLevels(samples), getFrameIndex(1 / 3), getFrameIndex(2 / 3));
    const splitMs = startMs + frameIndex * FRAME_MS;
    return [
        { ...window, endMs: splitMs, speechEndMs: splitMs, samples: samples.subarray(0, frameIndex * FRAME_SAMPLE_COUNT) },
        { ...window, startMs: splitMs, speechStartMs: splitMs, samples: samples.subarray(frameIndex * FRAME_SAMPLE_COUNT) },
    ];
}
