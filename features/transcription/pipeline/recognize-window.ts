import { v4 as createUuid } from 'uuid';
import { encodeAmplifiedWav } from '~/audio/speech-gain';
import { splitWindow, type SpeechWindow } from '~/audio/speech-windower';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import type { Platform } from '~/platform/platform';
import { RecognitionError, type RecognitionRequest, type RecognitionResult, type SpeechRecognizer } from '~/platform/speech-recognizer';
import { waitForDelay } from './cancellation';
import { createPhrases, type Phrase } from './phrase';
import { findRepetitionLoop, removeRepetitionLoops } from './repetition-loop';

interface RecognitionContext extends Pick<RecognitionRequest, 'language' | 'hints' | 'signal'> {
    platform: Pick<Platform, 'files' | 'clock'>;
    recognizer: SpeechRecognizer;
}

interface WindowResult extends RecognitionResult {
    /** True when every attempt ended with an error, so the end of the window can be missing. */
    isPartial: boolean;
}

const RETRY_DELAYS_MS = [500, 2000];
const MIN_SPLITTABLE_SPEECH_MS = 3000;
/** Follows a partial result, so that a reader sees where words can be missing. */
const OMISSION_MARK = '[…]';

/** The code 'aborted' is transient when the system, rather than the job, cancelled the request. */
function isTransientError(error: unknown): error is RecognitionError {
    return error instanceof RecognitionError && ['busy', 'failed', 'aborted'].includes(error.code);
}

/** Each attempt covers the whole file and replaces the earlier ones, so no text is duplicated. */
async function recognizeWithRetries({ platform, recognizer }: RecognitionContext, request: RecognitionRequest): Promise<WindowResult> {
    let longestPartialResult: RecognitionResult = { text: '', words: [] };
    for (let attemptIndex = 0; ; attemptIndex++) {
        try {
            return { ...(await recognizer.recognizeFile(request)), isPartial: false };
        } catch (error) {
            if (request.signal.aborted || !isTransientError(error)) throw error;
            if (error.partialResult.text.length > longestPartialResult.text.length) longestPartialResult = error.partialResult;
            if (attemptIndex < RETRY_DELAYS_MS.length) await waitForDelay(platform.clock, RETRY_DELAYS_MS[attemptIndex], request.signal);
            else if (longestPartialResult.text === '') throw error;
            else return { ...longestPartialResult, isPartial: true };
        }
    }
}

async function recognizeSamples(context: RecognitionContext, { samples, startMs, endMs }: SpeechWindow): Promise<WindowResult> {
    const { platform, language, hints, signal } = context;
    const wavPath = `${TEMPORARY_DIRECTORY}/window-${createUuid()}.wav`;
    try {
        await platform.files.writeFile(wavPath, encodeAmplifiedWav(samples));
        return await recognizeWithRetries(context, { wavPath, durationMs: endMs - startMs, language, hints, signal });
    } finally {
        await platform.files.deletePath(wavPath);
    }
}

/** Recognizes a window. After a partial result or a repetition loop it retries in halves, until the window is too short to split. */
export async function recognizeWindow(context: RecognitionContext, window: SpeechWindow): Promise<Phrase[]> {
    const { text, words, isPartial } = await recognizeSamples(context, window);
    const isSplittable = window.speechEndMs - window.speechStartMs >= MIN_SPLITTABLE_SPEECH_MS;
    if (isSplittable && (isPartial || findRepetitionLoop(text))) {
        const [firstHalf, secondHalf] = splitWindow(window);
        return [...(await recognizeWindow(context, firstHalf)), ...(await recognizeWindow(context, secondHalf))];
    }
    const spokenText = removeRepetitionLoops(text);
    return createPhrases({ text: isPartial ? `${spokenText} ${OMISSION_MARK}` : spokenText, words }, window);
}
