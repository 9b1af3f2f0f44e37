import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';
import type { PcmAudio } from '../pcm-audio';

function mixChannels(channelData: Float32Array[]): Float32Array {
    if (channelData.length === 1) return channelData[0];
    return channelData[0].map((_, index) => channelData.reduce((sum, channel) => sum + channel[index], 0) / channelData.length);
}

/** Converts consecutive chunks to 16 kHz mono by linear interpolation. Like Android's decoder, it has no low-pass filter. */
export class MonoResampler {
    /** Position of the next output sample in the next chunk. Position -1 is previousSample. */
    private position = 0;
    private previousSample = 0;

    resampleChunk({ channelData, sampleRate }: PcmAudio): Float32Array {
        const input = mixChannels(channelData);
        if (sampleRate === DECODED_SAMPLE_RATE || input.length === 0) return input;
        const step = sampleRate / DECODED_SAMPLE_RATE;
        const { floor } = Math;
        const output = new Float32Array(Math.ceil((input.length - 1 - this.position) / step));
        for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
            const position = this.position + outputIndex * step;
            const index = floor(position);
            const sample = index < 0 ? this.previousSample : input[index];
            output[outputIndex] = sample + ((input[index + 1] ?? sample) - sample) * (position - index);
        }
        this.position += output.length * step - input.length;
        this.previousSample = input[input.length - 1];
        return output;
    }
}
