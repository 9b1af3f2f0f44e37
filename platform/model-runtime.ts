import type { SpeechRecognizer } from './speech-recognizer';

/** An entry of the model catalog. */
export interface CatalogModel {
    id: string;
    name: string;
    /** Size of the tar.bz2 archive. */
    sizeBytes: number;
    /** Size of requiredFiles after extraction. */
    weightBytes: number;
    /** Size of the archive's unused weight files, which are deleted after extraction. */
    unusedBytes: number;
    /** BCP-47 primary subtags. */
    languages: string[];
    url: string;
    sha256: string;
    /** The archive's top-level directory. The runtime detects the model type from this name. */
    rootDirectory: string;
    requiredFiles: string[];
    modelType: 'moonshine_v2' | 'nemo_transducer' | 'whisper' | 'omnilingual';
    /** Maps a BCP-47 primary subtag to the model's own code where they differ. */
    languageCodeOverrides: Record<string, string>;
    hasTokenTimestamps: boolean;
    maxChunkSeconds: number;
    license: string;
    maker: string;
    /** Published error rates in percent, by language. */
    errorPercentByLanguage: Record<string, number>;
}

export interface ExtractionRequest {
    archivePath: string;
    /** Replaced when it exists. */
    outputDirectory: string;
    signal: AbortSignal;
    onProgress(percent: number): void;
}

/** Loads its model on the first recognizeFile call. */
export interface ModelRecognizer extends SpeechRecognizer {
    /** Waits for a running inference, then frees the model's memory. */
    releaseModel(): Promise<void>;
}

export interface ModelRuntime {
    extractArchive(request: ExtractionRequest): Promise<void>;
    /** @param modelDirectory The directory that contains model.rootDirectory. */
    createRecognizer(model: CatalogModel, modelDirectory: string): ModelRecognizer;
}

export function listRequiredPaths(model: CatalogModel, modelDirectory: string): string[] {
    return model.requiredFiles.map(fileName => `${modelDirectory}/${model.rootDirectory}/${fileName}`);
}
