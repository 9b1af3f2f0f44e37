import type { FileStorage } from '~/platform/file-storage';
import type { PartContainer, PartInfo } from '~/platform/part-container';
import { getAacDurationMs } from './adts-header';
import { getAdtsSource, readAdtsFrames } from './adts-parser';
import { AdtsRangeExtractor } from './adts-range-extractor';
import { remuxToM4a } from './adts-remuxer';

async function inspectPart(files: FileStorage, partPath: string): Promise<PartInfo | null> {
    let audioConfig: number | undefined;
    let frameCount = 0;
    await readAdtsFrames(files, await getAdtsSource(files, partPath), frames => {
        audioConfig ??= frames[0]?.audioConfig;
        frameCount += frames.length;
    });
    return audioConfig === undefined ? null : { durationMs: getAacDurationMs(audioConfig, frameCount), formatKey: `aac-${audioConfig}` };
}

/** Parts are ADTS, which is readable after a crash. They are merged into m4a, because Android cannot seek in ADTS. */
export function createAdtsContainer(files: FileStorage): PartContainer {
    return {
        mergedExtension: 'm4a',
        inspectPart: partPath => inspectPart(files, partPath),
        async mergeParts(partPaths, outputPath) {
            const sources = await Promise.all(partPaths.map(partPath => getAdtsSource(files, partPath)));
            await remuxToM4a(files, sources, outputPath);
        },
        createRangeExtractor: () => new AdtsRangeExtractor(files),
    };
}
