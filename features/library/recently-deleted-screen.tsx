import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenScrollView, useContentBottomPadding } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { TextColumn } from '~/components/layout/text-column';
import { Button } from '~/components/ui/button';
import { useConfirmation } from '~/components/ui/confirmation';
import { EmptyState } from '~/components/ui/empty-state';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { useAppSelector } from '~/store/hooks';
import { selectDeletedRecordings, type DeletedRecording } from '~/store/recordings-slice';
import { useFormatters } from '../interface-language/use-formatters';
import { useServices } from '../services-context';
import { ListSheet } from './components/list-sheet';
import { DurationItem } from './components/metadata-item';
import { getPurgeTime } from './deletion-service';

function useDeletePermanently(): (recordings: DeletedRecording[], question: string) => Promise<void> {
    const { t } = useTranslation();
    const { deletion } = useServices();
    const confirmAction = useConfirmation();
    return async (recordings, question) => {
        const isConfirmed = await confirmAction({
            title: question,
            message: t('deleted.permanentMessage'),
            confirmLabel: t('deleted.deletePermanently'),
            isDestructive: true,
        });
        if (isConfirmed) await deletion.deletePermanently(recordings.map(recording => recording.id));
    };
}

function DeletedRecordingRow({ recording }: { recording: DeletedRecording }): ReactNode {
    const { t } = useTranslation();
    const { deletion } = useServices();
    const { formatMonthAndDay } = useFormatters();
    const deletePermanently = useDeletePermanently();
    const { id, title, previewText, durationMs, deletedAt } = recording;
    return (
        <View className="mx-5 gap-0.5 border-b border-control pb-2 pt-4">
            <Text variant="row" numberOfLines={2}>
                {title}
            </Text>
            {previewText !== '' && (
                <Text color="text-secondary" numberOfLines={1}>
                    {previewText}
                </Text>
            )}
            <View className="flex-row flex-wrap items-center gap-x-3">
                <DurationItem durationMs={durationMs} />
                <Text variant="caption" color="text-secondary">
                    {t('deleted.keptUntil', { date: formatMonthAndDay(getPurgeTime(deletedAt)) })}
                </Text>
                <View className="ms-auto flex-row gap-1">
                    <Button
                        variant="tinted"
                        size="small"
                        icon={Undo2}
                        label={t('deleted.restore')}
                        onPress={() => deletion.restoreRecordings([id])}
                    />
                    <IconButton
                        variant="muted"
                        isRound
                        size={36}
                        iconSize={17}
                        icon={Trash}
                        label={t('deleted.deletePermanently')}
                        onPress={() => deletePermanently([recording], t('library.deleteOne', { title }))}
                    />
                </View>
            </View>
        </View>
    );
}

export function RecentlyDeletedScreen(): ReactNode {
    const { t } = useTranslation();
    const recordings = useAppSelector(selectDeletedRecordings);
    const deletePermanently = useDeletePermanently();
    const paddingBottom = useContentBottomPadding();
    return (
        <Screen>
            <StackHeader title={t('deleted.title')} />
            {recordings.length === 0 ? (
                <ScreenScrollView>
                    <EmptyState icon={Trash} title={t('library.emptyFilterTitle')} message={t('deleted.retention')} />
                </ScreenScrollView>
            ) : (
                <>
                    <View className="flex-row flex-wrap items-center justify-end gap-x-4 pb-3 pe-4 ps-5">
                        <TextColumn minWidth={176}>
                            <Text variant="caption" color="text-secondary">
                                {t('deleted.retention')}
                            </Text>
                        </TextColumn>
                        <Button
                            variant="surface"
                            size="small"
                            label={t('deleted.deleteAll')}
                            onPress={() => deletePermanently(recordings, t('deleted.deleteAllTitle'))}
                        />
                    </View>
                    <ListSheet>
                        <FlashList
                            data={recordings}
                            keyExtractor={recording => recording.id}
                            renderItem={({ item }) => <DeletedRecordingRow recording={item} />}
                            contentContainerStyle={{ paddingBottom }}
                        />
                    </ListSheet>
                </>
            )}
        </Screen>
    );
}
