import { createTimedSegment } from '~/dev/testing/timed-segment';
import { assignSpeaker, mergePair, replaceAllOccurrences, replaceSelection, restorePair, setSegmentText } from './transcript-edits';

const first = createTimedSegment('Jon met jon');
const second = createTimedSegment('Jonathan left', { startMs: 5000 });
const third = createTimedSegment('It was Jon’s boat', { startMs: 10_000 });
const segments = [first, second, third];
const JON_RANGE = { startIndex: 0, endIndex: 3 };

const getTexts = editedSegments => editedSegments.map(segment => segment.text);

test('replaceSelection changes one occurrence and sets edited', () => {
    expect(replaceSelection(segments, first, JON_RANGE, 'Joan')[0]).toMatchObject({ text: 'Joan met jon', edited: true });
});

test('replaceAllOccurrences changes whole words in any case', () => {
    expect(getTexts(replaceAllOccurrences(segments, first, JON_RANGE, 'Joan'))).toEqual([
        'Joan met Joan',
        'Jonathan left',
        'It was Joan’s boat',
    ]);
});

test('replaceAllOccurrences keeps the identity of a segment without an occurrence', () => {
    expect(replaceAllOccurrences(segments, first, JON_RANGE, 'Joan')[1]).toBe(second);
});

test('replaceAllOccurrences inserts newText literally and only once', () => {
    expect(replaceAllOccurrences(segments, first, JON_RANGE, '$& Jon')[0].text).toBe('$& Jon met $& Jon');
});

test('replaceAllOccurrences skips an occurrence that is already part of newText', () => {
    const fullName = createTimedSegment('Jon Smith left', { startMs: 5000 });
    expect(getTexts(replaceAllOccurrences([first, fullName], first, JON_RANGE, 'Jon Smith'))).toEqual([
        'Jon Smith met Jon Smith',
        'Jon Smith left',
    ]);
});

test('replaceAllOccurrences applies a change of case', () => {
    expect(replaceAllOccurrences(segments, first, JON_RANGE, 'JON')[0].text).toBe('JON met JON');
});

test('replaceAllOccurrences keeps a leading capital in a correction between lowercase words', () => {
    const segment = createTimedSegment('Fairy times and fairy fares');
    expect(getTexts(replaceAllOccurrences([segment], segment, { startIndex: 16, endIndex: 21 }, 'ferry'))).toEqual([
        'Ferry times and ferry fares',
    ]);
});

test('setSegmentText keeps text that a job appended after the snapshot', () => {
    const extendedSegment = createTimedSegment('Jon met jon on Friday');
    expect(getTexts(setSegmentText([extendedSegment], first, 'Joan met Jim'))).toEqual(['Joan met Jim on Friday']);
});

test.each([
    ['was removed', [second]],
    ['has other text', [{ ...first, text: 'Jon met' }]],
])('throws when the segment of the snapshot %s', (_change, currentSegments) => {
    expect(() => setSegmentText(currentSegments, first, 'Joan')).toThrow('Segment segment-0 no longer matches its snapshot');
});

test('restorePair undoes mergePair', () => {
    expect(restorePair(mergePair(segments, first, second), first, second)).toEqual(segments);
});

test('restorePair keeps a speaker that was assigned after the merge', () => {
    const [merged] = mergePair(segments, first, second);
    expect(restorePair(assignSpeaker([merged], merged, 'S2'), first, second)[0].speakerKey).toBe('S2');
});

test('restorePair throws when text was appended after the merge', () => {
    const [merged] = mergePair(segments, first, second);
    expect(() => restorePair([{ ...merged, text: `${merged.text} early` }], first, second)).toThrow('changed after the merge');
});
