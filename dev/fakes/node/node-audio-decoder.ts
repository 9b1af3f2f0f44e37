import { decoder as createAacDecoder } from '@audio/decode-aac';
import { Buffer } from 'node:buffer';
import { parseAdtsHeader } from '~/audio/adts-header';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { AudioDecodeError, type AudioDecoder, type DecodeRequest } from '~/platform/audio-decoder';
import type { FileStorage } from '~/platform/file-storage';
import { decodeWav, type PcmAudio } from '../pcm-audio';
import { deliverBlocks, requireAudioFile } from './decoded-blocks';
import { MonoResampler } from './mono-resampler';

const AAC_CHUNK_BYTES = 32 * 1024;

function detectCodec(bytes: Uint8Array): 'pcm' | 'aac' {
    const signature = Buffer.from(bytes.subarray(0, 8)).toString('latin1');
    if (signature.startsWith('RIFF')) return 'pcm';
    if (parseAdtsHeader(bytes, 0) || signature.endsWith('ftyp')) return 'aac';
    throw new AudioDecodeError('unsupported-format', 'The file is not WAV, ADTS or MP4');
}

async function* decodeAac(bytes: Uint8Array): AsyncGenerator<PcmAudio> {
    const aacDecoder = await createAacDecoder();
    let hasAudio = false;
    try {
        for (let offset = 0; offset < bytes.length; offset += AAC_CHUNK_BYTES) {
            const audio = aacDecoder.decode(bytes.subarray(offset, offset + AAC_CHUNK_BYTES));
            if (audio.channelData.length === 0) continue;
            hasAudio = true;
            yield audio;
        }
    } finally {
        aacDecoder.free();
    }
    if (!hasAudio) throw new Error('The file has no decodable AAC frame');
}

/** Yields the content of an audio file as consecutive chunks of 16 kHz mono samples. */
export async function* decodeAudioBytes(bytes: Uint8Array): AsyncGenerator<Float32Array> {
    const codec = detectCodec(bytes);
    const resampler = new MonoResampler();
    try {
        for await (const audio of codec === 'pcm' ? [decodeWav(bytes)] : decodeAac(bytes)) yield resampler.resampleChunk(audio);
    } catch (error) {
        throw new AudioDecodeError('decode-failed', String(error));
    }
}

/** Decodes 16-bit WAV, and AAC in ADTS or MP4, without a system package. Each call decodes from the start of the file. */
export class NodeAudioDecoder implements AudioDecoder {
    constructor(private readonly files: FileStorage) {}

    /** Measures the duration by decoding, so the result is never null. */
    async readDurationMs(path: string): Promise<number | null> {
        let sampleCount = 0;
        for await (const samples of decodeAudioBytes(await this.readFile(path))) sampleCount += samples.length;
        return Math.round(sampleCount / SAMPLES_PER_MS);
    }

    async decodeFile(request: DecodeRequest): Promise<void> {
        await deliverBlocks(decodeAudioBytes(await this.readFile(request.path)), 0, request);
    }

    private async readFile(path: string): Promise<Uint8Array> {
        const { sizeBytes } = await requireAudioFile(this.files, path);
        return this.files.readBytes(path, 0, sizeBytes);
    }
}
