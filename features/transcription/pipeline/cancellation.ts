import { noop } from 'es-toolkit';
import type { Clock } from '~/platform/clock';
import { RecognitionError } from '~/platform/speech-recognizer';
import type { Unsubscribe } from '~/platform/unsubscribe';

function createAbortError(): RecognitionError {
    return new RecognitionError('aborted', 'The transcription job was aborted');
}

export function throwIfAborted(signal: AbortSignal): void {
    if (signal.aborted) throw createAbortError();
}

/** Settles like promise, or rejects as soon as signal is aborted. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
    return new Promise((resolve, reject) => {
        const handleAbort = (): void => reject(createAbortError());
        if (signal.aborted) handleAbort();
        signal.addEventListener('abort', handleAbort);
        void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
    });
}

/** Resolves when subscribe calls its listener, and rejects when signal is aborted first. Unsubscribes in both cases. */
export async function waitForEvent(subscribe: (listener: () => void) => Unsubscribe, signal: AbortSignal): Promise<void> {
    let unsubscribe: Unsubscribe = noop;
    try {
        await rejectOnAbort(new Promise<void>(resolve => (unsubscribe = subscribe(resolve))), signal);
    } finally {
        unsubscribe();
    }
}

export function waitForDelay(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
    return waitForEvent(listener => clock.startTimer(delayMs, listener), signal);
}
