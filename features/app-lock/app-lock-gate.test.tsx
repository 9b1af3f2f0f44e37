import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { renderApp } from '~/dev/testing/render-app';

async function createUnlockedApp() {
    const app = await createTestApp();
    await app.appLock.setLockEnabled(true);
    app.platform.authenticator.promptResult = false;
    return app;
}

async function leaveAndReturn({ platform }) {
    act(() => platform.lifecycle.setForeground(false));
    act(() => platform.lifecycle.setForeground(true));
    await screen.findByText('Keepsaid is locked');
}

test('enables the lock from Settings', async () => {
    renderApp(await createTestApp(), '/settings');

    fireEvent.press(await screen.findByRole('switch', { name: /App lock/ }));

    await waitFor(() => expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked());
});

test('hides the content from the first render at launch', async () => {
    const app = await createTestApp({ settings: { isAppLockEnabled: true } });
    await app.restart({ configure: platform => (platform.authenticator.promptResult = false) });

    renderApp(app, '/settings/vocabulary');

    expect(screen.getByText('No corrections yet', { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

test('hides an open sheet from screen readers, and restores its text on Unlock', async () => {
    const app = await createUnlockedApp();
    renderApp(app, '/settings/vocabulary');
    fireEvent.press(await screen.findByRole('button', { name: 'Add a correction' }));
    fireEvent.changeText(await screen.findByLabelText('Transcribed as'), 'Jon');
    await leaveAndReturn(app);
    expect(screen.queryByLabelText('Transcribed as')).toBeNull();

    app.platform.authenticator.promptResult = true;
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(await screen.findByLabelText('Transcribed as')).toHaveDisplayValue('Jon');
});

test('keeps recording while locked', async () => {
    const app = await createUnlockedApp();
    renderApp(app, '/record');
    fireEvent.press(await screen.findByRole('button', { name: 'Start recording' }));
    await waitFor(() => expect(app.store.getState().capture.status).toBe('recording'));

    await leaveAndReturn(app);
    const durationAtLockMs = app.platform.recorder.writtenDurationMs;

    await waitFor(() => expect(app.platform.recorder.writtenDurationMs).toBeGreaterThan(durationAtLockMs));
    expect(screen.getByText('Recording')).toBeVisible();
});
