import type { FlashListRef } from '@shopify/flash-list';
import { Mutex } from 'async-mutex';
import type { TranscriptItem } from './transcript-items';

/** Space above a revealed region, in points, which keeps the end of the previous segment in view. */
const TOP_MARGIN = 72;

/** A vertical part of a list item, in points from the top of that item. */
export interface ItemRegion {
    itemIndex: number;
    offset: number;
    height: number;
}

/** Measures and scrolls the transcript list for the search and for following playback. */
export class TranscriptScroller {
    private readonly mutex = new Mutex();
    private list: FlashListRef<TranscriptItem> | null = null;
    private targetRegion: ItemRegion | null = null;

    attachList(list: FlashListRef<TranscriptItem> | null): void {
        this.list = list;
    }

    isScrolling(): boolean {
        return this.mutex.isLocked();
    }

    /** Returns the part of an item that contains fraction of its height. An item is divided into parts of half a viewport. */
    getRegion(itemIndex: number, fraction: number): ItemRegion {
        const itemHeight = this.list?.getLayout(itemIndex)?.height;
        if (!this.list || !itemHeight) return { itemIndex, offset: 0, height: 0 };
        const maxRegionHeight = Math.max(1, this.list.getWindowSize().height / 2);
        const offset = Math.floor((fraction * itemHeight) / maxRegionHeight) * maxRegionHeight;
        return { itemIndex, offset, height: Math.min(maxRegionHeight, itemHeight - offset) };
    }

    getVisibility(region: ItemRegion): 'full' | 'partial' | 'none' {
        const itemLayout = this.list?.getLayout(region.itemIndex);
        if (!this.list || !itemLayout) return 'none';
        const top = this.list.getFirstItemOffset() + itemLayout.y + region.offset - this.list.getAbsoluteLastScrollOffset();
        const bottom = top + region.height;
        const viewportHeight = this.list.getWindowSize().height;
        if (top >= 0 && bottom <= viewportHeight) return 'full';
        return bottom > 0 && top < viewportHeight ? 'partial' : 'none';
    }

    /** scrollToIndex takes several renders, so a request waits for the running one. Only the latest waiting request is applied. */
    scrollToRegion(region: ItemRegion, isAnimated: boolean): Promise<void> {
        this.targetRegion = region;
        return this.mutex.runExclusive(async () => {
            if (region !== this.targetRegion) return;
            await this.list?.scrollToIndex({ index: region.itemIndex, viewOffset: region.offset - TOP_MARGIN, animated: isAnimated });
        });
    }
}
