import { computeCoveragePercent, computeWordErrorPercent, matchPausesToBoundaries } from './speech-metrics';

const createRanges = (...ranges) => ranges.map(([startMs, endMs]) => ({ startMs, endMs }));

test('counts a substitution, a deletion and an insertion as one error each', () => {
    expect(computeWordErrorPercent('ONE TWO THREE FOUR FIVE SIX', 'Won, two four five six seven.')).toBe(50);
});

test('counts overlapping turns once in the coverage', () => {
    expect(computeCoveragePercent([{ turns: createRanges([0, 3000], [1000, 4000]), windows: createRanges([3000, 9000]) }])).toBe(25);
});

test('matches only the long pauses against the gaps between segments', () => {
    const turns = createRanges([0, 1000], [1500, 2000], [4000, 5000], [8000, 9000]);
    expect(matchPausesToBoundaries(turns, createRanges([0, 2000], [4000, 9000]), 2000)).toEqual([true, false]);
});
