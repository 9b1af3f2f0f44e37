import { buildSync } from 'esbuild';
import express, { static as serveStatic, type RequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { SocketAddress } from '~/platform/network';
import palette from '~/theme/palette.json';
import { LOOPBACK_HOST, type Desktop } from './desktop';
import { createPageApi } from './page-api';

const PAGE_DIRECTORY = join(__dirname, 'page');

const SECURITY_HEADERS = {
    'Content-Security-Policy': "default-src 'self'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    'Cross-Origin-Resource-Policy': 'same-origin',
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'no-store',
};

interface DesktopPage {
    url: string;
    stop(): Promise<void>;
}

/** The Host check prevents DNS rebinding, and the Origin check prevents requests from other pages. */
const requireSameOrigin: RequestHandler = (request, response, next) => {
    const { host, origin } = request.headers;
    const isHostAllowed = [LOOPBACK_HOST, 'localhost'].some(hostName => host === `${hostName}:${request.socket.localPort}`);
    const isOriginAllowed = origin === undefined ? request.method === 'GET' : origin === `http://${host}`;
    response.set(SECURITY_HEADERS);
    if (isHostAllowed && isOriginAllowed) next();
    else response.sendStatus(403);
};

function formatCssVariables(colors: Record<string, string>): string {
    const declarations = Object.entries(colors).map(([token, color]) => `--${token}: ${color};`);
    return `:root { ${declarations.join(' ')} }`;
}

function bundlePageScript(): string {
    return buildSync({ entryPoints: [join(PAGE_DIRECTORY, 'main.ts')], bundle: true, write: false }).outputFiles[0].text;
}

/**
 * Serves the desktop's page on loopback.
 * @param addresses The sync addresses that the page shows for pairing by address.
 */
export async function startDesktopPage(
    desktop: Desktop,
    port: number,
    addresses: SocketAddress[] = [desktop.address],
): Promise<DesktopPage> {
    const paletteCss = `${formatCssVariables(palette.light)} @media (prefers-color-scheme: dark) { ${formatCssVariables(palette.dark)} }`;
    const server = express()
        .use(requireSameOrigin)
        .use('/api', createPageApi(desktop, addresses))
        .get('/palette.css', (_request, response) => response.type('css').send(paletteCss))
        .get('/main.js', (_request, response) => response.type('js').send(bundlePageScript()))
        .use(serveStatic(join(PAGE_DIRECTORY, 'public')))
        .listen(port, LOOPBACK_HOST);
    await once(server, 'listening');
    return {
        url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
        async stop() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
