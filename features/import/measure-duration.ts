import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { AudioDecodeError, type AudioDecoder } from '~/platform/audio-decoder';

/** How much audio before the declared end is decoded to confirm it. */
const TAIL_MS = 10_000;

/** Resolves to the time at which the audio after startMs ends or becomes undecodable, or to null when there is none. */
async function findEndMs(decoder: AudioDecoder, path: string, startMs: number, signal?: AbortSignal): Promise<number | null> {
    let sampleCount = 0;
    try {
        await decoder.decodeFile({ path, startMs, signal, onBlock: samples => void (sampleCount += samples.length) });
    } catch (error) {
        if (!(error instanceof AudioDecodeError)) throw error;
    }
    return sampleCount > 0 ? Math.round(startMs + sampleCount / SAMPLES_PER_MS) : null;
}

/**
 * Resolves to the duration of the playable audio. Truncated, fragmented and variable-bitrate files can declare another one.
 * The whole file is decoded only when it has no audio near its declared end.
 */
export async function measureDurationMs(decoder: AudioDecoder, path: string, signal?: AbortSignal): Promise<number> {
    const tailStartMs = ((await decoder.readDurationMs(path)) ?? 0) - TAIL_MS;
    const tailEndMs = tailStartMs > 0 ? await findEndMs(decoder, path, tailStartMs, signal) : null;
    const durationMs = tailEndMs ?? (await findEndMs(decoder, path, 0, signal));
    if (durationMs === null) throw new AudioDecodeError('decode-failed', `The file at path ${path} has no decodable sample`);
    return durationMs;
}
