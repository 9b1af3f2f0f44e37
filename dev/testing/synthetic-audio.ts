// Builders of 16 kHz mono samples. encodeWav turns their results into files.
import { once, sumBy } from 'es-toolkit';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { DECODED_SAMPLE_RATE, type AudioDecoder } from '~/platform/audio-decoder';
import { decodeAudioBytes } from '../fakes/node/node-audio-decoder';
import { SAMPLE_CONVERSATION } from '../samples/sample-audio';
import { readSampleFile } from '../samples/sample-files';
import { createSeededRandom } from '../samples/seeded-random';

export function createSilence(durationMs: number): Float32Array {
    return new Float32Array(Math.round(durationMs * SAMPLES_PER_MS));
}

export function createTone(durationMs: number, { frequencyHz = 440, amplitude = 0.3 } = {}): Float32Array {
    const { sin, PI } = Math;
    return createSilence(durationMs).map((_, index) => amplitude * sin((2 * PI * frequencyHz * index) / DECODED_SAMPLE_RATE));
}

/** White noise that is equal for equal seeds. */
export function createNoise(durationMs: number, { amplitude = 0.01, seed = 1 } = {}): Float32Array {
    const getRandom = createSeededRandom(seed);
    return createSilence(durationMs).map(() => amplitude * (2 * getRandom() - 1));
}

export function concatenateAudio(...parts: Float32Array[]): Float32Array {
    const samples = new Float32Array(sumBy(parts, part => part.length));
    let offset = 0;
    for (const part of parts) {
        samples.set(part, offset);
        offset += part.length;
    }
    return samples;
}

const decodeConversation = once(async () => {
    const chunks: Float32Array[] = [];
    for await (const chunk of decodeAudioBytes(await readSampleFile(SAMPLE_CONVERSATION.fileName))) chunks.push(chunk);
    return concatenateAudio(...chunks);
});

/** Returns a range of SAMPLE_CONVERSATION, by default all of it. */
export async function readSampleSpeech(startMs = 0, endMs = SAMPLE_CONVERSATION.durationMs): Promise<Float32Array> {
    return (await decodeConversation()).slice(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

/** Returns one line of SAMPLE_CONVERSATION without the pauses around it. */
export function readSampleLine(lineIndex: number): Promise<Float32Array> {
    const { startMs, endMs } = SAMPLE_CONVERSATION.lines[lineIndex];
    return readSampleSpeech(startMs, endMs);
}

export async function decodeSamples(decoder: AudioDecoder, path: string, startMs = 0, endMs?: number): Promise<Float32Array> {
    const blocks: Float32Array[] = [];
    await decoder.decodeFile({ path, startMs, endMs, onBlock: block => void blocks.push(block) });
    return concatenateAudio(...blocks);
}
