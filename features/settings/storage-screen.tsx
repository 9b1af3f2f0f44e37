import { orderBy, partition, sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { Card, RowCard, SectionTitle } from '~/components/ui/card';
import { NavigationRow } from '~/components/ui/list-row';
import { useAppSelector } from '~/store/hooks';
import { useFormatters } from '../interface-language/use-formatters';
import { FreeSyncedAudioRow } from '../sync/components/free-synced-audio-row';
import { ModelsRow } from './components/models-row';
import { StorageSummary } from './components/storage-summary';
import { selectRecordingsWithAudio } from './hooks/use-storage-usage';

const LARGEST_RECORDING_COUNT = 10;

export function StorageScreen(): ReactNode {
    const { t } = useTranslation();
    const { formatBytes, formatDateTime } = useFormatters();
    const [keptRecordings, deletedRecordings] = partition(useAppSelector(selectRecordingsWithAudio), ({ deletedAt }) => deletedAt === null);
    const largestRecordings = orderBy(keptRecordings, ['audioBytes'], ['desc']).slice(0, LARGEST_RECORDING_COUNT);
    const deletedBytes = sumBy(deletedRecordings, recording => recording.audioBytes);
    return (
        <Screen>
            <StackHeader title={t('storageUsage.title')} />
            <ScreenScrollView>
                <Card className="mt-2">
                    <StorageSummary />
                    <FreeSyncedAudioRow />
                </Card>
                <SectionTitle title={t('storageUsage.freeUp')} />
                <RowCard>
                    <NavigationRow
                        icon={Trash}
                        title={t('deleted.title')}
                        value={deletedBytes > 0 ? formatBytes(deletedBytes) : undefined}
                        onPress={() => router.navigate('/recently-deleted')}
                    />
                    <ModelsRow />
                </RowCard>
                {largestRecordings.length > 0 && (
                    <>
                        <SectionTitle title={t('storageUsage.largest')} />
                        <RowCard>
                            {largestRecordings.map(({ id, title, createdAt, audioBytes }) => (
                                <NavigationRow
                                    key={id}
                                    title={title}
                                    description={`${formatBytes(audioBytes)} · ${formatDateTime(createdAt)}`}
                                    onPress={() => router.navigate({ pathname: '/recording/[id]', params: { id } })}
                                />
                            ))}
                        </RowCard>
                    </>
                )}
            </ScreenScrollView>
        </Screen>
    );
}
