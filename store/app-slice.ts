import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StartupState = 'loading' | 'ready' | 'failed' | 'newer-database';

interface AppState {
    startupState: StartupState;
    /** True from a failed database write until a retry succeeds. */
    hasCommitFailed: boolean;
    /** The phone's first preferred language, as a BCP-47 tag. */
    deviceLanguage: string;
}

const initialState: AppState = { startupState: 'loading', hasCommitFailed: false, deviceLanguage: 'en' };

export const appSlice = createSlice({
    name: 'app',
    initialState,
    reducers: {
        appStateChanged(state, { payload: changes }: PayloadAction<Partial<AppState>>) {
            Object.assign(state, changes);
        },
    },
});

export const { appStateChanged } = appSlice.actions;
