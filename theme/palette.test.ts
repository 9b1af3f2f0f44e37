import { TONE_COLORS } from './colors';
import palette from './palette.json';

function getLuminance(hexColor: string) {
    const [red, green, blue] = [1, 3, 5]
        .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_TOKENS = [
    'text',
    'text-secondary',
    'info',
    'success',
    'warning',
    'danger',
    ...[1, 2, 3, 4, 5, 6].map(number => `speaker-${number}`),
];
const TOKEN_PAIRS = [
    ...TEXT_TOKENS.flatMap(token => [
        [token, 'background'],
        [token, 'surface'],
    ]),
    ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
    ['on-accent', 'primary-strong'],
    ['on-accent', 'danger-strong'],
];

describe.each(Object.entries<Record<string, string>>(palette))('the %s palette', (_name, colors) => {
    it.each(TOKEN_PAIRS)('has a contrast of 4.5:1 for %s on %s', (foreground, background) => {
        const luminances = [getLuminance(colors[foreground]), getLuminance(colors[background])];
        expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(4.5);
    });
});
