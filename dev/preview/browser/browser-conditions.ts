import type { FakeDevice } from '~/dev/fakes/fake-device';
import type { FakeLifecycle } from '~/dev/fakes/fake-system';
import { isLocalNetworkReachable, type Conditions } from '~/dev/server/conditions';
import type { ConnectionType } from '~/platform/network';
import type { ServerConnection } from './server-connection';

const CONNECTION_TYPES: Record<Conditions['network'], ConnectionType> = {
    wifi: 'wifi',
    cellular: 'cellular',
    'no-wifi': 'cellular',
    airplane: 'none',
};

/** On a phone, the user leaves the app to change these, and the app reads them again when it returns to the foreground. */
const SYSTEM_SETTING_NAMES = ['microphonePermission', 'isLocalNetworkDenied', 'languagePack', 'storage'] as const;

/** Simulates a switch to another app and back. */
export function cycleForeground(lifecycle: FakeLifecycle): void {
    if (!lifecycle.isForeground()) return;
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
}

/** Keeps the browser's stand-ins consistent with the conditions and the desktop's advertisements. */
export function watchConditions(fakeDevice: FakeDevice, connection: ServerConnection): void {
    const { authenticator, device, discovery, lifecycle, network, permissions } = fakeDevice;
    let previousConditions = connection.conditions.getValue();

    function applyConditions(): void {
        const conditions = connection.conditions.getValue();
        const canDiscover = isLocalNetworkReachable(conditions) && !conditions.isDiscoveryEmpty;
        device.preferredLanguages = [conditions.deviceLanguage];
        permissions.microphoneStatus = conditions.microphonePermission;
        authenticator.hasScreenLock = conditions.authentication !== 'unavailable';
        authenticator.promptResult = conditions.authentication === 'accepted';
        discovery.isPermitted = !conditions.isLocalNetworkDenied;
        discovery.setServices(canDiscover ? connection.advertisements.getValue() : []);
        network.setConnectionType(CONNECTION_TYPES[conditions.network]);
        lifecycle.setForeground(!conditions.isLocked);
        if (SYSTEM_SETTING_NAMES.some(name => conditions[name] !== previousConditions[name])) cycleForeground(lifecycle);
        previousConditions = conditions;
    }

    applyConditions();
    connection.conditions.subscribe(applyConditions);
    connection.advertisements.subscribe(applyConditions);
}
