import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SocketAddress } from '~/platform/network';

/** A desktop as discovery describes it. Nothing in it is authenticated. */
export interface NearbyDesktop {
    instanceName: string;
    name: string;
    addresses: SocketAddress[];
}

/** 'address-taken' means that a desktop with another key answered at the last address. */
export type ConnectionStatus = 'connected' | 'away' | 'address-taken' | 'incompatible' | 'keychain-failed';

export type PairingFailure = 'declined' | 'expired' | 'disconnected' | 'unreachable' | 'busy' | 'incompatible' | 'keychain';

export interface CodeComparison {
    phase: 'comparing';
    desktopName: string;
    code: string;
    /** On the monotonic clock. */
    deadlineMs: number;
    /** True once the desktop's user has confirmed the code. */
    isAdmitted: boolean;
    /** True once the phone's user has confirmed the code. */
    isCodeVerified: boolean;
}

export type Pairing =
    | { phase: 'connecting'; desktopName: string }
    | CodeComparison
    | { phase: 'paired'; deviceId: string }
    | { phase: 'failed'; failure: PairingFailure };

/** The part of sync that is not persisted. */
interface SyncState {
    permission: 'unknown' | 'granted' | 'denied';
    /** A hint only, because a hotspot can report cellular. */
    isOnWifi: boolean;
    /** True during the first seconds of a scan. */
    isSearching: boolean;
    nearbyDesktops: NearbyDesktop[];
    invitations: NearbyDesktop[];
    /** By device id. A desktop has no entry until its first connection attempt has ended. */
    connections: Partial<Record<string, ConnectionStatus>>;
    pairing: Pairing | null;
    isRemovingAudio: boolean;
}

const initialState: SyncState = {
    permission: 'unknown',
    isOnWifi: true,
    isSearching: true,
    nearbyDesktops: [],
    invitations: [],
    connections: {},
    pairing: null,
    isRemovingAudio: false,
};

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        syncStateChanged(state, { payload: changes }: PayloadAction<Partial<SyncState>>) {
            Object.assign(state, changes);
        },
        connectionStatusChanged(state, { payload }: PayloadAction<{ deviceId: string; status: ConnectionStatus }>) {
            state.connections[payload.deviceId] = payload.status;
        },
    },
});

export const { syncStateChanged, connectionStatusChanged } = syncSlice.actions;
