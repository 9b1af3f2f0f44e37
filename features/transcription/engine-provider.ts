import { noop } from 'es-toolkit';
import type { TranscriptionJob } from '~/data/tables/transcription-jobs';
import type { ModelRecognizer } from '~/platform/model-runtime';
import type { Platform } from '~/platform/platform';
import { RecognitionError, type SpeechRecognizer, type SystemLanguages } from '~/platform/speech-recognizer';
import { selectAllSpeechModels } from '~/store/speech-models-slice';
import type { CoreServices } from '../core-services';
import { chooseEngine, type EngineAvailability, type EngineChoice } from '../models/engine-selection';
import { rejectOnAbort } from './pipeline/cancellation';
import { guardModelRecognizer, guardSystemRecognizer } from './pipeline/recognizer-guards';

const NO_LANGUAGES: SystemLanguages = { installed: [], installable: [] };
const LANGUAGE_LIST_TIMEOUT_MS = 10_000;

/** A phone whose recognition service is missing or does not answer has no system languages. */
function listSystemLanguages({ systemRecognizer, clock }: Platform): Promise<SystemLanguages> {
    return new Promise(resolve => {
        const resolveWithoutLanguages = (): void => resolve(NO_LANGUAGES);
        const cancelTimer = clock.startTimer(LANGUAGE_LIST_TIMEOUT_MS, resolveWithoutLanguages);
        void systemRecognizer.listLanguages().then(resolve, resolveWithoutLanguages).finally(cancelTimer);
    });
}

/** Chooses the engine for a job, and keeps at most one model in memory. */
export class EngineProvider {
    /** Languages that the system lists as installed but rejected during recognition, as iOS does when dictation is turned off. */
    private readonly unavailableSystemTags = new Set<string>();
    private loadedModel: { modelId: string; recognizer: ModelRecognizer } | null = null;

    constructor(private readonly core: CoreServices) {}

    async readAvailability(): Promise<EngineAvailability> {
        const { platform, store } = this.core;
        const { installed, installable } = await listSystemLanguages(platform);
        return {
            systemLanguages: { installed: installed.filter(tag => !this.unavailableSystemTags.has(tag)), installable },
            catalog: platform.modelCatalog,
            speechModels: selectAllSpeechModels(store.getState()),
        };
    }

    /**
     * Runs operation with the best engine for job, and again with the next one when the system recognizer lacks the language.
     * Resolves to the last engine. Rejects with the code 'language-unavailable' when none is left.
     */
    async runWithEngine(
        job: TranscriptionJob,
        signal: AbortSignal,
        operation: (choice: EngineChoice) => Promise<void>,
    ): Promise<EngineChoice> {
        const choice = chooseEngine(job.language, job, await rejectOnAbort(this.readAvailability(), signal));
        if (!choice) throw new RecognitionError('language-unavailable', `No ready engine has language ${job.language}`);
        try {
            await operation(choice);
            return choice;
        } catch (error) {
            const isLanguageUnavailable = error instanceof RecognitionError && error.code === 'language-unavailable';
            if (!isLanguageUnavailable || choice.engine !== 'system') throw error;
            this.unavailableSystemTags.add(choice.language);
            return this.runWithEngine(job, signal, operation);
        }
    }

    getRecognizer(choice: EngineChoice): SpeechRecognizer {
        if (choice.engine === 'system' || choice.model.id !== this.loadedModel?.modelId) this.releaseModel();
        if (choice.engine === 'system') return guardSystemRecognizer(this.core);
        const { model, modelDirectory } = choice;
        this.loadedModel ??= { modelId: model.id, recognizer: this.core.platform.modelRuntime.createRecognizer(model, modelDirectory) };
        return guardModelRecognizer(this.core, this.loadedModel.recognizer);
    }

    isLoadedModelDeleted(): boolean {
        const modelId = this.loadedModel?.modelId;
        return modelId !== undefined && this.core.store.getState().speechModels.entities[modelId]?.state !== 'ready';
    }

    /** The mutex orders the release before the next model's load. After a failed release there is nothing left to try. */
    releaseModel(): void {
        const recognizer = this.loadedModel?.recognizer;
        this.loadedModel = null;
        if (recognizer) this.core.nativeQueueMutex.runExclusive(() => recognizer.releaseModel()).catch(noop);
    }

    /** Lets the next job try every listed system language again, because the user may have installed one or turned dictation on. */
    clearUnavailableSystemTags(): void {
        this.unavailableSystemTags.clear();
    }
}
