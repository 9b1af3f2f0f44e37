import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { exportPreview } from '~/dev/server/expo-cli';
import { EXPORT_DIRECTORY } from './build-paths';

export default async function buildPreview(): Promise<void> {
    if (process.env.SKIP_PREVIEW_BUILD && existsSync(join(EXPORT_DIRECTORY, 'index.html'))) return;
    await exportPreview(EXPORT_DIRECTORY);
}
