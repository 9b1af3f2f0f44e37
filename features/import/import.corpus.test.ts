import { execFileSync } from 'node:child_process';
import { statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { getCorpusPath, readManifest } from '~/dev/corpus/speech-corpus';
import { waitForTranscript } from '~/dev/corpus/transcribe-samples';
import { describeExternalFile } from '~/dev/fakes/node/node-file-storage';
import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { getSampleFilePath } from '~/dev/samples/sample-files';
import { createTestApp } from '~/dev/testing/create-test-app';
import { decodeSamples } from '~/dev/testing/synthetic-audio';
import { createTemporaryDirectory } from '~/dev/testing/test-cleanup';
import { importFiles, listRejections, listStoredPaths } from '~/dev/testing/transfer-fixtures';

const MAX_DURATION_ERROR_MS = 150;

const supportedEntries = readManifest('formats').filter(entry => entry.hasAudio && !entry.file.startsWith('unsupported'));

let app;

beforeEach(async () => {
    app = await createTestApp({ decoderKind: 'ffmpeg' });
});

/** Returns the path of the sample conversation in another format. */
function convertSample(fileName, outputArguments = []) {
    const outputPath = join(createTemporaryDirectory(), fileName);
    execFileSync('ffmpeg', ['-v', 'error', '-i', getSampleFilePath(SAMPLE_CONVERSATION.fileName), ...outputArguments, outputPath]);
    return outputPath;
}

function truncateToHalf(path) {
    truncateSync(path, Math.floor(statSync(path).size / 2));
    return describeExternalFile(path);
}

test.each(supportedEntries)('imports $file with its duration, without using its name', async ({ file, durationMs }) => {
    const [recording] = await importFiles(app, { ...describeExternalFile(getCorpusPath('formats', file)), name: 'sample' });

    expect(listRejections(app)).toEqual([]);
    expect(Math.abs(recording.durationMs - durationMs)).toBeLessThanOrEqual(MAX_DURATION_ERROR_MS);
});

test.each([
    ['unsupported-midi.mid', 'unsupported'],
    ['unsupported-wma.wma', 'unsupported'],
    ['mp4-no-audio.mp4', 'no-audio'],
])('rejects %s as %s and leaves no file', async (name, cause) => {
    await importFiles(app, describeExternalFile(getCorpusPath('formats', name)));

    expect(listRejections(app)).toEqual([{ name, cause }]);
    expect(await listStoredPaths(app)).toEqual([]);
});

test.each([
    ['8 kHz mono', 'talk.wav', ['-ar', '8000']],
    ['22.05 kHz stereo', 'talk.mp3', ['-ar', '22050', '-ac', '2']],
    ['44.1 kHz with speech on the left channel', 'talk.flac', ['-af', 'pan=stereo|c0=c0']],
    ['48 kHz with speech on the right channel', 'talk.wav', ['-ar', '48000', '-af', 'pan=stereo|c1=c0']],
])('transcribes %s with the right text and times', async (_description, fileName, outputArguments) => {
    const [recording] = await importFiles(app, describeExternalFile(convertSample(fileName, outputArguments)));
    const segments = await waitForTranscript(app, recording.id);

    expect(Math.abs(recording.durationMs - SAMPLE_CONVERSATION.durationMs)).toBeLessThanOrEqual(MAX_DURATION_ERROR_MS);
    expect(segments.map(segment => segment.text)).toEqual(SAMPLE_CONVERSATION.lines.map(line => line.text));
    expect(Math.abs(segments.at(-1).startMs - SAMPLE_CONVERSATION.lines.at(-1).startMs)).toBeLessThan(500);
});

test('measures a variable-bitrate MP3 that has no duration header', async () => {
    const [recording] = await importFiles(app, describeExternalFile(convertSample('talk.mp3', ['-q:a', '2', '-write_xing', '0'])));

    expect(Math.abs(recording.durationMs - SAMPLE_CONVERSATION.durationMs)).toBeLessThanOrEqual(MAX_DURATION_ERROR_MS);
});

test.each([
    ['talk.wav', []],
    ['talk.mp3', []],
    ['talk.flac', []],
    ['talk.aac', ['-c', 'copy']],
    ['talk.m4a', ['-c', 'copy', '-movflags', 'faststart']],
])('imports the playable part of a truncated %s', async (fileName, outputArguments) => {
    const [recording] = await importFiles(app, truncateToHalf(convertSample(fileName, outputArguments)));
    const playableMs = (await decodeSamples(app.platform.decoder, recording.audioPath)).length / SAMPLES_PER_MS;

    expect(Math.abs(recording.durationMs - playableMs)).toBeLessThanOrEqual(MAX_DURATION_ERROR_MS);
});

test('rejects an m4a that is truncated before its sample table', async () => {
    await importFiles(app, truncateToHalf(convertSample('talk.m4a', ['-c', 'copy'])));

    expect(listRejections(app)).toEqual([{ name: 'talk.m4a', cause: 'undecodable' }]);
});
