import { clamp, sumBy } from 'es-toolkit';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { createWavHeader, WAV_HEADER_BYTES } from '~/audio/wav';
import type { FileStorage } from '~/platform/file-storage';
import type { PartContainer } from '~/platform/part-container';

const BYTES_PER_SAMPLE = 2;
const BLOCK_SAMPLE_COUNT = 256 * 1024;

interface WavPart {
    path: string;
    sampleCount: number;
}

interface SampleRange {
    startSample: number;
    endSample: number;
}

/** Counts samples from the file size, because the recorder never updates the sizes in the header. */
async function measurePart(files: FileStorage, path: string): Promise<WavPart> {
    const sizeBytes = (await files.getFileInfo(path))?.sizeBytes ?? 0;
    return { path, sampleCount: Math.max(0, Math.floor((sizeBytes - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE)) };
}

async function measureParts(files: FileStorage, partPaths: string[]): Promise<{ parts: WavPart[]; sampleCount: number }> {
    const parts = await Promise.all(partPaths.map(path => measurePart(files, path)));
    return { parts, sampleCount: sumBy(parts, part => part.sampleCount) };
}

async function writeWavFile(files: FileStorage, parts: WavPart[], range: SampleRange, outputPath: string): Promise<void> {
    await files.writeFile(outputPath, createWavHeader(range.endSample - range.startSample));
    let partStartSample = 0;
    for (const { path, sampleCount } of parts) {
        const endSample = clamp(range.endSample - partStartSample, 0, sampleCount);
        for (let sample = Math.max(0, range.startSample - partStartSample); sample < endSample; sample += BLOCK_SAMPLE_COUNT) {
            const byteCount = Math.min(BLOCK_SAMPLE_COUNT, endSample - sample) * BYTES_PER_SAMPLE;
            await files.appendFile(outputPath, await files.readBytes(path, WAV_HEADER_BYTES + sample * BYTES_PER_SAMPLE, byteCount));
        }
        partStartSample += sampleCount;
    }
}

/** The container of the browser's microphone, which appends 16 kHz mono 16-bit PCM to a WAV header. */
export function createWavPartContainer(files: FileStorage): PartContainer {
    return {
        mergedExtension: 'wav',
        async inspectPart(partPath) {
            const { sampleCount } = await measurePart(files, partPath);
            return sampleCount > 0 ? { durationMs: sampleCount / SAMPLES_PER_MS, formatKey: 'pcm' } : null;
        },
        async mergeParts(partPaths, outputPath) {
            const { parts, sampleCount } = await measureParts(files, partPaths);
            if (sampleCount === 0) throw new Error(`None of the ${partPaths.length} partPaths has a sample`);
            await writeWavFile(files, parts, { startSample: 0, endSample: sampleCount }, outputPath);
        },
        createRangeExtractor: () => ({
            async extractRange(partPaths, { startMs, endMs }, outputPath) {
                const { parts, sampleCount } = await measureParts(files, partPaths);
                const startSample = Math.floor(startMs * SAMPLES_PER_MS);
                const endSample = Math.min(Math.ceil(endMs * SAMPLES_PER_MS), sampleCount);
                if (startSample >= endSample) return null;
                await writeWavFile(files, parts, { startSample, endSample }, outputPath);
                return { startMs: startSample / SAMPLES_PER_MS, endMs: endSample / SAMPLES_PER_MS };
            },
        }),
    };
}
