import { clamp } from 'es-toolkit';
import { FRAME_MS } from './frame-levels';

export interface ClassifiedFrame {
    levelDb: number;
    isSpeech: boolean;
}

/** Frames that share one threshold. */
interface Step {
    levelsDb: number[];
    lowLevelDb: number;
    highLevelDb: number;
}

const STEP_MS = 500;
const STEP_FRAME_COUNT = STEP_MS / FRAME_MS;
const HISTORY_STEP_COUNT = 20;
const LOOKAHEAD_STEP_COUNT = 2;

const LOW_QUANTILE = 0.1;
const HIGH_QUANTILE = 0.8;
/** A quantile of the steps rather than their minimum, so that a dropout does not lower the noise floor. */
const NOISE_FLOOR_QUANTILE = 0.2;
/** The threshold is this fraction of the way from the noise floor to the loudest nearby sound, within the two margins. */
const MARGIN_RATIO = 0.3;
const MIN_MARGIN_DB = 3.5;
const MAX_MARGIN_DB = 14;
/** A sound shorter than 100 ms is a click or a keystroke. */
const MIN_RUN_FRAME_COUNT = 5;

function sortAscending(values: number[]): number[] {
    return values.slice().sort((first, second) => first - second);
}

function getQuantile(sortedValues: number[], quantile: number): number {
    return sortedValues[Math.floor(sortedValues.length * quantile)];
}

function createStep(levelsDb: number[]): Step {
    const sortedLevelsDb = sortAscending(levelsDb);
    return { levelsDb, lowLevelDb: getQuantile(sortedLevelsDb, LOW_QUANTILE), highLevelDb: getQuantile(sortedLevelsDb, HIGH_QUANTILE) };
}

function computeThresholdDb(steps: Step[]): number {
    const noiseFloorDb = getQuantile(sortAscending(steps.map(step => step.lowLevelDb)), NOISE_FLOOR_QUANTILE);
    const loudestLevelDb = Math.max(...steps.map(step => step.highLevelDb));
    return noiseFloorDb + clamp((loudestLevelDb - noiseFloorDb) * MARGIN_RATIO, MIN_MARGIN_DB, MAX_MARGIN_DB);
}

/** Returns the offset from which a new PauseDetector classifies the audio after offsetMs exactly as one that started at 0. */
export function getDetectionStartMs(offsetMs: number): number {
    return Math.max(0, Math.floor(offsetMs / STEP_MS) - HISTORY_STEP_COUNT - 1) * STEP_MS;
}

/** Classifies a stream of frame levels against the noise floor of the surrounding audio, so the result is independent of the input gain. */
export class PauseDetector {
    private readonly ungroupedLevelsDb: number[] = [];
    /** The history, followed by the steps that are not classified yet. */
    private readonly steps: Step[] = [];
    private nextStepIndex = 0;
    /** Consecutive frames above the threshold that are still too few to count as speech. */
    private readonly undecidedLevelsDb: number[] = [];
    private runFrameCount = 0;
    private readonly classifiedFrames: ClassifiedFrame[] = [];

    /** Returns the newly classified frames, in order. They lag the input by up to 1.6 s. */
    addLevels(levelsDb: number[]): ClassifiedFrame[] {
        for (const levelDb of levelsDb) {
            if (this.ungroupedLevelsDb.push(levelDb) === STEP_FRAME_COUNT) this.addStep();
        }
        return this.classifiedFrames.splice(0);
    }

    /** Returns the remaining frames at the end of the stream. */
    flushFrames(): ClassifiedFrame[] {
        if (this.ungroupedLevelsDb.length > 0) this.addStep();
        while (this.nextStepIndex < this.steps.length) this.classifyNextStep();
        this.classifyUndecidedFrames(false);
        return this.classifiedFrames.splice(0);
    }

    private addStep(): void {
        this.steps.push(createStep(this.ungroupedLevelsDb.splice(0)));
        if (this.steps.length - this.nextStepIndex > LOOKAHEAD_STEP_COUNT) this.classifyNextStep();
    }

    private classifyNextStep(): void {
        const thresholdDb = computeThresholdDb(this.steps);
        for (const levelDb of this.steps[this.nextStepIndex].levelsDb) {
            this.undecidedLevelsDb.push(levelDb);
            this.runFrameCount = levelDb > thresholdDb ? this.runFrameCount + 1 : 0;
            if (this.runFrameCount === 0) this.classifyUndecidedFrames(false);
            else if (this.runFrameCount >= MIN_RUN_FRAME_COUNT) this.classifyUndecidedFrames(true);
        }
        if (this.nextStepIndex < HISTORY_STEP_COUNT) this.nextStepIndex++;
        else this.steps.shift();
    }

    private classifyUndecidedFrames(isSpeech: boolean): void {
        for (const levelDb of this.undecidedLevelsDb) this.classifiedFrames.push({ levelDb, isSpeech });
        this.undecidedLevelsDb.length = 0;
    }
}
