import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '~/dev/testing/create-test-app';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';
import {
    addStalledRecording,
    addSyncedRecording,
    createPairedApp,
    listArchivedRecordings,
    listArchivedTitles,
    listDevices,
    listItems,
    startTestDesktop,
} from '~/dev/testing/sync-fixture';
import { waitUntil } from '~/dev/testing/wait-until';
import { selectAllDesktopResults } from '~/store/desktop-results-slice';

async function renderSyncTab(configure = platform => platform.clock.freeze()) {
    const app = await createTestApp({ configure });
    renderApp(app, '/sync');
    return app;
}

async function submitAddress(address: string) {
    await pressControl('button', 'Pair by address');
    fireEvent.changeText(await screen.findByLabelText('Address shown on your desktop'), address);
    await pressControl('button', 'Pair');
}

/** Pairs by address with one earlier recording in the library, and stops at the question about it. */
async function pairByAddress() {
    const desktop = await startTestDesktop();
    const app = await renderSyncTab();
    await act(() => app.addRecording({ title: 'Earlier', createdAt: 0 }));
    await submitAddress(`127.0.0.1:${desktop.address.port}`);
    await pressControl('button', 'Codes match');
    desktop.confirmPairing((await waitUntil(() => desktop.pairing.getPrompt())).code);
    await screen.findByText('Also send the recordings you made before?');
    return { app, desktop };
}

describe('Sync tab', () => {
    it('links to the system settings when local network access is denied', async () => {
        const app = await renderSyncTab(platform => (platform.discovery.isPermitted = false));
        const openSettingsSpy = jest.spyOn(app.platform.permissions, 'openSystemSettings');

        await pressControl('button', 'Open Settings');

        expect(openSettingsSpy).toHaveBeenCalled();
    });

    it('asks for the same Wi-Fi when there is no network', async () => {
        await renderSyncTab(platform => platform.network.setConnectionType('none'));

        expect(await screen.findByText('Connect to the same Wi-Fi as your desktop.')).toBeOnTheScreen();
    });

    it('suggests pairing by address when discovery finds nothing', async () => {
        const app = await renderSyncTab();
        await screen.findByText('Looking for desktops…');

        act(() => app.platform.clock.advance(6000));

        expect(screen.getByText(/Office and guest networks can hide it/)).toBeOnTheScreen();
    });

    it('explains an incomplete address', async () => {
        await renderSyncTab();

        await submitAddress('192.168');

        expect(await screen.findByText(/^Enter an address like/)).toBeOnTheScreen();
    });

    it('sends earlier recordings when the user agrees', async () => {
        const { desktop } = await pairByAddress();

        await pressControl('button', 'Send earlier recordings');
        await screen.findByText('All synced');

        expect(listArchivedTitles(desktop)).toEqual(['Earlier']);
    });

    it('queues no earlier recording after Not now', async () => {
        const { app } = await pairByAddress();

        await pressControl('button', 'Not now');
        await screen.findByText('Admitted · connected');

        expect(listItems(app)).toEqual([]);
    });

    it('offers Retry during the backoff', async () => {
        const { app, desktop } = await createPairedApp();
        await addStalledRecording(app, desktop);
        desktop.dropConnections();
        desktop.context.transferCondition = 'normal';
        renderApp(app, '/sync');

        await screen.findByText('Connection lost at 1 MB of 2.2 MB');
        await pressControl('button', 'Retry Test recording');

        expect(await screen.findByText('All synced')).toBeOnTheScreen();
    });

    it('unpairs after a confirmation', async () => {
        const { app } = await createPairedApp();
        renderApp(app, '/sync');

        await pressControl('button', 'Options for Studio desktop');
        await pressControl('button', 'Unpair');
        await screen.findByText('Unpair Studio desktop?');
        expect(listDevices(app)).toHaveLength(1);
        await pressControl('button', 'Unpair');

        expect(await screen.findByText('Pair with your desktop')).toBeOnTheScreen();
    });
});

describe('other screens', () => {
    it('does not offer to remove the audio of a recording that is not synced', async () => {
        const { app } = await createPairedApp();
        renderApp(app, `/recording/${(await app.addRecording({ createdAt: 0 })).id}`);

        await pressControl('button', 'More actions');

        expect(await screen.findByText('Send to Studio desktop')).toBeOnTheScreen();
        expect(screen.queryByText('Remove local audio')).toBeNull();
    });

    it('checks an action item', async () => {
        const { app, desktop } = await createPairedApp();
        const { id } = await addSyncedRecording(app, { segments: ['Hello.'] });
        desktop.sendResult(listArchivedRecordings(desktop)[0], { summary: '', actionItems: ['Call Ada'], speakers: {} });
        await waitUntil(() => selectAllDesktopResults(app.store.getState()).length > 0);
        renderApp(app, `/recording/${id}`);

        fireEvent.press(await screen.findByRole('checkbox', { name: 'Call Ada' }));

        expect(screen.getByRole('checkbox', { name: 'Call Ada' })).toBeChecked();
    });

    it('removes all synced audio from Settings', async () => {
        const { app } = await createPairedApp();
        const recordings = [await addSyncedRecording(app), await addSyncedRecording(app)];
        renderApp(app, '/settings');

        await pressControl('button', /^Remove synced audio/);
        await pressControl('button', 'Remove');
        await screen.findByText('65 kB freed');

        expect(recordings.map(({ id }) => app.getRecording(id).localAudioRemoved)).toEqual([true, true]);
    });
});
