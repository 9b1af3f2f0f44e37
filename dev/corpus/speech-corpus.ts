import { sumBy } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';
import type { AudioRange } from '~/platform/part-container';
import { concatenateAudio, createSilence } from '../testing/synthetic-audio';

export interface SpeechClip {
    file: string;
    text: string;
    corpus: string;
    durationMs: number;
}

interface Conversation {
    samples: Float32Array;
    /** The reference speaker turns, which can overlap. */
    turns: AudioRange[];
}

export const CLIP_PAUSE_MS = 2000;

export function getCorpusPath(...pathSegments: string[]): string {
    const dataDirectory = process.env.TEST_DATA_DIRECTORY;
    if (!dataDirectory) throw new Error('TEST_DATA_DIRECTORY is not set');
    return resolve(dataDirectory, 'audio', ...pathSegments);
}

export function readManifest<Entry>(directoryName: string): Entry[] {
    return JSON.parse(readFileSync(getCorpusPath(directoryName, 'manifest.json'), 'utf8'));
}

function decodeSamples(absolutePath: string): Float32Array {
    const ffmpegArguments = ['-v', 'error', '-i', absolutePath, '-f', 'f32le', '-ac', '1', '-ar', String(DECODED_SAMPLE_RATE), '-'];
    return new Float32Array(new Uint8Array(execFileSync('ffmpeg', ffmpegArguments, { maxBuffer: Infinity })).buffer);
}

function parseRttm(rttmText: string): AudioRange[] {
    return rttmText
        .trim()
        .split('\n')
        .map(line => {
            const [startSeconds, durationSeconds] = line.split(/\s+/).slice(3, 5).map(Number);
            return { startMs: Math.round(startSeconds * 1000), endMs: Math.round((startSeconds + durationSeconds) * 1000) };
        });
}

export function listSpeechClips(): SpeechClip[] {
    return readManifest('speech-en');
}

/** Returns the first LibriSpeech clips whose joined audio lasts at least durationMs. */
export function selectLibriSpeechClips(durationMs: number): SpeechClip[] {
    const clips = listSpeechClips().filter(clip => clip.corpus === 'LibriSpeech');
    return clips.filter((_clip, index) => sumBy(clips.slice(0, index), clip => clip.durationMs + CLIP_PAUSE_MS) < durationMs);
}

/** Joins the clips with a pause of 2 s after each. */
export function joinClips(clips: SpeechClip[]): { samples: Float32Array; referenceText: string } {
    const parts = clips.flatMap(clip => [decodeSamples(getCorpusPath('speech-en', clip.file)), createSilence(CLIP_PAUSE_MS)]);
    return { samples: concatenateAudio(...parts), referenceText: clips.map(clip => clip.text).join(' ') };
}

export function readConversations(): Conversation[] {
    return readManifest<{ file: string; rttm: string }>('conversations').map(({ file, rttm }) => ({
        samples: decodeSamples(getCorpusPath('conversations', file)),
        turns: parseRttm(readFileSync(getCorpusPath('conversations', rttm), 'utf8')),
    }));
}
