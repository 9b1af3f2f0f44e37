import { createBirpc, type BirpcReturn } from 'birpc';
import { memoize } from 'es-toolkit';
import type { WebSocket } from 'ws';
import type { DiscoveredService } from '~/platform/network';
import type { NodePlatform } from '../fakes/node/node-platform';
import type { Conditions } from './conditions';
import { createNetworkFunctions } from './network-functions';
import { RPC_OPTIONS } from './rpc-codec';
import type { BrowserFunctions, Handle, ServerFunctions } from './rpc-contract';
import { createSpeechFunctions } from './speech-functions';
import { createStorageFunctions } from './storage-functions';

interface PhoneFunctions extends Pick<ServerFunctions, 'getLaunchInfo' | 'setConditions' | 'eraseAppData'> {
    getConditions(): Conditions;
}

/** One run of the app: a page, its WebSocket and its Node stand-ins. Closing the WebSocket acts as a process kill. */
export class AppLaunch {
    private readonly browser: BirpcReturn<BrowserFunctions, ServerFunctions>;
    private readonly socketClosed: Promise<unknown>;

    constructor(
        private readonly socket: WebSocket,
        readonly platform: NodePlatform,
        { getConditions, ...phoneFunctions }: PhoneFunctions,
    ) {
        const getAbortController = memoize((_handle: Handle) => new AbortController());
        const getSignal = (handle: Handle): AbortSignal => getAbortController(handle).signal;
        const onExtractionProgress = (handle: Handle, percent: number): void =>
            void this.browser.reportExtractionProgress.asEvent(handle, percent);
        const serverFunctions: ServerFunctions = {
            ...phoneFunctions,
            ...createStorageFunctions(platform),
            ...createNetworkFunctions({ platform, getConditions, getSignal }),
            ...createSpeechFunctions({ platform, getSignal, onExtractionProgress }),
            abortOperation: handle => getAbortController(handle).abort(),
        };
        this.browser = createBirpc<BrowserFunctions, ServerFunctions>(serverFunctions, {
            ...RPC_OPTIONS,
            post: bytes => socket.send(bytes),
            on: listener => void socket.on('message', listener),
        });
        this.socketClosed = new Promise(resolve => socket.once('close', resolve));
        socket.on('close', () => this.terminate()).on('error', () => this.terminate());
    }

    /** Resolves once the page has applied the conditions or has closed. */
    async sendConditions(conditions: Conditions): Promise<void> {
        await Promise.race([this.browser.applyConditions(conditions), this.socketClosed]);
    }

    sendAdvertisements(advertisements: DiscoveredService[]): void {
        void this.browser.applyAdvertisements.asEvent(advertisements);
    }

    terminate(): void {
        this.platform.terminate();
        this.socket.terminate();
    }
}
