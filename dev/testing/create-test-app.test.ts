import { recordingUpdated } from '~/store/recordings-slice';
import { createTestApp } from './create-test-app';

test('keeps a committed recording and its segments across a restart', async () => {
    const app = await createTestApp();
    const { id } = await app.addRecording({ title: 'Interview', segments: ['First line', 'Second line'] });

    await app.restart();

    expect(app.getRecording(id)).toMatchObject({ title: 'Interview', previewText: 'First line', durationMs: 8000 });
    expect(await app.transcripts.readSegments(id)).toMatchObject([{ startMs: 0 }, { startMs: 5000, text: 'Second line' }]);
});

test('loses an uncommitted change in a restart', async () => {
    const app = await createTestApp();
    const { id } = await app.addRecording({ title: 'Committed' });

    app.store.dispatch(recordingUpdated({ id, changes: { title: 'Uncommitted' } }));
    await app.restart();

    expect(app.getRecording(id).title).toBe('Committed');
});

test('ignores file writes of the terminated process', async () => {
    const app = await createTestApp();
    const terminatedFiles = app.platform.files;
    await app.restart();

    void terminatedFiles.writeFile('late.txt', 'late');

    expect(await app.platform.files.getFileInfo('late.txt')).toBeNull();
});
