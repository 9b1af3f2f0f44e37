import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PENDING_RESPONSE } from '~/dev/fakes/fake-system-recognizer';
import {
    getSegmentTexts,
    longPressWord,
    openRecording,
    pressButton,
    runRecordingAction,
    runSegmentAction,
    saveText,
} from '~/dev/testing/recording-detail-driver';
import { readSampleLine } from '~/dev/testing/synthetic-audio';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { selectAllCorrections } from '~/store/corrections-slice';

const INTERVIEW = {
    title: 'Interview',
    speakerNames: { S2: 'Captain' },
    segments: ['Ask Jon today.', { text: 'Jon runs the ferry.', speakerKey: 'S2' }, 'Thank you.'],
};
const AUTOMATICALLY_CORRECTED = {
    segments: [{ text: 'Ask Joan today.', replacements: [{ startIndex: 4, endIndex: 8, originalText: 'Jon' }] }],
};

/** Ignores the order, because FlashList recycles rows and positions them absolutely. */
const waitForSegmentTexts = expectedTexts => waitFor(() => expect(getSegmentTexts().sort()).toEqual([...expectedTexts].sort()));
const getVocabulary = app => selectAllCorrections(app.store.getState()).map(entry => [entry.originalText, entry.replacementText]);

describe('corrections', () => {
    test('replaces only the pressed word on Save', async () => {
        await openRecording(INTERVIEW);
        longPressWord(0, 'Jon');
        await saveText('Replace with', 'Joan');
        await waitForSegmentTexts(['Ask Joan today.', 'Jon runs the ferry.', 'Thank you.']);
    });

    test('replaces every occurrence on Fix all', async () => {
        await openRecording(INTERVIEW);
        longPressWord(0, 'Jon');
        fireEvent.changeText(await screen.findByLabelText('Replace with'), 'Joan');
        await pressButton('Fix all 2');
        await waitForSegmentTexts(['Ask Joan today.', 'Joan runs the ferry.', 'Thank you.']);
    });

    test('records no correction with the vocabulary switch off', async () => {
        const { app } = await openRecording(INTERVIEW);
        longPressWord(0, 'Jon');
        fireEvent.press(await screen.findByRole('switch', { checked: true }));
        await saveText('Replace with', 'Joan');
        expect(getVocabulary(app)).toEqual([]);
    });

    test('records the extent that the user selects in Chinese', async () => {
        const { app } = await openRecording({ language: 'zh-CN', segments: ['我们去背景开会'] });
        longPressWord(0, '背');
        fireEvent.press(await screen.findByRole('checkbox', { name: '景' }));
        await screen.findByDisplayValue('背景');
        await saveText('Replace with', '北京');
        expect(getVocabulary(app)).toEqual([['背景', '北京']]);
    });

    test('reaches a word without a long press', async () => {
        await openRecording(INTERVIEW);
        await runSegmentAction('Ask Jon today.', /Correct word/);
        fireEvent.press((await screen.findAllByText('today')).at(-1));
        expect(await screen.findByDisplayValue('today')).toBeOnTheScreen();
    });

    test('plays the moment of the word on Listen', async () => {
        const { app } = await openRecording(INTERVIEW);
        longPressWord(1, 'Jon');
        await pressButton('Listen');
        await waitFor(() => expect(app.platform.player).toMatchObject({ state: 'playing', positionMs: 5000 }));
    });

    test('underlines an automatic replacement until it is reverted', async () => {
        await openRecording(AUTOMATICALLY_CORRECTED);
        expect(screen.getByText('Joan')).toHaveStyle({ textDecorationLine: 'underline' });
        longPressWord(0, 'Joan');
        await pressButton('Revert');
        expect(await screen.findByText('Jon')).not.toHaveStyle({ textDecorationLine: 'underline' });
    });

    test.each([
        ['John', ['Jon', 'John']],
        ['Jon', ['Joan', 'Jon']],
    ])('records a change of an automatic replacement to %s as %j', async (text, expectedCorrection) => {
        const { app } = await openRecording(AUTOMATICALLY_CORRECTED);
        longPressWord(0, 'Joan');
        await saveText('Replace with', text);
        expect(getVocabulary(app)).toEqual([expectedCorrection]);
    });
});

describe('segments', () => {
    test('saves edited text as one line', async () => {
        await openRecording({ segments: ['Thank you.'] });
        await runSegmentAction('Thank you.', 'Edit text');
        await saveText('Edit text', 'Thank you\nvery much.');
        await waitForSegmentTexts(['Thank you very much.']);
    });

    test('keeps typed text when the segment is replaced during the edit', async () => {
        const { app, recordingId } = await openRecording({ segments: ['Thank you.'] });
        await runSegmentAction('Thank you.', 'Edit text');
        await act(() => app.transcripts.updateSegments(recordingId, ([segment]) => [{ ...segment, id: 'retranscribed' }]));
        await saveText('Edit text', 'Thanks.');
        expect(await screen.findByText(/this line has changed/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Thanks.')).toBeOnTheScreen();
    });

    test('cancels a pending retranscription when the user keeps an edit', async () => {
        const { app, recordingId } = await openRecording({ segments: ['Ask Jon.'], audio: await readSampleLine(0) });
        app.platform.systemRecognizer.queueResponses(PENDING_RESPONSE);
        await act(() => app.transcription.retranscribe(recordingId, { language: 'en-US', engine: 'system', modelId: null }));
        longPressWord(0, 'Jon');
        await saveText('Replace with', 'Joan');
        await pressButton('Keep editing');
        await waitForSegmentTexts(['Ask Joan.']);
        expect(app.store.getState().transcriptionJobs.ids).toEqual([]);
    });

    test('splits before the tapped word', async () => {
        await openRecording({ segments: ['Yes. Who called?'] });
        await runSegmentAction('Yes. Who called?', 'Split line');
        fireEvent.press((await screen.findAllByText('Who')).at(-1));
        await waitForSegmentTexts(['Yes.', 'Who called?']);
    });

    test('merges with the previous segment', async () => {
        await openRecording({ segments: ['Yes.', 'Who called?'] });
        await runSegmentAction('Who called?', 'Merge with previous line');
        await waitForSegmentTexts(['Yes. Who called?']);
    });

    test('undoes a merge with the next segment', async () => {
        await openRecording({ segments: ['Yes.', 'Who called?'] });
        await runSegmentAction('Yes.', 'Merge with next line');
        await waitForSegmentTexts(['Yes. Who called?']);
        await pressButton('Undo');
        await waitForSegmentTexts(['Yes.', 'Who called?']);
    });

    test('copies a quote with its speaker, title and time', async () => {
        const { app } = await openRecording(INTERVIEW);
        await runSegmentAction('Jon runs the ferry.', 'Copy quote');
        await screen.findByText('Quote copied');
        expect(app.platform.clipboard.text).toBe('“Jon runs the ferry.” — Captain, Interview [00:05]');
    });
});

describe('speakers', () => {
    test.each([
        ['an existing speaker', 'radio', 'Speaker 1', 'S1'],
        ['a new speaker', 'button', 'New speaker', 'S3'],
    ])('assigns %s in two taps', async (_title, role, name, expectedKey) => {
        const { app, recordingId } = await openRecording(INTERVIEW);
        await pressButton('Captain');
        fireEvent.press(await screen.findByRole(role, { name }));
        expect((await app.transcripts.readSegments(recordingId))[1].speakerKey).toBe(expectedKey);
    });

    test('renames a speaker in every segment', async () => {
        await openRecording(INTERVIEW);
        await runRecordingAction('Speakers');
        await pressButton('Rename Speaker 1');
        await saveText('Name', 'Ana');
        await pressButton('Close');
        await waitFor(() => expect(screen.getAllByText('Ana')).toHaveLength(2));
    });
});

describe('find', () => {
    test('steps through the matches and wraps around', async () => {
        await openRecording(INTERVIEW);
        await pressButton('Find in transcript');
        fireEvent.changeText(screen.getByLabelText('Find in transcript'), 'JÓN');
        await pressButton('Previous match');
        expect(screen.getByText('2 of 2')).toBeOnTheScreen();
        await pressButton('Next match');
        expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    });

    test('treats pattern characters as text', async () => {
        await openRecording(INTERVIEW);
        await runRecordingAction('Find');
        fireEvent.changeText(await screen.findByLabelText('Find in transcript'), '.*');
        expect(screen.getByText('No results')).toBeOnTheScreen();
    });
});

describe('bookmarks', () => {
    const BOOKMARKED = { ...INTERVIEW, bookmarks: [{ offsetMs: 6000 }] };

    test('adds one bookmark at the position on a double tap', async () => {
        const { app, recordingId } = await openRecording(INTERVIEW, '?positionMs=7000');
        await pressButton('Add mark');
        await pressButton('Add mark');
        expect(selectBookmarks(app.store.getState(), recordingId)).toMatchObject([{ offsetMs: 7000 }]);
    });

    test('lists a bookmark with its comment and the spoken words', async () => {
        await openRecording(BOOKMARKED);
        await runRecordingAction('Marks');
        await pressButton('Comment');
        await saveText('Comment', 'Check this');
        expect(await screen.findByTestId('bookmark-row')).toHaveTextContent('00:06Check thisJon runs the ferry.');
    });

    test('plays from a listed bookmark', async () => {
        const { app } = await openRecording(BOOKMARKED);
        await runRecordingAction('Marks');
        await pressButton(/00:06/);
        await waitFor(() => expect(app.platform.player).toMatchObject({ state: 'playing', positionMs: 6000 }));
    });

    test('deletes a bookmark after confirmation', async () => {
        await openRecording(BOOKMARKED);
        await runRecordingAction('Marks');
        await pressButton('Delete mark');
        await pressButton('Delete');
        expect(await screen.findByText('No marks yet')).toBeOnTheScreen();
    });
});

test('shows a saved note above the transcript', async () => {
    await openRecording(INTERVIEW);
    await runRecordingAction('Note');
    await saveText('Note', 'Call back on Friday');
    expect(await screen.findByRole('button', { name: 'Call back on Friday' })).toBeOnTheScreen();
});

test('keeps a typed note when the user declines to discard it on Cancel', async () => {
    await openRecording(INTERVIEW);
    await runRecordingAction('Note');
    fireEvent.changeText(await screen.findByDisplayValue(''), 'Call back on Friday');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Call back on Friday')).toBeOnTheScreen();
});
