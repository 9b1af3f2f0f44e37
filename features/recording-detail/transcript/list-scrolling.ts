import type { FlashListRef } from '@shopify/flash-list';
import type { TranscriptItem } from './transcript-items';

/** Space above a revealed region, in points, which keeps the end of the previous segment in view. */
const TOP_MARGIN = 72;

export type TranscriptListRef = FlashListRef<TranscriptItem>;

/** A vertical part of a list item, in points from the top of that item. */
export interface ItemRegion {
    itemIndex: number;
    offset: number;
    height: number;
}

/** Returns the part of an item that contains fraction of its height. An item is divided into parts of half a viewport. */
export function getItemRegion(list: TranscriptListRef, itemIndex: number, fraction: number): ItemRegion {
    const itemHeight = list.getLayout(itemIndex)?.height ?? 0;
    const maxRegionHeight = Math.max(1, list.getWindowSize().height / 2);
    const offset = Math.floor((fraction * itemHeight) / maxRegionHeight) * maxRegionHeight;
    return { itemIndex, offset, height: Math.min(maxRegionHeight, itemHeight - offset) };
}

export function getRegionVisibility(list: TranscriptListRef, region: ItemRegion): 'full' | 'partial' | 'none' {
    const itemY = list.getLayout(region.itemIndex)?.y ?? 0;
    const top = list.getFirstItemOffset() + itemY + region.offset - list.getAbsoluteLastScrollOffset();
    const bottom = top + region.height;
    const viewportHeight = list.getWindowSize().height;
    if (top >= 0 && bottom <= viewportHeight) return 'full';
    return bottom > 0 && top < viewportHeight ? 'partial' : 'none';
}

export function scrollToRegion(list: TranscriptListRef, region: ItemRegion, isAnimated: boolean): Promise<void> {
    return list.scrollToIndex({ index: region.itemIndex, viewOffset: region.offset - TOP_MARGIN, animated: isAnimated });
}
