import { difference, uniq } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import licenseList from '~/features/settings/licenses.json';
import { exportPhoneBundles } from './phone-bundles';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
let bundlePaths;

beforeAll(() => {
    bundlePaths = exportPhoneBundles();
}, 900_000);

describe.each(['ios', 'android'])('the %s bundle', platform => {
    let bytecode;
    let sourcePaths;

    beforeAll(() => {
        bytecode = readFileSync(bundlePaths[platform]);
        sourcePaths = JSON.parse(readFileSync(`${bundlePaths[platform]}.map`)).sources;
    });

    test('is Hermes bytecode', () => {
        expect(bytecode.readBigUInt64LE(0)).toBe(HERMES_MAGIC_NUMBER);
    });

    test('is at most 9 MB', () => {
        expect(bytecode.length).toBeLessThanOrEqual(9_000_000);
    });

    test('contains the phone adapters and the routes', () => {
        expect(sourcePaths).toEqual(expect.arrayContaining(['/platform/phone/create-phone-platform.ts', '/app/_layout.tsx']));
    });

    test('contains only packages whose license is listed', () => {
        const packageNames = sourcePaths.flatMap(sourcePath => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? []);
        const listedNames = licenseList.packages.map(({ name }) => name);
        expect(difference(uniq(packageNames), listedNames)).toEqual([]);
    });

    test.each(['api.github.com', 'ipify.org'])('has no library code that contacts %s', host => {
        expect(bytecode.includes(host)).toBe(false);
    });

    test.each([
        ['nothing from dev/', /^\/dev\//],
        ['nothing from react-native-web', /\/react-native-web\//],
        ['no test file', /\.test\.tsx?$/],
        ['nothing from the unlinked background downloader', /react-native-background-downloader/],
    ])('contains %s', (_description, pattern) => {
        expect(sourcePaths.filter(sourcePath => pattern.test(sourcePath))).toEqual([]);
    });
});
