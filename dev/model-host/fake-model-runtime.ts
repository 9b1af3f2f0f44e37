import { Unzip } from 'fflate';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { FileStorage } from '~/platform/file-storage';
import {
    listRequiredPaths,
    type CatalogModel,
    type ExtractionRequest,
    type ModelRecognizer,
    type ModelRuntime,
} from '~/platform/model-runtime';
import { RecognitionError, type SpeechRecognizer } from '~/platform/speech-recognizer';
import { getPrimarySubtag } from '~/utils/language-tag';

interface FakeModelRuntimeOptions {
    files: FileStorage;
    /** The absolute path of the directory behind files. */
    rootDirectory: string;
    /** Recognizes speech on behalf of every model. */
    recognizer: SpeechRecognizer;
}

interface ModelEvent {
    type: 'load' | 'release';
    modelId: string;
}

export interface FakeModelRuntime extends ModelRuntime {
    readonly modelEvents: ModelEvent[];
}

/** Writes through files, so that injected storage faults apply to the extraction. */
async function extractArchive({ files, rootDirectory }: FakeModelRuntimeOptions, request: ExtractionRequest): Promise<void> {
    const pendingWrites: { path: string; bytes: Uint8Array }[] = [];
    const unzip = new Unzip(entry => {
        entry.ondata = (error, bytes) => {
            if (error) throw error;
            pendingWrites.push({ path: `${request.outputDirectory}/${entry.name}`, bytes });
        };
        entry.start();
    });

    const archive = await files.getFileInfo(request.archivePath);
    if (!archive) throw new Error(`archivePath ${request.archivePath} does not exist`);
    await files.deletePath(request.outputDirectory);
    const stream = createReadStream(join(rootDirectory, request.archivePath));
    for await (const chunk of stream) {
        if (request.signal.aborted) throw new Error('Extraction was aborted');
        unzip.push(chunk);
        for (const { path, bytes } of pendingWrites.splice(0)) await files.appendFile(path, bytes);
        request.onProgress((stream.bytesRead / archive.sizeBytes) * 100);
    }
}

function createRecognizer(
    { files, recognizer }: FakeModelRuntimeOptions,
    modelEvents: ModelEvent[],
    model: CatalogModel,
    modelDirectory: string,
): ModelRecognizer {
    let isLoaded = false;

    async function loadModel(): Promise<void> {
        for (const path of listRequiredPaths(model, modelDirectory)) {
            if (!(await files.getFileInfo(path))) throw new RecognitionError('failed', `Required model file ${path} is missing`);
        }
        isLoaded = true;
        modelEvents.push({ type: 'load', modelId: model.id });
    }

    const maxWindowMs = model.maxChunkSeconds * 1000;
    return {
        maxWindowMs,
        async recognizeFile(request) {
            if (!model.languages.includes(getPrimarySubtag(request.language))) {
                throw new RecognitionError('language-unavailable', `Model ${model.id} does not support language ${request.language}`);
            }
            if (request.durationMs > maxWindowMs) {
                throw new RecognitionError('failed', `durationMs ${request.durationMs} exceeds maxWindowMs ${maxWindowMs}`);
            }
            if (!isLoaded) await loadModel();
            return recognizer.recognizeFile(request);
        },
        async releaseModel() {
            if (isLoaded) modelEvents.push({ type: 'release', modelId: model.id });
            isLoaded = false;
        },
    };
}

/** Stands in for sherpa-onnx. It extracts the archives of startModelHost and runs no inference of its own. */
export function createFakeModelRuntime(options: FakeModelRuntimeOptions): FakeModelRuntime {
    const modelEvents: ModelEvent[] = [];
    return {
        modelEvents,
        extractArchive: request => extractArchive(options, request),
        createRecognizer: (model, modelDirectory) => createRecognizer(options, modelEvents, model, modelDirectory),
    };
}
