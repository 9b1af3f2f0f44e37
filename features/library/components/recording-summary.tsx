import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextColumn } from '~/components/layout/text-column';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { SyncStateBadge } from '~/features/sync/components/sync-state-badge';
import { TranscriptStateBadge } from '~/features/transcription/components/transcript-state-badge';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { useAppSelector } from '~/store/hooks';
import { DurationItem, MetadataItem } from './metadata-item';

/** The content of a library row. */
export function RecordingSummary({ recording }: { recording: Recording }): ReactNode {
    const { t } = useTranslation();
    const { formatTime, formatNumber } = useFormatters();
    const bookmarkCount = useAppSelector(state => selectBookmarks(state, recording.id).length);
    return (
        <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-3">
                <TextColumn minWidth={150} className="flex-row items-center gap-1.5">
                    {recording.isFavorite && (
                        <View accessible role="img" aria-label={t('library.favorites')}>
                            <Icon icon={Heart} size={14} color="recording" isFilled />
                        </View>
                    )}
                    <Text variant="row" numberOfLines={2} className="flex-1">
                        {recording.title}
                    </Text>
                </TextColumn>
                <Text variant="caption" color="text-secondary">
                    {formatTime(recording.createdAt)}
                </Text>
            </View>
            {recording.previewText !== '' && (
                <Text color="text-secondary" numberOfLines={1}>
                    {recording.previewText}
                </Text>
            )}
            <View className="mt-1 flex-row flex-wrap items-center gap-x-3.5 gap-y-1">
                <DurationItem durationMs={recording.durationMs} />
                {bookmarkCount > 0 && (
                    <MetadataItem
                        icon={Bookmark}
                        text={formatNumber(bookmarkCount)}
                        label={t('library.markCount', { number: formatNumber(bookmarkCount) })}
                    />
                )}
                <View className="ms-auto max-w-full flex-row flex-wrap justify-end gap-1">
                    <TranscriptStateBadge recording={recording} />
                    <SyncStateBadge recording={recording} />
                </View>
            </View>
        </View>
    );
}
