/** Draws the app's icons and splash images. Usage: npx tsx scripts/generate-icons.ts */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import palette from '~/theme/palette.json';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const DRAWABLE_DIRECTORY = 'modules/keepsaid-native/android/src/main/res/drawable-xxxhdpi';

/** All lengths are in units of a 100 × 100 view box. */
const BAR_WIDTH = 8.4;
const BAR_PITCH = 11.4;
/** Waveform bars whose outline is one opening quotation mark. */
const BARS = [
    { columnIndex: 0, top: 38, bottom: 77 },
    { columnIndex: 1, top: 21, bottom: 88 },
    { columnIndex: 2, top: 13, bottom: 32 },
    { columnIndex: 2, top: 47, bottom: 88 },
    { columnIndex: 3, top: 10, bottom: 20 },
    { columnIndex: 3, top: 55, bottom: 80 },
];

function drawLogo(color: string, scale: number): string {
    const markWidth = 3 * BAR_PITCH + BAR_WIDTH;
    const bars = [0, 100 - markWidth].flatMap(markX =>
        BARS.map(({ columnIndex, top, bottom }) => {
            const x = markX + columnIndex * BAR_PITCH;
            return `<rect x="${x}" y="${top}" width="${BAR_WIDTH}" height="${bottom - top}" rx="${BAR_WIDTH / 2}"/>`;
        }),
    );
    return `<g fill="${color}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">${bars.join('')}</g>`;
}

function writePng(relativePath: string, sizePixels: number, elements: string[]): void {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 100 100">${elements.join('')}</svg>`;
    const outputPath = path.join(REPOSITORY_ROOT, relativePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, new Resvg(svg).render().asPng());
}

const { primary, 'on-accent': onAccent } = palette.light;

writePng('assets/icon.png', 1024, [`<rect width="100" height="100" fill="${primary}"/>`, drawLogo(onAccent, 0.62)]);
// Android can mask an adaptive icon to a circle of 61% of its width.
writePng('assets/adaptive-icon.png', 1024, [drawLogo(onAccent, 0.41)]);
writePng('assets/splash-light.png', 1024, [drawLogo(primary, 0.7)]);
writePng('assets/splash-dark.png', 1024, [drawLogo(palette.dark.info, 0.7)]);
writePng(`${DRAWABLE_DIRECTORY}/notification_icon.png`, 96, [drawLogo(onAccent, 0.92)]);
writePng(`${DRAWABLE_DIRECTORY}/shortcut_icon.png`, 192, [
    `<circle cx="50" cy="50" r="46" fill="${palette.light.background}"/>`,
    `<circle cx="50" cy="50" r="22" fill="${palette.light.recording}"/>`,
]);
