import type * as SpeechRecognition from 'expo-speech-recognition';
import type { CancelTimer, Clock } from '../clock';

/** iOS can send an error event without the end event that normally follows it. */
const END_EVENT_TIMEOUT_MS = 2000;

export type SpeechModule = typeof SpeechRecognition.ExpoSpeechRecognitionModule;

interface SessionRequest {
    options: SpeechRecognition.ExpoSpeechRecognitionOptions;
    signal: AbortSignal;
    onResult(event: SpeechRecognition.ExpoSpeechRecognitionResultEvent): void;
}

type SessionError = SpeechRecognition.ExpoSpeechRecognitionErrorEvent;

/**
 * Runs the recognizer until it has shut down, and resolves to its first error event, if any.
 * Events carry no session identifier, so sessions must not overlap.
 */
export function runRecognitionSession(speech: SpeechModule, clock: Clock, request: SessionRequest): Promise<SessionError | null> {
    const { options, signal, onResult } = request;
    const abortSession = (): void => speech.abort();
    let subscriptions: { remove(): void }[] = [];
    let cancelEndTimer: CancelTimer | null = null;
    let firstError: SessionError | null = null;
    let hasStarted = false;

    return new Promise<SessionError | null>(resolve => {
        subscriptions = [
            speech.addListener('audiostart', () => (hasStarted = true)),
            // Before audiostart, a result event or an end event without an error belongs to the previous session.
            speech.addListener('result', event => {
                if (hasStarted) onResult(event);
            }),
            speech.addListener('end', () => {
                if (hasStarted || firstError) resolve(firstError);
            }),
            speech.addListener('error', event => {
                firstError ??= event;
                cancelEndTimer ??= clock.startTimer(END_EVENT_TIMEOUT_MS, () => resolve(firstError));
            }),
        ];
        // abort sends the error event 'aborted', and then the end event.
        signal.addEventListener('abort', abortSession);
        speech.start(options);
    }).finally(() => {
        subscriptions.forEach(subscription => subscription.remove());
        signal.removeEventListener('abort', abortSession);
        cancelEndTimer?.();
    });
}
