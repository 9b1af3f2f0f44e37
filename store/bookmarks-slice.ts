import { createEntityAdapter, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { groupBy, sortBy } from 'es-toolkit';
import type { Bookmark } from '~/data/tables/bookmarks';
import { createEntityState, libraryLoaded } from './library-loaded';
import { findReferencingIds, recordingsRemoved } from './recordings-removed';
import type { RootState } from './store';

const adapter = createEntityAdapter<Bookmark>();

export const bookmarksSlice = createSlice({
    name: 'bookmarks',
    initialState: adapter.getInitialState(),
    reducers: {
        bookmarkSaved: (state, { payload: bookmark }: PayloadAction<Bookmark>) => adapter.setOne(state, bookmark),
        bookmarkRemoved: (state, { payload: bookmark }: PayloadAction<Bookmark>) => adapter.removeOne(state, bookmark.id),
    },
    extraReducers: builder =>
        builder
            .addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.bookmarks))
            .addCase(recordingsRemoved, (state, { payload }) => adapter.removeMany(state, findReferencingIds(state, payload))),
});

export const { bookmarkSaved, bookmarkRemoved } = bookmarksSlice.actions;

export const { selectAll: selectAllBookmarks } = adapter.getSelectors((state: RootState) => state.bookmarks);

const NO_BOOKMARKS: Bookmark[] = [];

const selectBookmarksByRecordingId = createSelector(selectAllBookmarks, bookmarks =>
    groupBy(sortBy(bookmarks, ['offsetMs']), bookmark => bookmark.recordingId),
);

/** A recording's bookmarks, ordered by offsetMs. */
export function selectBookmarks(state: RootState, recordingId: string): Bookmark[] {
    return selectBookmarksByRecordingId(state)[recordingId] ?? NO_BOOKMARKS;
}
