import { EventEmitter } from 'node:events';
import { createServiceDiscovery } from './service-discovery';

const RESOLVED_SERVICE = { name: 'a1', port: 4000, ipv4: ['192.168.1.20'], ipv6: ['fe80::1'], txt: { v: '1' } };

function createDiscovery(accessStatus = 'granted') {
    const zeroconf = Object.assign(new EventEmitter(), {
        scan: jest.fn(),
        stop: jest.fn(),
        removeDeviceListeners: jest.fn(),
        checkLocalNetworkAccess: async () => accessStatus,
    });
    return { zeroconf, discovery: createServiceDiscovery(jest.fn(() => zeroconf)), listener: jest.fn() };
}

test('scans with the service type that the library expands to _keepsaid._tcp', () => {
    const { zeroconf, discovery, listener } = createDiscovery();
    discovery.scanServices(listener);
    expect(zeroconf.scan).toHaveBeenCalledWith({ type: 'keepsaid', protocol: 'tcp' });
});

test('replaces a service that resolves again', () => {
    const { zeroconf, discovery, listener } = createDiscovery();
    discovery.scanServices(listener);
    zeroconf.emit('resolved', RESOLVED_SERVICE);
    zeroconf.emit('resolved', { ...RESOLVED_SERVICE, port: 4001 });
    expect(listener).toHaveBeenLastCalledWith([{ instanceName: 'a1', hosts: ['192.168.1.20'], port: 4001, txt: { v: '1' } }]);
});

test('drops a removed service', () => {
    const { zeroconf, discovery, listener } = createDiscovery();
    discovery.scanServices(listener);
    zeroconf.emit('resolved', RESOLVED_SERVICE);
    zeroconf.emit('remove', 'a1');
    expect(listener).toHaveBeenLastCalledWith([]);
});

test('stops the scan on unsubscribe', () => {
    const { zeroconf, discovery, listener } = createDiscovery();
    const unsubscribe = discovery.scanServices(listener);
    unsubscribe();
    expect(zeroconf.stop).toHaveBeenCalled();
});

test.each([
    ['granted', true],
    ['unknown', true],
    ['denied', false],
])('maps the access status %s to %p', async (accessStatus, isGranted) => {
    expect(await createDiscovery(accessStatus).discovery.requestPermission()).toBe(isGranted);
});
