import { nodeCryptoProvider as crypto } from '~/dev/fakes/node/node-crypto-provider';
import { createFrozenClock } from '~/dev/testing/frozen-clock';
import { startRecordingProxy } from '~/dev/testing/recording-proxy';
import { connectScriptedPhone, startScriptedDesktop } from '~/dev/testing/scripted-peers';
import { ConnectionLostError, ProtocolError } from './errors';
import { encodeFrames } from './frames';
import { createKeyPair } from './keys';
import { CHUNK_BYTES } from './limits';

const CHUNK_HEADER = { type: 'chunk', recordingId: '3b241101-e2bb-4255-8caf-4136c566a962', offset: 0 } as const;

/** Connects two channels through a proxy. Only the phone's clock can be advanced. */
async function connectChannels() {
    const clock = createFrozenClock();
    const server = await startScriptedDesktop();
    const proxy = await startRecordingProxy(server.address);
    const [phone, desktop] = await Promise.all([
        connectScriptedPhone(proxy.address, createKeyPair(crypto), clock),
        server.acceptNextChannel(),
    ]);
    return { phone, desktop, proxy, clock };
}

function listFrameLengths(stream: Buffer) {
    const lengths: number[] = [];
    for (let offset = 4; offset < stream.length; offset += 2 + stream.readUInt16BE(offset)) lengths.push(stream.readUInt16BE(offset));
    return lengths;
}

it('starts each direction with KSD and version 1', async () => {
    const { proxy } = await connectChannels();

    expect([proxy.getPhoneBytes().toString('latin1', 0, 4), proxy.getDesktopBytes().toString('latin1', 0, 4)]).toEqual([
        'KSD\x01',
        'KSD\x01',
    ]);
});

it('sends handshake messages of 32, 96 and 64 bytes', async () => {
    const { proxy } = await connectChannels();

    expect([listFrameLengths(proxy.getPhoneBytes()), listFrameLengths(proxy.getDesktopBytes())]).toEqual([[32, 64], [96]]);
});

it('sends a 1 MiB chunk in 17 frames', async () => {
    const { phone, desktop, proxy } = await connectChannels();
    desktop.setMaxMessageBytes(2 * CHUNK_BYTES);

    await Promise.all([phone.sendMessage(CHUNK_HEADER, new Uint8Array(CHUNK_BYTES)), desktop.receiveMessage()]);

    expect(listFrameLengths(proxy.getPhoneBytes()).slice(2)).toEqual([...Array(16).fill(65_535), expect.any(Number)]);
});

it('does not interleave concurrent messages', async () => {
    const { phone, desktop } = await connectChannels();
    desktop.setMaxMessageBytes(2 * CHUNK_BYTES);

    const writes = [phone.sendMessage(CHUNK_HEADER, new Uint8Array(CHUNK_BYTES)), phone.sendMessage({ type: 'unpair' })];

    expect((await desktop.receiveMessage()).body).toHaveLength(CHUNK_BYTES);
    expect((await desktop.receiveMessage()).type).toBe('unpair');
    await Promise.all(writes);
});

it('rejects a message above 4 KiB before admission', async () => {
    const { phone, desktop } = await connectChannels();

    await phone.sendMessage(CHUNK_HEADER, new Uint8Array(4096));

    await expect(desktop.receiveMessage()).rejects.toThrow('exceeds maxMessageBytes 4096');
});

it('rejects a frame with an invalid tag', async () => {
    const { phone, desktop } = await connectChannels();

    await phone.connection.writeBytes(encodeFrames([new Uint8Array(40)]));

    await expect(desktop.receiveMessage()).rejects.toThrow(ProtocolError);
});

it('rejects a repeated frame', async () => {
    const { phone, desktop, proxy } = await connectChannels();
    const handshakeByteCount = proxy.getPhoneBytes().length;
    await Promise.all([phone.sendMessage({ type: 'unpair' }), desktop.receiveMessage()]);

    await phone.connection.writeBytes(proxy.getPhoneBytes().subarray(handshakeByteCount));

    await expect(desktop.receiveMessage()).rejects.toThrow(ProtocolError);
});

it.each([
    [0, 4999],
    [1, 5000],
])('sends %i pings in %i ms without sending', async (expectedPingCount, idleMs) => {
    const { phone, desktop, proxy, clock } = await connectChannels();

    clock.advance(idleMs);
    await Promise.all([phone.sendMessage({ type: 'unpair' }), desktop.receiveMessage()]);

    expect(listFrameLengths(proxy.getPhoneBytes()).slice(2, -1)).toHaveLength(expectedPingCount);
});

it('closes after 20 s without receiving', async () => {
    const { phone, clock } = await connectChannels();
    const message = phone.receiveMessage();

    clock.advance(19_999);
    expect(phone.connection.isOpen()).toBe(true);
    clock.advance(1);

    await expect(message).rejects.toThrow(ConnectionLostError);
});
