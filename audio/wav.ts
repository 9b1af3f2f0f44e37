import { strToU8 } from 'fflate';
import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';

export const WAV_HEADER_BYTES = 44;

const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

/** Returns the header of a 16 kHz mono 16-bit WAV file. */
export function createWavHeader(sampleCount: number): Uint8Array {
    const header = new Uint8Array(WAV_HEADER_BYTES);
    const view = new DataView(header.buffer);
    const dataBytes = sampleCount * BYTES_PER_SAMPLE;
    header.set(strToU8('RIFF', true), 0);
    view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
    header.set(strToU8('WAVEfmt ', true), 8);
    view.setUint32(16, FORMAT_CHUNK_BYTES, true);
    view.setUint16(20, PCM_FORMAT_TAG, true);
    view.setUint16(22, CHANNEL_COUNT, true);
    view.setUint32(24, DECODED_SAMPLE_RATE, true);
    view.setUint32(28, DECODED_SAMPLE_RATE * BYTES_PER_SAMPLE, true);
    view.setUint16(32, BYTES_PER_SAMPLE, true);
    view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
    header.set(strToU8('data', true), 36);
    view.setUint32(40, dataBytes, true);
    return header;
}

/** Encodes 16 kHz mono samples as a 16-bit WAV file. Samples are multiplied by gain, then clipped to [-1, 1]. */
export function encodeWav(samples: Float32Array, gain = 1): Uint8Array {
    const sampleCount = samples.length;
    const bytes = new Uint8Array(WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
    bytes.set(createWavHeader(sampleCount));
    // Every supported processor is little-endian, as WAV is.
    const pcmSamples = new Int16Array(bytes.buffer, WAV_HEADER_BYTES);
    const scale = gain * MAX_SAMPLE_VALUE;
    // Hermes interprets this loop, so it reads only local variables and calls no function.
    const maxValue = MAX_SAMPLE_VALUE;
    const minValue = -MAX_SAMPLE_VALUE;
    for (let index = 0; index < sampleCount; index++) {
        let value = samples[index] * scale;
        if (value > maxValue) value = maxValue;
        else if (value < minValue) value = minValue;
        pcmSamples[index] = value;
    }
    return bytes;
}
