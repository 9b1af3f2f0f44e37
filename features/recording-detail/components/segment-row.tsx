import { clsx } from 'clsx';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { DirectionView, type Direction } from '~/components/ui/direction-view';
import type { Token } from '~/features/corrections/tokens';
import { useServices } from '~/features/services-context';
import { useObservableSelector } from '~/hooks/use-observable';
import type { TextRange } from '~/utils/text-range';
import { getInitialSelection } from '../editing/word-selection';
import { SegmentHeader, type SegmentHeaderProps } from './segment-header';
import { SegmentText } from './segment-text';

/** Keeps the text from dimming under a finger that starts to scroll. */
const PRESS_DELAY_MS = 80;

interface SegmentRowProps extends Omit<SegmentHeaderProps, 'isActive'> {
    activeUntilMs: number;
    direction: Direction;
    query: string | null;
    currentMatch: TextRange | undefined;
}

/** Each row selects from the position itself, so a position update renders only the rows that become or cease to be active. */
export const SegmentRow = memo(function SegmentRow({
    activeUntilMs,
    direction,
    query,
    currentMatch,
    ...headerProps
}: SegmentRowProps): ReactNode {
    const { segment, hasAudio, onPlayFrom, onOpenSheet } = headerProps;
    const { t } = useTranslation();
    const { platform, playback } = useServices();
    const touchedTokenRef = useRef<Token | undefined>(undefined);

    /** Null while the segment is inactive, and -1 while it is active without a timed word. */
    const activeWordIndex = useObservableSelector(playback.positions.getPosition(segment.recordingId), positionMs =>
        hasAudio && positionMs >= segment.startMs && positionMs < activeUntilMs
            ? segment.words.findLastIndex(word => word.startMs <= positionMs)
            : null,
    );
    const isActive = activeWordIndex !== null;

    function openActions(): void {
        onOpenSheet({ kind: 'segment-actions', segment });
    }

    function handleLongPress(): void {
        const token = touchedTokenRef.current;
        platform.haptics.playPattern('selection');
        if (token) onOpenSheet({ kind: 'correction', segment, selection: getInitialSelection(segment, token) });
        else openActions();
    }

    return (
        <DirectionView
            direction={direction}
            testID={isActive ? 'active-segment' : 'segment'}
            className={clsx('mx-2 rounded-2xl', isActive ? 'bg-surface' : 'bg-background')}>
            <SegmentHeader {...headerProps} isActive={isActive} />
            <Pressable
                testID="segment-text"
                role="button"
                aria-label={segment.text}
                accessibilityActions={[{ name: 'openActions', label: t('segment.actions') }]}
                onAccessibilityAction={openActions}
                className="px-3 pb-2.5 active:opacity-60"
                unstable_pressDelay={PRESS_DELAY_MS}
                onPress={hasAudio ? () => onPlayFrom(segment.startMs) : undefined}
                onPressOut={() => (touchedTokenRef.current = undefined)}
                onLongPress={handleLongPress}>
                <SegmentText
                    segment={segment}
                    direction={direction}
                    query={query}
                    currentMatch={currentMatch}
                    activeWord={isActive ? segment.words[activeWordIndex] : undefined}
                    onTouchToken={token => (touchedTokenRef.current = token)}
                />
            </Pressable>
        </DirectionView>
    );
});
