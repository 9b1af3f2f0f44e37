import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { useThemeColors, type ColorToken } from '~/theme/colors';

export interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorToken;
    isFilled?: boolean;
    /** Mirrors the icon in a right-to-left layout, for arrows and chevrons. */
    isDirectional?: boolean;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled, isDirectional }: IconProps): ReactNode {
    const colors = useThemeColors();
    return (
        <View aria-hidden style={isDirectional && I18nManager.isRTL ? { transform: [{ scaleX: -1 }] } : undefined}>
            <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} strokeWidth={size > 30 ? 1.6 : 2} />
        </View>
    );
}
