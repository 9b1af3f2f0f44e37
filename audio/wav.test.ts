import { decodeWav } from '~/dev/fakes/pcm-audio';
import { createWavHeader, encodeWav, WAV_HEADER_BYTES } from './wav';

const readPcm = bytes => [...new Int16Array(bytes.buffer, WAV_HEADER_BYTES)];

test('writes the canonical header for 16 kHz mono 16-bit PCM', () => {
    expect(Buffer.from(createWavHeader(2)).toString('hex')).toBe(
        '52494646' +
            '28000000' +
            '57415645' +
            '666d7420' +
            '10000000' +
            '01000100' +
            '803e0000' +
            '007d0000' +
            '02001000' +
            '6461746104000000',
    );
});

test('encodes samples that a WAV decoder reads back', () => {
    const { channelData } = decodeWav(encodeWav(Float32Array.of(0, 0.25, -0.5)));
    expect([...channelData[0]]).toEqual([0, expect.closeTo(0.25, 3), expect.closeTo(-0.5, 3)]);
});

test('clips samples that exceed full scale after the gain', () => {
    expect(readPcm(encodeWav(Float32Array.of(0.125, 0.5, -0.5), 4))).toEqual([16_383, 32_767, -32_767]);
});
