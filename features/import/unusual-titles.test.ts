import { createTestApp } from '~/dev/testing/create-test-app';
import { createPairedApp, listArchivedTitles, waitForItem } from '~/dev/testing/sync-fixture';
import { createWavFile, importFiles, listTitles, readSharedFile } from '~/dev/testing/transfer-fixtures';

describe.each([
    ['reserved characters', 'Q1/Q2: 50% * #3?'],
    ['parent directories', '../../database'],
    ['only dots', '..'],
    ['emoji', '🎙️ Team 👩‍👩‍👧'],
    ['Arabic', 'مقابلة في الميناء'],
    ['300 characters', '語'.repeat(300)],
])('a title with %s', (_description, title) => {
    test('is imported unchanged', async () => {
        const app = await createTestApp();
        await importFiles(app, createWavFile(app, `${title}.wav`));

        expect(listTitles(app)).toEqual([title]);
    });

    test('is the first line of a shared file with a valid name', async () => {
        const app = await createTestApp();
        const { id } = await app.addRecording({ title, segments: ['Hello'] });
        await app.exporter.shareTranscripts([id], 'text');
        const { name, text } = readSharedFile(app);

        expect(text.split('\n')[0]).toBe(title);
        expect(name).toMatch(/^[^./:*?%#][^/:*?%#]*\.txt$/);
    });

    test('reaches the desktop after an import', async () => {
        const { app, desktop } = await createPairedApp();
        await importFiles(app, createWavFile(app, `${title}.wav`));
        await waitForItem(app, { state: 'done' });

        expect(listArchivedTitles(desktop)).toEqual([title]);
    });
});
