import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useServices } from '~/features/services-context';
import { useObservable } from '~/hooks/use-observable';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { useAppSelector } from '~/store/hooks';
import { useThemeColors } from '~/theme/colors';
import { BAR_DURATION_MS } from '../level-meter';
import { DottedLine } from './dotted-line';
import {
    BAR_PITCH,
    BAR_WIDTH,
    buildBarsPath,
    buildFlagsPath,
    FLAG_ROW_HEIGHT,
    getBaselineY,
    POINTS_PER_MS,
    type WaveformSize,
} from './waveform-paths';

const PLAYHEAD_FRACTION = 0.8;
/** Longer than the interval between readings, so that a late reading does not stall the scroll. */
const SCROLL_TIMING = { duration: BAR_DURATION_MS * 1.5, easing: Easing.linear };
const STATIONARY_BAR_COUNT = 25;

interface WaveformProps {
    size: WaveformSize;
    color: string;
}

/** For reduced motion: the current level, without scrolling. */
function StationaryWaveform({ size, color }: WaveformProps): ReactNode {
    const level = useObservable(useServices().capture.meter).levels.at(-1) ?? 0;
    const levels = range(STATIONARY_BAR_COUNT).map(index => level * Math.sin((Math.PI * index) / (STATIONARY_BAR_COUNT - 1)) ** 2);
    const endX = (size.width + (STATIONARY_BAR_COUNT + 1) * BAR_PITCH) / 2;
    return (
        <Svg {...size}>
            <Path d={buildBarsPath(levels, endX, size)} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
        </Svg>
    );
}

/** Draws the last bars at their position on the recording's timeline, whose origin is the parent's left edge. */
function TimelineBars({ recordingId, size, color }: WaveformProps & { recordingId: string }): ReactNode {
    const colors = useThemeColors();
    const { levels, barCount } = useObservable(useServices().capture.meter);
    const bookmarks = useAppSelector(state => selectBookmarks(state, recordingId));
    const endX = size.width - 2 * BAR_PITCH;
    const originX = barCount * BAR_PITCH - endX;
    const flagXs = bookmarks.map(bookmark => bookmark.offsetMs * POINTS_PER_MS - originX).filter(flagX => flagX > 0);
    return (
        <View style={{ transform: [{ translateX: originX }] }}>
            <Svg {...size}>
                <Path d={buildBarsPath(levels, endX, size)} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
                <Path d={buildFlagsPath(flagXs)} fill={colors.bookmark} />
            </Svg>
        </View>
    );
}

/** Moves the timeline on the UI thread. Transforms are not mirrored, so it runs left to right in every language. */
function ScrollingWaveform({ recordingId, size, color }: WaveformProps & { recordingId: string }): ReactNode {
    const colors = useThemeColors();
    const { meter } = useServices().capture;
    const elapsedMs = useSharedValue(meter.getValue().elapsedMs);
    const playheadX = Math.round(size.width * PLAYHEAD_FRACTION);
    const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX - elapsedMs.get() * POINTS_PER_MS }] }));

    useEffect(() => meter.subscribe(reading => elapsedMs.set(withTiming(reading.elapsedMs, SCROLL_TIMING))), [meter, elapsedMs]);

    return (
        <>
            <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
                <TimelineBars recordingId={recordingId} size={size} color={color} />
            </Animated.View>
            <View style={StyleSheet.absoluteFill}>
                <Svg {...size}>
                    <Rect x={playheadX} y={FLAG_ROW_HEIGHT} {...size} fill={colors.background} />
                    <DottedLine startX={playheadX + BAR_PITCH} y={getBaselineY(size)} />
                    <Line
                        x1={playheadX}
                        x2={playheadX}
                        y1={FLAG_ROW_HEIGHT + 2}
                        y2={size.height - 2}
                        stroke={color}
                        strokeWidth={BAR_WIDTH}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
        </>
    );
}

interface LiveWaveformProps {
    recordingId: string;
    isRecording: boolean;
    /** Sets the height. */
    className: string;
}

export function LiveWaveform({ recordingId, isRecording, className }: LiveWaveformProps): ReactNode {
    const { t } = useTranslation();
    const colors = useThemeColors();
    const [size, setSize] = useState<WaveformSize>({ width: 0, height: 0 });
    const Waveform = useReducedMotion() ? StationaryWaveform : ScrollingWaveform;
    // A tab stays mounted behind the others, where drawing would only use battery.
    const isVisible = useIsFocused() && size.width > 0;
    return (
        <View
            accessible
            role="img"
            aria-label={t('capture.level')}
            className={clsx('mx-2 overflow-hidden', className)}
            onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}>
            {isVisible && <Waveform recordingId={recordingId} size={size} color={colors[isRecording ? 'recording' : 'text-secondary']} />}
        </View>
    );
}
