import { clamp } from 'es-toolkit';

export const BAR_DURATION_MS = 100;
/** Enough bars to fill the widest waveform. */
export const MAX_BAR_COUNT = 120;

const FLOOR_DB = -55;
const CEILING_DB = -5;
/** A late timer skips a few bars, which take the current level. A longer gap was time in the background, whose levels are unknown. */
const MAX_FILLED_BAR_COUNT = 5;

export interface MeterReading {
    elapsedMs: number;
    /** The number of bars since the start of the capture. */
    barCount: number;
    /** The levels of the last bars, from 0 to 1, oldest first. */
    levels: number[];
}

export const EMPTY_METER_READING: MeterReading = { elapsedMs: 0, barCount: 0, levels: [] };

function normalizeLevel(levelDb: number): number {
    // Squaring keeps room noise flat, so that speech stands out.
    return clamp((levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB), 0, 1) ** 2;
}

export function advanceMeterReading(reading: MeterReading, elapsedMs: number, levelDb: number): MeterReading {
    const barCount = Math.max(reading.barCount, Math.floor(elapsedMs / BAR_DURATION_MS));
    const newBarCount = Math.min(barCount - reading.barCount, MAX_BAR_COUNT);
    const newLevels = new Array<number>(newBarCount).fill(newBarCount > MAX_FILLED_BAR_COUNT ? 0 : normalizeLevel(levelDb));
    return { elapsedMs, barCount, levels: [...reading.levels, ...newLevels].slice(-MAX_BAR_COUNT) };
}
