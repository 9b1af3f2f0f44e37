import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';

const NOW = new Date(2027, 0, 8, 0, 5).getTime();

function getFormatters(language = 'en', uses24HourClock = false) {
    return createFormatters({ language, t: createI18n(language).t, uses24HourClock });
}

it.each([
    [0, '0 kB'],
    [999_600, '1 MB'],
    [4_640_000, '4.6 MB'],
    [207_557_382, '208 MB'],
    [1_900_000_000, '1.9 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
    expect(getFormatters().formatBytes(byteCount)).toBe(expectedText);
});

it.each([
    ['Today', new Date(2027, 0, 8, 0, 0)],
    ['Yesterday', new Date(2027, 0, 7, 23, 59)],
    ['Tuesday, January 5', new Date(2027, 0, 5)],
    ['Tuesday, December 29, 2026', new Date(2026, 11, 29)],
])('formats a day as %s', (expectedText, date) => {
    expect(getFormatters().formatDay(date.getTime(), NOW)).toBe(expectedText);
});

it('formats dates in the interface language', () => {
    expect(getFormatters('de').formatDay(new Date(2027, 0, 5).getTime(), NOW)).toBe('Dienstag, 5. Januar');
});

it('formats sizes in the interface language', () => {
    expect(getFormatters('de').formatBytes(4_640_000)).toMatch(/^4,6\sMB$/);
});

it('follows the 24-hour setting of the system', () => {
    expect(getFormatters('en', true).formatTime(new Date(2027, 0, 8, 14, 5).getTime())).toBe('14:05');
});

it('names an unnamed speaker by number', () => {
    expect(getFormatters().formatSpeakerName('S2', { S1: 'Captain' })).toBe('Speaker 2');
});
