import type { Page } from '@playwright/test';
import { basename, join } from 'node:path';
import type { DevServer } from '~/dev/server/dev-server';
import { settingsChanged } from '~/store/settings-slice';
import { listSeriousFindings } from '../support/accessibility';
import type { AppDriver } from '../support/app-driver';
import { SCREENSHOT_DIRECTORY } from '../support/build-paths';
import { expect, test } from '../support/fixtures';

const MAX_SCREENSHOT_ATTEMPTS = 4;
const AXE_PROJECT_NAMES = ['light', 'dark'];

type ArrangeState = (fixtures: { app: AppDriver; page: Page; server: DevServer }) => Promise<unknown>;

/** Repeats the screenshot until two consecutive images are equal. A screen in constant motion gets the last attempt. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
    let previousImage: Buffer | undefined;
    for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
        const image = await page.screenshot({ path, animations: 'disabled' });
        if (previousImage?.equals(image)) return;
        previousImage = image;
    }
}

/**
 * Declares the image build/screenshots/PROJECT/FILE-stateName.png, where FILE is the name of the calling FILE.screenshots.ts.
 * @param arrangeState Starts at the empty library of a running app, and resolves once the state is on screen.
 */
export function defineScenario(stateName: string, arrangeState: ArrangeState): void {
    test(stateName, async ({ app, page, server, initialConditions }, { project, titlePath }) => {
        await app.launch();
        if (initialConditions.deviceLanguage) {
            // The sample audio is English in every project.
            await app.dispatch(settingsChanged({ transcriptLanguage: 'en-US' }));
            await app.waitForCommit();
        }
        await arrangeState({ app, page, server });
        const fileName = `${basename(titlePath[0], '.screenshots.ts')}-${stateName}.png`;
        await saveStableScreenshot(page, join(SCREENSHOT_DIRECTORY, project.name, fileName));
        if (AXE_PROJECT_NAMES.includes(project.name)) expect(await listSeriousFindings(page)).toEqual([]);
    });
}
