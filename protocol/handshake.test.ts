import * as fc from 'fast-check';
import { nodeCryptoProvider as crypto } from '~/dev/fakes/node/node-crypto-provider';
import { createFrozenClock } from '~/dev/testing/frozen-clock';
import { connectScriptedPhone, startLoopbackServer } from '~/dev/testing/scripted-peers';
import { systemClock } from '~/platform/clock';
import { ConnectionLostError, ProtocolError, VersionMismatchError } from './errors';
import { encodeFrames } from './frames';
import { acceptChannel, initiateChannel } from './handshake';
import { createKeyPair } from './keys';

const PREAMBLE = Buffer.from('KSD\x01');
const keyPair = createKeyPair(crypto);

/** Options whose socket delivers incomingBlocks and then ends. */
function createOptions(...incomingBlocks: Uint8Array[]) {
    const socket = { readBytes: async () => incomingBlocks.shift() ?? null, writeBytes: async () => {}, close: jest.fn() };
    return { socket, crypto, keyPair, clock: systemClock };
}

it('rejects another major version', async () => {
    await expect(acceptChannel(createOptions(Buffer.from('KSD\x02')))).rejects.toThrow(VersionMismatchError);
});

it('closes the socket of another protocol', async () => {
    const options = createOptions(Buffer.from('GET / HTTP/1.1'));

    await expect(acceptChannel(options)).rejects.toThrow(ProtocolError);
    expect(options.socket.close).toHaveBeenCalled();
});

it('rejects a low-order ephemeral key', async () => {
    await expect(acceptChannel(createOptions(PREAMBLE, encodeFrames([new Uint8Array(32)])))).rejects.toThrow(ProtocolError);
});

it('times out after 10 s', async () => {
    const clock = createFrozenClock();
    const channel = connectScriptedPhone(await startLoopbackServer(() => clock.advance(10_000)), keyPair, clock);

    await expect(channel).rejects.toThrow('No response within 10000 ms');
});

it.each([
    ['desktop', acceptChannel],
    ['phone', options => initiateChannel(options, () => true)],
])('fails with a known error when the %s receives arbitrary frames', async (_side, openChannel) => {
    const frame = fc.constantFrom(0, 5, 32, 64, 96, 200).chain(length => fc.uint8Array({ minLength: length, maxLength: length }));
    const property = fc.asyncProperty(fc.array(frame, { minLength: 1, maxLength: 3 }), async frames => {
        const error = await openChannel(createOptions(PREAMBLE, encodeFrames(frames))).catch(reason => reason);
        return error instanceof ProtocolError || error instanceof ConnectionLostError;
    });
    await fc.assert(property, { seed: 20_270_108, numRuns: 200 });
});
