import { createVerifiedSession } from '~/dev/testing/scripted-pairing';
import { receiveMessage } from '~/dev/testing/scripted-peers';
import { waitForItem } from '~/dev/testing/sync-fixture';
import { ConnectionLostError } from '~/protocol/errors';
import { encodeFrames } from '~/protocol/frames';
import { CHUNK_BYTES } from '~/protocol/limits';

/** 5.4 MB as WAV, which is six chunks. */
const SIX_CHUNK_DURATION_MS = 170_000;

async function acceptOffer(fixture = {}) {
    const { app, channel } = await createVerifiedSession();
    await app.addRecording(fixture);
    const offer = await receiveMessage(channel, 'offer');
    await channel.sendMessage({ type: 'accept', recordingId: offer.recordingId, offset: 0 });
    return { app, channel, offer, recordingId: offer.recordingId };
}

it('keeps at most four chunks unacknowledged', async () => {
    const { channel, recordingId } = await acceptOffer({ audio: new Float32Array(16 * SIX_CHUNK_DURATION_MS) });
    for (let index = 0; index < 4; index++) await receiveMessage(channel, 'chunk');

    // A fifth chunk would arrive before the answer to this round trip.
    await channel.sendMessage({ type: 'result', recordingId, revision: 1, summary: '', actionItems: [], speakers: {} });
    expect((await channel.receiveMessage()).type).toBe('result_ack');
    await channel.sendMessage({ type: 'ack', recordingId, offset: CHUNK_BYTES });

    expect((await receiveMessage(channel, 'chunk')).offset).toBe(4 * CHUNK_BYTES);
});

it('accepts one ack for several chunks', async () => {
    const { channel, recordingId } = await acceptOffer({ audio: new Float32Array(16 * SIX_CHUNK_DURATION_MS) });
    for (let index = 0; index < 4; index++) await receiveMessage(channel, 'chunk');

    await channel.sendMessage({ type: 'ack', recordingId, offset: 2 * CHUNK_BYTES });

    expect((await receiveMessage(channel, 'chunk')).offset).toBe(4 * CHUNK_BYTES);
    expect((await receiveMessage(channel, 'chunk')).offset).toBe(5 * CHUNK_BYTES);
});

it('discards the cached digest after an unknown error code', async () => {
    const { app, channel, recordingId } = await acceptOffer();

    await channel.sendMessage({ type: 'error', code: 'bad_digest' });
    await waitForItem(app, { state: 'failed' });

    expect(app.getRecording(recordingId).audioSha256).toBeNull();
});

it.each(['DISK-FULL', 'no_space', 'ENOSPC'])('reports a full disk after the error code %s', async code => {
    const { app, channel } = await acceptOffer();

    await channel.sendMessage({ type: 'error', code });

    expect(await waitForItem(app, { state: 'failed' })).toMatchObject({ error: 'disk-full' });
});

it('is not synced after the last ack, until complete arrives', async () => {
    const { app, channel, offer, recordingId } = await acceptOffer();
    await receiveMessage(channel, 'chunk');

    await channel.sendMessage({ type: 'ack', recordingId, offset: offer.totalBytes });
    await waitForItem(app, { bytesSent: offer.totalBytes });

    expect(app.getRecording(recordingId).syncState).toBe('sending');
});

it('leaves the recordings unchanged at a progress update', async () => {
    const { app, channel, offer, recordingId } = await acceptOffer();
    await receiveMessage(channel, 'chunk');
    const { recordings } = app.store.getState();

    await channel.sendMessage({ type: 'ack', recordingId, offset: offer.totalBytes });
    await waitForItem(app, { bytesSent: offer.totalBytes });

    expect(app.store.getState().recordings).toBe(recordings);
});

it.each([
    [
        'complete with another hash',
        (channel, recordingId) => channel.postMessage({ type: 'complete', recordingId, sha256: 'a'.repeat(64) }),
    ],
    ['an unexpected offset', (channel, recordingId) => channel.postMessage({ type: 'ack', recordingId, offset: 7 })],
    ['a second accept', (channel, recordingId) => channel.postMessage({ type: 'accept', recordingId, offset: 0 })],
    ['a reply without a request', (channel, recordingId) => channel.postMessage({ type: 'update_ack', recordingId, revision: 1 })],
    ['an invalid schema', channel => channel.postMessage({ type: 'ack' })],
    ['an invalid tag', channel => channel.connection.writeBytes(encodeFrames([new Uint8Array(40)]))],
    ['a message above 256 KiB', channel => channel.postMessage({ type: 'ping', padding: 'x'.repeat(256 * 1024) })],
    ['an unknown error code', channel => channel.postMessage({ type: 'error', code: 'future_code' })],
])('closes and consumes an attempt after %s', async (_description, sendInvalidMessage) => {
    const { app, channel, recordingId } = await acceptOffer();
    await receiveMessage(channel, 'chunk');

    await sendInvalidMessage(channel, recordingId);

    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);
    expect(await waitForItem(app, { state: 'failed' })).toMatchObject({ error: 'transfer-failed', attempts: 1 });
});

it('consumes an attempt when the desktop is silent for 20 s', async () => {
    const { app, channel } = await acceptOffer();
    await receiveMessage(channel, 'chunk');

    app.platform.clock.advance(20_000);

    expect(await waitForItem(app, { state: 'failed' })).toMatchObject({ error: 'connection-lost', attempts: 1 });
});
