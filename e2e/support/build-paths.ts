import { join, resolve, sep } from 'node:path';

const REPOSITORY_ROOT = resolve(__dirname, '../..');
const BUILD_ROOT = join(REPOSITORY_ROOT, 'build');

/** PREVIEW_BUILD_DIRECTORY lets several runs share a checkout. Its subdirectories are replaced, so it is confined to build/. */
function resolveRunDirectory(): string {
    const directory = resolve(REPOSITORY_ROOT, process.env.PREVIEW_BUILD_DIRECTORY || 'build/e2e');
    if (!directory.startsWith(BUILD_ROOT + sep)) throw new Error(`PREVIEW_BUILD_DIRECTORY ${directory} is not inside ${BUILD_ROOT}`);
    return directory;
}

export const RUN_DIRECTORY = resolveRunDirectory();
export const EXPORT_DIRECTORY = join(RUN_DIRECTORY, 'export');
export const SCREENSHOT_DIRECTORY = join(BUILD_ROOT, 'screenshots');
