import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '~/components/ui/badge';
import type { Interruption } from '~/data/tables/recordings';
import { formatTimecode } from '~/utils/time-format';

export function InterruptionMarker({ interruption: { cause, offsetMs } }: { interruption: Interruption }): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-2 px-5 py-2">
            <View className="h-px min-w-3 grow bg-waveform" />
            <Badge icon={CirclePause} tone="warning" label={t(`interruptionMarker.${cause}`, { time: formatTimecode(offsetMs) })} />
            <View className="h-px min-w-3 grow bg-waveform" />
        </View>
    );
}
