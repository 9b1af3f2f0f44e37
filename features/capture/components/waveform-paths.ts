import { BAR_DURATION_MS } from '../level-meter';

export const BAR_WIDTH = 3;
export const BAR_PITCH = 7;
export const POINTS_PER_MS = BAR_PITCH / BAR_DURATION_MS;
/** The strip above the bars that holds the bookmark flags. */
export const FLAG_ROW_HEIGHT = 14;

const MIN_BAR_LENGTH = 2;
const MAX_BAR_FRACTION = 0.86;

export interface WaveformSize {
    width: number;
    height: number;
}

export function getBaselineY({ height }: WaveformSize): number {
    return (FLAG_ROW_HEIGHT + height) / 2;
}

/** Returns an SVG path with one vertical line per level. The last line is one pitch before endX. */
export function buildBarsPath(levels: number[], endX: number, size: WaveformSize): string {
    const maxLength = (size.height - FLAG_ROW_HEIGHT) * MAX_BAR_FRACTION;
    const lines = levels.map((level, index) => {
        const length = Math.max(MIN_BAR_LENGTH, Math.round(level * maxLength));
        return `M${endX - (levels.length - index) * BAR_PITCH} ${getBaselineY(size) - length / 2}v${length}`;
    });
    return lines.join('');
}

/** Returns an SVG path with an 8 × 10 bookmark flag centered on each x. */
export function buildFlagsPath(centerXs: number[]): string {
    return centerXs.map(centerX => `M${centerX - 4} 2q0 -2 2 -2h4q2 0 2 2v8l-4 -2.5l-4 2.5z`).join('');
}
