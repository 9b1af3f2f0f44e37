import express from 'express';
import { createProxyServer, proxyUpgrade } from 'httpxy';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

/** Serves the preview's page and bundles. */
export interface PageSource {
    handleRequest: express.RequestHandler;
    handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export function createStaticPageSource(exportDirectory: string): PageSource {
    const router = express.Router();
    router.use(express.static(exportDirectory));
    router.use((_request, response) => response.sendFile('index.html', { root: exportDirectory }));
    return { handleRequest: router, handleUpgrade: (_request, socket) => socket.destroy() };
}

export function createMetroPageSource(metroUrl: string): PageSource {
    const proxy = createProxyServer({ target: metroUrl });
    return {
        handleRequest: (request, response) => proxy.web(request, response),
        handleUpgrade: (request, socket, head) => void proxyUpgrade(metroUrl, request, socket, head).catch(() => socket.destroy()),
    };
}
