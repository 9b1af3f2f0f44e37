import { answerHello, createUnverifiedSession, createVerifiedSession } from '~/dev/testing/scripted-pairing';
import { receiveMessage } from '~/dev/testing/scripted-peers';
import { addSyncedRecording, createPairedApp, listArchivedRecordings } from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { desktopResultUpdated, selectAllDesktopResults } from '~/store/desktop-results-slice';
import { recordingUpdated } from '~/store/recordings-slice';

const RESULT = { summary: 'The channel is silting up.', actionItems: ['Ask for the survey', 'Ride the boat'], speakers: { S1: 'Captain' } };
const SECOND_SEGMENT_TURN = { startMs: 5000, endMs: 8000, speakerKey: 'S2' };

function listResults(app) {
    return selectAllDesktopResults(app.store.getState());
}

async function sendResult(channel, recordingId, changes = {}) {
    await channel.sendMessage({ type: 'result', recordingId, revision: 1, ...RESULT, ...changes });
    return receiveMessage(channel, 'result_ack');
}

/** The recording predates the pairing, so the phone sends only acknowledgements. */
async function createSessionWithRecording(fixture = {}) {
    const session = await createVerifiedSession();
    const recording = await session.app.addRecording({ createdAt: 0, segments: ['When?', 'In spring.'], ...fixture });
    return { ...session, recordingId: recording.id };
}

it('keeps an acknowledged result across a restart', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording();

    await sendResult(channel, recordingId);
    await app.restart();

    expect(listResults(app)).toMatchObject([{ recordingId, deviceName: 'Scripted desktop', ...RESULT }]);
});

it('overwrites only the speaker names in the result', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording({ speakerNames: { S1: 'Me', S2: 'Ada' } });

    await sendResult(channel, recordingId);

    expect(app.getRecording(recordingId).speakerNames).toEqual({ S1: 'Captain', S2: 'Ada' });
});

it('reassigns segments to the speaker turns', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording();

    await sendResult(channel, recordingId, { speakerTurns: [SECOND_SEGMENT_TURN] });

    expect(await app.transcripts.readSegments(recordingId)).toMatchObject([{ speakerKey: 'S1' }, { speakerKey: 'S2' }]);
});

it('applies speaker turns to segments that are transcribed after the result', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording({ segments: ['When?'], transcriptState: 'none' });
    await sendResult(channel, recordingId, { speakerTurns: [SECOND_SEGMENT_TURN] });

    await app.transcripts.updateSegments(recordingId, ([first]) => [first, { ...first, id: 'second', startMs: 5000, endMs: 8000 }]);
    for (const transcriptState of ['running', 'done'])
        app.store.dispatch(recordingUpdated({ id: recordingId, changes: { transcriptState } }));

    expect(await app.transcripts.readSegments(recordingId)).toMatchObject([{ speakerKey: 'S1' }, { speakerKey: 'S2' }]);
});

it.each(['3b241101-e2bb-4255-8caf-4136c566a962', 'constructor'])(
    'acknowledges and discards a result for the unknown id %s',
    async recordingId => {
        const { app, channel } = await createVerifiedSession();

        expect(await sendResult(channel, recordingId)).toMatchObject({ recordingId, revision: 1 });
        expect(listResults(app)).toEqual([]);
    },
);

it('acknowledges a duplicate without undoing a later rename', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording();
    await sendResult(channel, recordingId);
    app.store.dispatch(recordingUpdated({ id: recordingId, changes: { speakerNames: { S1: 'Skipper' } } }));

    await sendResult(channel, recordingId);

    expect(app.getRecording(recordingId).speakerNames).toEqual({ S1: 'Skipper' });
});

it('applies only the speaker names that a newer revision changes', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording();
    await sendResult(channel, recordingId);
    app.store.dispatch(recordingUpdated({ id: recordingId, changes: { speakerNames: { S1: 'Skipper' } } }));

    await sendResult(channel, recordingId, { revision: 2, speakers: { ...RESULT.speakers, S2: 'Ada' } });

    expect(app.getRecording(recordingId).speakerNames).toEqual({ S1: 'Skipper', S2: 'Ada' });
});

it('keeps a reassigned segment when a newer revision repeats the speaker turns', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording();
    await sendResult(channel, recordingId, { speakerTurns: [SECOND_SEGMENT_TURN] });
    await app.transcripts.updateSegments(recordingId, ([first, second]) => [first, { ...second, speakerKey: 'S3' }]);

    await sendResult(channel, recordingId, { revision: 2, speakerTurns: [SECOND_SEGMENT_TURN] });

    expect(await app.transcripts.readSegments(recordingId)).toMatchObject([{ speakerKey: 'S1' }, { speakerKey: 'S3' }]);
});

it('keeps the checked action items that a newer revision still has', async () => {
    const { app, channel, recordingId } = await createSessionWithRecording();
    await sendResult(channel, recordingId);
    app.store.dispatch(desktopResultUpdated({ id: listResults(app)[0].id, changes: { completedActionItems: RESULT.actionItems } }));

    await sendResult(channel, recordingId, { revision: 2, actionItems: ['Ride the boat', 'Call Ada'] });

    expect(listResults(app)).toMatchObject([{ completedActionItems: ['Ride the boat'] }]);
});

it('applies a result from an unverified desktop only when it is repeated after the verification', async () => {
    const { app, desktop, channel } = await createUnverifiedSession();
    const { id: recordingId } = await app.addRecording({ createdAt: 0 });
    const timerSpy = jest.spyOn(app.platform.clock, 'startTimer');
    await channel.sendMessage({ type: 'result', recordingId, revision: 1, ...RESULT });
    // The phone restarts its receive timeout once it has handled the message.
    await waitUntil(() => timerSpy.mock.calls.length > 0);

    app.sync.pairing.confirmCode();
    const secondChannel = await desktop.acceptNextChannel();
    await answerHello(secondChannel);
    expect(listResults(app)).toEqual([]);
    await sendResult(secondChannel, recordingId);

    expect(listResults(app)).toHaveLength(1);
});

describe('while the database cannot be written', () => {
    async function receiveUncommittedResult() {
        const { app, desktop } = await createPairedApp();
        await addSyncedRecording(app);
        app.platform.files.isDiskFull = true;
        desktop.sendResult(listArchivedRecordings(desktop)[0], RESULT);
        await waitUntil(() => app.store.getState().app.hasCommitFailed);
        return { app, desktop };
    }

    it('receives the result again after a restart', async () => {
        const { app } = await receiveUncommittedResult();

        await app.restart();

        expect(await waitUntil(() => listResults(app)[0])).toMatchObject(RESULT);
    });

    it('acknowledges the result once a commit succeeds', async () => {
        const { app, desktop } = await receiveUncommittedResult();
        expect(listArchivedRecordings(desktop)[0].result?.isAcknowledged).toBe(false);

        app.platform.files.isDiskFull = false;
        app.platform.clock.advance(1000);

        await waitUntil(() => listArchivedRecordings(desktop)[0].result?.isAcknowledged);
    });
});
