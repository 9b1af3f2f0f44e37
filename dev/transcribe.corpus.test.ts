import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeWav } from '~/audio/wav';
import { getCorpusPath } from './corpus/speech-corpus';
import { readSampleLine } from './testing/synthetic-audio';
import { createTemporaryDirectory } from './testing/test-cleanup';

function runCommand(commandArguments, environment = {}) {
    const nodeArguments = ['--import', 'tsx', join(__dirname, 'transcribe.ts'), ...commandArguments];
    return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8', env: { ...process.env, ...environment } });
}

async function transcribeSampleLine(...options) {
    const callerDirectory = createTemporaryDirectory();
    writeFileSync(join(callerDirectory, 'First line.wav'), encodeWav(await readSampleLine(0)));
    return runCommand(['First line.wav', ...options], { INIT_CWD: callerDirectory });
}

test('prints the shared text of a file in the directory of the caller', async () => {
    expect(await transcribeSampleLine()).toMatchObject({
        status: 0,
        stdout: expect.stringMatching(/^First line\n\[00:00\] Speaker 1: \w.+\n$/),
    });
});

test('prints the recording and its segments with --json', async () => {
    expect(JSON.parse((await transcribeSampleLine('--json')).stdout)).toEqual({
        recording: expect.objectContaining({ title: 'First line', source: 'imported', transcriptState: 'done' }),
        segments: [expect.objectContaining({ index: 0, speaker: null, text: expect.stringMatching(/\w/), edited: false })],
    });
});

test('prints the message for a rejected file and exits with 1', () => {
    expect(runCommand([getCorpusPath('formats', 'mp4-no-audio.mp4')])).toMatchObject({
        status: 1,
        stderr: 'mp4-no-audio.mp4: This file has no audio.\n',
    });
});

test('names a missing program', () => {
    expect(runCommand([__filename], { PATH: createTemporaryDirectory() }).stderr).toMatch(/^ffmpeg is not installed/);
});
