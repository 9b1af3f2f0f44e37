import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';

interface SegmentedControlProps<Value extends string> {
    /** Read by screen readers. */
    label: string;
    options: { value: Value; label: string }[];
    selectedValue: Value;
    onSelect(value: Value): void;
}

/** A short group of exclusive options on a card. The touch targets extend beyond the visible track. */
export function SegmentedControl<Value extends string>({
    label,
    options,
    selectedValue,
    onSelect,
}: SegmentedControlProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap px-[3px]">
            <View className="absolute inset-x-0 inset-y-1 rounded-chip bg-surface-muted" />
            {options.map(option => {
                const isSelected = option.value === selectedValue;
                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(option.value)}
                        className="min-h-11 min-w-11 grow justify-center py-[7px] active:opacity-60">
                        <View
                            className={clsx(
                                'rounded-[9px] border px-2.5 py-1',
                                isSelected ? 'border-waveform bg-surface' : 'border-transparent',
                            )}>
                            <Text variant="caption" weight="medium" align="center" color={isSelected ? 'text' : 'text-secondary'}>
                                {option.label}
                            </Text>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}
