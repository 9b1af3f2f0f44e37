import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import type { SyncError, SyncItem } from '~/data/tables/sync';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { selectPairedDevice, selectTrustedDevices } from '~/store/paired-devices-slice';
import { selectRecording } from '~/store/recordings-slice';
import { getRetryDelayMs, getSentPercent } from '../sync-rules';

const ERROR_KEYS = {
    'connection-lost': 'syncQueue.connectionLost',
    'transfer-failed': 'syncQueue.transferFailed',
    'disk-full': 'syncQueue.diskFull',
    'source-missing': 'syncQueue.sourceMissing',
    'version-mismatch': 'syncDevice.incompatible',
} as const satisfies Record<SyncError, string>;

function ItemStatus({ item }: { item: SyncItem }): ReactNode {
    const { t } = useTranslation();
    const { formatBytes } = useFormatters();
    const name = useAppSelector(state => selectPairedDevice(state, item.deviceId)?.name ?? '');
    const isConnected = useAppSelector(state => state.sync.connections[item.deviceId] === 'connected');
    const hasSeveralDevices = useAppSelector(state => selectTrustedDevices(state).length > 1);
    const sizes = { sent: formatBytes(item.bytesSent), total: formatBytes(item.totalBytes) };
    const isWaitingForDevice = !isConnected && item.error === null;

    function getStatusText(): string {
        if (item.error) return t(ERROR_KEYS[item.error], sizes);
        if (isWaitingForDevice) return t('syncQueue.waitingFor', { name });
        if (item.state === 'done') return t('syncQueue.sendingEdits');
        return item.state === 'sending' ? t('syncQueue.progress', sizes) : t('syncQueue.waiting', { size: sizes.total });
    }

    const notes = [
        hasSeveralDevices && !isWaitingForDevice && t('syncQueue.destination', { name }),
        getRetryDelayMs(item) !== null && t('syncQueue.retryPending'),
    ].filter(Boolean);
    return (
        <>
            <Text variant="caption" color={item.error ? 'danger' : 'text-secondary'} isTabular>
                {getStatusText()}
            </Text>
            {notes.length > 0 && (
                <Text variant="caption" color="text-secondary">
                    {notes.join(' · ')}
                </Text>
            )}
        </>
    );
}

export const QueueRow = memo(function QueueRow({ item }: { item: SyncItem }): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    const { sync } = useServices();
    const title = useAppSelector(state => selectRecording(state, item.recordingId)?.title ?? '');
    return (
        <View testID="sync-item" className="gap-1.5 py-3">
            <View className="flex-row items-center gap-3">
                <View className="flex-1">
                    <Text weight="medium" numberOfLines={2}>
                        {title}
                    </Text>
                    <ItemStatus item={item} />
                </View>
                {item.state === 'sending' && (
                    <Text weight="semibold" color="info" isTabular>
                        {formatPercent(getSentPercent(item))}
                    </Text>
                )}
                {item.state === 'failed' && (
                    <Button
                        variant="tinted"
                        size="small"
                        label={t('actions.retry')}
                        aria-label={t('syncQueue.retryRecording', { title })}
                        onPress={() => sync.queue.retryItems(({ id }) => id === item.id)}
                    />
                )}
            </View>
            {item.state === 'sending' && <ProgressBar percent={getSentPercent(item)} label={title} />}
        </View>
    );
});
