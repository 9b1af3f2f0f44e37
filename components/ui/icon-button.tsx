import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useButtonColors, type ButtonVariant } from './button-variants';
import { Icon, type IconProps } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';

interface IconButtonProps extends Omit<SpringPressableProps, 'children'>, Pick<IconProps, 'icon' | 'isFilled' | 'isDirectional'> {
    /** Read by screen readers. */
    label: string;
    variant?: ButtonVariant;
    isRound?: boolean;
    /** Side of the visible shape. The touch target is at least 44 pt. */
    size?: number;
    iconSize?: number;
}

export function IconButton({
    icon,
    isFilled,
    isDirectional,
    label,
    variant = 'surface',
    isRound,
    size = 40,
    iconSize,
    className,
    ...pressableProps
}: IconButtonProps): ReactNode {
    const { foreground, backgroundColor } = useButtonColors(variant);
    return (
        <SpringPressable
            aria-label={label}
            className={clsx('min-h-11 min-w-11 items-center justify-center', className)}
            contentClassName={clsx('items-center justify-center', isRound ? 'rounded-full' : 'rounded-icon-button')}
            contentStyle={{ width: size, height: size, backgroundColor }}
            {...pressableProps}>
            <Icon icon={icon} size={iconSize} color={foreground} isFilled={isFilled} isDirectional={isDirectional} />
        </SpringPressable>
    );
}
