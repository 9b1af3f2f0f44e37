import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '~/data/tables/settings';
import { libraryLoaded } from './library-loaded';
import type { RootState } from './store';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged(state, { payload: changes }: PayloadAction<Partial<Settings>>) {
            Object.assign(state, changes);
        },
    },
    extraReducers: builder => builder.addCase(libraryLoaded, (_state, { payload }) => payload.settings),
});

export const { settingsChanged } = settingsSlice.actions;

/** The BCP-47 tag that new recordings get. */
export function selectTranscriptLanguage(state: RootState): string {
    return state.settings.transcriptLanguage ?? state.app.deviceLanguage;
}
