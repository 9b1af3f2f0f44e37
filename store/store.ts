import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { appSlice } from './app-slice';
import { bookmarksSlice } from './bookmarks-slice';
import { captureSlice } from './capture-slice';
import { collectionsSlice } from './collections-slice';
import { correctionsSlice } from './corrections-slice';
import { desktopResultsSlice } from './desktop-results-slice';
import { fileTombstonesSlice } from './file-tombstones-slice';
import { importsSlice } from './imports-slice';
import { pairedDevicesSlice } from './paired-devices-slice';
import { recordingsSlice } from './recordings-slice';
import { settingsSlice } from './settings-slice';
import { speechModelsSlice } from './speech-models-slice';
import { syncItemsSlice } from './sync-items-slice';
import { syncSlice } from './sync-slice';
import { transcriptionJobsSlice } from './transcription-jobs-slice';

const rootReducer = combineSlices(
    appSlice,
    bookmarksSlice,
    captureSlice,
    collectionsSlice,
    correctionsSlice,
    desktopResultsSlice,
    fileTombstonesSlice,
    importsSlice,
    pairedDevicesSlice,
    recordingsSlice,
    settingsSlice,
    speechModelsSlice,
    syncItemsSlice,
    syncSlice,
    transcriptionJobsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(): AppStore {
    return configureStore({
        reducer: rootReducer,
        // Both development checks traverse the whole library on every action.
        middleware: getDefaultMiddleware => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    });
}
