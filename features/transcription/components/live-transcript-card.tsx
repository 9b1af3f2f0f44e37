import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Banner } from '~/components/ui/banner';
import { Card } from '~/components/ui/card';
import { DirectionView, getLanguageDirection, type Direction } from '~/components/ui/direction-view';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import type { Segment } from '~/data/tables/segments';
import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { formatTimecode } from '~/utils/time-format';
import { useLatestSegments } from '../hooks/use-latest-segments';

const VISIBLE_SEGMENT_COUNT = 20;
const END_TOLERANCE_POINTS = 24;

interface LiveSegmentProps {
    segment: Segment;
    direction: Direction;
    isLatest: boolean;
    hasBookmark: boolean;
}

function LiveSegment({ segment, direction, isLatest, hasBookmark }: LiveSegmentProps): ReactNode {
    const { t } = useTranslation();
    return (
        <DirectionView direction={direction}>
            <View className="flex-row items-center gap-1">
                <Text variant="caption" color="text-secondary" isTabular>
                    {formatTimecode(segment.startMs)}
                </Text>
                {hasBookmark && (
                    <View accessible role="img" aria-label={t('liveTranscript.marked')}>
                        <Icon icon={BookmarkIcon} size={13} color="bookmark" isFilled />
                    </View>
                )}
            </View>
            <Text variant="transcript" color={isLatest ? 'text' : 'text-secondary'} style={{ writingDirection: direction }}>
                {segment.text}
            </Text>
        </DirectionView>
    );
}

/** Stays scrolled to its end, except after the user has scrolled back. */
function FollowingScrollView({ label, children }: { label: string; children: ReactNode }): ReactNode {
    const scrollViewRef = useRef<ScrollView>(null);
    const isFollowingRef = useRef(true);
    const offsetRef = useRef(0);

    function updateIsFollowing({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        if (contentSize.height - layoutMeasurement.height - contentOffset.y <= END_TOLERANCE_POINTS) isFollowingRef.current = true;
        else if (contentOffset.y < offsetRef.current) isFollowingRef.current = false;
        offsetRef.current = contentOffset.y;
    }

    function followEnd(): void {
        if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd();
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            role="region"
            aria-label={label}
            tabIndex={0}
            nestedScrollEnabled
            className="flex-1"
            contentContainerClassName="gap-2 pb-3.5"
            scrollEventThrottle={100}
            onScroll={updateIsFollowing}
            onLayout={followEnd}
            onContentSizeChange={followEnd}>
            {children}
        </ScrollView>
    );
}

/** The latest segments of the running capture. */
export function LiveTranscriptCard({ recordingId }: { recordingId: string }): ReactNode {
    const { t } = useTranslation();
    const { segments, hasLoadFailed } = useLatestSegments(recordingId, VISIBLE_SEGMENT_COUNT);
    const liveState = useObservable(useServices().transcription.liveState);
    const bookmarks = useAppSelector(state => selectBookmarks(state, recordingId));
    const language = useAppSelector(state => selectRecording(state, recordingId)?.language);
    const direction = language ? getLanguageDirection(language) : 'ltr';
    const hasFailed = liveState?.status === 'failed' || hasLoadFailed;
    const hasBookmarkBetween = (startMs: number, endMs = Infinity): boolean =>
        bookmarks.some(({ offsetMs }) => offsetMs >= startMs && offsetMs < endMs);
    return (
        <Card className="flex-1 gap-2 overflow-hidden pt-3.5">
            <View className="flex-row items-center gap-1.5">
                <Icon icon={TextAlignStart} size={14} color="text-secondary" isDirectional />
                <Text role="heading" variant="caption" weight="semibold" color="text-secondary" className="shrink">
                    {t('liveTranscript.title')}
                </Text>
            </View>
            <FollowingScrollView label={t('liveTranscript.title')}>
                {segments.map((segment, index) => (
                    <LiveSegment
                        key={segment.id}
                        segment={segment}
                        direction={direction}
                        isLatest={index === segments.length - 1}
                        hasBookmark={hasBookmarkBetween(segment.startMs, segments[index + 1]?.startMs)}
                    />
                ))}
                {hasFailed && <Banner icon={CircleAlert} message={t('liveTranscript.failed')} />}
                {!hasFailed && segments.length === 0 && <Text color="text-secondary">{t('liveTranscript.empty')}</Text>}
            </FollowingScrollView>
        </Card>
    );
}
