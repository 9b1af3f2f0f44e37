import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { ReadonlyObservable } from '~/utils/observable-value';
import { getItemRegion, getRegionVisibility, scrollToRegion, type ItemRegion, type TranscriptListRef } from '../transcript/list-scrolling';
import { findActiveItemIndex, type TranscriptItem } from '../transcript/transcript-items';

interface FollowOptions {
    listRef: RefObject<TranscriptListRef | null>;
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

function findActiveRegion(list: TranscriptListRef, items: TranscriptItem[], positionMs: number): ItemRegion | null {
    const itemIndex = findActiveItemIndex(items, positionMs);
    const item = items[itemIndex];
    if (item?.kind !== 'segment') return null;
    const { startMs, endMs } = item.segment;
    return getItemRegion(list, itemIndex, clamp((positionMs - startMs) / Math.max(1, endMs - startMs), 0, 1));
}

/** Keeps the active segment in view until the user scrolls. */
export function useFollowPlayback({ listRef, items, position, isSuspended }: FollowOptions): PlaybackFollower {
    const [isFollowing, setIsFollowing] = useState(true);
    const isMotionReduced = useReducedMotion();
    const revealedRegionRef = useRef<ItemRegion | null>(null);
    const pendingScrollCountRef = useRef(0);

    const revealRegion = useCallback(
        async (list: TranscriptListRef, region: ItemRegion) => {
            revealedRegionRef.current = region;
            if (getRegionVisibility(list, region) === 'full') return;
            pendingScrollCountRef.current++;
            await scrollToRegion(list, region, !isMotionReduced);
            pendingScrollCountRef.current--;
        },
        [isMotionReduced],
    );

    const handlePosition = useEffectEvent((positionMs: number) => {
        const list = listRef.current;
        if (!list || !isFollowing || isSuspended || pendingScrollCountRef.current > 0) return;
        const previousRegion = revealedRegionRef.current;
        const region = findActiveRegion(list, items, positionMs);
        if (!region || (region.itemIndex === previousRegion?.itemIndex && region.offset === previousRegion.offset)) return;

        // A screen reader or a tap on the status bar scrolls without a drag event.
        const hasScrolledAway = previousRegion !== null && getRegionVisibility(list, previousRegion) === 'none';
        if (hasScrolledAway) setIsFollowing(false);
        else void revealRegion(list, region);
    });
    useEffect(() => position.subscribe(positionMs => handlePosition(positionMs)), [position]);

    const startFollowing = useCallback(() => {
        setIsFollowing(true);
        const list = listRef.current;
        if (list && items.length > 0)
            void revealRegion(list, findActiveRegion(list, items, position.getValue()) ?? getItemRegion(list, 0, 0));
    }, [listRef, items, position, revealRegion]);

    return { isFollowing, startFollowing, stopFollowing: () => setIsFollowing(false) };
}
