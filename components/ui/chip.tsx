import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { SpringPressable, type SpringPressableProps } from './spring-pressable';
import { Text } from './text';

interface ChipProps extends Omit<SpringPressableProps, 'children'> {
    label: string;
    icon?: LucideIcon;
    /** Makes the chip a checkbox. Pass role="radio" for one of a group. */
    isSelected?: boolean;
}

/** A filter or shortcut on the canvas. */
export function Chip({ label, icon, isSelected, className, ...pressableProps }: ChipProps): ReactNode {
    const color = isSelected ? 'surface' : 'text';
    return (
        <SpringPressable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            className={clsx('min-h-11 min-w-11 max-w-72 justify-center py-1', className)}
            contentClassName={clsx(
                'min-h-9 flex-row items-center justify-center gap-1.5 rounded-chip px-3.5',
                isSelected ? 'bg-text' : 'bg-surface',
            )}
            {...pressableProps}>
            {icon && <Icon icon={icon} size={15} color={color} />}
            <Text color={color} numberOfLines={2} maxFontSizeMultiplier={1.6} className="shrink">
                {label}
            </Text>
        </SpringPressable>
    );
}
