import { appendFileSync } from 'node:fs';
import { createServices } from '~/bootstrap/create-services';
import type { Services } from '~/features/services-context';
import { createNodePlatform, type NodePlatform } from '../../fakes/node/node-platform';
import type { ChildEvent, LaunchRequest } from '../child-protocol';

/** Short, slow windows, so that a job has several checkpoints and only some of them are committed at a kill. */
const MAX_WINDOW_MS = 8000;
const RECOGNITION_DURATION_MS = 600;

export interface ChildApp extends Services {
    platform: NodePlatform;
    request: LaunchRequest;
    logEvent(event: ChildEvent): void;
}

/** Creates the services with the commit interval of a phone, without starting them. */
export function createChildApp(request: LaunchRequest): ChildApp {
    const platform = createNodePlatform({ dataDirectory: request.dataDirectory, modelCatalog: [request.model] });
    const { clock, tcp, systemRecognizer } = platform;
    // The desktop has a new port at each launch, and the port that the app has stored may now belong to another process.
    const openConnection = tcp.openConnection.bind(tcp);
    tcp.openConnection = (_storedAddress, timeoutMs) => openConnection(request.desktopAddress, timeoutMs);
    systemRecognizer.maxWindowMs = MAX_WINDOW_MS;
    systemRecognizer.defaultResponse = recognitionRequest => {
        clock.advance(RECOGNITION_DURATION_MS);
        return systemRecognizer.recognizeAudio(recognitionRequest);
    };
    return {
        ...createServices(platform),
        platform,
        request,
        logEvent: event => appendFileSync(request.eventLogPath, `${JSON.stringify(event)}\n`),
    };
}
