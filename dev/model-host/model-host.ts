import express from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { bundledModelCatalog } from '~/platform/model-catalog';
import type { CatalogModel } from '~/platform/model-runtime';
import { sendArchive, type ModelHostBehavior } from './archive-response';
import { generateArchive, type GeneratedArchive } from './generated-archive';

interface LoggedRequest {
    method: string;
    /** /models/MODEL_ID for a catalog URL, and /assets/TOKEN for the URL that it redirects to. */
    path: string;
    /** The Range header. */
    range: string | null;
}

export interface ModelHost {
    /** The source catalog with the URLs, sizes and checksums of the generated archives. */
    catalog: CatalogModel[];
    requests: LoggedRequest[];
    /** A fault applies to later requests. bytesPerSecond also applies to running ones. */
    setBehavior(changes: Partial<ModelHostBehavior>): void;
    close(): Promise<void>;
}

interface ModelHostOptions {
    sourceCatalog?: CatalogModel[];
    /** Size of each generated archive relative to the real one. */
    sizeRatio?: number;
}

function createApp(archives: Map<string, GeneratedArchive>, requests: LoggedRequest[], behavior: ModelHostBehavior): express.Express {
    const archivesByToken = new Map<string, GeneratedArchive | undefined>();
    const app = express();
    app.use((request, response, next) => {
        requests.push({ method: request.method, path: request.path, range: request.get('Range') ?? null });
        if (behavior.fault === 'unavailable') response.sendStatus(503);
        else if (behavior.fault === 'login-page') response.send('<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>');
        else next();
    });
    // Release assets redirect to a signed URL that expires. Here it expires on first use.
    app.get('/models/:modelId', (request, response) => {
        const token = randomUUID();
        archivesByToken.set(token, archives.get(request.params.modelId));
        response.redirect(`/assets/${token}`);
    });
    app.get('/assets/:token', async (request, response) => {
        const archive = archivesByToken.get(request.params.token);
        archivesByToken.delete(request.params.token);
        if (archive) await sendArchive(request, response, archive, behavior);
        else response.sendStatus(403);
    });
    return app;
}

/** Serves a generated archive for each catalog model on a free loopback port. */
export async function startModelHost({ sourceCatalog = bundledModelCatalog, sizeRatio = 0.01 }: ModelHostOptions = {}): Promise<ModelHost> {
    const entries = sourceCatalog.map(model => ({ model, archive: generateArchive(model, model.sizeBytes * sizeRatio) }));
    const requests: LoggedRequest[] = [];
    const behavior: ModelHostBehavior = { fault: 'none', bytesPerSecond: null };
    const archives = new Map(entries.map(({ model, archive }) => [model.id, archive]));
    const server = createApp(archives, requests, behavior).listen(0, '127.0.0.1');
    await once(server, 'listening');

    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return {
        catalog: entries.map(({ model, archive }) => ({ ...model, ...archive.catalogFields, url: `${origin}/models/${model.id}` })),
        requests,
        setBehavior(changes) {
            Object.assign(behavior, changes);
        },
        async close() {
            server.close();
            server.closeAllConnections();
            await once(server, 'close');
        },
    };
}
