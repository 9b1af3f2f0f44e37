import { createHash, randomBytes } from 'node:crypto';
import { appendFileSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ConnectionLostError } from '~/protocol/errors';
import { CHUNK_BYTES } from '~/protocol/limits';
import { createFrozenClock } from '../testing/frozen-clock';
import { receiveMessage } from '../testing/scripted-peers';
import { connectAdmittedPhone, PHONE_ID } from '../testing/scripted-phone';
import { listArchivedTitles, startTestDesktop } from '../testing/sync-fixture';
import { createTemporaryDirectory } from '../testing/test-cleanup';

const DAY_MS = 86_400_000;
const recordingId = '3b241101-e2bb-4255-8caf-4136c566a962';
const key = { phoneId: PHONE_ID, recordingId };
const audio = randomBytes(CHUNK_BYTES + 100);
const sha256 = createHash('sha256').update(audio).digest('hex');
const segments = [{ startMs: 65_000, endMs: 66_000, speaker: 'Ada', text: 'Hello.' }];
const metadata = { title: 'Interview', createdAt: 0, durationMs: 66_000, language: 'en', segments, bookmarks: [] };
const offer = { type: 'offer', recordingId, totalBytes: audio.length, sha256, format: 'm4a', revision: 5, metadata } as const;

async function connectAndOffer(desktop, offerChanges = {}) {
    const channel = await connectAdmittedPhone(desktop);
    await channel.sendMessage({ ...offer, ...offerChanges });
    return { channel, offset: (await receiveMessage(channel, 'accept')).offset };
}

async function sendChunk(channel, offset) {
    await channel.sendMessage({ type: 'chunk', recordingId, offset }, audio.subarray(offset, offset + CHUNK_BYTES));
    return receiveMessage(channel, 'ack');
}

async function sendAllChunks(channel) {
    await sendChunk(channel, 0);
    await sendChunk(channel, CHUNK_BYTES);
    await receiveMessage(channel, 'complete');
}

async function sendRecording(desktop, offerChanges = {}) {
    const { channel } = await connectAndOffer(desktop, offerChanges);
    await sendAllChunks(channel);
    return channel;
}

async function sendUpdate(channel, revision) {
    await channel.sendMessage({ type: 'update', recordingId, revision, metadata: { ...metadata, title: `Revision ${revision}` } });
    await receiveMessage(channel, 'update_ack');
}

/** Resolves to the dataDirectory of a desktop that stopped after one chunk. */
async function createPartialTransfer() {
    const dataDirectory = createTemporaryDirectory();
    const desktop = await startTestDesktop({ dataDirectory });
    await sendChunk((await connectAndOffer(desktop)).channel, 0);
    await desktop.stop();
    return dataDirectory;
}

it('stores a recording as audio, text and JSON files', async () => {
    const desktop = await startTestDesktop();

    await sendRecording(desktop);

    const directory = desktop.context.archive.getDirectory(key);
    expect(readFileSync(join(directory, 'audio.m4a')).equals(audio)).toBe(true);
    expect(readFileSync(join(directory, 'transcript.txt'), 'utf8')).toBe('Interview\n[01:05] Ada: Hello.\n');
    expect(JSON.parse(readFileSync(join(directory, 'recording.json'), 'utf8'))).toMatchObject({ sha256, metadata });
});

it('resumes at the durable offset after a restart, without the excess bytes', async () => {
    const dataDirectory = await createPartialTransfer();
    appendFileSync(join(dataDirectory, 'partials', `${PHONE_ID}.${recordingId}.${sha256}`), randomBytes(5000));

    const { channel, offset } = await connectAndOffer(await startTestDesktop({ dataDirectory }));
    await sendChunk(channel, offset);

    expect(offset).toBe(CHUNK_BYTES);
    expect(await channel.receiveMessage()).toMatchObject({ type: 'complete', sha256 });
});

it('starts at zero when the offered hash has changed', async () => {
    const desktop = await startTestDesktop({ dataDirectory: await createPartialTransfer() });

    expect((await connectAndOffer(desktop, { sha256: 'a'.repeat(64) })).offset).toBe(0);
});

it.each([
    [CHUNK_BYTES, 6],
    [0, 8],
])('accepts at offset %i when the partial is %i days old', async (expectedOffset, dayCount) => {
    const clock = createFrozenClock();
    const desktop = await startTestDesktop({ dataDirectory: await createPartialTransfer(), clock });

    clock.advance(dayCount * DAY_MS);

    expect((await connectAndOffer(desktop)).offset).toBe(expectedOffset);
});

it('answers a repeated offer with the full offset and complete', async () => {
    const desktop = await startTestDesktop();
    await sendRecording(desktop);

    const { channel, offset } = await connectAndOffer(desktop);

    expect(offset).toBe(audio.length);
    expect(await channel.receiveMessage()).toMatchObject({ type: 'complete', sha256 });
});

it('deletes the partial after a hash mismatch', async () => {
    const desktop = await startTestDesktop();

    await expect(sendRecording(desktop, { sha256: 'a'.repeat(64) })).rejects.toMatchObject({ code: 'hash_mismatch' });

    expect(readdirSync(desktop.context.partialDirectory)).toEqual([]);
    expect(desktop.context.archive.listRecordings()).toEqual([]);
});

it.each([
    ['an unexpected offset', { type: 'chunk', recordingId, offset: 1 }, CHUNK_BYTES],
    ['a short chunk', { type: 'chunk', recordingId, offset: 0 }, 10],
    ['a chunk of another recording', { type: 'chunk', recordingId: recordingId.replace('3b', '4c'), offset: 0 }, CHUNK_BYTES],
    ['a second offer', offer, 0],
    ['a message that only a desktop sends', { type: 'pair_confirm' }, 0],
])('closes after %s', async (_description, header, bodyLength) => {
    const { channel } = await connectAndOffer(await startTestDesktop());

    await channel.sendMessage(header, new Uint8Array(bodyLength));

    await expect(channel.receiveMessage()).rejects.toThrow(ConnectionLostError);
});

it.each([{ format: 'exe' }, { format: 'm4a/../x' }, { recordingId: '../x' }])('closes after an offer with %j', async offerChanges => {
    await expect(connectAndOffer(await startTestDesktop(), offerChanges)).rejects.toThrow(ConnectionLostError);
});

it('closes the older connection of a phone and resumes on the newer one', async () => {
    const desktop = await startTestDesktop();
    const { channel: olderChannel } = await connectAndOffer(desktop);
    await sendChunk(olderChannel, 0);

    expect((await connectAndOffer(desktop)).offset).toBe(CHUNK_BYTES);
    await expect(olderChannel.receiveMessage()).rejects.toThrow(ConnectionLostError);
});

it('keeps the metadata with the highest revision', async () => {
    const desktop = await startTestDesktop();
    const channel = await sendRecording(desktop);

    for (const revision of [7, 6]) await sendUpdate(channel, revision);

    expect(listArchivedTitles(desktop)).toEqual(['Revision 7']);
});

it('keeps an update that arrives during the transfer', async () => {
    const desktop = await startTestDesktop();
    const { channel } = await connectAndOffer(desktop);

    await sendUpdate(channel, 6);
    await sendAllChunks(channel);

    expect(listArchivedTitles(desktop)).toEqual(['Revision 6']);
});

it('keeps newer metadata when an offer replaces missing audio', async () => {
    const desktop = await startTestDesktop();
    await sendUpdate(await sendRecording(desktop), 6);
    rmSync(join(desktop.context.archive.getDirectory(key), 'audio.m4a'));

    await sendRecording(desktop);

    expect(listArchivedTitles(desktop)).toEqual(['Revision 6']);
});

it('repeats an unacknowledged result after a restart and hello', async () => {
    const dataDirectory = createTemporaryDirectory();
    const desktop = await startTestDesktop({ dataDirectory });
    await sendRecording(desktop);
    desktop.sendResult(key, { summary: 'Short.', actionItems: [], speakers: {} });
    await desktop.stop();

    const channel = await connectAdmittedPhone(await startTestDesktop({ dataDirectory }));

    expect(await channel.receiveMessage()).toMatchObject({ type: 'result', revision: 1, summary: 'Short.' });
});

it('refuses a result above the message limit of the phone', async () => {
    const desktop = await startTestDesktop();
    await sendRecording(desktop);

    expect(() => desktop.sendResult(key, { summary: 'x'.repeat(256 * 1024), actionItems: [], speakers: {} })).toThrow(RangeError);
});
