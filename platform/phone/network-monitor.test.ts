import { createNetworkMonitor } from './network-monitor';

test.each([
    [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'wifi'],
    [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
    [{ type: 'VPN', isConnected: true }, 'cellular'],
    [{ type: 'NONE', isConnected: false }, 'none'],
])('maps the state %j to %s', async (state, expectedType) => {
    expect(await createNetworkMonitor({ getNetworkStateAsync: async () => state }).getConnectionType()).toBe(expectedType);
});
