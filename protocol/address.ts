import type { SocketAddress } from '~/platform/network';

/** The port of a typed address that names none. */
export const DEFAULT_SYNC_PORT = 47821;

const MAX_PORT = 65_535;

/** Rejects leading zeros, which system resolvers read as octal. */
const OCTET_PATTERN = /^(0|[1-9]\d{0,2})$/;

function parseOctets(host: string): number[] | null {
    const parts = host.split('.');
    const isValid = parts.length === 4 && parts.every(part => OCTET_PATTERN.test(part) && Number(part) <= 255);
    return isValid ? parts.map(Number) : null;
}

/** True for a dotted IPv4 address in 10/8, 172.16/12, 192.168/16 or 169.254/16. False for loopback, host names and IPv6. */
export function isPrivateAddress(host: string): boolean {
    const octets = parseOctets(host);
    if (!octets) return false;
    const [first, second] = octets;
    return (
        first === 10 ||
        (first === 172 && second >= 16 && second <= 31) ||
        (first === 192 && second === 168) ||
        (first === 169 && second === 254)
    );
}

/** Parses "HOST" or "HOST:PORT", where HOST is a dotted IPv4 address. Returns null for any other text. */
export function parseAddress(text: string): SocketAddress | null {
    const match = /^([\d.]+)(?::(\d+))?$/.exec(text.trim());
    if (!match || !parseOctets(match[1])) return null;
    const port = Number(match[2] ?? DEFAULT_SYNC_PORT);
    return port >= 1 && port <= MAX_PORT ? { host: match[1], port } : null;
}

export function formatAddress({ host, port }: SocketAddress): string {
    return `${host}:${port}`;
}
