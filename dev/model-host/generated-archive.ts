import { sumBy } from 'es-toolkit';
import { Zip, ZipPassThrough } from 'fflate';
import { createHash } from 'node:crypto';
import type { CatalogModel } from '~/platform/model-runtime';

/** Odd, so that a range written at a wrong offset changes the checksum. */
const FILLER_DIGEST_BYTES = 32_749;
/** Fixed, so that a partial download stays valid after the host restarts. */
const MODIFICATION_TIME = '2026-01-01T00:00:00';

export interface GeneratedArchive {
    /** Most chunks are views of one filler block, so an archive of any size needs little memory. */
    chunks: Uint8Array[];
    catalogFields: Pick<CatalogModel, 'sizeBytes' | 'weightBytes' | 'unusedBytes' | 'sha256'>;
}

function encodeZip(filePaths: string[], fileSizeBytes: number, filler: Uint8Array): Uint8Array[] {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });
    for (const filePath of filePaths) {
        const entry = new ZipPassThrough(filePath);
        entry.mtime = MODIFICATION_TIME;
        zip.add(entry);
        for (let remainingBytes = fileSizeBytes; remainingBytes > 0; remainingBytes -= filler.length) {
            entry.push(filler.subarray(0, remainingBytes), remainingBytes <= filler.length);
        }
    }
    zip.end();
    return chunks;
}

/** Generates an archive with the file names of model and filler content. It is a ZIP file, because Node has no bzip2 codec. */
export function generateArchive(model: CatalogModel, contentBytes: number): GeneratedArchive {
    const unusedFiles = model.unusedBytes > 0 ? ['unused-weights.onnx'] : [];
    const filePaths = [...model.requiredFiles, ...unusedFiles].map(fileName => `${model.rootDirectory}/${fileName}`);
    const fileSizeBytes = Math.ceil(contentBytes / filePaths.length);
    const filler = Buffer.from(createHash('shake256', { outputLength: FILLER_DIGEST_BYTES }).update(model.id).digest('hex'));
    const chunks = encodeZip(filePaths, fileSizeBytes, filler);
    return {
        chunks,
        catalogFields: {
            sizeBytes: sumBy(chunks, chunk => chunk.length),
            weightBytes: fileSizeBytes * model.requiredFiles.length,
            unusedBytes: fileSizeBytes * unusedFiles.length,
            sha256: chunks.reduce((hash, chunk) => hash.update(chunk), createHash('sha256')).digest('hex'),
        },
    };
}

/** Yields the bytes from startOffset up to, but excluding, endOffset. */
export function* readArchiveRange(archive: GeneratedArchive, startOffset: number, endOffset: number): Generator<Uint8Array> {
    let chunkOffset = 0;
    for (const chunk of archive.chunks) {
        if (chunkOffset >= endOffset) return;
        if (chunkOffset + chunk.length > startOffset) yield chunk.subarray(Math.max(0, startOffset - chunkOffset), endOffset - chunkOffset);
        chunkOffset += chunk.length;
    }
}
