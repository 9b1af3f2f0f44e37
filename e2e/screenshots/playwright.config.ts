import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { PreviewOptions } from '../support/fixtures';

type ScreenshotProject = Project<PlaywrightTestOptions & PreviewOptions>;

const DEFAULT_PROJECTS: ScreenshotProject[] = [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'arabic', use: { initialConditions: { deviceLanguage: 'ar' } } },
];

const OPTIONAL_PROJECTS: ScreenshotProject[] = [
    { name: 'narrow', use: { viewport: { width: 320, height: 640 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
    { name: 'large-text', use: { initialConditions: { textScale: 2 } } },
    ...['de', 'ja', 'hi', 'ta'].map(deviceLanguage => ({ name: deviceLanguage, use: { initialConditions: { deviceLanguage } } })),
];

export default defineConfig<PreviewOptions>({
    ...baseConfig,
    testDir: '.',
    testMatch: '*.screenshots.ts',
    use: { ...baseConfig.use, deviceScaleFactor: 2 },
    projects: [...DEFAULT_PROJECTS, ...OPTIONAL_PROJECTS.map(project => ({ ...project, default: false }))],
});
