import { createProxyServer, proxyUpgrade } from 'httpxy';
import type { PageSource } from './page-source';

export function createMetroPageSource(metroUrl: string): PageSource {
    const proxy = createProxyServer({ target: metroUrl });
    return {
        handleRequest: (request, response) => proxy.web(request, response),
        handleUpgrade: (request, socket, head) => void proxyUpgrade(metroUrl, request, socket, head).catch(() => socket.destroy()),
    };
}
