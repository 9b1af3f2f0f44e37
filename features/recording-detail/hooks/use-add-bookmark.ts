import { v4 as createUuid } from 'uuid';
import type { Bookmark } from '~/data/tables/bookmarks';
import { useServices } from '~/features/services-context';
import { bookmarkSaved, selectBookmarks } from '~/store/bookmarks-slice';

/** A second tap within this much audio reuses the bookmark of the first. */
const MIN_BOOKMARK_DISTANCE_MS = 500;

/** Returns a function that bookmarks the playback position. */
export function useAddBookmark(recordingId: string): () => Bookmark {
    const { platform, playback, store } = useServices();
    return () => {
        platform.haptics.playPattern('mark');
        const offsetMs = playback.positions.getPosition(recordingId).getValue();
        const bookmarks = selectBookmarks(store.getState(), recordingId);
        const existingBookmark = bookmarks.find(bookmark => Math.abs(bookmark.offsetMs - offsetMs) < MIN_BOOKMARK_DISTANCE_MS);
        if (existingBookmark) return existingBookmark;

        const bookmark = { id: createUuid(), recordingId, offsetMs, comment: '', createdAt: platform.clock.getEpochMs() };
        store.dispatch(bookmarkSaved(bookmark));
        return bookmark;
    };
}
