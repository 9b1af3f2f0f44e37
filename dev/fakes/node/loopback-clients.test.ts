import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer, type AddressInfo, type Server } from 'node:net';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { registerCleanup } from '~/dev/testing/test-cleanup';
import { isLoopbackAddress } from './loopback-tcp-client';

const HOST = '127.0.0.1';

async function startServer(server: Server) {
    await once(server.listen(0, HOST), 'listening');
    registerCleanup(() => server.close());
    return (server.address() as AddressInfo).port;
}

function sendGetRequest(port: number, signal = new AbortController().signal) {
    return createTestPlatform().http.sendRequest({ url: `http://${HOST}:${port}/`, method: 'GET', headers: {}, signal });
}

test.each(['192.0.2.1', '127.0.0.1.invalid', ''])('does not classify "%s" as a loopback address', host => {
    expect(isLoopbackAddress(host)).toBe(false);
});

test('exchanges bytes over TCP', async () => {
    const port = await startServer(createTcpServer(socket => socket.pipe(socket)));
    const connection = await createTestPlatform().tcp.openConnection({ host: HOST, port }, 30_000);

    await connection.writeBytes(Uint8Array.of(7));

    expect(await connection.readBytes()).toEqual(Uint8Array.of(7));
});

test('resolves a pending TCP read to null when the connection is dropped', async () => {
    const port = await startServer(createTcpServer(socket => socket.resume()));
    const { tcp } = createTestPlatform();
    const pendingRead = (await tcp.openConnection({ host: HOST, port }, 30_000)).readBytes();

    tcp.dropConnections();

    expect(await pendingRead).toBeNull();
});

test('follows an HTTP redirect', async () => {
    const server = createHttpServer((request, response) =>
        response.writeHead(request.url === '/' ? 302 : 204, { location: '/moved' }).end(),
    );

    expect((await sendGetRequest(await startServer(server))).status).toBe(204);
});

test('rejects a pending HTTP read when the request is aborted', async () => {
    const port = await startServer(createHttpServer((_request, response) => response.flushHeaders()));
    const controller = new AbortController();
    const pendingRead = (await sendGetRequest(port, controller.signal)).readChunk();

    controller.abort();

    await expect(pendingRead).rejects.toMatchObject({ message: expect.stringContaining('aborted') });
});
