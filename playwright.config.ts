import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { RUN_DIRECTORY } from './e2e/support/build-paths';
import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.ts',
    globalSetup: join(__dirname, 'e2e/support/global-setup.ts'),
    outputDir: join(RUN_DIRECTORY, 'results'),
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 150_000,
    expect: { timeout: 30_000 },
    use: {
        launchOptions: getLaunchOptions(),
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
        // An exiting animation leaves a copy of its elements in the page, which makes locators ambiguous.
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});
