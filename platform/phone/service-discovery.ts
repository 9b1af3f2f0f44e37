import type Zeroconf from 'react-native-zeroconf';
import type { DiscoveredService, ServiceDiscovery } from '../network';

const SERVICE_TYPE = { type: 'keepsaid', protocol: 'tcp' };

export function createServiceDiscovery(ZeroconfClass: typeof Zeroconf): ServiceDiscovery {
    return {
        async requestPermission() {
            const zeroconf = new ZeroconfClass();
            zeroconf.removeDeviceListeners();
            // iOS reports 'unknown' when it has no network to test with.
            return (await zeroconf.checkLocalNetworkAccess(SERVICE_TYPE)) !== 'denied';
        },

        scanServices(listener) {
            const zeroconf = new ZeroconfClass();
            const servicesByName = new Map<string, DiscoveredService>();
            zeroconf.on('resolved', ({ name, ipv4, port, txt }) => {
                servicesByName.set(name, { instanceName: name, hosts: ipv4, port, txt });
                listener([...servicesByName.values()]);
            });
            zeroconf.on('remove', name => {
                if (servicesByName.delete(name)) listener([...servicesByName.values()]);
            });
            zeroconf.scan(SERVICE_TYPE);
            return () => {
                zeroconf.stop();
                zeroconf.removeDeviceListeners();
            };
        },
    };
}
