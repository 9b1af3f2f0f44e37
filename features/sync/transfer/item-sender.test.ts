import { readFileSync } from 'node:fs';
import {
    addSyncedRecording,
    addThreeChunkRecording,
    createPairedApp,
    listArchivedRecordings,
    listArchivedTitles,
    listDevices,
    listItems,
    pairDesktop,
    readPhoneAudio,
    startTestDesktop,
    waitForConnection,
    waitForItem,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { bookmarkSaved } from '~/store/bookmarks-slice';
import { recordingUpdated } from '~/store/recordings-slice';

it('copies the audio of a new recording byte for byte', async () => {
    const { app, desktop } = await createPairedApp();

    const recording = await addThreeChunkRecording(app);
    await waitUntil(() => app.getRecording(recording.id).syncState === 'synced');

    const desktopAudio = readFileSync(desktop.context.archive.getAudioPath(listArchivedRecordings(desktop)[0]));
    expect(desktopAudio.equals(readPhoneAudio(app, recording))).toBe(true);
});

it('sends segments with index, speaker and speakerKey', async () => {
    const { app, desktop } = await createPairedApp();

    await addSyncedRecording(app, { segments: ['Hello.', { text: 'Hi.', speakerKey: 'S2' }], speakerNames: { S2: 'Ada' } });

    expect(listArchivedRecordings(desktop)[0].metadata.segments).toMatchObject([
        { index: 0, startMs: 0, endMs: 3000, speaker: null, speakerKey: 'S1', text: 'Hello.', edited: false },
        { index: 1, speaker: 'Ada', speakerKey: 'S2' },
    ]);
});

it('sends any title unchanged', async () => {
    const titles = ['/ : * ? % #', '..', '🎙️ 👩‍👩‍👧', 'مقابلة في الميناء', 'x'.repeat(300)];
    const { app, desktop } = await createPairedApp();

    for (const title of titles) await addSyncedRecording(app, { title });

    expect(listArchivedTitles(desktop)).toEqual(titles);
});

it('sends a recording to each paired desktop', async () => {
    const { app, desktop } = await createPairedApp();
    const laptop = await startTestDesktop({ name: 'Laptop' });
    await pairDesktop(app, laptop);

    await app.addRecording({ title: 'Shared' });
    await waitUntil(() => listItems(app).every(item => item.state === 'done'));

    expect([desktop, laptop].map(listArchivedTitles)).toEqual([['Shared'], ['Shared']]);
});

describe('updates', () => {
    async function editSyncedRecording(editRecording) {
        const { app, desktop } = await createPairedApp();
        const { id } = await addSyncedRecording(app, { segments: ['Jon called.'] });
        await editRecording(app, id);
        await waitForItem(app, { syncedRevision: app.getRecording(id).revision });
        return listArchivedRecordings(desktop)[0].metadata;
    }

    it('sends a corrected segment', async () => {
        const metadata = await editSyncedRecording((app, id) =>
            app.transcripts.updateSegments(id, ([segment]) => [{ ...segment, text: 'Joan called.' }]),
        );

        expect(metadata.segments).toMatchObject([{ text: 'Joan called.' }]);
    });

    it('sends a new bookmark', async () => {
        const metadata = await editSyncedRecording((app, recordingId) =>
            app.store.dispatch(bookmarkSaved({ id: 'bookmark', recordingId, offsetMs: 500, comment: 'Quote', createdAt: 0 })),
        );

        expect(metadata.bookmarks).toMatchObject([{ offsetMs: 500, comment: 'Quote' }]);
    });

    it('sends an edit made in the background after a restart', async () => {
        const metadata = await editSyncedRecording(async (app, id) => {
            app.platform.lifecycle.setForeground(false);
            app.store.dispatch(recordingUpdated({ id, changes: { title: 'Renamed' } }));
            await app.persistence.waitForCommit();
            await app.restart();
        });

        expect(metadata.title).toBe('Renamed');
    });

    it('repeats an unacknowledged update on the next connection', async () => {
        const metadata = await editSyncedRecording(async (app, id) => {
            app.platform.tcp.beforeWrite = () => app.platform.tcp.dropConnections();
            app.store.dispatch(recordingUpdated({ id, changes: { title: 'Renamed' } }));
            await waitForItem(app, { state: 'done', error: 'connection-lost' });
            await waitForConnection(app, listDevices(app)[0].id, 'away');
            app.platform.tcp.beforeWrite = null;
            app.platform.clock.advance(5000);
        });

        expect(metadata.title).toBe('Renamed');
    });
});
