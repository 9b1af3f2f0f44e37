import { DEFAULT_SYNC_PORT, isPrivateAddress, parseAddress } from './address';

describe('isPrivateAddress', () => {
    it.each(['10.0.0.1', '10.255.255.254', '172.16.0.1', '172.31.255.254', '192.168.1.20', '169.254.10.2'])('accepts %s', host => {
        expect(isPrivateAddress(host)).toBe(true);
    });

    it.each(['203.0.113.5', '172.15.255.255', '172.32.0.1', '192.169.0.1', '127.0.0.1', '0.0.0.0', '224.0.0.251'])(
        'rejects the non-private address %s',
        host => {
            expect(isPrivateAddress(host)).toBe(false);
        },
    );

    it.each(['', '10.0.1', '10.0.0.256', '010.0.0.1', '10.0.0.1.example.com', '10.0.0.1\n', ' 10.0.0.1', '0xa.0.0.1', 'fe80::1'])(
        'rejects the malformed address %j',
        host => {
            expect(isPrivateAddress(host)).toBe(false);
        },
    );
});

describe('parseAddress', () => {
    it('parses a host and port between spaces', () => {
        expect(parseAddress(' 192.168.1.20:5000 ')).toEqual({ host: '192.168.1.20', port: 5000 });
    });

    it('uses the default port when the text has none', () => {
        expect(parseAddress('192.168.1.20')).toEqual({ host: '192.168.1.20', port: DEFAULT_SYNC_PORT });
    });

    it.each(['', 'desktop.local', '192.168.1', '192.168.1.20:', '192.168.1.20:0', '192.168.1.20:65536'])('rejects %j', text => {
        expect(parseAddress(text)).toBeNull();
    });
});
