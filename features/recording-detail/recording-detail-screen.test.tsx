import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestApp } from '~/dev/testing/create-test-app';
import {
    getSegmentTexts,
    longPressWord,
    openRecording,
    pressButton,
    runRecordingAction,
    saveText,
} from '~/dev/testing/recording-detail-driver';
import { renderApp } from '~/dev/testing/render-app';
import { createTimedSegment } from '~/dev/testing/timed-segment';
import palette from '~/theme/palette.json';

const SEGMENTS = ['Good morning.', 'Ask Jon today.', 'The ferry is late.', 'Thank you.'];
const INTERVIEW = { title: 'Interview', durationMs: 20_000, segments: SEGMENTS };

async function playSegment(app, text) {
    await pressButton(text);
    await waitFor(() => expect(app.platform.player.state).toBe('playing'));
}

describe('playback', () => {
    test('plays from the startMs of a tapped segment', async () => {
        const { app } = await openRecording(INTERVIEW);
        await playSegment(app, 'The ferry is late.');
        expect(app.platform.player.positionMs).toBe(10_000);
        expect(screen.getByTestId('active-segment')).toHaveTextContent(/The ferry is late/);
    });

    test('highlights the word at the position', async () => {
        const { text, words } = createTimedSegment('Ask Jon today');
        const { app } = await openRecording({ segments: [{ text, words }] });
        await playSegment(app, text);
        act(() => app.platform.clock.advance(1100));
        expect(screen.getByText('Jon')).toHaveStyle({ backgroundColor: palette.light['info-surface'] });
    });

    test('renders two segments when the position crosses a segment boundary', async () => {
        const { app } = await openRecording(INTERVIEW);
        await playSegment(app, 'Ask Jon today.');
        act(() => app.platform.clock.advance(4900));
        // A row creates new children on each render.
        const getRowChildren = () => screen.getAllByTestId(/^(active-)?segment$/).map(row => row.props.children);
        const previousChildren = getRowChildren();
        act(() => app.platform.clock.advance(100));
        expect(getRowChildren().map((children, index) => children !== previousChildren[index])).toEqual([false, true, true, false]);
    });

    test.each([
        ['the positionMs parameter', '?positionMs=10000', '00:10'],
        ['the remembered position when positionMs is malformed', '?positionMs=abc', '00:06'],
    ])('opens at %s', async (_title, queryString, expectedTime) => {
        await openRecording({ ...INTERVIEW, playbackPositionMs: 6000 }, queryString);
        expect(screen.getByTestId('elapsed-time')).toHaveTextContent(expectedTime);
    });

    test('skips 15 s in each direction', async () => {
        await openRecording({ ...INTERVIEW, playbackPositionMs: 2000 });
        await pressButton('Forward 15 seconds');
        expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:17');
        await pressButton('Back 15 seconds');
        expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:02');
    });

    test('moves the scrubber with a screen reader action', async () => {
        await openRecording(INTERVIEW);
        fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
        expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '00:01' });
    });

    test('changes the playback rate', async () => {
        const { app } = await openRecording(INTERVIEW);
        await playSegment(app, 'Good morning.');
        await pressButton(/Playback speed/);
        fireEvent.press(await screen.findByRole('radio', { name: '1.5×' }));
        expect(app.platform.player.rate).toBe(1.5);
    });

    test('skips silence after its switch is turned on', async () => {
        const { app } = await openRecording(INTERVIEW);
        await playSegment(app, 'Good morning.');
        await pressButton(/Playback speed/);
        fireEvent.press(await screen.findByRole('switch', { name: /Skip silence/ }));
        act(() => app.platform.clock.advance(3400));
        await waitFor(() => expect(app.platform.player.positionMs).toBe(4600));
    });

    test('offers to follow playback again after the user drags the list', async () => {
        const { app } = await openRecording(INTERVIEW);
        await playSegment(app, 'Good morning.');
        fireEvent(screen.getByTestId('transcript'), 'scrollBeginDrag');
        await pressButton('Back to current line');
        expect(screen.queryByText('Back to current line')).toBeNull();
    });

    test('stops playback when another screen opens', async () => {
        const { app } = await openRecording(INTERVIEW);
        await playSegment(app, 'Good morning.');
        act(() => router.push('/recently-deleted'));
        await waitFor(() => expect(app.platform.player.loadedPath).toBeNull());
    });
});

describe('states', () => {
    test('shows "No speech found" for a finished transcript without segments', async () => {
        await openRecording({ transcriptState: 'done' });
        expect(screen.getByText('No speech found')).toBeOnTheScreen();
    });

    test('replaces the player when the audio file is missing', async () => {
        await openRecording({ ...INTERVIEW, audioPath: 'audio/missing.m4a' });
        expect(await screen.findByText('Audio file is missing')).toBeOnTheScreen();
        expect(screen.queryByRole('adjustable')).toBeNull();
    });

    test('shows an interruption at its time', async () => {
        await openRecording({ ...INTERVIEW, interruptions: [{ offsetMs: 9000, cause: 'call' }] });
        expect(screen.getByTestId('transcript')).toHaveTextContent(/Ask Jon today\.Interrupted at 00:09.*The ferry/);
    });

    test('sets an Arabic transcript right to left in an English interface', async () => {
        await openRecording({ language: 'ar-EG', segments: ['صباح الخير'] });
        expect(screen.getByText('صباح الخير')).toHaveStyle({ writingDirection: 'rtl' });
    });

    test('loads the transcript on Retry after a failed read', async () => {
        const app = await createTestApp();
        const { id } = await app.addRecording(INTERVIEW);
        const runStatement = jest.spyOn(app.database, 'runStatement').mockRejectedValue(new Error('Disk I/O error'));
        renderApp(app, `/recording/${id}`);
        await screen.findByText('The transcript couldn’t be loaded');
        runStatement.mockRestore();
        await pressButton('Retry');
        await waitFor(() => expect(getSegmentTexts()).toEqual(SEGMENTS));
    });

    test('shows "Recording not found" for an unknown id', async () => {
        renderApp(await createTestApp(), '/recording/unknown');
        expect(await screen.findByText('Recording not found')).toBeOnTheScreen();
    });
});

describe('with the local audio removed', () => {
    const REMOVED_AUDIO = { ...INTERVIEW, syncState: 'synced', localAudioRemoved: true };

    test('does not seek on a tap', async () => {
        const { app, recordingId } = await openRecording(REMOVED_AUDIO);
        await pressButton('The ferry is late.');
        expect(app.playback.positions.getPosition(recordingId).getValue()).toBe(0);
    });

    test('disables retranscription', async () => {
        await openRecording(REMOVED_AUDIO);
        await pressButton('More actions');
        expect(await screen.findByRole('button', { name: 'Transcribe again' })).toBeDisabled();
    });

    test('disables Listen', async () => {
        await openRecording(REMOVED_AUDIO);
        longPressWord(1, 'Jon');
        expect(await screen.findByRole('button', { name: 'Listen' })).toBeDisabled();
    });
});

describe('recording actions', () => {
    test('renames the recording from its title', async () => {
        const { app, recordingId } = await openRecording(INTERVIEW);
        await pressButton('Interview');
        await saveText('Title', 'Ferry interview');
        expect(app.getRecording(recordingId).title).toBe('Ferry interview');
    });

    test('shares plain text in one tap', async () => {
        const { app } = await openRecording(INTERVIEW);
        await pressButton('Share transcript');
        await waitFor(() => expect(app.platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]));
    });

    test('returns to the library after deletion', async () => {
        await openRecording(INTERVIEW);
        await runRecordingAction('Delete');
        fireEvent.press(within(await screen.findByLabelText(/^Delete .*\?$/)).getByRole('button', { name: 'Delete' }));
        expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
    });
});
