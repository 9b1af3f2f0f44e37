import { createWavHeader } from '~/audio/wav';
import { concatBytes } from '~/utils/bytes';
import { createTestPlatform } from '../testing/create-test-platform';
import { createWavPartContainer } from './wav-part-container';

const PART_PATHS = ['first.wav', 'second.wav'];

/** Each part has 2 ms of audio, and the first ends in an incomplete sample. */
async function createParts() {
    const { files } = createTestPlatform();
    await files.writeFile(PART_PATHS[0], concatBytes([createWavHeader(0), new Uint8Array(65).fill(1)]));
    await files.writeFile(PART_PATHS[1], concatBytes([createWavHeader(0), new Uint8Array(64).fill(2)]));
    return { files, container: createWavPartContainer(files) };
}

function createExpectedFile(bytesPerPart: number) {
    return concatBytes([createWavHeader(bytesPerPart), new Uint8Array(bytesPerPart).fill(1), new Uint8Array(bytesPerPart).fill(2)]);
}

test('merges the complete samples under a header with the correct size', async () => {
    const { files, container } = await createParts();

    await container.mergeParts(PART_PATHS, 'merged.wav');

    expect(await files.readBytes('merged.wav', 0, 1000)).toEqual(createExpectedFile(64));
});

test('extracts a range across a part boundary', async () => {
    const { files, container } = await createParts();

    await container.createRangeExtractor().extractRange(PART_PATHS, { startMs: 1, endMs: 3 }, 'live.wav');

    expect(await files.readBytes('live.wav', 0, 1000)).toEqual(createExpectedFile(32));
});
