import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { formatTimecode } from '~/utils/time-format';
import { selectDevicesWithCopy } from '../sync-selectors';

export function RemovedAudioPanel({ recordingId }: { recordingId: string }): ReactNode {
    const { t } = useTranslation();
    const durationMs = useAppSelector(state => selectRecording(state, recordingId)?.durationMs ?? 0);
    const devices = useAppSelector(state => selectDevicesWithCopy(state, recordingId), shallowEqual);
    return (
        <View className="flex-row items-center gap-3">
            <IconTile icon={MonitorCheck} tone="success" />
            <View className="flex-1">
                <Text weight="semibold">{t('audioRemoval.keptOnDesktop')}</Text>
                <Text variant="caption" color="text-secondary" isTabular>
                    {[formatTimecode(durationMs), ...devices.map(device => device.name)].join(' · ')}
                </Text>
            </View>
        </View>
    );
}
