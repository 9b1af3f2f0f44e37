import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { useThemeColors } from '~/theme/colors';
import { BAR_WIDTH } from './waveform-paths';

/** The part of the timeline that has no audio yet. It extends to the right edge of the Svg around it. */
export function DottedLine({ startX, y }: { startX: number; y: number }): ReactNode {
    const colors = useThemeColors();
    return (
        <Line
            x1={startX}
            x2="99%"
            y1={y}
            y2={y}
            stroke={colors.waveform}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
            strokeDasharray="0.1 6.4"
        />
    );
}
