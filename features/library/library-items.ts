import { createSelector } from '@reduxjs/toolkit';
import type { Recording } from '~/data/tables/recordings';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { getStartOfDay } from '~/utils/calendar';

export type LibraryFilter = { kind: 'all' } | { kind: 'favorites' } | { kind: 'collection'; collectionId: string };

export type LibraryItem = { type: 'day'; key: string; startOfDay: number } | { type: 'recording'; key: string };

function matchesFilter(recording: Recording, filter: LibraryFilter): boolean {
    if (filter.kind === 'collection') return recording.collectionId === filter.collectionId;
    return filter.kind === 'all' || recording.isFavorite;
}

export const selectFilteredIds = createSelector(
    [selectLibraryRecordings, (_state: RootState, filter: LibraryFilter) => filter],
    (recordings, filter) => recordings.filter(recording => matchesFilter(recording, filter)).map(recording => recording.id),
);

/** Puts a header before the first recording of each local day. recordings must be ordered newest first. */
export function groupByDay(recordings: Pick<Recording, 'id' | 'createdAt'>[]): LibraryItem[] {
    const items: LibraryItem[] = [];
    let startOfDay = Infinity;
    for (const { id, createdAt } of recordings) {
        if (createdAt < startOfDay) {
            startOfDay = getStartOfDay(createdAt);
            items.push({ type: 'day', key: String(startOfDay), startOfDay });
        }
        items.push({ type: 'recording', key: id });
    }
    return items;
}
