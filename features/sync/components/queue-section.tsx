import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { IconTile } from '~/components/ui/icon-tile';
import { ListRow } from '~/components/ui/list-row';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useAppSelector } from '~/store/hooks';
import { selectIsEverythingSynced, selectPendingItems, selectSyncedCount } from '../sync-selectors';
import { QueueRow } from './queue-row';

const MAX_VISIBLE_ROW_COUNT = 20;

function EmptyQueueRow(): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const syncedCount = useAppSelector(selectSyncedCount);
    const isEverythingSynced = useAppSelector(selectIsEverythingSynced) && syncedCount > 0;
    return (
        <View className="flex-row items-center gap-3 py-3">
            <IconTile icon={isEverythingSynced ? Check : Inbox} tone={isEverythingSynced ? 'success' : 'neutral'} />
            <View className="flex-1">
                <Text weight="medium">{t(isEverythingSynced ? 'syncQueue.allSynced' : 'syncQueue.empty')}</Text>
                {syncedCount > 0 && (
                    <Text variant="caption" color="text-secondary">
                        {t('syncQueue.syncedCount', { number: formatNumber(syncedCount) })}
                    </Text>
                )}
            </View>
        </View>
    );
}

export function QueueSection(): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const items = useAppSelector(selectPendingItems);
    const hiddenCount = items.length - MAX_VISIBLE_ROW_COUNT;
    return (
        <>
            <SectionTitle title={t('sync.queue')} />
            <RowCard>
                {items.length === 0 && <EmptyQueueRow />}
                {items.slice(0, MAX_VISIBLE_ROW_COUNT).map(item => (
                    <QueueRow key={item.id} item={item} />
                ))}
                {hiddenCount > 0 && <ListRow color="text-secondary" title={t('syncQueue.more', { number: formatNumber(hiddenCount) })} />}
            </RowCard>
        </>
    );
}
