import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { getLanguageDirection } from '~/components/ui/direction-view';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import type { PlaybackFollower } from '../hooks/use-follow-playback';
import type { Transcript } from '../hooks/use-transcript';
import type { TranscriptSearch } from '../hooks/use-transcript-search';
import type { OpenSheet } from '../sheets/sheet-request';
import { findActiveItemIndex, type TranscriptItem } from '../transcript/transcript-items';
import type { TranscriptScroller } from '../transcript/transcript-scroller';
import { InterruptionMarker } from './interruption-marker';
import { SegmentRow } from './segment-row';
import { TranscriptFooter } from './transcript-footer';
import { TranscriptHeader } from './transcript-header';

interface TranscriptListProps {
    scroller: TranscriptScroller;
    recording: Recording;
    transcript: Transcript;
    items: TranscriptItem[];
    hasAudio: boolean;
    search: TranscriptSearch;
    follower: PlaybackFollower;
    /** Must be stable, like onOpenSheet, or every visible row renders with the list. */
    onPlayFrom(positionMs: number): void;
    onOpenSheet: OpenSheet;
    onScroll(scrollOffset: number): void;
}

/** The scrolling body of the screen. It opens at the playback position, so mount it only after the transcript has loaded. */
export function TranscriptList(props: TranscriptListProps): ReactNode {
    const { scroller, recording, transcript, items, hasAudio, search, follower, onPlayFrom, onOpenSheet, onScroll } = props;
    const { playback } = useServices();
    const { formatSpeakerName } = useFormatters();
    const [initialItemIndex] = useState(() => findActiveItemIndex(items, playback.positions.getPosition(recording.id).getValue()));

    function handleDragStart(): void {
        Keyboard.dismiss();
        follower.stopFollowing();
    }

    function renderItem({ item, index }: { item: TranscriptItem; index: number }): ReactElement {
        if (item.kind === 'interruption') return <InterruptionMarker interruption={item.interruption} />;
        return (
            <SegmentRow
                segment={item.segment}
                activeUntilMs={item.activeUntilMs}
                hasBookmark={item.hasBookmark}
                speakerName={formatSpeakerName(item.segment.speakerKey, recording.speakerNames)}
                direction={getLanguageDirection(recording.language)}
                hasAudio={hasAudio}
                query={search.query}
                currentMatch={search.currentMatch?.itemIndex === index ? search.currentMatch : undefined}
                onPlayFrom={onPlayFrom}
                onOpenSheet={onOpenSheet}
            />
        );
    }

    return (
        <FlashList
            ref={list => scroller.attachList(list)}
            testID="transcript"
            data={items}
            renderItem={renderItem}
            keyExtractor={item => item.key}
            getItemType={item => item.kind}
            initialScrollIndex={initialItemIndex > 0 ? initialItemIndex : undefined}
            keyboardShouldPersistTaps="handled"
            onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
            onScrollBeginDrag={handleDragStart}
            ListHeaderComponent={<TranscriptHeader recording={recording} onOpenSheet={onOpenSheet} />}
            ListFooterComponent={
                <TranscriptFooter recording={recording} transcript={transcript} hasAudio={hasAudio} onOpenSheet={onOpenSheet} />
            }
        />
    );
}
