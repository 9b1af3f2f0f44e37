import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import type { Segment } from '~/data/tables/segments';
import { formatTimecode } from '~/utils/time-format';
import type { OpenSheet } from '../sheets/sheet-request';
import { getSpeakerColor, SpeakerDot } from './speaker-dot';

export interface SegmentHeaderProps {
    segment: Segment;
    speakerName: string;
    hasBookmark: boolean;
    hasAudio: boolean;
    isActive: boolean;
    onPlayFrom(positionMs: number): void;
    onOpenSheet: OpenSheet;
}

/** The speaker and time of a segment. The action button is on the active segment, or on every segment when none can become active. */
export const SegmentHeader = memo(function SegmentHeader(props: SegmentHeaderProps): ReactNode {
    const { segment, speakerName, hasBookmark, hasAudio, isActive, onPlayFrom, onOpenSheet } = props;
    const { t } = useTranslation();
    const time = formatTimecode(segment.startMs);
    return (
        <View className="-mb-2.5 min-h-11 flex-row">
            <Pressable
                role="button"
                accessibilityHint={t('speakers.assign')}
                className="min-w-11 shrink flex-row items-center gap-2 py-3 pe-2 ps-3 active:opacity-60"
                onPress={() => onOpenSheet({ kind: 'assign-speaker', segment })}>
                <SpeakerDot speakerKey={segment.speakerKey} />
                <Text variant="caption" weight="semibold" color={getSpeakerColor(segment.speakerKey)} numberOfLines={1} className="shrink">
                    {speakerName}
                </Text>
            </Pressable>
            <Pressable
                role="button"
                aria-label={t('player.playFrom', { time })}
                disabled={!hasAudio}
                className="grow flex-row items-center gap-2 pe-2 active:opacity-60"
                onPress={() => onPlayFrom(segment.startMs)}
                onLongPress={() => onOpenSheet({ kind: 'segment-actions', segment })}>
                <Text variant="caption" color="text-secondary" isTabular>
                    {time}
                </Text>
                {hasBookmark && <Icon icon={BookmarkIcon} size={13} color="bookmark" isFilled />}
            </Pressable>
            {(isActive || !hasAudio) && (
                <IconButton
                    icon={Ellipsis}
                    iconSize={18}
                    variant="plain"
                    label={t('segment.actions')}
                    onPress={() => onOpenSheet({ kind: 'segment-actions', segment })}
                />
            )}
        </View>
    );
});
