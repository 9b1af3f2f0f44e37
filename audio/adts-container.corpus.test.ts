import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getCorpusPath } from '~/dev/corpus/speech-corpus';
import { createId3Tag } from '~/dev/testing/adts-fixtures';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { concatBytes } from '~/utils/bytes';

const SPEECH_PATH = getCorpusPath('conversations', 'pyannote-sample.flac');
const ADTS_SAMPLE_PATH = getCorpusPath('formats', 'aac-adts.aac');

function runFfmpeg(commandArguments: string[], input?: Uint8Array) {
    const { stdout, stderr, error } = spawnSync('ffmpeg', ['-v', 'error', ...commandArguments, '-'], { input, maxBuffer: 2 ** 28 });
    if (error || stderr.length > 0) throw error ?? new Error(`ffmpeg failed: ${stderr}`);
    return stdout;
}

/** Noise substitution is off, because its samples depend on the frame at which decoding starts. */
function encodePart(startSeconds: number, sampleRate = 44_100, channelCount = 1) {
    const formatArguments = ['-ar', `${sampleRate}`, '-ac', `${channelCount}`, '-b:a', '48k', '-aac_pns', '0', '-f', 'adts'];
    return runFfmpeg(['-ss', `${startSeconds}`, '-t', '4', '-i', SPEECH_PATH, ...formatArguments]);
}

function decodeAdts(parts: Uint8Array[]) {
    return runFfmpeg(['-f', 'aac', '-i', '-', '-f', 's16le'], concatBytes(parts));
}

function describeSamples(samples: Uint8Array) {
    return { byteCount: samples.length, sha256: createHash('sha256').update(samples).digest('hex') };
}

async function writeParts(parts: Uint8Array[]) {
    const { files, partContainer } = createTestPlatform();
    const partPaths = parts.map((_, index) => `part-${index}.aac`);
    for (const [index, part] of parts.entries()) await files.writeFile(partPaths[index], part);
    return { partContainer, partPaths, decodeFile: (path: string) => runFfmpeg(['-i', files.getAbsolutePath(path), '-f', 's16le']) };
}

async function mergeAndDecode(parts: Uint8Array[]) {
    const { partContainer, partPaths, decodeFile } = await writeParts(parts);
    await partContainer.mergeParts(partPaths, 'merged.m4a');
    return describeSamples(decodeFile('merged.m4a'));
}

test.each([
    [44_100, 1],
    [16_000, 1],
    [48_000, 2],
    [96_000, 1],
])('a merged file at %d Hz with %d channels decodes to the samples of its parts', async (sampleRate, channelCount) => {
    const parts = [7, 11, 15].map(startSeconds => encodePart(startSeconds, sampleRate, channelCount));

    expect(await mergeAndDecode(parts)).toEqual(describeSamples(decodeAdts(parts)));
});

test('a truncated frame at the end of a part does not change the samples', async () => {
    const [firstPart, secondPart] = [encodePart(7), encodePart(11)];
    const truncatedPart = concatBytes([firstPart, secondPart.subarray(0, 20)]);

    expect(await mergeAndDecode([truncatedPart, secondPart])).toEqual(describeSamples(decodeAdts([firstPart, secondPart])));
});

test('a third-party file behind an ID3 tag decodes to its own samples', async () => {
    const sample = readFileSync(ADTS_SAMPLE_PATH);

    expect(await mergeAndDecode([concatBytes([createId3Tag(new Uint8Array(100)), sample])])).toEqual(describeSamples(decodeAdts([sample])));
});

test('an extracted range decodes, after its overlap frame, to the same samples as the whole capture', async () => {
    const parts = [encodePart(7), encodePart(11)];
    const { partContainer, partPaths, decodeFile } = await writeParts(parts);
    const overlapByteCount = 1024 * 2;

    const range = await partContainer.createRangeExtractor().extractRange(partPaths, { startMs: 3000, endMs: 6000 }, 'live.m4a');

    const [startOffset, endOffset] = [range!.startMs, range!.endMs].map(timeMs => Math.round(timeMs * 44.1) * 2);
    const expectedSamples = decodeAdts(parts).subarray(startOffset + overlapByteCount, endOffset);
    expect(describeSamples(decodeFile('live.m4a').subarray(overlapByteCount))).toEqual(describeSamples(expectedSamples));
});
