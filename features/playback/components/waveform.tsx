import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '~/theme/colors';

const HEIGHT = 40;
const BAR_WIDTH = 3;
const MAX_BAR_LENGTH = 26;

interface WaveformProps {
    peaks: number[];
    width: number;
    /** Distance of the playhead from the left edge, in points. */
    playheadX: number;
}

function buildBarPath(x: number, length: number): string {
    return `M${x} ${(HEIGHT - length) / 2}v${length}`;
}

export const Waveform = memo(function Waveform({ peaks, width, playheadX }: WaveformProps): ReactNode {
    const colors = useThemeColors();
    const barPitch = width / peaks.length;
    const barPaths = peaks.map((peak, index) => buildBarPath((index + 0.5) * barPitch, Math.max(0.1, peak * MAX_BAR_LENGTH)));
    const playedBarCount = Math.round(playheadX / barPitch);
    const playheadCenterX = BAR_WIDTH / 2 + (playheadX / width) * (width - BAR_WIDTH);
    const playedPath = barPaths.slice(0, playedBarCount).join('') + buildBarPath(playheadCenterX, HEIGHT - BAR_WIDTH);
    return (
        <Svg width={width} height={HEIGHT}>
            <Path d={barPaths.slice(playedBarCount).join('')} stroke={colors.waveform} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
            <Path d={playedPath} stroke={colors.primary} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
        </Svg>
    );
});
