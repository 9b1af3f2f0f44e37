import { isEqual } from 'es-toolkit';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { createWavHeader, WAV_HEADER_BYTES } from '~/audio/wav';
import { AudioDecodeError, DECODED_SAMPLE_RATE, type AudioDecoder, type DecodeRequest } from '~/platform/audio-decoder';
import type { FileInfo, FileStorage } from '~/platform/file-storage';
import { fetchStoredFile } from './remote-storage';

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

interface SampleReader {
    sampleCount: number;
    readSamples(startIndex: number, endIndex: number): Promise<Float32Array>;
}

/** Decodes a complete file of any format that the browser supports to 16 kHz mono. */
export async function decodeAudioBytes(bytes: Uint8Array<ArrayBuffer>): Promise<Float32Array> {
    const buffer = await new OfflineAudioContext(1, 1, DECODED_SAMPLE_RATE).decodeAudioData(bytes.buffer).catch((error: Error) => {
        throw new AudioDecodeError('unsupported-format', error.message);
    });
    const monoContext = new OfflineAudioContext(1, buffer.length, DECODED_SAMPLE_RATE);
    const source = new AudioBufferSourceNode(monoContext, { buffer });
    source.connect(monoContext.destination);
    source.start();
    return (await monoContext.startRendering()).getChannelData(0);
}

/** Resolves to null unless the file is a 16 kHz mono 16-bit WAV file, the format of the preview's recordings. */
async function openWavReader(files: FileStorage, { path, sizeBytes }: FileInfo): Promise<SampleReader | null> {
    const sampleCount = Math.floor((sizeBytes - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE);
    if (!isEqual(await files.readBytes(path, 0, WAV_HEADER_BYTES), createWavHeader(sampleCount))) return null;
    return {
        sampleCount,
        async readSamples(startIndex, endIndex) {
            const offset = WAV_HEADER_BYTES + startIndex * BYTES_PER_SAMPLE;
            const bytes = await files.readBytes(path, offset, (endIndex - startIndex) * BYTES_PER_SAMPLE);
            return new Float32Array(new Int16Array(bytes.slice().buffer)).map(sample => sample / 0x8000);
        },
    };
}

async function openMemoryReader(path: string): Promise<SampleReader> {
    const samples = await decodeAudioBytes(await fetchStoredFile(path));
    return { sampleCount: samples.length, readSamples: async (startIndex, endIndex) => samples.slice(startIndex, endIndex) };
}

/** Reads the preview's own recordings block by block. Web Audio decodes any other file as a whole, and the latest one stays in memory. */
export class BrowserAudioDecoder implements AudioDecoder {
    private latestFile: { fileInfo: FileInfo; reader: SampleReader } | null = null;

    constructor(private readonly files: FileStorage) {}

    async readDurationMs(path: string): Promise<number> {
        const { sampleCount } = await this.openReader(path);
        return Math.round(sampleCount / SAMPLES_PER_MS);
    }

    async decodeFile(request: DecodeRequest): Promise<void> {
        const { path, startMs, endMs = Infinity, signal } = request;
        const reader = await this.openReader(path);
        const endIndex = Math.min(reader.sampleCount, Math.round(endMs * SAMPLES_PER_MS));
        for (let index = Math.round(startMs * SAMPLES_PER_MS); index < endIndex; index += DECODED_SAMPLE_RATE) {
            const samples = await reader.readSamples(index, Math.min(index + DECODED_SAMPLE_RATE, endIndex));
            if (signal?.aborted) return;
            await request.onBlock(samples);
        }
    }

    private async openReader(path: string): Promise<SampleReader> {
        const fileInfo = await this.files.getFileInfo(path);
        if (!fileInfo) throw new AudioDecodeError('file-missing', `No file exists at path ${path}`);
        if (this.latestFile && isEqual(this.latestFile.fileInfo, fileInfo)) return this.latestFile.reader;
        const reader = (await openWavReader(this.files, fileInfo)) ?? (await openMemoryReader(path));
        this.latestFile = { fileInfo, reader };
        return reader;
    }
}
