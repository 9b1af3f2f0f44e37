import type { LucideIcon } from 'lucide-react-native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionView } from '~/components/ui/direction-view';
import { Icon } from '~/components/ui/icon';
import { IconButton } from '~/components/ui/icon-button';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { useServices } from '~/features/services-context';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { useAppSelector } from '~/store/hooks';
import { useIsPlaying } from '../hooks/use-is-playing';
import { useWaveform } from '../hooks/use-waveform';
import { Scrubber } from './scrubber';
import { SpeedButton } from './speed-button';

const SKIP_INTERVAL_MS = 15_000;

interface PlayerProps {
    recording: Recording;
    onPlayOrSeek(): void;
    onAddBookmark(): void;
}

function SkipButton({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress(): void }): ReactNode {
    return (
        <SpringPressable aria-label={label} contentClassName="size-12 items-center justify-center" onPress={onPress}>
            <Icon icon={icon} size={33} />
            <View aria-hidden className="absolute inset-0 items-center justify-center">
                <Text variant="label" weight="bold" allowFontScaling={false} style={{ fontSize: 10 }}>
                    {SKIP_INTERVAL_MS / 1000}
                </Text>
            </View>
        </SpringPressable>
    );
}

/** The timeline and the transport controls, which run left to right in every language. */
export function Player({ recording: { id: recordingId, durationMs }, onPlayOrSeek, onAddBookmark }: PlayerProps): ReactNode {
    const { t } = useTranslation();
    const { playback } = useServices();
    const bookmarks = useAppSelector(state => selectBookmarks(state, recordingId));
    const peaks = useWaveform(recordingId);
    const isPlaying = useIsPlaying(recordingId);
    const position = playback.positions.getPosition(recordingId);

    const seekTo = useCallback(
        (positionMs: number) => {
            void playback.seekTo(recordingId, positionMs);
            onPlayOrSeek();
        },
        [playback, recordingId, onPlayOrSeek],
    );

    function togglePlayback(): void {
        if (isPlaying) return playback.pausePlayback();
        void playback.playRecording(recordingId);
        onPlayOrSeek();
    }

    return (
        <DirectionView direction="ltr">
            <Scrubber position={position} durationMs={durationMs} bookmarks={bookmarks} peaks={peaks} onSeek={seekTo} />
            <View className="w-full max-w-md flex-row items-center justify-between self-center pt-1">
                <SpeedButton />
                <SkipButton icon={RotateCcw} label={t('player.skipBack')} onPress={() => seekTo(position.getValue() - SKIP_INTERVAL_MS)} />
                <IconButton
                    icon={isPlaying ? Pause : Play}
                    label={t(isPlaying ? 'player.pause' : 'player.play')}
                    variant="primary"
                    isRound
                    isFilled
                    size={64}
                    iconSize={26}
                    onPress={togglePlayback}
                />
                <SkipButton
                    icon={RotateCw}
                    label={t('player.skipForward')}
                    onPress={() => seekTo(position.getValue() + SKIP_INTERVAL_MS)}
                />
                <IconButton icon={BookmarkPlus} label={t('marks.add')} variant="muted" isRound size={48} onPress={onAddBookmark} />
            </View>
        </DirectionView>
    );
}
