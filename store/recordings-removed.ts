import { createAction, type EntityState } from '@reduxjs/toolkit';

/** Removes the recordings with these ids and every row that references them. It deletes no file. */
export const recordingsRemoved = createAction<string[]>('recordings/removed');

export function findReferencingIds(state: EntityState<{ recordingId: string }, string>, recordingIds: string[]): string[] {
    const recordingIdSet = new Set(recordingIds);
    return state.ids.filter(id => recordingIdSet.has(state.entities[id].recordingId));
}
