import type { FileStorage } from '~/platform/file-storage';
import { concatBytes } from '~/utils/bytes';
import { readAdtsFrames, type AdtsSource } from './adts-parser';
import { createM4aHeader, FrameTable } from './m4a-header';

const HEADER_WRITE_BYTE_COUNT = 512 * 1024;

async function scanSources(files: FileStorage, sources: AdtsSource[]): Promise<{ audioConfig: number; table: FrameTable }> {
    const audioConfigs = new Set<number>();
    const table = new FrameTable();
    for (const source of sources) {
        await readAdtsFrames(files, source, frames => {
            for (const frame of frames) audioConfigs.add(frame.audioConfig);
            table.addFrames(frames.map(frame => frame.payload.length));
        });
    }
    if (audioConfigs.size !== 1) throw new Error(`Expected ADTS frames of 1 audio format, found ${audioConfigs.size} formats`);
    const [audioConfig] = audioConfigs;
    return { audioConfig, table };
}

/** The header of a 10-hour file has 6 MiB. */
async function writeHeader(files: FileStorage, header: Uint8Array, outputPath: string): Promise<void> {
    await files.writeFile(outputPath, header.subarray(0, HEADER_WRITE_BYTE_COUNT));
    for (let offset = HEADER_WRITE_BYTE_COUNT; offset < header.length; offset += HEADER_WRITE_BYTE_COUNT) {
        // A write can be synchronous, and a read always yields to the event loop.
        await files.readBytes(outputPath, 0, 1);
        await files.appendFile(outputPath, header.subarray(offset, offset + HEADER_WRITE_BYTE_COUNT));
    }
}

/** Copies the AAC frames of sources into an m4a file without re-encoding. Reads them twice, because the header lists every frame's size. */
export async function remuxToM4a(files: FileStorage, sources: AdtsSource[], outputPath: string): Promise<void> {
    const { audioConfig, table } = await scanSources(files, sources);
    const header = createM4aHeader(audioConfig, table);
    await writeHeader(files, header, outputPath);
    for (const source of sources) {
        await readAdtsFrames(files, source, frames => files.appendFile(outputPath, concatBytes(frames.map(frame => frame.payload))));
    }

    // The caller may delete the sources next, so a short write must not pass as a success.
    const expectedBytes = header.length + table.payloadByteCount;
    const sizeBytes = (await files.getFileInfo(outputPath))?.sizeBytes;
    if (sizeBytes !== expectedBytes) throw new Error(`Output sizeBytes ${sizeBytes} does not match expectedBytes ${expectedBytes}`);
}
