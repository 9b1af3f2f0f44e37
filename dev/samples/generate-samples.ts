// Regenerates dev/samples/audio from sample-scripts.ts. Needs flite and ffmpeg.
// Usage: npx tsx dev/samples/generate-samples.ts && npx prettier --write dev/samples/audio/index.json
import { mapValues, uniq } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';
import type { RecognizedWord } from '~/platform/speech-recognizer';
import { computeEnergyEnvelope, LINE_ENVELOPE_STEP_MS } from './energy-envelope';
import type { SampleAudio, SampleLine } from './sample-audio';
import { getSampleFilePath } from './sample-files';
import { SAMPLE_SCRIPTS, type SampleScript, type Voice } from './sample-scripts';

const LEADING_SILENCE_MS = 200;
/** flite adds about 200 ms of silence at each end of a line, which makes a pause of about 2.2 s. */
const SILENCE_AFTER_LINE_MS = 1800;
const MAX_DURATION_MS = 120_000;
const PAUSE_PHONEME = 'pau';
const PCM_ARGUMENTS = ['-f', 'f32le', '-ac', '1', '-ar', String(DECODED_SAMPLE_RATE)];

interface Phoneme {
    name: string;
    startMs: number;
    endMs: number;
}

function runFlite(voice: Voice, text: string, printOption: string, outputPath: string): string[] {
    return execFileSync('flite', ['-voice', voice, printOption, '-t', text, '-o', outputPath], { encoding: 'utf8' }).trim().split(/\s+/);
}

function synthesizeLine(voice: Voice, text: string): { samples: Float32Array; phonemes: Phoneme[] } {
    const directory = mkdtempSync(join(tmpdir(), 'keepsaid-sample-'));
    try {
        const wavPath = join(directory, 'line.wav');
        const phonemes = runFlite(voice, text, '-psdur', wavPath)
            .map(token => token.split(':'))
            .map(([name, endSeconds]) => ({ name, endMs: Math.round(Number(endSeconds) * 1000) }))
            .map((phoneme, index, allPhonemes) => ({ ...phoneme, startMs: allPhonemes[index - 1]?.endMs ?? 0 }))
            .filter(phoneme => phoneme.name !== PAUSE_PHONEME);
        const pcmBytes = execFileSync('ffmpeg', ['-v', 'error', '-i', wavPath, ...PCM_ARGUMENTS, '-']);
        return { samples: new Float32Array(new Uint8Array(pcmBytes).buffer), phonemes };
    } finally {
        rmSync(directory, { recursive: true });
    }
}

/** flite reports times for phonemes only, so each word takes as many phonemes as it has when spoken alone. */
function alignWords(voice: Voice, text: string, phonemes: Phoneme[], offsetMs: number): RecognizedWord[] {
    const remainingPhonemes = [...phonemes];
    const words = text.split(' ').map(word => {
        const phonemeCount = runFlite(voice, word, '-ps', 'none').filter(name => name !== PAUSE_PHONEME).length;
        const wordPhonemes = remainingPhonemes.splice(0, phonemeCount);
        if (wordPhonemes.length < phonemeCount) throw new Error(`Too few phonemes for word "${word}" in text "${text}"`);
        return { text: word, startMs: offsetMs + wordPhonemes[0].startMs, endMs: offsetMs + wordPhonemes[phonemeCount - 1].endMs };
    });
    if (remainingPhonemes.length > 0) throw new Error(`${remainingPhonemes.length} phonemes match no word in text "${text}"`);
    return words;
}

function describeLine(speakerKey: string, words: RecognizedWord[], fileSamples: Float32Array): SampleLine {
    const { startMs } = words[0];
    const { endMs } = words[words.length - 1];
    const lineSamples = fileSamples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
    const envelope = computeEnergyEnvelope(lineSamples, LINE_ENVELOPE_STEP_MS).map(amplitude => Math.round(amplitude * 1000));
    return { speakerKey, text: words.map(word => word.text).join(' '), startMs, endMs, words, envelope };
}

function writeAacFile({ fileName, sampleRate, bitRate }: SampleScript, samples: Float32Array): void {
    const inputArguments = ['-v', 'error', '-y', ...PCM_ARGUMENTS, '-i', '-'];
    const outputArguments = ['-c:a', 'aac', '-ar', String(sampleRate), '-b:a', String(bitRate), '-bitexact'];
    execFileSync('ffmpeg', [...inputArguments, ...outputArguments, getSampleFilePath(fileName)], { input: samples });
}

function generateSample(script: SampleScript): SampleAudio {
    const voices = uniq(script.lines.map(([voice]) => voice));
    const fileSamples = new Float32Array(MAX_DURATION_MS * SAMPLES_PER_MS);
    const lines: SampleLine[] = [];
    let durationMs = LEADING_SILENCE_MS;
    for (const [voice, text] of script.lines) {
        const { samples, phonemes } = synthesizeLine(voice, text);
        fileSamples.set(samples, durationMs * SAMPLES_PER_MS);
        lines.push(describeLine(`S${voices.indexOf(voice) + 1}`, alignWords(voice, text, phonemes, durationMs), fileSamples));
        durationMs += Math.ceil(samples.length / SAMPLES_PER_MS) + SILENCE_AFTER_LINE_MS;
    }
    writeAacFile(script, fileSamples.subarray(0, durationMs * SAMPLES_PER_MS));
    return { fileName: script.fileName, durationMs, lines };
}

writeFileSync(getSampleFilePath('index.json'), JSON.stringify(mapValues(SAMPLE_SCRIPTS, generateSample)));
