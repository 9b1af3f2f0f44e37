import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';

/** The white surface that holds a list and reaches the bottom of the screen. */
export function ListSheet({ children }: { children?: ReactNode }): ReactNode {
    return <View className="flex-1 overflow-hidden rounded-t-sheet bg-surface">{children}</View>;
}

export function ListCaption({ text }: { text: string }): ReactNode {
    return (
        <Text role="heading" variant="caption" weight="semibold" color="text-secondary" className="px-5 pt-[18px]">
            {text}
        </Text>
    );
}
