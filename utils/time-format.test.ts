import { formatMinutesAndSeconds, formatTimecode } from './time-format';

it('keeps counting minutes past an hour', () => {
    expect(formatMinutesAndSeconds(4_503_999)).toBe('75:03');
});

it.each([
    [0, '00:00'],
    [3_599_999, '59:59'],
    [6_746_000, '1:52:26'],
])('formats the timecode of %i ms as %s', (timeMs, expectedText) => {
    expect(formatTimecode(timeMs)).toBe(expectedText);
});
