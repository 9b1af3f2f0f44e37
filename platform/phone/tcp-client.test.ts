import { EventEmitter } from 'node:events';
import { createTcpClient } from './tcp-client';

const ADDRESS = { host: '192.168.1.20', port: 4000 };

function createClient({ operatingSystem = 'android', isReachable = () => true } = {}) {
    const sockets = [];

    class FakeSocket extends EventEmitter {
        setNoDelay = jest.fn();
        destroy = jest.fn();
        write = jest.fn((_text, _encoding, callback) => callback());

        connect(options, callback) {
            this.options = options;
            sockets.push(this);
            queueMicrotask(() => (isReachable(options) ? callback() : this.emit('error', new Error('Unreachable'))));
        }
    }

    const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');
    return { client: createTcpClient({ tcpSocket: { Socket: FakeSocket }, encodeBase64, operatingSystem }), sockets };
}

async function openConnection() {
    const { client, sockets } = createClient();
    return { connection: await client.openConnection(ADDRESS, 5000), socket: sockets[0] };
}

test('rejects a public address', async () => {
    await expect(createClient().client.openConnection({ host: '203.0.113.5', port: 4000 }, 5000)).rejects.toThrow('not a private');
});

test.each([
    ['android', { ...ADDRESS, connectTimeout: 5000, interface: 'wifi' }],
    ['ios', { ...ADDRESS, connectTimeout: 5000 }],
])('passes the connection options on %s', async (operatingSystem, expectedOptions) => {
    const { client, sockets } = createClient({ operatingSystem });
    await client.openConnection(ADDRESS, 5000);
    expect(sockets[0].options).toEqual(expectedOptions);
});

test('retries on the default route when Android has no Wi-Fi interface', async () => {
    const { client, sockets } = createClient({ isReachable: options => !options.interface });
    await client.openConnection(ADDRESS, 5000);
    expect(sockets.map(socket => socket.options.interface)).toEqual(['wifi', undefined]);
});

test('rejects when the host is unreachable', async () => {
    await expect(createClient({ isReachable: () => false }).client.openConnection(ADDRESS, 5000)).rejects.toThrow('Unreachable');
});

test('writes pre-encoded base64', async () => {
    const { connection, socket } = await openConnection();
    await connection.writeBytes(Uint8Array.of(1, 2, 3));
    expect(socket.write).toHaveBeenCalledWith('AQID', 'base64', expect.any(Function));
});

test.each(['end', 'error', 'close'])('does not write to the removed socket after the %s event', async eventName => {
    const { connection, socket } = await openConnection();
    socket.emit(eventName);
    await expect(connection.writeBytes(Uint8Array.of(1))).rejects.toThrow('closed');
    expect(socket.write).not.toHaveBeenCalled();
});

test('rejects a write that a disconnection drops', async () => {
    const { connection, socket } = await openConnection();
    socket.write.mockImplementation(() => false);
    const write = connection.writeBytes(Uint8Array.of(1));
    socket.emit('close');
    await expect(write).rejects.toThrow('closed during a write');
});

test('resolves a pending read with a plain Uint8Array', async () => {
    const { connection, socket } = await openConnection();
    const read = connection.readBytes();
    socket.emit('data', Buffer.from([7]));
    expect(await read).toStrictEqual(Uint8Array.of(7));
});

test('resolves a pending read with null on close', async () => {
    const { connection } = await openConnection();
    const read = connection.readBytes();
    connection.close();
    expect(await read).toBeNull();
});

test('returns the data that arrived before the end event', async () => {
    const { connection, socket } = await openConnection();
    socket.emit('data', Buffer.from([7]));
    socket.emit('end');
    expect([await connection.readBytes(), await connection.readBytes()]).toEqual([Uint8Array.of(7), null]);
});

test('disconnects above 16 MiB of unread data', async () => {
    const { socket } = await openConnection();
    socket.emit('data', Buffer.alloc(16 * 1024 * 1024 + 1));
    expect(socket.destroy).toHaveBeenCalled();
});
