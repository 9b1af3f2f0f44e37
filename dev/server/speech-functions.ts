import type { ModelRecognizer } from '~/platform/model-runtime';
import type { NodePlatform } from '../fakes/node/node-platform';
import { HandleTable } from './handle-table';
import type { Handle, SpeechFunctions } from './rpc-contract';

interface SpeechDependencies {
    platform: NodePlatform;
    getSignal(handle: Handle): AbortSignal;
    onExtractionProgress(handle: Handle, percent: number): void;
}

export function createSpeechFunctions({ platform, getSignal, onExtractionProgress }: SpeechDependencies): SpeechFunctions {
    const { systemRecognizer, modelRuntime } = platform;
    const modelRecognizers = new HandleTable<ModelRecognizer>();
    return {
        listSystemLanguages: () => systemRecognizer.listLanguages(),
        installLanguagePack: language => systemRecognizer.installLanguagePack(language),
        recognizeFile(handle, modelHandle, request) {
            const recognizer = modelHandle === null ? systemRecognizer : modelRecognizers.requireValue(modelHandle);
            return recognizer.recognizeFile({ ...request, signal: getSignal(handle) });
        },
        extractArchive: (handle, request) =>
            modelRuntime.extractArchive({
                ...request,
                signal: getSignal(handle),
                onProgress: percent => onExtractionProgress(handle, percent),
            }),
        createModelRecognizer(modelHandle, model, modelDirectory) {
            modelRecognizers.set(modelHandle, modelRuntime.createRecognizer(model, modelDirectory));
        },
        releaseModel: modelHandle => modelRecognizers.requireValue(modelHandle).releaseModel(),
    };
}
