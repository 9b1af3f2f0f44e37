import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runExpoCommand } from './expo-commands';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/phone-bundles');

/** Returns the absolute path of each Hermes bundle. Its source map has the same path plus `.map`. */
export function exportPhoneBundles(): Record<'ios' | 'android', string> {
    runExpoCommand('expo', ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
    const { ios, android } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')).fileMetadata;
    return { ios: path.join(OUTPUT_DIRECTORY, ios.bundle), android: path.join(OUTPUT_DIRECTORY, android.bundle) };
}
