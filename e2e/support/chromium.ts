import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
    if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
    const directories = (process.env.PATH ?? '').split(delimiter);
    const executablePath = directories.flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name))).find(existsSync);
    if (!executablePath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    return executablePath;
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
    return {
        executablePath: findChromium(),
        args: [
            '--disable-background-networking',
            // The media router sends mDNS and SSDP packets.
            '--media-router=0',
            '--no-proxy-server',
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
            '--autoplay-policy=no-user-gesture-required',
            ...extraArguments,
        ],
    };
}
