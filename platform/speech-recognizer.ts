/** Times are relative to the start of the recognized file. */
export interface RecognizedWord {
    text: string;
    startMs: number;
    endMs: number;
}

export interface RecognitionResult {
    /** Empty when the audio has no speech. */
    text: string;
    /** Empty when the engine has no word times. */
    words: RecognizedWord[];
}

export interface RecognitionRequest {
    /** A 16 kHz mono 16-bit WAV file of at most maxWindowMs. */
    wavPath: string;
    durationMs: number;
    /** BCP-47 tag, with or without a region. */
    language: string;
    /** Vocabulary terms, for engines that accept hints. */
    hints: string[];
    /** Aborting rejects recognizeFile with the code 'aborted'. */
    signal: AbortSignal;
}

export type RecognitionErrorCode = 'language-unavailable' | 'permission-denied' | 'busy' | 'aborted' | 'failed';

export class RecognitionError extends Error {
    override readonly name = 'RecognitionError';

    /** @param partialResult The text that the engine had recognized before the error. */
    constructor(
        readonly code: RecognitionErrorCode,
        message: string,
        readonly partialResult: RecognitionResult = { text: '', words: [] },
    ) {
        super(message);
    }
}

/** Recognizes one short file at a time, on the device. */
export interface SpeechRecognizer {
    readonly maxWindowMs: number;
    /** Rejects with RecognitionError. Has no timeout of its own. */
    recognizeFile(request: RecognitionRequest): Promise<RecognitionResult>;
}

/** BCP-47 tags as the system reports them, such as en-US. */
export interface SystemLanguages {
    /** Recognized offline now. */
    installed: string[];
    /** Recognized offline after installLanguagePack. */
    installable: string[];
}

/** The phone's built-in recognizer. recognizeFile takes a tag from listLanguages. */
export interface SystemRecognizer extends SpeechRecognizer {
    /** False on Android, where the recognizer can take the microphone from the recorder. */
    readonly canRunDuringCapture: boolean;
    listLanguages(): Promise<SystemLanguages>;
    /** Asks the system to download an installable language. The download can finish after the call resolves. */
    installLanguagePack(language: string): Promise<void>;
}
