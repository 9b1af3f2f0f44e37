import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { createTestApp } from '~/dev/testing/create-test-app';
import { pressControl } from '~/dev/testing/press-control';
import { renderApp } from '~/dev/testing/render-app';
import { collectionSaved, selectAllCollections } from '~/store/collections-slice';
import { recordingUpdated, selectAllRecordings, selectDeletedRecordings } from '~/store/recordings-slice';

async function confirmDialog(title: string, label: string) {
    const button = within(await screen.findByLabelText(title)).getByRole('button', { name: label });
    await act(async () => fireEvent.press(button));
}

async function renderLibrary(initialUrl = '/') {
    const app = await createTestApp({ configure: platform => platform.clock.setEpochMs(new Date(2027, 0, 8, 23, 50).getTime()) });
    app.store.dispatch(collectionSaved({ id: 'interviews', name: 'Interviews', createdAt: 0 }));
    const ferry = await app.addRecording({
        title: 'Ferry',
        createdAt: new Date(2027, 0, 8, 10).getTime(),
        collectionId: 'interviews',
        segments: ['Good morning', 'After the dredging stopped'],
    });
    const budget = await app.addRecording({ title: 'Budget', createdAt: new Date(2027, 0, 5, 13).getTime(), isFavorite: true });
    renderApp(app, initialUrl);
    await screen.findAllByRole('heading');
    return { app, ferry, budget };
}

function getVisibleTitles() {
    return ['Ferry', 'Budget'].filter(title => screen.queryByText(title));
}

describe('the list', () => {
    test('groups recordings by day, newest first', async () => {
        await renderLibrary();
        const texts = (await screen.findAllByText(/^(Today|Tuesday.*|Ferry|Budget)$/)).map(element => element.props.children);
        expect(texts).toEqual(['Today', 'Ferry', 'Tuesday, January 5', 'Budget']);
    });

    test('renames Today to Yesterday at midnight', async () => {
        const { app } = await renderLibrary();
        await screen.findByText('Today');
        act(() => app.platform.clock.advance(11 * 60_000));
        expect(await screen.findByText('Yesterday')).toBeVisible();
    });

    test('renders one row for a progress update', async () => {
        const { app, ferry } = await renderLibrary();
        await screen.findByText('Budget');
        const formatTime = jest.spyOn(app.getFormatters(), 'formatTime');
        act(() => void app.store.dispatch(recordingUpdated({ id: ferry.id, changes: { transcriptProgress: 64 } })));
        expect(formatTime.mock.calls).toEqual([[ferry.createdAt]]);
    });

    test('filters by favorites', async () => {
        await renderLibrary();
        await pressControl('radio', 'Favorites');
        expect(getVisibleTitles()).toEqual(['Budget']);
    });

    test('adds a favorite from the long-press menu', async () => {
        const { app, ferry } = await renderLibrary();
        fireEvent(await screen.findByText('Ferry'), 'longPress');
        await pressControl('button', 'Add to Favorites');
        expect(app.getRecording(ferry.id).isFavorite).toBe(true);
    });
});

describe('collections', () => {
    test('filters by a collection', async () => {
        await renderLibrary();
        await pressControl('radio', 'Interviews');
        expect(getVisibleTitles()).toEqual(['Ferry']);
    });

    test('moves the selection to a new collection', async () => {
        const { app, budget } = await renderLibrary();
        await pressControl('button', 'Select');
        await pressControl('checkbox', /Budget/);
        await pressControl('button', 'Move');
        await pressControl('button', 'New collection');
        fireEvent.changeText(await screen.findByLabelText('Name'), 'Council');
        await pressControl('button', 'Save');
        expect(selectAllCollections(app.store.getState())[1]).toMatchObject({
            id: app.getRecording(budget.id).collectionId,
            name: 'Council',
        });
    });

    test('refuses a duplicate name', async () => {
        await renderLibrary();
        await pressControl('button', 'New collection');
        fireEvent.changeText(await screen.findByLabelText('Name'), 'interviews');
        await pressControl('button', 'Save');
        expect(await screen.findByText('You already have a collection with this name.')).toBeOnTheScreen();
    });

    test('renames the open collection', async () => {
        await renderLibrary();
        await pressControl('radio', 'Interviews');
        await pressControl('button', 'More actions');
        await pressControl('button', 'Rename');
        fireEvent.changeText(await screen.findByLabelText('Name'), 'Sources');
        await pressControl('button', 'Save');
        expect(await screen.findByRole('radio', { name: 'Sources' })).toBeChecked();
    });

    test('keeps the recordings of a deleted collection', async () => {
        const { app, ferry } = await renderLibrary();
        await pressControl('radio', 'Interviews');
        await pressControl('button', 'More actions');
        await pressControl('button', 'Delete');
        await confirmDialog('Delete “Interviews”?', 'Delete');
        expect(app.getRecording(ferry.id)).toMatchObject({ collectionId: null, deletedAt: null });
    });
});

describe('deletion', () => {
    test('deletes through the screen-reader action', async () => {
        await renderLibrary();
        fireEvent(await screen.findByText('Ferry'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
        await confirmDialog('Delete “Ferry”?', 'Delete');
        expect(getVisibleTitles()).toEqual(['Budget']);
    });

    test('deletes nothing when the confirmation is cancelled', async () => {
        await renderLibrary();
        fireEvent(await screen.findByText('Ferry'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
        await confirmDialog('Delete “Ferry”?', 'Cancel');
        expect(getVisibleTitles()).toEqual(['Ferry', 'Budget']);
    });

    test('deletes every selected recording', async () => {
        const { app } = await renderLibrary();
        await pressControl('button', 'Select');
        await pressControl('button', 'Select all');
        await pressControl('button', 'Delete');
        await confirmDialog('Delete the selected recordings?', 'Delete');
        expect(selectDeletedRecordings(app.store.getState())).toHaveLength(2);
    });

    test('empties Recently deleted', async () => {
        const { app, ferry, budget } = await renderLibrary('/recently-deleted');
        act(() => app.deletion.moveToRecentlyDeleted([ferry.id]));
        await pressControl('button', 'Delete all');
        await confirmDialog('Empty Recently deleted?', 'Delete permanently');
        expect(selectAllRecordings(app.store.getState())).toEqual([budget]);
    });
});

describe('search', () => {
    test('opens a recording at the time of a snippet', async () => {
        const { ferry } = await renderLibrary();
        fireEvent.changeText(screen.getByLabelText('Search titles and transcripts'), 'dredging');
        await pressControl('button', /dredging stopped/);
        expect(screen).toHavePathnameWithParams(`/recording/${ferry.id}?positionMs=5000`);
    });

    test('says when nothing matches', async () => {
        await renderLibrary();
        fireEvent.changeText(screen.getByLabelText('Search titles and transcripts'), 'zeppelin');
        expect(await screen.findByText('No results')).toBeVisible();
    });
});
