import { v4 as createUuid } from 'uuid';
import type { ModelRuntime } from '~/platform/model-runtime';
import type { SystemRecognizer } from '~/platform/speech-recognizer';
import { createAbortableHandle, type ServerConnection } from './server-connection';

export function createRemoteSystemRecognizer({ rpc, launchInfo, conditions }: ServerConnection): SystemRecognizer {
    return {
        maxWindowMs: launchInfo.systemMaxWindowMs,
        get canRunDuringCapture() {
            return conditions.getValue().canRecognizeDuringCapture;
        },
        listLanguages: rpc.listSystemLanguages,
        installLanguagePack: rpc.installLanguagePack,
        recognizeFile: ({ signal, ...request }) => rpc.recognizeFile(createAbortableHandle(rpc, signal), null, request),
    };
}

export function createRemoteModelRuntime({ rpc, extractionListeners }: ServerConnection): ModelRuntime {
    return {
        extractArchive({ signal, onProgress, ...request }) {
            const handle = createAbortableHandle(rpc, signal);
            extractionListeners.set(handle, onProgress);
            return rpc.extractArchive(handle, request).finally(() => extractionListeners.delete(handle));
        },
        createRecognizer(model, modelDirectory) {
            const modelHandle = createUuid();
            // The server runs calls in order, so the recognizer exists before its first use.
            void rpc.createModelRecognizer(modelHandle, model, modelDirectory);
            return {
                maxWindowMs: model.maxChunkSeconds * 1000,
                recognizeFile: ({ signal, ...request }) => rpc.recognizeFile(createAbortableHandle(rpc, signal), modelHandle, request),
                releaseModel: () => rpc.releaseModel(modelHandle),
            };
        },
    };
}
