import { chunk } from 'es-toolkit';
import type { FileInfo, FileStorage } from '~/platform/file-storage';
import { concatBytes } from '../bytes';
import { scaleProgress, type ReportProgress } from '../cancellable-task';
import { computeCrc32 } from './crc32';
import { readBlocks } from './read-blocks';
import {
    CENTRAL_HEADER,
    END_RECORD,
    EXTRA_FIELD_HEADER,
    LOCAL_HEADER,
    MAX_UINT16,
    MAX_UINT32,
    STORED_METHOD,
    ZIP64_END_LOCATOR,
    ZIP64_END_RECORD,
    ZIP64_EXTRA_ID,
    ZIP64_VALUE,
} from './zip-records';

/** The CRC-32 of one block occupies the JavaScript thread for about one frame on Hermes. */
const CRC_BLOCK_BYTE_COUNT = 256 * 1024;
const COPY_BLOCK_BYTE_COUNT = 1024 * 1024;
/** The share of a file's progress that its CRC-32 takes. */
const CRC_PROGRESS_FRACTION = 0.8;

const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** The size of the ZIP64 end record after its remainingBytes field. */
const ZIP64_END_REMAINING_BYTES = 44;
const UTF8_NAME_FLAG = 0x800;
/** Info-ZIP converts names from a DOS code page, despite UTF8_NAME_FLAG, unless the creator is Unix. */
const UNIX_FILE_FIELDS = { creatorVersion: ZIP64_VERSION, creatorSystem: 3, unixMode: 0o100644 };
const HEADERS_PER_WRITE = 1000;

export interface WrittenEntry {
    name: string;
    sizeBytes: number;
    crc32: number;
}

function toDosTimestamp(date: Date): { dosTime: number; dosDate: number } {
    return {
        dosTime: (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1),
        dosDate: (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate(),
    };
}

function encodeZip64Extra(headerOffset: number): Uint8Array {
    const header = EXTRA_FIELD_HEADER.encodeFields({ id: ZIP64_EXTRA_ID, dataBytes: ZIP64_VALUE.byteCount });
    return concatBytes([header, ZIP64_VALUE.encodeFields({ value: headerOffset })]);
}

function encodeEndRecords(entryCount: number, directoryOffset: number, directoryBytes: number): Uint8Array {
    const endRecord = END_RECORD.encodeFields({
        diskEntryCount: Math.min(entryCount, MAX_UINT16),
        entryCount: Math.min(entryCount, MAX_UINT16),
        directoryBytes,
        directoryOffset: Math.min(directoryOffset, MAX_UINT32),
    });
    if (entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32) return endRecord;

    const zip64Record = ZIP64_END_RECORD.encodeFields({
        remainingBytes: ZIP64_END_REMAINING_BYTES,
        creatorVersion: ZIP64_VERSION,
        requiredVersion: ZIP64_VERSION,
        diskEntryCount: entryCount,
        entryCount,
        directoryBytes,
        directoryOffset,
    });
    const locator = ZIP64_END_LOCATOR.encodeFields({ recordOffset: directoryOffset + directoryBytes, diskCount: 1 });
    return concatBytes([zip64Record, locator, endRecord]);
}

/** Appends uncompressed entries to a new ZIP file. It uses ZIP64 from 4 GiB or 65,535 entries. Calls must not overlap. */
export class ZipWriter {
    private readonly centralHeaders: Uint8Array[] = [];
    private offset = 0;

    constructor(
        private readonly files: Pick<FileStorage, 'appendFile' | 'readBytes'>,
        private readonly outputPath: string,
        private readonly modifiedAt: number,
    ) {}

    async addBytes(name: string, bytes: Uint8Array): Promise<WrittenEntry> {
        const entry = { name, sizeBytes: bytes.length, crc32: computeCrc32(bytes) };
        await this.startEntry(entry);
        await this.appendBytes(bytes);
        return entry;
    }

    /** Reads the file twice, because streaming extractors need the CRC-32 of an uncompressed entry before its data. */
    async addFile(
        name: string,
        { path, sizeBytes }: Pick<FileInfo, 'path' | 'sizeBytes'>,
        reportProgress: ReportProgress,
    ): Promise<WrittenEntry> {
        const entry = { name, sizeBytes, crc32: 0 };
        const range = { path, startOffset: 0, byteCount: sizeBytes };
        await readBlocks(
            this.files,
            { ...range, blockByteCount: CRC_BLOCK_BYTE_COUNT, reportProgress: scaleProgress(reportProgress, 0, CRC_PROGRESS_FRACTION) },
            block => void (entry.crc32 = computeCrc32(block, entry.crc32)),
        );
        await this.startEntry(entry);
        await readBlocks(
            this.files,
            { ...range, blockByteCount: COPY_BLOCK_BYTE_COUNT, reportProgress: scaleProgress(reportProgress, CRC_PROGRESS_FRACTION, 1) },
            block => this.appendBytes(block),
        );
        return entry;
    }

    async finishArchive(): Promise<void> {
        const directoryOffset = this.offset;
        for (const headers of chunk(this.centralHeaders, HEADERS_PER_WRITE)) await this.appendBytes(concatBytes(headers));
        await this.appendBytes(encodeEndRecords(this.centralHeaders.length, directoryOffset, this.offset - directoryOffset));
    }

    /** Writes the local header, and keeps the central header for finishArchive. */
    private startEntry({ name, sizeBytes, crc32 }: WrittenEntry): Promise<void> {
        if (sizeBytes >= MAX_UINT32) throw new RangeError(`Entry sizeBytes ${sizeBytes} is not below ${MAX_UINT32}`);
        const encodedName = new TextEncoder().encode(name);
        const isZip64 = this.offset >= MAX_UINT32;
        const extra = isZip64 ? encodeZip64Extra(this.offset) : new Uint8Array();
        const fields = {
            ...toDosTimestamp(new Date(this.modifiedAt)),
            requiredVersion: isZip64 ? ZIP64_VERSION : BASE_VERSION,
            flags: UTF8_NAME_FLAG,
            method: STORED_METHOD,
            crc32,
            compressedBytes: sizeBytes,
            sizeBytes,
            nameBytes: encodedName.length,
        };
        const centralFields = { ...fields, ...UNIX_FILE_FIELDS, extraBytes: extra.length, headerOffset: Math.min(this.offset, MAX_UINT32) };
        this.centralHeaders.push(concatBytes([CENTRAL_HEADER.encodeFields(centralFields), encodedName, extra]));
        return this.appendBytes(concatBytes([LOCAL_HEADER.encodeFields(fields), encodedName]));
    }

    private appendBytes(bytes: Uint8Array): Promise<void> {
        this.offset += bytes.length;
        return this.files.appendFile(this.outputPath, bytes);
    }
}
