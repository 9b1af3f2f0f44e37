import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, useThemeColors, type Tone } from '~/theme/colors';
import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
    icon: LucideIcon;
    label: string;
    tone?: Tone;
    /** Shows only the icon. Screen readers still read the label. */
    isIconOnly?: boolean;
    isIconFilled?: boolean;
}

export function Badge({ icon, label, tone = 'neutral', isIconOnly, isIconFilled }: BadgeProps): ReactNode {
    const colors = useThemeColors();
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            className="min-h-[22px] max-w-full shrink flex-row items-center gap-1 rounded-xl px-2"
            style={{ backgroundColor: colors[background] }}>
            <Icon icon={icon} size={isIconFilled ? 9 : 13} color={foreground} isFilled={isIconFilled} />
            {!isIconOnly && (
                <Text variant="label" color={foreground} isTabular className="shrink">
                    {label}
                </Text>
            )}
        </View>
    );
}
