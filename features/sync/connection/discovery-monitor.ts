import { noop, partition } from 'es-toolkit';
import type { CoreServices } from '~/features/core-services';
import type { ConnectionType, DiscoveredService } from '~/platform/network';
import { sanitizeDeviceName } from '~/protocol/device-name';
import { settingsChanged } from '~/store/settings-slice';
import { syncStateChanged, type NearbyDesktop } from '~/store/sync-slice';
import { watchState } from '~/store/watch-state';
import type { InvitationList } from '../pairing/invitation-list';
import { selectHasTrustedDevice } from '../sync-selectors';

const SEARCH_TIMEOUT_MS = 6000;
/** iOS also reports a denial when its prompt stays open, and sends no event after the answer. */
const PERMISSION_RECHECK_INTERVAL_MS = 3000;

/** One scan, from the permission request onward. */
interface Scan {
    cleanups: (() => void)[];
}

/** Scans for desktops in the foreground, while the Sync tab is visible or a desktop is paired. */
export class DiscoveryMonitor {
    private scan: Scan | null = null;
    private services: DiscoveredService[] = [];
    private isSyncTabVisible = false;

    /** @param onNetworkChanged Called when a desktop may have become reachable. */
    constructor(
        private readonly core: CoreServices,
        private readonly invitations: InvitationList,
        private readonly onNetworkChanged: () => void,
    ) {}

    start(): void {
        watchState(this.core.store, selectHasTrustedDevice, () => this.updateScan());
        this.core.platform.lifecycle.subscribeToForeground(() => this.updateScan());
        this.core.platform.network.subscribeToConnectionType(() => this.restartScan());
        this.updateScan();
    }

    setSyncTabVisible(isVisible: boolean): void {
        this.isSyncTabVisible = isVisible;
        if (isVisible) this.core.store.dispatch(settingsChanged({ hasVisitedSyncTab: true }));
        if (isVisible && this.services.length > 0) this.publishServices(this.services);
        if (this.core.store.getState().sync.permission === 'denied') this.stopScan();
        this.updateScan();
    }

    private updateScan(): void {
        const state = this.core.store.getState();
        const isScanAllowed = state.settings.hasVisitedSyncTab && this.core.platform.lifecycle.isForeground();
        const isScanNeeded = this.isSyncTabVisible || selectHasTrustedDevice(state);
        if (!isScanAllowed || !isScanNeeded) this.stopScan();
        else if (!this.scan) void this.startScan();
    }

    private restartScan(): void {
        this.stopScan();
        this.updateScan();
    }

    private async startScan(): Promise<void> {
        const { platform, store } = this.core;
        const scan: Scan = { cleanups: [] };
        this.scan = scan;
        // The type is only a hint, so a failure to read it changes nothing.
        platform.network.getConnectionType().then(connectionType => this.publishConnectionType(connectionType), noop);
        const isGranted = await platform.discovery.requestPermission().catch(() => false);
        if (this.scan !== scan) return;
        store.dispatch(syncStateChanged({ permission: isGranted ? 'granted' : 'denied' }));
        if (isGranted) {
            scan.cleanups.push(
                platform.clock.startTimer(SEARCH_TIMEOUT_MS, () => store.dispatch(syncStateChanged({ isSearching: false }))),
            );
            scan.cleanups.push(platform.discovery.scanServices(services => this.publishServices(services)));
            this.onNetworkChanged();
        } else if (this.isSyncTabVisible) {
            scan.cleanups.push(platform.clock.startTimer(PERMISSION_RECHECK_INTERVAL_MS, () => this.restartScan()));
        }
    }

    private stopScan(): void {
        if (!this.scan) return;
        for (const cleanUp of this.scan.cleanups) cleanUp();
        this.scan = null;
        this.services = [];
        this.core.store.dispatch(syncStateChanged({ isSearching: true, nearbyDesktops: [] }));
    }

    private publishConnectionType(connectionType: ConnectionType): void {
        this.core.store.dispatch(syncStateChanged({ isOnWifi: connectionType === 'wifi' }));
    }

    private publishServices(services: DiscoveredService[]): void {
        this.services = services;
        const [invitationServices, desktopServices] = partition(services, service => service.txt.invite === '1');
        this.core.store.dispatch(syncStateChanged({ nearbyDesktops: this.describeDesktops(desktopServices) }));
        if (this.isSyncTabVisible) this.invitations.updateInvitations(this.describeDesktops(invitationServices));
        this.onNetworkChanged();
    }

    /** Omits addresses outside the address policy, and services that have no other. */
    private describeDesktops(services: DiscoveredService[]): NearbyDesktop[] {
        const { platform, i18n } = this.core;
        return services
            .map(({ instanceName, hosts, port, txt }) => ({
                instanceName,
                name: sanitizeDeviceName(txt.name ?? '') || i18n.t('sync.unnamedDesktop'),
                addresses: hosts.filter(host => platform.tcp.isHostAllowed(host)).map(host => ({ host, port })),
            }))
            .filter(desktop => desktop.addresses.length > 0);
    }
}
