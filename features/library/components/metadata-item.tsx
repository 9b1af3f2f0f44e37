import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { formatTimecode } from '~/utils/time-format';

interface MetadataItemProps {
    icon: LucideIcon;
    text: string;
    /** Read by screen readers in place of the icon and text. */
    label: string;
}

export function MetadataItem({ icon, text, label }: MetadataItemProps): ReactNode {
    return (
        <View accessible role="img" aria-label={label} className="flex-row items-center gap-1">
            <Icon icon={icon} size={14} color="text-secondary" />
            <Text variant="caption" color="text-secondary" isTabular>
                {text}
            </Text>
        </View>
    );
}

export function DurationItem({ durationMs }: { durationMs: number }): ReactNode {
    const { formatDuration } = useFormatters();
    return <MetadataItem icon={Clock} text={formatTimecode(durationMs)} label={formatDuration(durationMs)} />;
}
