import { advanceMeterReading, EMPTY_METER_READING, MAX_BAR_COUNT } from './level-meter';

test.each([
    [-160, 0],
    [-30, 0.25],
    [0, 1],
])('maps %d dBFS to level %d', (levelDb, expectedLevel) => {
    expect(advanceMeterReading(EMPTY_METER_READING, 100, levelDb).levels).toEqual([expectedLevel]);
});

test('fills the bars that a late reading skipped', () => {
    expect(advanceMeterReading(EMPTY_METER_READING, 350, 0).levels).toEqual([1, 1, 1]);
});

test('draws a long gap as a bounded number of empty bars', () => {
    expect(advanceMeterReading(EMPTY_METER_READING, 3_600_000, 0).levels).toEqual(new Array(MAX_BAR_COUNT).fill(0));
});

test('keeps its bars when the elapsed time is corrected downward', () => {
    const reading = advanceMeterReading(EMPTY_METER_READING, 200, 0);

    expect(advanceMeterReading(reading, 180, 0)).toEqual({ ...reading, elapsedMs: 180 });
});
