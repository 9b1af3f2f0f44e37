import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { ReadonlyObservable } from '~/utils/observable-value';
import { findActiveItemIndex, type TranscriptItem } from '../transcript/transcript-items';
import type { ItemRegion, TranscriptScroller } from '../transcript/transcript-scroller';

interface FollowOptions {
    scroller: TranscriptScroller;
    items: TranscriptItem[];
    position: ReadonlyObservable<number>;
    /** True while another feature controls the scroll offset. */
    isSuspended: boolean;
}

export interface PlaybackFollower {
    isFollowing: boolean;
    /** Scrolls to the active segment and follows it from there. */
    startFollowing(): void;
    stopFollowing(): void;
}

function findActiveRegion(scroller: TranscriptScroller, items: TranscriptItem[], positionMs: number): ItemRegion | null {
    const itemIndex = findActiveItemIndex(items, positionMs);
    const item = items[itemIndex];
    if (item?.kind !== 'segment') return null;
    const { startMs, endMs } = item.segment;
    return scroller.getRegion(itemIndex, clamp((positionMs - startMs) / Math.max(1, endMs - startMs), 0, 1));
}

/** Keeps the active segment in view until the user scrolls. */
export function useFollowPlayback({ scroller, items, position, isSuspended }: FollowOptions): PlaybackFollower {
    const [isFollowing, setIsFollowing] = useState(true);
    const isMotionReduced = useReducedMotion();
    const revealedRegionRef = useRef<ItemRegion | null>(null);

    const revealRegion = useCallback(
        (region: ItemRegion) => {
            revealedRegionRef.current = region;
            if (scroller.isScrolling() || scroller.getVisibility(region) !== 'full') void scroller.scrollToRegion(region, !isMotionReduced);
        },
        [scroller, isMotionReduced],
    );

    const handlePosition = useEffectEvent((positionMs: number) => {
        if (!isFollowing || isSuspended || scroller.isScrolling()) return;
        const previousRegion = revealedRegionRef.current;
        const region = findActiveRegion(scroller, items, positionMs);
        if (!region || (region.itemIndex === previousRegion?.itemIndex && region.offset === previousRegion.offset)) return;

        // A screen reader or a tap on the status bar scrolls without a drag event.
        const hasScrolledAway = previousRegion !== null && scroller.getVisibility(previousRegion) === 'none';
        if (hasScrolledAway) setIsFollowing(false);
        else revealRegion(region);
    });
    useEffect(() => position.subscribe(positionMs => handlePosition(positionMs)), [position]);

    const startFollowing = useCallback(() => {
        setIsFollowing(true);
        revealRegion(findActiveRegion(scroller, items, position.getValue()) ?? scroller.getRegion(0, 0));
    }, [scroller, items, position, revealRegion]);

    return { isFollowing, startFollowing, stopFollowing: () => setIsFollowing(false) };
}
