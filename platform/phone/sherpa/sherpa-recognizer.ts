import { Mutex } from 'async-mutex';
import type { SttEngine, STTInitializeOptions } from 'react-native-sherpa-onnx/stt';
import type { CatalogModel, ModelRecognizer } from '~/platform/model-runtime';
import { RecognitionError, type RecognitionRequest, type RecognitionResult } from '~/platform/speech-recognizer';
import { getPrimarySubtag } from '~/utils/language-tag';
import { convertTokensToWords } from './token-words';

/** The binding's default is 1. */
const THREAD_COUNT = 4;
/** Too short for a word. Omnilingual aborts the process on fewer than 400 samples (25 ms). */
const MIN_DURATION_MS = 100;

interface SherpaRecognizerOptions {
    model: CatalogModel;
    modelDirectory: string;
    getAbsolutePath(path: string): string;
    createEngine(options: STTInitializeOptions): Promise<SttEngine>;
}

interface LoadedEngine {
    engine: SttEngine;
    whisperLanguage: string | null;
}

function createAbortError(): RecognitionError {
    return new RecognitionError('aborted', 'Recognition was aborted');
}

export class SherpaRecognizer implements ModelRecognizer {
    readonly maxWindowMs: number;
    /** Serializes loading, inference and release: destroying an engine during inference frees memory that is in use. */
    private readonly mutex = new Mutex();
    private loadedEngine: LoadedEngine | null = null;

    constructor(private readonly options: SherpaRecognizerOptions) {
        this.maxWindowMs = options.model.maxChunkSeconds * 1000;
    }

    /** Ignores request.hints: hotwords select beam search, which drops speech with Parakeet. */
    async recognizeFile(request: RecognitionRequest): Promise<RecognitionResult> {
        this.validateRequest(request);
        if (request.durationMs < MIN_DURATION_MS) return { text: '', words: [] };
        try {
            return await new Promise((resolve, reject) => {
                this.mutex.runExclusive(() => this.runInference(request, () => reject(createAbortError()))).then(resolve, reject);
            });
        } catch (error) {
            throw error instanceof RecognitionError ? error : new RecognitionError('failed', `sherpa-onnx failed: ${String(error)}`);
        }
    }

    releaseModel(): Promise<void> {
        return this.mutex.runExclusive(() => this.destroyEngine());
    }

    /** The runtime exits the process on an unknown Whisper language, and silently drops audio beyond the window limit. */
    private validateRequest({ language, durationMs, signal }: RecognitionRequest): void {
        const { model } = this.options;
        if (signal.aborted) throw createAbortError();
        if (!model.languages.includes(getPrimarySubtag(language))) {
            throw new RecognitionError('language-unavailable', `Model ${model.id} does not support language ${language}`);
        }
        if (durationMs > this.maxWindowMs) {
            throw new RecognitionError('failed', `durationMs ${durationMs} exceeds maxWindowMs ${this.maxWindowMs}`);
        }
    }

    /**
     * Native calls cannot be cancelled, so onAbort lets the caller continue while the inference finishes under the mutex.
     * An abort takes effect only after loading, because the caller may then delete the model's files.
     */
    private async runInference(request: RecognitionRequest, onAbort: () => void): Promise<RecognitionResult> {
        const engine = await this.loadEngine(this.getWhisperLanguage(request.language));
        if (request.signal.aborted) throw createAbortError();
        request.signal.addEventListener('abort', onAbort);
        try {
            const result = await engine.transcribeFile(this.options.getAbsolutePath(request.wavPath));
            const words = this.options.model.hasTokenTimestamps ? convertTokensToWords(result, request.durationMs) : [];
            return { text: result.text.trim(), words };
        } finally {
            request.signal.removeEventListener('abort', onAbort);
        }
    }

    /** Returns null for the other model types, which have no language parameter. */
    private getWhisperLanguage(language: string): string | null {
        const { modelType, languageCodeOverrides } = this.options.model;
        const subtag = getPrimarySubtag(language);
        return modelType === 'whisper' ? (languageCodeOverrides[subtag] ?? subtag) : null;
    }

    /** Whisper's language is fixed at load time, so another language reloads the model. */
    private async loadEngine(whisperLanguage: string | null): Promise<SttEngine> {
        if (this.loadedEngine?.whisperLanguage === whisperLanguage) return this.loadedEngine.engine;
        await this.destroyEngine();
        const { model, modelDirectory, getAbsolutePath, createEngine } = this.options;
        const engine = await createEngine({
            modelPath: { type: 'file', path: getAbsolutePath(`${modelDirectory}/${model.rootDirectory}`) },
            // The explicit type 'moonshine' rejects the v2 file layout.
            modelType: 'auto',
            preferInt8: true,
            numThreads: THREAD_COUNT,
            modelOptions: whisperLanguage === null ? {} : { whisper: { language: whisperLanguage, task: 'transcribe' } },
        });
        this.loadedEngine = { engine, whisperLanguage };
        return engine;
    }

    private async destroyEngine(): Promise<void> {
        const engine = this.loadedEngine?.engine;
        this.loadedEngine = null;
        await engine?.destroy();
    }
}
