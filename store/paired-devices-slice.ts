import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { PairedDevice } from '~/data/tables/sync';
import { createEntityState, libraryLoaded } from './library-loaded';
import type { RootState } from './store';

const adapter = createEntityAdapter<PairedDevice>();

export const pairedDevicesSlice = createSlice({
    name: 'pairedDevices',
    initialState: adapter.getInitialState(),
    reducers: {
        pairedDeviceSaved: adapter.setOne,
        pairedDeviceUpdated: adapter.updateOne,
        pairedDeviceRemoved: adapter.removeOne,
    },
    extraReducers: builder => builder.addCase(libraryLoaded, (_state, { payload }) => createEntityState(payload.pairedDevices)),
});

export const { pairedDeviceSaved, pairedDeviceUpdated, pairedDeviceRemoved } = pairedDevicesSlice.actions;

export const { selectAll: selectAllPairedDevices } = adapter.getSelectors((state: RootState) => state.pairedDevices);
