import { test as baseTest, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Conditions } from '~/dev/server/conditions';
import { startDevServer, type DevServer } from '~/dev/server/dev-server';
import { createStaticPageSource } from '~/dev/server/page-source';
import type { RecognizerKind } from '~/dev/server/rpc-contract';
import { AppDriver } from './app-driver';
import { EXPORT_DIRECTORY } from './build-paths';
import { PrivacyMonitor } from './privacy-monitor';

export interface PreviewOptions {
    recognizerKind: RecognizerKind;
    initialConditions: Partial<Conditions>;
}

interface PreviewFixtures {
    server: DevServer;
    app: AppDriver;
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
    recognizerKind: ['scripted', { option: true }],
    initialConditions: [{}, { option: true }],

    async server({ recognizerKind, initialConditions }, provideFixture) {
        const dataDirectory = await mkdtemp(join(tmpdir(), 'keepsaid-e2e-'));
        const server = await startDevServer({
            port: 0,
            dataDirectory,
            recognizerKind,
            pageSource: createStaticPageSource(EXPORT_DIRECTORY),
        });
        await server.phone.setConditions(initialConditions);
        await provideFixture(server);
        await server.stop();
        await rm(dataDirectory, { recursive: true, force: true, maxRetries: 5 });
    },

    async app({ server, page }, provideFixture) {
        const privacyMonitor = new PrivacyMonitor(page, server);
        const pageErrors: string[] = [];
        page.on('pageerror', error => pageErrors.push(error.stack || error.message));
        await provideFixture(new AppDriver(page, server));
        expect.soft(pageErrors, 'uncaught page errors').toEqual([]);
        expect.soft(privacyMonitor.listUnexpectedUrls(), 'unexpected network destinations').toEqual([]);
        expect.soft(await privacyMonitor.listLoggedPrivateTexts(), 'private text in the console').toEqual([]);
    },
});

export { expect };
