import { createRecording } from '~/data/tables/recordings';
import { canRemoveAudio, deriveSyncState, isItemPending } from './sync-rules';

const recording = createRecording({
    id: 'id',
    title: 'Title',
    createdAt: 0,
    source: 'recorded',
    language: 'en',
    audioPath: 'audio/id.m4a',
});

it.each([
    ['local', []],
    ['synced', ['failed', 'done']],
    ['sending', ['failed', 'sending']],
    ['failed', ['queued', 'failed']],
])('derives the state %s from items in the states %j', (expectedState, itemStates) => {
    const items = itemStates.map(state => ({ state }));

    expect(deriveSyncState(recording, items)).toBe(expectedState);
});

it.each([
    ['queued', false],
    ['running', false],
    ['done', true],
])('with a %s transcription, canRemoveAudio is %s', (transcriptState, expected) => {
    expect(canRemoveAudio({ ...recording, syncState: 'synced', transcriptState })).toBe(expected);
});

it.each([
    ['running', false],
    ['done', true],
])('with a %s transcription, isItemPending of an edited recording is %s', (transcriptState, expected) => {
    expect(isItemPending({ state: 'done', syncedRevision: 0 }, { ...recording, transcriptState })).toBe(expected);
});
