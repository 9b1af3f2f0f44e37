import type { IncomingHttpHeaders } from 'node:http';

/** Rejects requests from other websites, including those that resolve their own host name to a loopback address. */
export function isRequestAllowed(headers: IncomingHttpHeaders, serverPort: number | undefined): boolean {
    const { host, origin } = headers;
    if (host !== `127.0.0.1:${serverPort}` && host !== `localhost:${serverPort}`) return false;
    if (origin !== undefined) return origin === `http://${host}`;
    // A script or audio element sends no Origin header.
    const isFromOtherOrigin = headers['sec-fetch-site'] === 'cross-site' || headers['sec-fetch-site'] === 'same-site';
    return !isFromOtherOrigin || headers['sec-fetch-dest'] === 'document';
}
