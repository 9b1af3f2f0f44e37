import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { readSampleFile } from '~/dev/samples/sample-files';
import { expect, test } from './support/fixtures';

const FIRST_LINE = SAMPLE_CONVERSATION.lines[0].text;

test('imports and transcribes a file, and names the rejected file of its batch', async ({ app, page }) => {
    await app.launch();
    await app.pickFiles(app.getButton('library.import'), [
        { name: 'Minutes.mp3', bytes: new TextEncoder().encode('Minutes of the meeting') },
        { name: 'Ferry interview.AAC', bytes: await readSampleFile(SAMPLE_CONVERSATION.fileName) },
    ]);
    await expect(page.getByRole('alert').filter({ hasText: 'Minutes.mp3' })).toContainText(app.translateKey('importRejection.unsupported'));

    await page.getByRole('button', { name: 'Ferry interview' }).click();
    await expect(page.getByTestId('segment-text').first()).toHaveText(FIRST_LINE);
});

test('imports a file that another app shares', async ({ app, page }) => {
    await app.launch();
    await app.receiveSharedFiles([{ name: 'Voice message.m4a', bytes: await readSampleFile('story-ideas.m4a') }]);

    await expect(page.getByRole('button', { name: 'Voice message' })).toBeVisible();
});

test('restores an erased recording from a saved backup', async ({ app, page }) => {
    await app.launch('/settings/backup');
    const recordingId = await app.addRecording({ title: 'Ferry interview', segments: [FIRST_LINE] });
    const archive = await app.readSharedFile(app.getButton('backup.create'));
    await app.evaluate(({ services }, id) => services.deletion.deletePermanently([id]), recordingId);

    await app.pickFiles(app.getButton('backup.chooseFile'), [archive]);
    await app.getByText('backup.restored', { number: 1 }).waitFor();
    await app.launch(`/recording/${recordingId}`);

    await expect(page.getByTestId('segment-text')).toHaveText([FIRST_LINE]);
});
