import type { CoreServices } from '~/features/core-services';
import type { Clock } from '~/platform/clock';
import type { ModelRecognizer } from '~/platform/model-runtime';
import { RecognitionError, type RecognitionRequest, type RecognitionResult, type SpeechRecognizer } from '~/platform/speech-recognizer';
import { rejectOnAbort, throwIfAborted } from './cancellation';

/** Covers loading the largest model. */
const BASE_TIMEOUT_MS = 60_000;
/** The slowest model needs about 1.5 times the duration of the audio on a phone from 2019. */
const TIMEOUT_PER_AUDIO_MS = 4;

/** Rejects with the code 'failed' at the timeout. */
async function recognizeWithTimeout(clock: Clock, recognizer: SpeechRecognizer, request: RecognitionRequest): Promise<RecognitionResult> {
    throwIfAborted(request.signal);
    const timeoutMs = BASE_TIMEOUT_MS + request.durationMs * TIMEOUT_PER_AUDIO_MS;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimer = clock.startTimer(timeoutMs, abortRequest);
    request.signal.addEventListener('abort', abortRequest);
    try {
        return await recognizer.recognizeFile({ ...request, signal: controller.signal });
    } catch (error) {
        const isTimeout = error instanceof RecognitionError && controller.signal.aborted && !request.signal.aborted;
        throw isTimeout ? new RecognitionError('failed', `Recognition exceeded timeoutMs ${timeoutMs}`, error.partialResult) : error;
    } finally {
        cancelTimer();
        request.signal.removeEventListener('abort', abortRequest);
    }
}

/** Adds a timeout to the system recognizer. */
export function guardSystemRecognizer({ platform: { clock, systemRecognizer } }: CoreServices): SpeechRecognizer {
    return { maxWindowMs: systemRecognizer.maxWindowMs, recognizeFile: request => recognizeWithTimeout(clock, systemRecognizer, request) };
}

/** Holds nativeQueueMutex during each inference. The timeout starts once the mutex is acquired. */
export function guardModelRecognizer({ platform, nativeQueueMutex }: CoreServices, recognizer: ModelRecognizer): SpeechRecognizer {
    async function runInference(request: RecognitionRequest): Promise<RecognitionResult> {
        try {
            return await recognizeWithTimeout(platform.clock, recognizer, request);
        } finally {
            // An aborted inference continues natively. releaseModel waits for it, which keeps the mutex until the native queue is free.
            if (request.signal.aborted) await recognizer.releaseModel();
        }
    }
    return {
        maxWindowMs: recognizer.maxWindowMs,
        recognizeFile(request) {
            const inference = nativeQueueMutex.runExclusive(() => runInference(request));
            return rejectOnAbort(inference, request.signal);
        },
    };
}
