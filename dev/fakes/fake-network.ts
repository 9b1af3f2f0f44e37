import type { ConnectionType, DiscoveredService, NetworkMonitor, ServiceDiscovery } from '~/platform/network';
import type { Unsubscribe } from '~/platform/unsubscribe';
import { ObservableValue } from '~/utils/observable-value';
import { Emitter } from './emitter';

/** Reports the services that setServices lists, and sends no packet. */
export class FakeServiceDiscovery implements ServiceDiscovery {
    isPermitted = true;
    permissionRequestCount = 0;
    scanCount = 0;
    private services: DiscoveredService[] = [];
    private readonly scans = new Emitter<DiscoveredService[]>();

    get isScanning(): boolean {
        return this.scans.listenerCount > 0;
    }

    async requestPermission(): Promise<boolean> {
        this.permissionRequestCount++;
        return this.isPermitted;
    }

    scanServices(listener: (services: DiscoveredService[]) => void): Unsubscribe {
        this.scanCount++;
        // A real scan never reports before the call returns.
        if (this.services.length > 0) void Promise.resolve().then(() => this.setServices(this.services));
        return this.scans.subscribe(listener);
    }

    setServices(services: DiscoveredService[]): void {
        this.services = services;
        if (this.isPermitted) this.scans.emit(services);
    }
}

export class FakeNetworkMonitor implements NetworkMonitor {
    private readonly connectionType = new ObservableValue<ConnectionType>('wifi');
    readonly subscribeToConnectionType = this.connectionType.subscribe;

    async getConnectionType(): Promise<ConnectionType> {
        return this.connectionType.getValue();
    }

    setConnectionType(connectionType: ConnectionType): void {
        this.connectionType.setValue(connectionType);
    }
}
