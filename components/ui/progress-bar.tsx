import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { useThemeColors, type ColorToken } from '~/theme/colors';

interface ProgressBarProps {
    /** 0 to 100, or null when unknown. */
    percent: number | null;
    /** Read by screen readers. */
    label: string;
    color?: ColorToken;
    className?: string;
}

export function ProgressBar({ percent, label, color = 'primary', className }: ProgressBarProps): ReactNode {
    const colors = useThemeColors();
    return (
        <View className={clsx('h-1.5 overflow-hidden rounded-full', className)}>
            <PaperProgressBar
                aria-label={label}
                progress={(percent ?? 0) / 100}
                indeterminate={percent === null}
                color={colors[color]}
                style={{ height: 6 }}
            />
        </View>
    );
}
