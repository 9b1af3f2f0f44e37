import type { FileInfo, FileStorage } from '~/platform/file-storage';
import {
    CENTRAL_HEADER,
    END_RECORD,
    EXTRA_FIELD_HEADER,
    MAX_UINT16,
    MAX_UINT32,
    ZIP64_END_LOCATOR,
    ZIP64_END_RECORD,
    ZIP64_EXTRA_ID,
    ZIP64_VALUE,
    ZipFormatError,
} from './zip-records';

/** The central directory is read into memory. This holds 200,000 entries with the longest file names. */
const MAX_DIRECTORY_BYTES = 64_000_000;
const MAX_TAIL_BYTES = ZIP64_END_LOCATOR.byteCount + END_RECORD.byteCount + MAX_UINT16;
const ENCRYPTED_FLAG = 0x1;
/** In their order within a ZIP64 extra field, which has only those that overflow. */
const ZIP64_FIELDS = ['sizeBytes', 'compressedBytes', 'headerOffset'] as const;

export interface ZipEntry {
    /** Untrusted: never use it as a path. */
    name: string;
    isEncrypted: boolean;
    method: number;
    crc32: number;
    compressedBytes: number;
    sizeBytes: number;
    headerOffset: number;
}

export type ZipSource = Pick<FileInfo, 'path' | 'sizeBytes'> & { files: Pick<FileStorage, 'readBytes'> };

/** A part of the archive that must fit in memory exceeds its limit. */
export class ZipLimitError extends Error {
    override readonly name = 'ZipLimitError';
}

export async function readRange({ files, path, sizeBytes }: ZipSource, offset: number, byteCount: number): Promise<Uint8Array> {
    if (offset + byteCount > sizeBytes) throw new ZipFormatError(`Range end ${offset + byteCount} exceeds sizeBytes ${sizeBytes}`);
    return files.readBytes(path, offset, byteCount);
}

async function locateDirectory(source: ZipSource): Promise<{ directoryOffset: number; directoryBytes: number }> {
    const tailByteCount = Math.min(source.sizeBytes, MAX_TAIL_BYTES);
    const tail = await readRange(source, source.sizeBytes - tailByteCount, tailByteCount);
    let endOffset = tail.length - END_RECORD.byteCount;
    while (endOffset > 0 && !END_RECORD.matchesAt(tail, endOffset)) endOffset--;

    const locatorOffset = endOffset - ZIP64_END_LOCATOR.byteCount;
    if (!ZIP64_END_LOCATOR.matchesAt(tail, locatorOffset)) return END_RECORD.decodeFields(tail, endOffset);
    const { recordOffset } = ZIP64_END_LOCATOR.decodeFields(tail, locatorOffset);
    return ZIP64_END_RECORD.decodeFields(await readRange(source, recordOffset, ZIP64_END_RECORD.byteCount));
}

function findZip64Data(extraFields: Uint8Array): Uint8Array {
    for (let offset = 0; ;) {
        const { id, dataBytes } = EXTRA_FIELD_HEADER.decodeFields(extraFields, offset);
        offset += EXTRA_FIELD_HEADER.byteCount;
        if (id === ZIP64_EXTRA_ID) return extraFields.subarray(offset, offset + dataBytes);
        offset += dataBytes;
    }
}

function parseEntry(directory: Uint8Array, offset: number): { entry: ZipEntry; nextOffset: number } {
    const { nameBytes, extraBytes, commentBytes, flags, method, crc32, compressedBytes, sizeBytes, headerOffset } =
        CENTRAL_HEADER.decodeFields(directory, offset);
    const nameOffset = offset + CENTRAL_HEADER.byteCount;
    const extraOffset = nameOffset + nameBytes;
    const name = new TextDecoder().decode(directory.subarray(nameOffset, extraOffset));
    const entry = { name, isEncrypted: (flags & ENCRYPTED_FLAG) !== 0, method, crc32, compressedBytes, sizeBytes, headerOffset };

    const overflowedFields = ZIP64_FIELDS.filter(field => entry[field] === MAX_UINT32);
    for (const [index, field] of overflowedFields.entries()) {
        const zip64Data = findZip64Data(directory.subarray(extraOffset, extraOffset + extraBytes));
        entry[field] = ZIP64_VALUE.decodeFields(zip64Data, index * ZIP64_VALUE.byteCount).value;
    }
    return { entry, nextOffset: extraOffset + extraBytes + commentBytes };
}

/** Rejects with ZipFormatError or ZipLimitError. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
    const { directoryOffset, directoryBytes } = await locateDirectory(source);
    if (directoryBytes > MAX_DIRECTORY_BYTES) throw new ZipLimitError(`directoryBytes ${directoryBytes} exceeds ${MAX_DIRECTORY_BYTES}`);
    const directory = await readRange(source, directoryOffset, directoryBytes);
    const entries: ZipEntry[] = [];
    for (let offset = 0; offset < directory.length;) {
        const { entry, nextOffset } = parseEntry(directory, offset);
        entries.push(entry);
        offset = nextOffset;
    }
    return entries;
}
