import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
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

export function selectPairedDevice(state: RootState, deviceId: string): PairedDevice | undefined {
    return state.pairedDevices.entities[deviceId];
}

/** True when the users of both devices have confirmed the pairing code. Only such a desktop exchanges recording data. */
export function isTrustedDevice(device: PairedDevice | undefined): boolean {
    return device?.state === 'admitted' && device.isCodeVerified;
}

export const selectTrustedDevices = createSelector(selectAllPairedDevices, devices => devices.filter(isTrustedDevice));
