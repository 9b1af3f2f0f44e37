import { createBirpc, type BirpcReturn } from 'birpc';
import { v4 as createUuid } from 'uuid';
import { DEFAULT_CONDITIONS, type Conditions } from '~/dev/server/conditions';
import { RPC_OPTIONS } from '~/dev/server/rpc-codec';
import { RPC_PATH, type BrowserFunctions, type Handle, type LaunchInfo, type ServerFunctions } from '~/dev/server/rpc-contract';
import type { DiscoveredService } from '~/platform/network';
import { ObservableValue, type ReadonlyObservable } from '~/utils/observable-value';

export type ServerRpc = BirpcReturn<ServerFunctions, BrowserFunctions>;

export interface ServerConnection {
    rpc: ServerRpc;
    launchInfo: LaunchInfo;
    conditions: ReadonlyObservable<Conditions>;
    advertisements: ReadonlyObservable<DiscoveredService[]>;
    extractionListeners: Map<Handle, (percent: number) => void>;
}

/** After onClose, no call settles, as in a killed process. */
export async function connectToDevServer(onClose: () => void): Promise<ServerConnection> {
    const socket = new WebSocket(`ws://${location.host}${RPC_PATH}`);
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('close', onClose);
    await new Promise(resolve => socket.addEventListener('open', resolve));

    const conditions = new ObservableValue(DEFAULT_CONDITIONS);
    const advertisements = new ObservableValue<DiscoveredService[]>([]);
    const extractionListeners: ServerConnection['extractionListeners'] = new Map();
    const browserFunctions: BrowserFunctions = {
        applyConditions: value => conditions.setValue(value),
        applyAdvertisements: value => advertisements.setValue(value),
        reportExtractionProgress: (handle, percent) => extractionListeners.get(handle)?.(percent),
    };
    const rpc = createBirpc<ServerFunctions, BrowserFunctions>(browserFunctions, {
        ...RPC_OPTIONS,
        post(bytes) {
            if (socket.readyState === WebSocket.OPEN) socket.send(bytes);
        },
        on: listener => socket.addEventListener('message', event => listener(event.data)),
    });

    const launchInfo = await rpc.getLaunchInfo();
    conditions.setValue(launchInfo.conditions);
    advertisements.setValue(launchInfo.advertisements);
    return { rpc, launchInfo, conditions, advertisements, extractionListeners };
}

/** Returns the handle for a server operation that signal aborts. */
export function createAbortableHandle(rpc: ServerRpc, signal: AbortSignal): Handle {
    const handle = createUuid();
    if (signal.aborted) void rpc.abortOperation(handle);
    else signal.addEventListener('abort', () => void rpc.abortOperation(handle));
    return handle;
}
