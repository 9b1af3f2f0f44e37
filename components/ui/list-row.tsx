import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import type { ColorToken } from '~/theme/colors';
import { Icon } from './icon';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'> {
    title: string;
    description?: string;
    icon?: LucideIcon;
    /** Color of the icon and title. */
    color?: ColorToken;
    /** Shown after the title, or below it when both do not fit. */
    value?: string;
    trailing?: ReactNode;
    onPress?(): void;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-2';

/** A row of a card or sheet. It has no side padding of its own. */
export function ListRow({ title, description, icon, color, value, trailing, onPress, ...pressableProps }: ListRowProps): ReactNode {
    const content = (
        <>
            {icon && <Icon icon={icon} color={color} />}
            <View className="flex-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <Text color={color} className="shrink">
                        {title}
                    </Text>
                    {value !== undefined && (
                        <Text color="text-secondary" className="shrink">
                            {value}
                        </Text>
                    )}
                </View>
                {description !== undefined && (
                    <Text variant="caption" color="text-secondary">
                        {description}
                    </Text>
                )}
            </View>
            {trailing}
        </>
    );
    if (!onPress)
        return (
            <View className={ROW_CLASSES} testID={pressableProps.testID}>
                {content}
            </View>
        );
    return (
        <Pressable
            role="button"
            onPress={() => onPress()}
            className={clsx(ROW_CLASSES, 'active:opacity-60', pressableProps.disabled && 'opacity-40')}
            {...pressableProps}>
            {content}
        </Pressable>
    );
}

type RowVariantProps = Omit<ListRowProps, 'trailing' | 'role' | 'aria-checked'>;

/** A row that opens another screen or sheet. */
export function NavigationRow(rowProps: RowVariantProps): ReactNode {
    return <ListRow {...rowProps} trailing={<Icon icon={ChevronRight} size={18} color="text-secondary" isDirectional />} />;
}

export function RadioRow({ isSelected, ...rowProps }: RowVariantProps & { isSelected: boolean }): ReactNode {
    return (
        <ListRow
            {...rowProps}
            role="radio"
            aria-checked={isSelected}
            trailing={<View className="w-5">{isSelected && <Icon icon={Check} color="info" />}</View>}
        />
    );
}

interface SwitchRowProps extends Omit<RowVariantProps, 'onPress'> {
    isOn: boolean;
    onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
    return (
        <ListRow
            {...rowProps}
            role="switch"
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            trailing={<SwitchIndicator isOn={isOn} />}
        />
    );
}
