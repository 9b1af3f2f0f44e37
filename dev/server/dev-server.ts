import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Desktop } from '../desktop/desktop';
import { startDesktopPage } from '../desktop/page-server';
import { startDesktop } from '../desktop/start-desktop';
import { startModelHost, type ModelHost } from '../model-host/model-host';
import { createHttpServer } from './http-server';
import type { PageSource } from './page-source';
import type { RecognizerKind } from './rpc-contract';
import { SimulatedPhone } from './simulated-phone';

interface DevServerOptions {
    /** 0 selects a free port. */
    port: number;
    /** Gets one subdirectory for the phone and one for the desktop. */
    dataDirectory: string;
    recognizerKind: RecognizerKind;
    pageSource: PageSource;
}

export interface DevServer {
    url: string;
    phone: SimulatedPhone;
    modelHost: ModelHost;
    desktop: Desktop;
    desktopPageUrl: string;
    stop(): Promise<void>;
}

/** Starts the preview's server, the model host and the desktop stand-in, all on loopback. */
export async function startDevServer({ port, dataDirectory, recognizerKind, pageSource }: DevServerOptions): Promise<DevServer> {
    const modelHost = await startModelHost();
    const desktop = await startDesktop({ port: 0, dataDirectory: join(dataDirectory, 'desktop') });
    const desktopPage = await startDesktopPage(desktop, 0);
    const phone = new SimulatedPhone({
        dataDirectory: join(dataDirectory, 'phone'),
        recognizerKind,
        modelCatalog: modelHost.catalog,
        advertisements: desktop.advertisements,
        desktopPageUrl: desktopPage.url,
    });
    const server = createHttpServer(phone, pageSource).listen(port, '127.0.0.1');
    await once(server, 'listening');

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        phone,
        modelHost,
        desktop,
        desktopPageUrl: desktopPage.url,
        async stop() {
            server.close();
            server.closeAllConnections();
            phone.terminateApp();
            await Promise.all([modelHost.close(), desktopPage.stop(), desktop.stop()]);
        },
    };
}
