import express from 'express';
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
