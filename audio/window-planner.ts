import { findQuietestFrameIndex, FRAME_MS } from './frame-levels';
import type { ClassifiedFrame } from './pause-detector';

/** A range of a recording for one recognition request. The speech range excludes the padding. */
export interface WindowBounds {
    startMs: number;
    endMs: number;
    speechStartMs: number;
    speechEndMs: number;
}

/** A pause of this length always ends a window, and starts a new segment. */
export const SEGMENT_PAUSE_MS = 1500;

const PADDING_FRAME_COUNT = 500 / FRAME_MS;

/** A recognizer needs a few seconds of context, and a live transcript needs results soon, so a longer window ends at a shorter pause. */
function getRequiredPauseMs(windowMs: number, maxWindowMs: number): number {
    if (windowMs >= Math.min(15_000, maxWindowMs * 0.7)) return 400;
    if (windowMs >= Math.min(5000, maxWindowMs * 0.4)) return 800;
    return SEGMENT_PAUSE_MS;
}

/** Groups a stream of classified frames into windows that do not overlap, and skips the audio between them. */
export class WindowPlanner {
    /** The frames from pendingStartMs on. */
    private frames: ClassifiedFrame[] = [];
    /** The index after the last speech frame, or 0 when frames has no speech. */
    private speechEndIndex = 0;
    private readonly windows: WindowBounds[] = [];

    constructor(
        private pendingStartMs: number,
        private readonly maxWindowMs: number,
    ) {}

    /** All audio before this offset is in a returned window or skipped. */
    getPendingStartMs(): number {
        return this.pendingStartMs;
    }

    /** Returns the windows that these frames complete. */
    addFrames(frames: ClassifiedFrame[]): WindowBounds[] {
        for (const frame of frames) this.addFrame(frame);
        return this.windows.splice(0);
    }

    /** Returns the unfinished window, if any, at the end of the stream. */
    flushWindows(): WindowBounds[] {
        if (this.speechEndIndex > 0) this.cutWindow(this.speechEndIndex + PADDING_FRAME_COUNT);
        return this.windows.splice(0);
    }

    private addFrame(frame: ClassifiedFrame): void {
        const frameCount = this.frames.push(frame);
        if (frame.isSpeech) this.speechEndIndex = frameCount;
        if (this.speechEndIndex === 0) {
            if (frameCount > PADDING_FRAME_COUNT) this.skipFirstFrame();
            return;
        }
        const pauseMs = (frameCount - this.speechEndIndex) * FRAME_MS;
        if (pauseMs > 0 && pauseMs >= getRequiredPauseMs(this.speechEndIndex * FRAME_MS, this.maxWindowMs)) this.cutAfterSpeech();
        else if ((frameCount + 1) * FRAME_MS > this.maxWindowMs) this.cutAtQuietestFrame();
    }

    private skipFirstFrame(): void {
        this.frames.shift();
        this.pendingStartMs += FRAME_MS;
    }

    /** Leaves half of a short pause to the next window. */
    private cutAfterSpeech(): void {
        const pauseFrameCount = this.frames.length - this.speechEndIndex;
        this.cutWindow(this.speechEndIndex + Math.min(PADDING_FRAME_COUNT, Math.ceil(pauseFrameCount / 2)));
    }

    private cutAtQuietestFrame(): void {
        const levelsDb = this.frames.map(frame => frame.levelDb);
        this.cutWindow(findQuietestFrameIndex(levelsDb, Math.floor(levelsDb.length / 2), levelsDb.length));
    }

    private cutWindow(frameCount: number): void {
        const speechFlags = this.frames.slice(0, frameCount).map(frame => frame.isSpeech);
        const remainingFrames = this.frames.slice(frameCount);
        const startMs = this.pendingStartMs;
        this.pendingStartMs += speechFlags.length * FRAME_MS;
        this.windows.push({
            startMs,
            endMs: this.pendingStartMs,
            speechStartMs: startMs + speechFlags.indexOf(true) * FRAME_MS,
            speechEndMs: startMs + (speechFlags.lastIndexOf(true) + 1) * FRAME_MS,
        });
        // The remaining frames are added again, so the next window is the same after a restart at this window's end.
        this.frames = [];
        this.speechEndIndex = 0;
        for (const frame of remainingFrames) this.addFrame(frame);
    }
}
