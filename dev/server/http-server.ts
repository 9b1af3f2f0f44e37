import express from 'express';
import { createServer, type Server } from 'node:http';
import { dirname } from 'node:path';
import { WebSocketServer } from 'ws';
import { getSampleFilePath } from '../samples/sample-files';
import type { PageSource } from './page-source';
import { isRequestAllowed } from './request-policy';
import { FILES_PATH, RPC_PATH, SAMPLES_PATH } from './rpc-contract';
import type { SimulatedPhone } from './simulated-phone';

export function createHttpServer(phone: SimulatedPhone, pageSource: PageSource): Server {
    const app = express();
    app.use((request, response, next) => {
        if (isRequestAllowed(request.headers, request.socket.localPort)) next();
        else response.sendStatus(403);
    });
    app.use(FILES_PATH, express.static(phone.dataDirectory));
    app.use(SAMPLES_PATH, express.static(getSampleFilePath('.')));
    app.use('/dev-server/inter', express.static(dirname(require.resolve('@fontsource-variable/inter/wght.css'))));
    app.use('/dev-server', (_request, response) => response.sendStatus(404));
    app.use(pageSource.handleRequest);

    const rpcServer = new WebSocketServer({ noServer: true });
    return createServer(app).on('upgrade', (request, socket, head) => {
        socket.on('error', () => socket.destroy());
        if (!isRequestAllowed(request.headers, request.socket.localPort)) socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
        else if (request.url === RPC_PATH) rpcServer.handleUpgrade(request, socket, head, webSocket => phone.launchApp(webSocket));
        else pageSource.handleUpgrade(request, socket, head);
    });
}
