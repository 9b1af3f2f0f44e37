import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';
import type { NodePlatform } from '~/dev/fakes/node/node-platform';
import type { DevServer } from '~/dev/server/dev-server';
import type { SocketAddress } from '~/platform/network';
import { readPrivateTexts } from './private-texts';

function formatSocketUrl({ host, port }: SocketAddress): string {
    return `tcp://${host}:${port}`;
}

/** Records the page's requests and console messages, and the HTTP requests and sockets of every launch of the app. */
export class PrivacyMonitor {
    private readonly browserUrls: string[] = [];
    private readonly consoleTexts: Promise<string>[] = [];
    private readonly platforms: NodePlatform[] = [];

    constructor(
        private readonly page: Page,
        private readonly server: DevServer,
    ) {
        server.phone.launches.subscribe(platform => this.platforms.push(platform));
        page.on('request', request => this.browserUrls.push(request.url()));
        page.on('websocket', socket => this.browserUrls.push(socket.url()));
        page.on('console', message => {
            // message.text() abbreviates objects. Their values are unavailable once the page has navigated.
            const values = Promise.all(message.args().map(handle => handle.jsonValue())).then(JSON.stringify);
            this.consoleTexts.push(
                Promise.resolve(message.text()),
                values.catch(() => ''),
            );
        });
    }

    /** Lists every destination other than the preview's own origin, the model host and the desktop. */
    listUnexpectedUrls(): string[] {
        const { url: previewUrl, modelHost, desktop } = this.server;
        const httpUrls = this.platforms.flatMap(({ http }) => http.requests.map(request => request.url));
        const socketUrls = this.platforms.flatMap(({ tcp }) => tcp.connectionAttempts.map(formatSocketUrl));
        return uniq([
            ...this.browserUrls.filter(url => !/^(blob|data):/.test(url) && new URL(url).host !== new URL(previewUrl).host),
            ...httpUrls.filter(url => new URL(url).origin !== new URL(modelHost.catalog[0].url).origin),
            ...socketUrls.filter(url => url !== formatSocketUrl(desktop.address)),
        ]);
    }

    /** Lists the titles, transcript segments and keys that occur in a console message. */
    async listLoggedPrivateTexts(): Promise<string[]> {
        const consoleOutput = (await Promise.all(this.consoleTexts)).join('\n');
        const privateTexts = await readPrivateTexts(this.page, this.server.phone.dataDirectory);
        return privateTexts.filter(text => consoleOutput.includes(text));
    }
}
