import { WaveFile } from 'wavefile';

export interface PcmAudio {
    sampleRate: number;
    channelData: Float32Array[];
}

/** Throws unless bytes is a 16-bit PCM WAV file. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
    const wav = new WaveFile(bytes);
    if (wav.bitDepth !== '16') throw new Error(`WAV bitDepth ${wav.bitDepth} does not equal 16`);
    const { sampleRate, numChannels: channelCount } = wav.fmt as { sampleRate: number; numChannels: number };
    const { samples: sampleBytes } = wav.data as { samples: Uint8Array };
    const view = new DataView(sampleBytes.buffer, sampleBytes.byteOffset, sampleBytes.byteLength);
    const channelData = Array.from({ length: channelCount }, (_, channelIndex) => {
        const samples = new Float32Array(Math.floor(sampleBytes.length / (2 * channelCount)));
        for (let index = 0; index < samples.length; index++) {
            samples[index] = view.getInt16(2 * (index * channelCount + channelIndex), true) / 0x8000;
        }
        return samples;
    });
    return { sampleRate, channelData };
}
