import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextColumn } from '~/components/layout/text-column';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import type { PairedDevice } from '~/data/tables/sync';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import type { ConnectionStatus } from '~/store/sync-slice';
import type { ColorToken } from '~/theme/colors';
import { getStartOfDay } from '~/utils/calendar';
import { DeviceActionsSheet } from './device-actions-sheet';

type DeviceStatus = ConnectionStatus | 'unverified' | 'removed';

const STATUS_LABELS = {
    connected: { key: 'syncDevice.connected', color: 'success' },
    away: { key: 'syncDevice.away', color: 'text-secondary' },
    'address-taken': { key: 'syncDevice.away', color: 'text-secondary' },
    unverified: { key: 'syncDevice.unverified', color: 'warning' },
    incompatible: { key: 'syncDevice.incompatible', color: 'danger' },
    'keychain-failed': { key: 'pairing.keychain', color: 'danger' },
    removed: { key: 'syncDevice.removed', color: 'danger' },
} as const satisfies Record<DeviceStatus, { key: string; color: ColorToken }>;

function getDeviceStatus(device: PairedDevice, connectionStatus: ConnectionStatus = 'away'): DeviceStatus {
    if (device.state !== 'admitted') return 'removed';
    return device.isCodeVerified ? connectionStatus : 'unverified';
}

export function PairedDeviceRow({ device }: { device: PairedDevice }): ReactNode {
    const { t } = useTranslation();
    const { formatTime, formatShortDay } = useFormatters();
    const { sync, platform } = useServices();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const status = useAppSelector(state => getDeviceStatus(device, state.sync.connections[device.id]));

    const nowEpochMs = platform.clock.getEpochMs();
    const time =
        device.lastSeenAt >= getStartOfDay(nowEpochMs) ? formatTime(device.lastSeenAt) : formatShortDay(device.lastSeenAt, nowEpochMs);
    return (
        <View testID="paired-device" className="flex-row flex-wrap items-center justify-end gap-x-3 py-3">
            <IconTile icon={Monitor} tone={status === 'connected' ? 'info' : 'neutral'} />
            <TextColumn minWidth={90}>
                <Text variant="row" numberOfLines={2}>
                    {device.name}
                </Text>
                <View className="flex-row items-center gap-1.5">
                    {status === 'connected' && <View className="size-[7px] rounded-full bg-success" />}
                    <Text variant="caption" color={STATUS_LABELS[status].color} className="shrink">
                        {t(STATUS_LABELS[status].key, { time })}
                    </Text>
                </View>
            </TextColumn>
            {status === 'removed' ? (
                <Button variant="muted" size="small" label={t('audioRemoval.confirm')} onPress={() => sync.unpairDevice(device.id)} />
            ) : (
                <IconButton
                    icon={Ellipsis}
                    label={t('syncDevice.options', { name: device.name })}
                    className="-me-2"
                    onPress={() => setIsSheetOpen(true)}
                />
            )}
            {isSheetOpen && <DeviceActionsSheet device={device} onClose={() => setIsSheetOpen(false)} />}
        </View>
    );
}
