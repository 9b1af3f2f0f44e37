import { clamp, minBy } from 'es-toolkit';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import type { Bookmark } from '~/data/tables/bookmarks';
import { useObservable } from '~/hooks/use-observable';
import type { ReadonlyObservable } from '~/utils/observable-value';
import { formatTimecode } from '~/utils/time-format';
import { Waveform } from './waveform';

const TICK_SIZE = 12;
/** A touch that ends within this distance of a tick, in points, seeks to that bookmark exactly. */
const TICK_SNAP_DISTANCE = 16;
/** A screen reader's increment moves by this fraction of the duration. */
const ACCESSIBILITY_STEP_FRACTION = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Timeline {
    durationMs: number;
    bookmarks: Bookmark[];
}

interface ScrubberProps extends Timeline {
    position: ReadonlyObservable<number>;
    peaks: number[];
    onSeek(positionMs: number): void;
}

function getFraction(positionMs: number, durationMs: number): number {
    return clamp(positionMs / Math.max(1, durationMs), 0, 1);
}

function getTouchPositionMs({ x, y }: { x: number; y: number }, width: number, { durationMs, bookmarks }: Timeline): number {
    const getTickDistance = ({ offsetMs }: Bookmark): number => Math.hypot(getFraction(offsetMs, durationMs) * width - x, y - TICK_SIZE);
    const nearestBookmark = minBy(bookmarks, getTickDistance);
    if (nearestBookmark && getTickDistance(nearestBookmark) <= TICK_SNAP_DISTANCE) return nearestBookmark.offsetMs;
    return clamp(x / width, 0, 1) * durationMs;
}

const BookmarkTicks = memo(function BookmarkTicks({ bookmarks, durationMs }: Timeline): ReactNode {
    return bookmarks.map(({ id, offsetMs }) => (
        <View
            key={id}
            testID="bookmark-tick"
            className="absolute top-3 w-0 items-center"
            style={{ left: `${getFraction(offsetMs, durationMs) * 100}%` }}>
            <Icon icon={BookmarkIcon} size={TICK_SIZE} color="bookmark" isFilled />
        </View>
    ));
});

/** The waveform, its bookmark ticks and the times. A drag previews the position and seeks on release. */
export function Scrubber({ position, durationMs, bookmarks, peaks, onSeek }: ScrubberProps): ReactNode {
    const { t } = useTranslation();
    const [width, setWidth] = useState(0);
    const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
    const playbackPositionMs = useObservable(position);
    const positionMs = dragPositionMs ?? playbackPositionMs;

    const gesture = useMemo(() => {
        const timeline = { durationMs, bookmarks };
        const seekToTouch = (touch: { x: number; y: number }, isCompleted: boolean): void => {
            if (isCompleted) onSeek(getTouchPositionMs(touch, width, timeline));
        };
        const pan = Gesture.Pan()
            .runOnJS(true)
            .minDistance(2)
            .onUpdate(touch => setDragPositionMs(getTouchPositionMs(touch, width, timeline)))
            .onEnd(seekToTouch)
            .onFinalize(() => setDragPositionMs(null));
        return Gesture.Race(pan, Gesture.Tap().runOnJS(true).onEnd(seekToTouch));
    }, [bookmarks, durationMs, onSeek, width]);

    function stepPosition(actionName: string): void {
        onSeek(positionMs + durationMs * ACCESSIBILITY_STEP_FRACTION * (actionName === 'increment' ? 1 : -1));
    }

    return (
        <View>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    // iOS derives the adjustable trait from this prop only, not from role="slider".
                    accessibilityRole="adjustable"
                    aria-label={t('player.position')}
                    aria-valuemin={0}
                    aria-valuemax={Math.floor(durationMs / 1000)}
                    aria-valuenow={Math.floor(positionMs / 1000)}
                    aria-valuetext={formatTimecode(positionMs)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={event => stepPosition(event.nativeEvent.actionName)}
                    onLayout={event => setWidth(event.nativeEvent.layout.width)}
                    className="h-16 justify-end">
                    <BookmarkTicks bookmarks={bookmarks} durationMs={durationMs} />
                    {width > 0 && (
                        <Waveform peaks={peaks} width={width} playheadX={Math.round(getFraction(positionMs, durationMs) * width)} />
                    )}
                </View>
            </GestureDetector>
            <View className="flex-row justify-between pt-1">
                <Text testID="elapsed-time" variant="caption" color={dragPositionMs === null ? 'text-secondary' : 'info'} isTabular>
                    {formatTimecode(positionMs)}
                </Text>
                <Text testID="remaining-time" variant="caption" color="text-secondary" isTabular style={{ writingDirection: 'ltr' }}>
                    {`−${formatTimecode(durationMs - Math.floor(positionMs / 1000) * 1000)}`}
                </Text>
            </View>
        </View>
    );
}
