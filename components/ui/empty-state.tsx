import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '~/theme/colors';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    message?: string;
    tone?: Tone;
    /** Buttons. */
    children?: ReactNode;
}

/** An icon, a title and a next step, centered in the available space. Put it in a ScreenScrollView, a list or a Card. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
    return (
        <View className="grow items-center justify-center px-4 py-7">
            <IconTile icon={icon} tone={tone} size={92} isRound />
            <Text role="heading" variant="heading" align="center" className="mt-5">
                {title}
            </Text>
            {message !== undefined && (
                <Text color="text-secondary" align="center" className="mt-2 max-w-sm">
                    {message}
                </Text>
            )}
            {children && <View className="mt-6 max-w-full flex-row flex-wrap justify-center gap-2.5">{children}</View>}
        </View>
    );
}
