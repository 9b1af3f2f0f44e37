import { screen, waitFor } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';
import { createWavFile } from '~/dev/testing/transfer-fixtures';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

function pickFiles(...files) {
    app.platform.filePicker.nextFiles = files;
    renderApp(app);
    return pressControl('button', 'Import');
}

test('shows the current file and its position in the batch', async () => {
    app.platform.files.copyExternalFile = () => new Promise(() => {});
    await pickFiles(createWavFile(app, 'First.wav'), createWavFile(app, 'Second.wav'));

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('First.wav')).toBeOnTheScreen();
});

test('removes the progress on Cancel', async () => {
    app.platform.files.copyExternalFile = () => new Promise(() => {});
    await pickFiles(createWavFile(app, 'First.wav'));
    await pressControl('button', 'Cancel');

    await waitFor(() => expect(screen.queryByText('First.wav')).not.toBeOnTheScreen());
});

test('names a rejected file and its cause until the user closes the message', async () => {
    await pickFiles(app.createExternalFile('Blank.m4a', ''));
    expect(await screen.findByRole('alert')).toHaveTextContent(/Blank\.m4a.*This file is empty/);

    await pressControl('button', 'Close');
    await waitFor(() => expect(screen.queryByText('Blank.m4a')).not.toBeOnTheScreen());
});

test('imports a file on Retry once there is space', async () => {
    app.platform.files.freeBytes = 0;
    await pickFiles(createWavFile(app, 'Memo.wav'));
    await screen.findByText(/Not enough space/);
    app.platform.files.freeBytes = null;
    await pressControl('button', 'Retry');

    expect(await screen.findByRole('button', { name: /^Memo/ })).toBeOnTheScreen();
});

test('restores and opens a duplicate that is in Recently deleted', async () => {
    await app.addRecording({ title: 'Original', durationMs: 1000, deletedAt: Date.now() });
    await pickFiles(createWavFile(app, 'Copy.wav', 1000));
    await pressControl('button', 'Restore');

    expect(await screen.findByTestId('recording-title')).toHaveTextContent('Original');
});
