import { clsx } from 'clsx';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import { useFormatters } from '../../interface-language/use-formatters';
import { useStorageUsage } from '../hooks/use-storage-usage';

const STORAGE_KINDS = [
    { field: 'audioBytes', labelKey: 'storageUsage.audio', colorClass: 'bg-primary' },
    { field: 'modelBytes', labelKey: 'storageUsage.models', colorClass: 'bg-speaker-2' },
    { field: 'textBytes', labelKey: 'storageUsage.text', colorClass: 'bg-bookmark' },
] as const;

/** The total, a bar divided by kind of data, and its legend. accessory follows the free space. */
export function StorageSummary({ accessory }: { accessory?: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const { formatBytes } = useFormatters();
    const usage = useStorageUsage();
    if (typeof usage === 'string') {
        return (
            <View className="min-h-[100px] justify-center">
                <Text color="text-secondary">{t(usage === 'loading' ? 'common.loading' : 'storageUsage.failed')}</Text>
            </View>
        );
    }

    const kinds = STORAGE_KINDS.map(kind => ({ ...kind, sizeBytes: usage[kind.field] })).filter(kind => kind.sizeBytes > 0);
    const totalBytes = sumBy(kinds, kind => kind.sizeBytes);
    return (
        <View className="gap-2.5 py-3.5">
            <View className="flex-row flex-wrap items-center gap-x-3">
                <Text variant="row" weight="semibold" className="shrink grow">
                    {t('storageUsage.used', { size: formatBytes(totalBytes) })}
                </Text>
                <Text variant="caption" color="text-secondary" className="shrink">
                    {t('storageUsage.free', { size: formatBytes(usage.freeBytes) })}
                </Text>
                {accessory}
            </View>
            <View className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
                {kinds.map(({ field, colorClass, sizeBytes }) => (
                    <View key={field} className={clsx('min-w-2', colorClass)} style={{ flex: (sizeBytes / totalBytes) * 100 }} />
                ))}
            </View>
            <View className="flex-row flex-wrap gap-x-3">
                {kinds.map(({ field, labelKey, colorClass, sizeBytes }) => (
                    <View key={field} className="flex-row items-center gap-1.5">
                        <View className={clsx('size-2 rounded-full', colorClass)} />
                        <Text variant="label" weight="regular" color="text-secondary">
                            {t(labelKey, { size: formatBytes(sizeBytes) })}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
