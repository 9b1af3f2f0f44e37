import { act, screen, waitFor } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';
import { createLibraryBackup, readSharedFile, unzipSharedFile } from '~/dev/testing/transfer-fixtures';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

function waitForSheetToClose() {
    return waitFor(() => expect(screen.queryByText('Plain text')).not.toBeOnTheScreen());
}

describe('the export sheet', () => {
    async function openExportSheet(fixture) {
        const { id } = await app.addRecording({ title: 'Ferry', ...fixture });
        renderApp(app, `/recording/${id}`);
        await pressControl('button', 'More actions');
        await pressControl('button', 'Export');
    }

    test.each([
        ['Markdown', 'Ferry.md'],
        ['Audio', 'Ferry.wav'],
    ])('shares %s as %s and closes', async (label, expectedName) => {
        await openExportSheet({ segments: ['Good morning'] });
        await pressControl('button', label);
        await waitForSheetToClose();

        expect(readSharedFile(app).name).toBe(expectedName);
    });

    test('disables subtitles for a recording without a transcript', async () => {
        await openExportSheet({});

        expect(await screen.findByRole('button', { name: 'SRT' })).toBeDisabled();
    });

    test('shares nothing after Cancel', async () => {
        const copyStarted = new Promise(resolve => (app.platform.files.copyFile = () => new Promise(finishCopy => resolve(finishCopy))));
        await openExportSheet({});
        await pressControl('button', 'Audio');
        await pressControl('button', 'Cancel');
        await act(async () => (await copyStarted)());
        await waitFor(() => expect(app.exporter.task.percent.getValue()).toBeNull());

        expect(app.platform.shareSheet.sharedFiles).toEqual([]);
    });

    test('backs up the recordings that are selected in the library', async () => {
        await app.addRecording({ title: 'Ferry' });
        await app.addRecording({ title: 'Budget' });
        renderApp(app);
        for (const name of ['Select', 'Select all', 'Share', 'Backup']) await pressControl('button', name);
        await waitForSheetToClose();

        expect(Object.keys(unzipSharedFile(app))).toEqual(expect.arrayContaining(['recordings/Ferry.wav', 'recordings/Budget.wav']));
    });
});

describe('the backup screen', () => {
    test('disables saving for an empty library', async () => {
        renderApp(app, '/settings/backup');

        expect(await screen.findByRole('button', { name: 'Save backup' })).toBeDisabled();
    });

    test('shares a dated archive', async () => {
        await app.addRecording();
        renderApp(app, '/settings/backup');
        await pressControl('button', 'Save backup');

        await waitFor(() => expect(readSharedFile(app).name).toMatch(/^Keepsaid backup \d{4}-\d\d-\d\d\.zip$/));
    });

    test('reports the number of restored recordings', async () => {
        const source = await createTestApp();
        await source.addRecording();
        app.platform.filePicker.nextFiles = [await createLibraryBackup(source)];
        renderApp(app, '/settings/backup');
        await pressControl('button', 'Choose file');

        expect(await screen.findByRole('alert')).toHaveTextContent('Recordings restored: 1');
    });

    test('says why a file was refused', async () => {
        app.platform.filePicker.nextFiles = [app.createExternalFile('Photos.zip', 'Not an archive')];
        renderApp(app, '/settings/backup');
        await pressControl('button', 'Choose file');

        expect(await screen.findByRole('alert')).toHaveTextContent('This file isn’t a Keepsaid backup. Nothing was changed.');
    });
});
