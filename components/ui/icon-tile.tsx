import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, useThemeColors, type Tone } from '~/theme/colors';
import { Icon } from './icon';

interface IconTileProps {
    icon: LucideIcon;
    tone?: Tone;
    size?: number;
    isRound?: boolean;
}

/** A decorative icon on a tinted rounded square or circle. */
export function IconTile({ icon, tone = 'info', size = 40, isRound }: IconTileProps): ReactNode {
    const colors = useThemeColors();
    const { foreground, background } = TONE_COLORS[tone];
    const shapeStyle = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.32), backgroundColor: colors[background] };
    return (
        <View className="items-center justify-center" style={shapeStyle}>
            <Icon icon={icon} size={Math.round(size * (isRound ? 0.42 : 0.5))} color={foreground} />
        </View>
    );
}
