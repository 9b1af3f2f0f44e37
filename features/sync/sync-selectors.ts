import { createSelector } from '@reduxjs/toolkit';
import { isEqual, sortBy } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import { getSyncRowId, type PairedDevice, type SyncItem } from '~/data/tables/sync';
import { selectAllPairedDevices, selectTrustedDevices } from '~/store/paired-devices-slice';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { selectAllSyncItems, selectSyncItem } from '~/store/sync-items-slice';
import type { NearbyDesktop } from '~/store/sync-slice';
import { canRemoveAudio, canSendAudio, isItemPending } from './sync-rules';

const QUEUE_ORDER: SyncItem['state'][] = ['sending', 'failed', 'queued', 'done'];

export function selectHasTrustedDevice(state: RootState): boolean {
    return selectTrustedDevices(state).length > 0;
}

/** A recording's items for trusted desktops, at a cost that is independent of the library size. */
export function selectRecordingItems(state: RootState, recordingId: string): SyncItem[] {
    return selectTrustedDevices(state).flatMap(device => selectSyncItem(state, getSyncRowId(recordingId, device.id)) ?? []);
}

/** The trusted desktops that have acknowledged the recording's audio. */
export function selectDevicesWithCopy(state: RootState, recordingId: string): PairedDevice[] {
    return selectTrustedDevices(state).filter(device => selectSyncItem(state, getSyncRowId(recordingId, device.id))?.state === 'done');
}

/** The recordings that may be sent to the desktop and have never been queued for it, newest first. */
export function selectUnqueuedRecordings(state: RootState, deviceId: string): Recording[] {
    return selectLibraryRecordings(state).filter(
        recording => canSendAudio(recording) && !selectSyncItem(state, getSyncRowId(recording.id, deviceId)),
    );
}

/** Unfinished transfers and due updates, in display order. */
export const selectPendingItems = createSelector(
    [selectAllSyncItems, selectTrustedDevices, (state: RootState) => state.recordings.entities],
    (items, devices, recordingsById) => {
        const pendingItems = items
            .filter(item => isItemPending(item, recordingsById[item.recordingId]))
            .filter(item => devices.some(device => device.id === item.deviceId));
        return sortBy(pendingItems, [item => QUEUE_ORDER.indexOf(item.state)]);
    },
);

export const selectRemovableRecordings = createSelector(selectLibraryRecordings, recordings => recordings.filter(canRemoveAudio));

const selectPairedAddresses = createSelector(
    [selectAllPairedDevices, (state: RootState) => state.sync.connections],
    (devices, connections) =>
        devices
            .filter(device => device.state === 'admitted' && connections[device.id] !== 'address-taken')
            .map(({ host, port }) => ({ host, port })),
);

function omitPairedDesktops(desktops: NearbyDesktop[], pairedAddresses: NearbyDesktop['addresses']): NearbyDesktop[] {
    return desktops.filter(
        desktop => !desktop.addresses.some(address => pairedAddresses.some(pairedAddress => isEqual(pairedAddress, address))),
    );
}

export const selectUnpairedDesktops = createSelector(
    [(state: RootState) => state.sync.nearbyDesktops, selectPairedAddresses],
    omitPairedDesktops,
);

export const selectInvitations = createSelector([(state: RootState) => state.sync.invitations, selectPairedAddresses], omitPairedDesktops);

export const selectSyncedCount = createSelector(
    selectLibraryRecordings,
    recordings => recordings.filter(recording => recording.syncState === 'synced').length,
);

export const selectIsEverythingSynced = createSelector(selectLibraryRecordings, recordings =>
    recordings.every(recording => recording.syncState === 'synced' || !canSendAudio(recording)),
);

export function selectHasConnectedDevice(state: RootState): boolean {
    return selectTrustedDevices(state).some(device => state.sync.connections[device.id] === 'connected');
}

/** The connection type is only a hint, so a reachable desktop overrides it. */
export function selectIsOffline(state: RootState): boolean {
    return !state.sync.isOnWifi && state.sync.nearbyDesktops.length === 0 && !selectHasConnectedDevice(state);
}
