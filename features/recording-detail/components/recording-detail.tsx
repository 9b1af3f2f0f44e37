import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Screen } from '~/components/layout/screen';
import type { Recording } from '~/data/tables/recordings';
import { useAudioAvailability } from '~/features/playback/hooks/use-audio-availability';
import { useServices } from '~/features/services-context';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { useAppSelector } from '~/store/hooks';
import { useFollowPlayback } from '../hooks/use-follow-playback';
import { useTranscript } from '../hooks/use-transcript';
import { useTranscriptSearch } from '../hooks/use-transcript-search';
import { DetailSheets } from '../sheets/detail-sheets';
import type { SheetRequest } from '../sheets/sheet-request';
import { buildTranscriptItems } from '../transcript/transcript-items';
import { TranscriptScroller } from '../transcript/transcript-scroller';
import { DetailHeader } from './detail-header';
import { FindBar } from './find-bar';
import { FollowButton } from './follow-button';
import { PlayerDock } from './player-dock';
import { TranscriptList } from './transcript-list';

/** The scroll offset, in points, at which the large title has left the viewport. */
const TITLE_SCROLL_OFFSET = 40;

interface RecordingDetailProps {
    recording: Recording;
    /** Null continues from the remembered position. */
    initialPositionMs: number | null;
}

export function RecordingDetail({ recording, initialPositionMs }: RecordingDetailProps): ReactNode {
    const { id: recordingId, interruptions } = recording;
    const { playback } = useServices();
    const transcript = useTranscript(recording);
    const { segments } = transcript;
    const bookmarks = useAppSelector(state => selectBookmarks(state, recordingId));
    const items = useMemo(() => buildTranscriptItems(segments, bookmarks, interruptions), [segments, bookmarks, interruptions]);
    const audioAvailability = useAudioAvailability(recording);
    const hasAudio = audioAvailability === 'available';

    const [scroller] = useState(() => new TranscriptScroller());
    const search = useTranscriptSearch(scroller, items);
    const isSearching = search.query !== null;
    const follower = useFollowPlayback({
        scroller,
        items,
        position: playback.positions.getPosition(recordingId),
        isSuspended: isSearching,
    });
    const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
    const [isTitleInHeader, setIsTitleInHeader] = useState(false);

    useLayoutEffect(() => {
        void playback.seekTo(recordingId, initialPositionMs ?? playback.getResumePositionMs(recordingId));
    }, [playback, recordingId, initialPositionMs]);
    // No other screen has playback controls.
    useFocusEffect(useCallback(() => () => playback.stopPlayback(), [playback]));

    const { startFollowing } = follower;
    const playFrom = useCallback(
        (startMs: number) => {
            void playback.playRecording(recordingId, { startMs });
            startFollowing();
        },
        [playback, recordingId, startFollowing],
    );
    const openSheet = useCallback((request: SheetRequest) => {
        Keyboard.dismiss();
        setSheetRequest(request);
    }, []);
    const openSearch = (): void => search.setQuery('');
    const commonProps = { recording, hasAudio, onPlayFrom: playFrom, onOpenSheet: openSheet };

    return (
        <Screen>
            {isSearching ? (
                <FindBar search={search} />
            ) : (
                <DetailHeader
                    recording={recording}
                    hasTranscript={segments.length > 0}
                    isTitleVisible={isTitleInHeader}
                    onFind={openSearch}
                    onOpenActions={() => openSheet({ kind: 'recording-actions' })}
                />
            )}
            <View className="flex-1">
                {transcript.loadState !== 'loading' && (
                    <TranscriptList
                        {...commonProps}
                        scroller={scroller}
                        transcript={transcript}
                        items={items}
                        search={search}
                        follower={follower}
                        onScroll={scrollOffset => setIsTitleInHeader(scrollOffset > TITLE_SCROLL_OFFSET)}
                    />
                )}
                {segments.length > 0 && <FollowButton recordingId={recordingId} follower={follower} />}
            </View>
            <PlayerDock recording={recording} audioAvailability={audioAvailability} onPlayOrSeek={startFollowing} />
            <DetailSheets
                {...commonProps}
                request={sheetRequest}
                segments={segments}
                onFind={openSearch}
                onClose={() => setSheetRequest(null)}
            />
        </Screen>
    );
}
