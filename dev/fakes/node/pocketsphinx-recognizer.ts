import { execFile, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { RecognitionRequest, RecognizedWord } from '~/platform/speech-recognizer';
import { FakeSystemRecognizer } from '../fake-system-recognizer';
import type { NodeFileStorage } from './node-file-storage';

const PROGRAM_NAME = 'pocketsphinx_batch';
/** The location in Debian's pocketsphinx-en-us package. */
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

/** Relative paths refer to the working directory of one request. */
const PROGRAM_OPTIONS = {
    '-hmm': join(MODEL_DIRECTORY, 'en-us'),
    '-lm': join(MODEL_DIRECTORY, 'en-us.lm.bin'),
    '-dict': join(MODEL_DIRECTORY, 'cmudict-en-us.dict'),
    '-adcin': 'yes',
    '-adchdr': '44',
    '-cepdir': '.',
    '-cepext': '.wav',
    '-ctl': 'inputs.txt',
    '-ctm': 'words.ctm',
    // Removing silence would shift the word times.
    '-remove_silence': 'no',
    // Digital silence distorts the features unless noise is added.
    '-dither': 'yes',
    '-seed': '1',
    '-logfn': 'log.txt',
};

export function isPocketSphinxInstalled(): boolean {
    return existsSync(MODEL_DIRECTORY) && spawnSync(PROGRAM_NAME).error === undefined;
}

/** Parses CTM lines. Drops fillers such as <sil> and [NOISE], and pronunciation suffixes such as (2). */
function parseCtmWords(ctmText: string): RecognizedWord[] {
    return ctmText
        .split('\n')
        .filter(line => line.trim() !== '')
        .map(line => {
            const [, , startSeconds, durationSeconds, token] = line.trim().split(/\s+/);
            const startMs = Math.round(Number(startSeconds) * 1000);
            return { text: token.replace(/\(\d+\)$/, ''), startMs, endMs: startMs + Math.round(Number(durationSeconds) * 1000) };
        })
        .filter(word => !/^[<[+]/.test(word.text));
}

/** Real recognition of US English by CMU PocketSphinx, which is far less accurate than a phone. Ignores hints. */
export class PocketSphinxRecognizer extends FakeSystemRecognizer {
    constructor(private readonly files: NodeFileStorage) {
        super();
    }

    protected async recognizeWords({ wavPath, signal }: RecognitionRequest): Promise<RecognizedWord[]> {
        const wavBytes = await this.files.readBytes(wavPath, 0, Infinity);
        const workingDirectory = await mkdtemp(join(tmpdir(), 'keepsaid-pocketsphinx-'));
        try {
            await writeFile(join(workingDirectory, 'window.wav'), wavBytes);
            await writeFile(join(workingDirectory, PROGRAM_OPTIONS['-ctl']), 'window\n');
            await promisify(execFile)(PROGRAM_NAME, Object.entries(PROGRAM_OPTIONS).flat(), { cwd: workingDirectory, signal });
            return parseCtmWords(await readFile(join(workingDirectory, PROGRAM_OPTIONS['-ctm']), 'utf8'));
        } finally {
            await rm(workingDirectory, { recursive: true, force: true });
        }
    }
}
