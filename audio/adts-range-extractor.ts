import { clamp, sumBy, takeWhile } from 'es-toolkit';
import type { FileStorage } from '~/platform/file-storage';
import type { AudioRange, RangeExtractor } from '~/platform/part-container';
import { getAacDurationMs, getSampleRate, SAMPLES_PER_AAC_FRAME } from './adts-header';
import { getAdtsSource, readAdtsFrames, type AdtsSource } from './adts-parser';
import { remuxToM4a } from './adts-remuxer';

/** An AAC frame decodes correctly only after the frame before it. */
const OVERLAP_FRAME_COUNT = 1;

interface PartIndex {
    path: string;
    audioConfig: number;
    /** Frame n lies between frameBoundaries[n] and frameBoundaries[n + 1]. */
    frameBoundaries: number[];
    /** True once the part was indexed after it had stopped growing. */
    isComplete: boolean;
}

function countFrames(part: PartIndex): number {
    return part.frameBoundaries.length - 1;
}

/** Rounds to a whole sample first, so that the endMs of one range maps exactly to the first frame of the next. */
function getFramePosition(audioConfig: number, timeMs: number): number {
    return Math.round((timeMs * getSampleRate(audioConfig)) / 1000) / SAMPLES_PER_AAC_FRAME;
}

function findSources(parts: PartIndex[], startFrame: number, endFrame: number): AdtsSource[] {
    const sources: AdtsSource[] = [];
    let partStartFrame = 0;
    for (const part of parts) {
        const startOffset = part.frameBoundaries[clamp(startFrame - partStartFrame, 0, countFrames(part))];
        const endOffset = part.frameBoundaries[clamp(endFrame - partStartFrame, 0, countFrames(part))];
        if (startOffset < endOffset) sources.push({ path: part.path, startOffset, endOffset });
        partStartFrame += countFrames(part);
    }
    return sources;
}

/** Indexes each byte of a part once, so the cost of a range is independent of its position. */
export class AdtsRangeExtractor implements RangeExtractor {
    private readonly indexesByPath = new Map<string, PartIndex>();

    constructor(private readonly files: FileStorage) {}

    async extractRange(partPaths: string[], range: AudioRange, outputPath: string): Promise<AudioRange | null> {
        const parts = await this.indexMergeableParts(partPaths);
        if (parts.length === 0) return null;
        const { audioConfig } = parts[0];

        const firstNewFrame = Math.floor(getFramePosition(audioConfig, range.startMs));
        const endFrame = Math.min(Math.ceil(getFramePosition(audioConfig, range.endMs)), sumBy(parts, countFrames));
        if (firstNewFrame >= endFrame) return null;

        const startFrame = Math.max(0, firstNewFrame - OVERLAP_FRAME_COUNT);
        await remuxToM4a(this.files, findSources(parts, startFrame, endFrame), outputPath);
        return { startMs: getAacDurationMs(audioConfig, startFrame), endMs: getAacDurationMs(audioConfig, endFrame) };
    }

    private async indexMergeableParts(partPaths: string[]): Promise<PartIndex[]> {
        const parts: PartIndex[] = [];
        for (const path of partPaths) {
            const part = this.indexesByPath.get(path) ?? { path, audioConfig: 0, frameBoundaries: [0], isComplete: false };
            this.indexesByPath.set(path, part);
            if (!part.isComplete) await this.indexNewFrames(part);
            part.isComplete = path !== partPaths.at(-1);
            if (countFrames(part) > 0) parts.push(part);
        }
        return takeWhile(parts, part => part.audioConfig === parts[0].audioConfig);
    }

    private async indexNewFrames(part: PartIndex): Promise<void> {
        const source = await getAdtsSource(this.files, part.path, part.frameBoundaries.at(-1));
        await readAdtsFrames(this.files, source, frames => {
            for (const frame of frames) {
                part.audioConfig = frame.audioConfig;
                part.frameBoundaries.push(frame.endOffset);
            }
        });
    }
}
