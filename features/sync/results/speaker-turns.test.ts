import { createSegment } from '~/data/tables/segments';
import { applySpeakerTurns } from './speaker-turns';

const untimedSegment = createSegment({ id: 'segment', recordingId: 'recording', startMs: 0, endMs: 3000, text: 'one two six' });
const words = [0, 1, 2].map(index => ({
    startIndex: 4 * index,
    endIndex: 4 * index + 3,
    startMs: 1000 * index,
    endMs: 1000 * index + 900,
}));
const timedSegment = { ...untimedSegment, words };

function createTurn(startMs, endMs, speakerKey) {
    return { startMs, endMs, speakerKey };
}

it('assigns a segment without word times to the speaker with the largest total overlap', () => {
    const turns = [createTurn(0, 900, 'S2'), createTurn(900, 2100, 'S3'), createTurn(2100, 3000, 'S2')];

    expect(applySpeakerTurns([untimedSegment], turns)).toMatchObject([{ text: 'one two six', speakerKey: 'S2' }]);
});

it('splits a segment with word times at each speaker change', () => {
    const turns = [createTurn(0, 1000, 'S1'), createTurn(1000, 2000, 'S2'), createTurn(2000, 3000, 'S1')];

    expect(applySpeakerTurns([timedSegment], turns)).toMatchObject([
        { text: 'one', speakerKey: 'S1', startMs: 0 },
        { text: 'two', speakerKey: 'S2', startMs: 1000 },
        { text: 'six', speakerKey: 'S1', startMs: 2000 },
    ]);
});

it('keeps a word between two turns with the earlier speaker', () => {
    const turns = [createTurn(0, 1000, 'S2'), createTurn(2000, 3000, 'S3')];

    expect(applySpeakerTurns([timedSegment], turns).map(segment => segment.text)).toEqual(['one two', 'six']);
});

it('returns the same segment when no turn overlaps it', () => {
    expect(applySpeakerTurns([timedSegment], [createTurn(3000, 4000, 'S2')])[0]).toBe(timedSegment);
});

it('changes nothing when applied twice', () => {
    const turns = [createTurn(0, 1200, 'S2'), createTurn(1200, 3000, 'S3')];
    const segments = applySpeakerTurns([timedSegment], turns);

    expect(applySpeakerTurns(segments, turns)).toEqual(segments);
});
