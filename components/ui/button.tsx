import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '~/theme/colors';
import { useButtonColors, type ButtonVariant } from './button-variants';
import { Icon } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';
import { Text } from './text';

const BUTTON_SIZES = {
    regular: { heightClass: 'min-h-12', paddingClass: 'px-6', textVariant: 'body', iconSize: 18 },
    small: { heightClass: 'min-h-9', paddingClass: 'px-4', textVariant: 'caption', iconSize: 15 },
} as const;

interface ButtonProps extends Omit<SpringPressableProps, 'children'> {
    label: string;
    icon?: LucideIcon;
    variant?: ButtonVariant;
    size?: keyof typeof BUTTON_SIZES;
    /** Replaces the icon with a spinner and disables the button. */
    isBusy?: boolean;
}

/** A pill button. The touch target is at least 44 pt high in both sizes. */
export function Button({
    label,
    icon,
    variant = 'primary',
    size = 'regular',
    isBusy,
    disabled,
    className,
    ...pressableProps
}: ButtonProps): ReactNode {
    const colors = useThemeColors();
    const { foreground, backgroundColor } = useButtonColors(variant);
    const { heightClass, paddingClass, textVariant, iconSize } = BUTTON_SIZES[size];
    return (
        <SpringPressable
            disabled={disabled || isBusy}
            aria-busy={isBusy}
            className={clsx('min-h-11 min-w-11 max-w-full justify-center', className)}
            contentClassName={clsx(
                'flex-row items-center justify-center gap-2 rounded-3xl py-1.5',
                heightClass,
                backgroundColor && paddingClass,
            )}
            contentStyle={{ backgroundColor }}
            {...pressableProps}>
            {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
            {icon && !isBusy && <Icon icon={icon} size={iconSize} color={foreground} />}
            <Text variant={textVariant} weight="semibold" color={foreground} align="center" className="shrink">
                {label}
            </Text>
        </SpringPressable>
    );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children, className }: { children: ReactNode; className?: string }): ReactNode {
    return (
        <View className={clsx('flex-row flex-wrap gap-2', className)}>
            {Children.map(children, button => button && <View className="min-w-[45%] max-w-full grow">{button}</View>)}
        </View>
    );
}
