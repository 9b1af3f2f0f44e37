import { createSelector } from '@reduxjs/toolkit';
import { SpeechWindower, type SpeechWindow } from '~/audio/speech-windower';
import type { TranscriptionJob } from '~/data/tables/transcription-jobs';
import type { CoreServices } from '~/features/core-services';
import { Vocabulary } from '~/features/corrections/vocabulary';
import { AudioDecodeError } from '~/platform/audio-decoder';
import type { SpeechRecognizer } from '~/platform/speech-recognizer';
import { selectAllCorrections } from '~/store/corrections-slice';
import { transcriptionJobUpdated } from '~/store/transcription-jobs-slice';
import type { AudioSource } from './audio-sources';
import { buildSegments } from './build-segments';
import { throwIfAborted } from './cancellation';
import type { Phrase } from './phrase';
import { recognizeWindow } from './recognize-window';

/** A checkpoint follows each window, and each stretch of this length without speech. */
const SILENCE_CHECKPOINT_INTERVAL_MS = 30_000;

interface TranscriptionRequest {
    job: TranscriptionJob;
    readAudio: AudioSource;
    recognizer: SpeechRecognizer;
    /** The tag to pass to recognizer, which can differ from job.language in its region. */
    language: string;
    signal: AbortSignal;
    onCheckpoint?(checkpointMs: number): void;
}

/** Transcribes from job.checkpointMs to the end of the audio. Each window's segments are committed together with the new checkpoint. */
export async function transcribeAudio({ platform, store, transcripts }: CoreServices, request: TranscriptionRequest): Promise<void> {
    const { job, readAudio, recognizer, language, signal, onCheckpoint } = request;
    const key = { recordingId: job.recordingId, isDraft: job.isRetranscription };
    const selectVocabulary = createSelector(selectAllCorrections, corrections => new Vocabulary(corrections, job.language));
    const windower = new SpeechWindower(job.checkpointMs, recognizer.maxWindowMs);
    let savedCheckpointMs = job.checkpointMs;

    async function saveCheckpoint(checkpointMs: number, phrases: Phrase[]): Promise<void> {
        throwIfAborted(signal);
        await transcripts.appendSegments({
            ...key,
            buildSegments: lastSegment => buildSegments({ key, lastSegment, phrases, vocabulary: selectVocabulary(store.getState()) }),
            actions: [transcriptionJobUpdated({ id: job.id, changes: { checkpointMs, crashCount: 0 } })],
        });
        savedCheckpointMs = checkpointMs;
        onCheckpoint?.(checkpointMs);
    }

    async function transcribeWindows(windows: SpeechWindow[]): Promise<void> {
        for (const window of windows) {
            const { hints } = selectVocabulary(store.getState());
            await saveCheckpoint(window.endMs, await recognizeWindow({ platform, recognizer, language, hints, signal }, window));
        }
        const pendingStartMs = windower.getPendingStartMs();
        if (pendingStartMs - savedCheckpointMs >= SILENCE_CHECKPOINT_INTERVAL_MS) await saveCheckpoint(pendingStartMs, []);
    }

    // Inference runs only in the foreground, so the automatic screen lock would suspend the job.
    const allowScreenLock = platform.systemUi.keepScreenAwake();
    try {
        await readAudio(windower.inputStartMs, samples => transcribeWindows(windower.addSamples(samples)));
        await transcribeWindows(windower.flushWindows());
    } catch (error) {
        // The speech before the damaged part of a file is still transcribed.
        if (error instanceof AudioDecodeError) await transcribeWindows(windower.flushWindows());
        throw error;
    } finally {
        allowScreenLock();
    }
}
