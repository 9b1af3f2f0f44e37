import { isRequestAllowed } from './request-policy';

const PORT = 8090;
const host = `127.0.0.1:${PORT}`;

test.each([
    ['a request without an Origin header', { host }],
    ['the host name localhost', { host: `localhost:${PORT}` }],
    ['its own origin', { host, origin: `http://${host}` }],
    ['a link from another site', { host, 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' }],
])('allows %s', (_description, headers) => {
    expect(isRequestAllowed(headers, PORT)).toBe(true);
});

test.each([
    ['a missing Host header', {}],
    ['another host name', { host: `example.test:${PORT}`, origin: `http://example.test:${PORT}` }],
    ['an origin on another port', { host, origin: 'http://127.0.0.1:3000' }],
    ['an opaque origin', { host, origin: 'null' }],
    ['an audio element on another site', { host, 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'audio' }],
    ['an iframe on another port', { host, 'sec-fetch-site': 'same-site', 'sec-fetch-dest': 'iframe' }],
])('rejects %s', (_description, headers) => {
    expect(isRequestAllowed(headers, PORT)).toBe(false);
});
