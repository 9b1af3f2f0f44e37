import { FakeNetworkMonitor, FakeServiceDiscovery } from './fake-network';
import { FakeClipboard, FakeFilePicker, FakeShareSheet, FakeShareTarget } from './fake-sharing';
import {
    FakeAuthenticator,
    FakeDeviceInfo,
    FakeHaptics,
    FakeLayoutDirection,
    FakeLifecycle,
    FakeNotifier,
    FakePermissions,
    FakeRecordShortcut,
    FakeSystemUi,
} from './fake-system';

/** The members of Platform whose stand-ins have no dependency and run in both Node and a browser. */
export interface FakeDevice {
    discovery: FakeServiceDiscovery;
    network: FakeNetworkMonitor;
    filePicker: FakeFilePicker;
    shareTarget: FakeShareTarget;
    shareSheet: FakeShareSheet;
    clipboard: FakeClipboard;
    lifecycle: FakeLifecycle;
    permissions: FakePermissions;
    notifier: FakeNotifier;
    haptics: FakeHaptics;
    device: FakeDeviceInfo;
    systemUi: FakeSystemUi;
    layoutDirection: FakeLayoutDirection;
    authenticator: FakeAuthenticator;
    recordShortcut: FakeRecordShortcut;
}

export function createFakeDevice(): FakeDevice {
    return {
        discovery: new FakeServiceDiscovery(),
        network: new FakeNetworkMonitor(),
        filePicker: new FakeFilePicker(),
        shareTarget: new FakeShareTarget(),
        shareSheet: new FakeShareSheet(),
        clipboard: new FakeClipboard(),
        lifecycle: new FakeLifecycle(),
        permissions: new FakePermissions(),
        notifier: new FakeNotifier(),
        haptics: new FakeHaptics(),
        device: new FakeDeviceInfo(),
        systemUi: new FakeSystemUi(),
        layoutDirection: new FakeLayoutDirection(),
        authenticator: new FakeAuthenticator(),
        recordShortcut: new FakeRecordShortcut(),
    };
}
