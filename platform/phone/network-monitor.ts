import type * as ExpoNetwork from 'expo-network';
import type { ConnectionType, NetworkMonitor } from '../network';

function getConnectionType({ type, isConnected }: ExpoNetwork.NetworkState): ConnectionType {
    if (!isConnected) return 'none';
    // A VPN or an unknown transport can be metered.
    return type === 'WIFI' || type === 'ETHERNET' ? 'wifi' : 'cellular';
}

export function createNetworkMonitor(
    network: Pick<typeof ExpoNetwork, 'addNetworkStateListener' | 'getNetworkStateAsync'>,
): NetworkMonitor {
    return {
        getConnectionType: async () => getConnectionType(await network.getNetworkStateAsync()),
        subscribeToConnectionType(listener) {
            const subscription = network.addNetworkStateListener(state => listener(getConnectionType(state)));
            return () => subscription.remove();
        },
    };
}
