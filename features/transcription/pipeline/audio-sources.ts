import { sumBy } from 'es-toolkit';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import type { CaptureService } from '~/features/capture/capture-service';
import type { AudioDecoder } from '~/platform/audio-decoder';
import type { Platform } from '~/platform/platform';
import { throwIfAborted, waitForDelay } from './cancellation';

/** Passes consecutive samples from startMs on to onBlock. Resolves at the end of the audio, and rejects when it is aborted earlier. */
export type AudioSource = (startMs: number, onBlock: (samples: Float32Array) => Promise<void>) => Promise<void>;

export type LiveAudioExtractor = Pick<CaptureService, 'extractLiveAudio'>;

interface LiveSourceOptions {
    platform: Pick<Platform, 'clock' | 'decoder' | 'files'>;
    capture: LiveAudioExtractor;
    recordingId: string;
    isPaused(): boolean;
    signal: AbortSignal;
}

export const LIVE_POLL_INTERVAL_MS = 1000;
/** A shorter remainder can consist of the decoder's delay alone, and is read with the next chunk. */
const MIN_LIVE_CHUNK_MS = 100;
const MAX_LIVE_CHUNK_MS = 30_000;

export function createFileSource(decoder: AudioDecoder, path: string, signal: AbortSignal): AudioSource {
    return async (startMs, onBlock) => {
        let currentBlock = Promise.resolve();
        try {
            await decoder.decodeFile({ path, startMs, signal, onBlock: samples => (currentBlock = onBlock(samples)) });
        } finally {
            // An abort or a decoder error can settle decodeFile while onBlock is still saving a window.
            await currentBlock;
        }
        throwIfAborted(signal);
    };
}

/** Resolves to the captured samples from startIndex on. The extracted file starts earlier, and that overlap is dropped. */
async function readLiveBlocks({ platform, capture, recordingId, signal }: LiveSourceOptions, startIndex: number): Promise<Float32Array[]> {
    const startMs = startIndex / SAMPLES_PER_MS;
    const audio = await capture.extractLiveAudio({ recordingId, startMs, maxDurationMs: MAX_LIVE_CHUNK_MS });
    if (!audio) return [];
    const blocks: Float32Array[] = [];
    let overlapSampleCount = startIndex - Math.round(audio.startMs * SAMPLES_PER_MS);
    function collectBlock(samples: Float32Array): void {
        if (samples.length > overlapSampleCount) blocks.push(samples.slice(Math.max(0, overlapSampleCount)));
        overlapSampleCount -= samples.length;
    }
    try {
        if (audio.endMs - startMs < MIN_LIVE_CHUNK_MS) return [];
        await platform.decoder.decodeFile({ path: audio.path, startMs: 0, signal, onBlock: collectBlock });
    } finally {
        await platform.files.deletePath(audio.path);
    }
    return blocks;
}

/** Follows a running capture. The audio ends when the capture is paused and everything recorded has been read. */
export function createLiveSource(options: LiveSourceOptions): AudioSource {
    const { platform, isPaused, signal } = options;
    return async (startMs, onBlock) => {
        let nextIndex = startMs * SAMPLES_PER_MS;
        for (;;) {
            const wasPaused = isPaused();
            const blocks = await readLiveBlocks(options, nextIndex);
            for (const block of blocks) {
                throwIfAborted(signal);
                await onBlock(block);
            }
            throwIfAborted(signal);
            const sampleCount = sumBy(blocks, block => block.length);
            nextIndex += sampleCount;
            if (sampleCount === 0 && wasPaused) return;
            const isCaughtUp = sampleCount / SAMPLES_PER_MS < MAX_LIVE_CHUNK_MS / 2;
            if (isCaughtUp) await waitForDelay(platform.clock, LIVE_POLL_INTERVAL_MS, signal);
        }
    };
}
