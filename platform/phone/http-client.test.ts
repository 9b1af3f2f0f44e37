import { createHttpClient } from './http-client';

async function sendRequest() {
    const fetch = jest.fn(async () => new Response('ab', { status: 206, headers: { 'Content-Range': 'bytes 0-1/9' } }));
    const request = { url: 'https://example.invalid/model', method: 'GET', headers: { Range: 'bytes=0-1' } };
    return { fetch, response: await createHttpClient(fetch).sendRequest(request) };
}

test('requests the range without compression', async () => {
    const { fetch } = await sendRequest();
    expect(fetch.mock.calls[0][1].headers).toEqual({ 'Accept-Encoding': 'identity', Range: 'bytes=0-1' });
});

test('returns lowercase header names', async () => {
    const { response } = await sendRequest();
    expect(response.headers['content-range']).toBe('bytes 0-1/9');
});

test('returns null after the last chunk', async () => {
    const { response } = await sendRequest();
    expect(await response.readChunk()).toHaveLength(2);
    expect(await response.readChunk()).toBeNull();
});
