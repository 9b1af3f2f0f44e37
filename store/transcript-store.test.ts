import { createSegment, type Segment } from '~/data/tables/segments';
import { createTestApp, type TestApp } from '~/dev/testing/create-test-app';
import { recordingUpdated } from './recordings-slice';

async function readTexts(app: TestApp, recordingId: string) {
    return (await app.transcripts.readSegments(recordingId)).map(segment => segment.text);
}

function editFirstSegment(app: TestApp, recordingId: string, text: string) {
    return app.transcripts.updateSegments(recordingId, ([first, ...others]) => [{ ...first, text }, ...others]);
}

function appendSegment(app: TestApp, recordingId: string, { text, isDraft }: Pick<Segment, 'text' | 'isDraft'>) {
    const segment = createSegment({ id: text, recordingId, startMs: 60_000, endMs: 61_000, text, isDraft });
    const actions = [recordingUpdated({ id: recordingId, changes: { transcriptProgress: 42 } })];
    return app.transcripts.appendSegments({ recordingId, isDraft, buildSegments: () => [segment], actions });
}

async function createAppWithTranscript() {
    const app = await createTestApp();
    const recording = await app.addRecording({ segments: ['One', 'Two'] });
    return { app, id: recording.id, recording };
}

it('includes uncommitted writes in a read', async () => {
    const { app, id } = await createAppWithTranscript();
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
    await editFirstSegment(app, id, 'Edited');
    expect(await readTexts(app, id)).toEqual(['Edited', 'Two']);
});

it('reads only the segments that start before endMs', async () => {
    const { app, id } = await createAppWithTranscript();
    expect(await app.transcripts.readLeadingSegments(id, 5000)).toMatchObject([{ text: 'One' }]);
});

it('keeps the identity of unchanged segments for a subscriber', async () => {
    const { app, id } = await createAppWithTranscript();
    const versions: Segment[][] = [];
    app.transcripts.subscribeToSegments(id, { onSegments: segments => versions.push(segments), onError: jest.fn() });
    await editFirstSegment(app, id, 'Edited');
    expect(versions[1][1]).toBe(versions[0][1]);
});

it('updates previewText and revision after an edit', async () => {
    const { app, id, recording } = await createAppWithTranscript();
    await editFirstSegment(app, id, 'Edited');
    expect(app.getRecording(id)).toMatchObject({ previewText: 'Edited', revision: recording.revision + 1 });
});

it('keeps an edit that is concurrent with an append', async () => {
    const { app, id } = await createAppWithTranscript();
    await Promise.all([editFirstSegment(app, id, 'Edited'), appendSegment(app, id, { text: 'Three', isDraft: false })]);
    expect(await readTexts(app, id)).toEqual(['Edited', 'Two', 'Three']);
});

it('passes the last remaining segment to buildSegments after an uncommitted deletion', async () => {
    const { app, id } = await createAppWithTranscript();
    app.platform.sqlite.writeError = new Error('SQLITE_IOERR');
    await app.transcripts.updateSegments(id, segments => segments.slice(0, 1));
    const buildSegments = jest.fn(() => []);
    await app.transcripts.appendSegments({ recordingId: id, isDraft: false, buildSegments, actions: [] });
    expect(buildSegments).toHaveBeenCalledWith(expect.objectContaining({ text: 'One' }));
});

it('commits appended segments and their actions in one transaction', async () => {
    const { app, id } = await createAppWithTranscript();
    const initialCount = app.platform.sqlite.transactionCount;
    await appendSegment(app, id, { text: 'Three', isDraft: false });
    await app.persistence.waitForCommit();
    expect(app.platform.sqlite.transactionCount - initialCount).toBe(1);
});

it('hides a draft from readers', async () => {
    const { app, id } = await createAppWithTranscript();
    await appendSegment(app, id, { text: 'Draft', isDraft: true });
    expect(await readTexts(app, id)).toEqual(['One', 'Two']);
});

it('replaces the transcript with a published draft', async () => {
    const { app, id } = await createAppWithTranscript();
    await appendSegment(app, id, { text: 'Draft', isDraft: true });
    await app.transcripts.publishDraft(id, []);
    await app.persistence.waitForCommit();
    await app.restart();
    expect(await readTexts(app, id)).toEqual(['Draft']);
});
