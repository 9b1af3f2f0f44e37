import {
    RecognitionError,
    type RecognitionRequest,
    type RecognitionResult,
    type RecognizedWord,
    type SystemLanguages,
    type SystemRecognizer,
} from '~/platform/speech-recognizer';

/** A result, an error to reject with, or a function that computes the result. */
export type ScriptedResponse =
    RecognitionResult | Error | ((request: RecognitionRequest) => Promise<RecognitionResult> | RecognitionResult);

/** Keeps a recognizeFile call pending until it is aborted. */
export const PENDING_RESPONSE: ScriptedResponse = () => new Promise(() => {});

/** The rules of a system recognizer, a request log and scripted responses. A subclass supplies the recognition. */
export abstract class FakeSystemRecognizer implements SystemRecognizer {
    maxWindowMs = 30_000;
    canRunDuringCapture = true;
    languages: SystemLanguages = { installed: ['en-US'], installable: [] };
    /** For the stand-in of a model, whose languages come from the catalog. */
    acceptsEveryLanguage = false;
    readonly requests: RecognitionRequest[] = [];
    /** Answers each request for which no response is queued. */
    defaultResponse: ScriptedResponse = request => this.recognizeAudio(request);

    private readonly queuedResponses: ScriptedResponse[] = [];
    private isBusy = false;

    /** Each response answers one request, in order. */
    queueResponses(...responses: ScriptedResponse[]): void {
        this.queuedResponses.push(...responses);
    }

    async listLanguages(): Promise<SystemLanguages> {
        return this.languages;
    }

    async installLanguagePack(language: string): Promise<void> {
        const { installed, installable } = this.languages;
        if (!installable.includes(language)) throw new Error(`language ${language} is not installable`);
        this.languages = { installed: [...installed, language], installable: installable.filter(tag => tag !== language) };
    }

    async recognizeFile(request: RecognitionRequest): Promise<RecognitionResult> {
        this.requests.push(request);
        this.validateRequest(request);
        this.isBusy = true;
        let handleAbort = (): void => {};
        try {
            return await new Promise((resolve, reject) => {
                handleAbort = () => reject(new RecognitionError('aborted', 'Recognition was aborted'));
                request.signal.addEventListener('abort', handleAbort);
                this.getResponse(request).then(resolve, reject);
            });
        } finally {
            request.signal.removeEventListener('abort', handleAbort);
            this.isBusy = false;
        }
    }

    /** Recognizes the request's audio regardless of scripted responses. */
    async recognizeAudio(request: RecognitionRequest): Promise<RecognitionResult> {
        try {
            const words = await this.recognizeWords(request);
            return { text: words.map(word => word.text).join(' '), words };
        } catch (error) {
            throw new RecognitionError('failed', `Recognition of wavPath ${request.wavPath} failed: ${String(error)}`);
        }
    }

    protected abstract recognizeWords(request: RecognitionRequest): Promise<RecognizedWord[]>;

    private validateRequest({ language, durationMs, signal }: RecognitionRequest): void {
        if (signal.aborted) throw new RecognitionError('aborted', 'signal was aborted before the request');
        if (this.isBusy) throw new RecognitionError('busy', 'Another request is running');
        if (!this.acceptsEveryLanguage && !this.languages.installed.includes(language)) {
            throw new RecognitionError('language-unavailable', `language ${language} is not installed`);
        }
        if (durationMs > this.maxWindowMs) {
            throw new RecognitionError('failed', `durationMs ${durationMs} exceeds maxWindowMs ${this.maxWindowMs}`);
        }
    }

    private async getResponse(request: RecognitionRequest): Promise<RecognitionResult> {
        const response = this.queuedResponses.shift() ?? this.defaultResponse;
        if (response instanceof Error) throw response;
        return typeof response === 'function' ? response(request) : response;
    }
}
