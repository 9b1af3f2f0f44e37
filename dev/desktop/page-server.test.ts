import { once } from 'node:events';
import { request } from 'node:http';
import { startTestDesktop } from '../testing/sync-fixture';
import { registerCleanup } from '../testing/test-cleanup';
import { startDesktopPage } from './page-server';

async function startPage() {
    const desktop = await startTestDesktop();
    const page = await startDesktopPage(desktop, 0);
    registerCleanup(page.stop);
    return { desktop, url: page.url };
}

async function sendRequest(url, options = {}) {
    const [response] = await once(request(url, options).end(), 'response');
    return response.resume();
}

it('runs an action from its own origin', async () => {
    const { desktop, url } = await startPage();

    await sendRequest(`${url}/api/invite`, { method: 'POST', headers: { origin: url } });

    expect(desktop.advertiser.isInviting()).toBe(true);
});

it.each([{ origin: 'http://other.test' }, { origin: 'null' }, {}])('refuses an action with the headers %j', async headers => {
    const { desktop, url } = await startPage();

    const response = await sendRequest(`${url}/api/invite`, { method: 'POST', headers });

    expect(response.statusCode).toBe(403);
    expect(desktop.advertiser.isInviting()).toBe(false);
});

it('refuses a request with another Host header', async () => {
    const { url } = await startPage();

    const response = await sendRequest(`${url}/api/state`, { headers: { host: `other.test:${new URL(url).port}` } });

    expect(response.statusCode).toBe(403);
});

it('forbids framing', async () => {
    const response = await sendRequest((await startPage()).url);

    expect(response.headers['content-security-policy']).toContain("frame-ancestors 'none'");
});

it('answers an action without its arguments with status 400', async () => {
    const { url } = await startPage();

    expect((await sendRequest(`${url}/api/confirm`, { method: 'POST', headers: { origin: url } })).statusCode).toBe(400);
});
