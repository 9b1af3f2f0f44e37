import { sum } from 'es-toolkit';

/** The records of the ZIP format (PKWARE APPNOTE 4.3). fflate has no random access and writes no ZIP64, so it only inflates. */

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
/** In a count, size or offset field, the maximum value means that a ZIP64 record holds the real one. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffff_ffff;
export const ZIP64_EXTRA_ID = 1;

export class ZipFormatError extends Error {
    override readonly name = 'ZipFormatError';
}

/** A fixed sequence of unsigned little-endian integers. */
class RecordLayout<Field extends string> {
    readonly byteCount: number;
    private readonly fields: [name: Field, byteCount: number][];

    constructor(
        private readonly signature: number[],
        fieldByteCounts: Record<Field, number>,
    ) {
        this.fields = Object.entries(fieldByteCounts) as [Field, number][];
        this.byteCount = signature.length + sum(Object.values(fieldByteCounts));
    }

    /** Returns whether a complete record with this signature starts at offset. */
    matchesAt(bytes: Uint8Array, offset: number): boolean {
        return offset + this.byteCount <= bytes.length && this.signature.every((byte, index) => bytes[offset + index] === byte);
    }

    /** An omitted field is 0. */
    encodeFields(values: Partial<Record<Field, number>>): Uint8Array {
        const bytes = new Uint8Array(this.byteCount);
        bytes.set(this.signature);
        let offset = this.signature.length;
        for (const [name, byteCount] of this.fields) {
            for (let index = 0; index < byteCount; index++) bytes[offset++] = Math.floor((values[name] ?? 0) / 256 ** index) % 256;
        }
        return bytes;
    }

    decodeFields(bytes: Uint8Array, startOffset = 0): Record<Field, number> {
        if (!this.matchesAt(bytes, startOffset)) throw new ZipFormatError(`No valid record starts at startOffset ${startOffset}`);
        const values = {} as Record<Field, number>;
        let offset = startOffset + this.signature.length;
        for (const [name, byteCount] of this.fields) {
            values[name] = bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
            offset += byteCount;
        }
        return values;
    }
}

const ENTRY_FIELDS = {
    requiredVersion: 2,
    flags: 2,
    method: 2,
    dosTime: 2,
    dosDate: 2,
    crc32: 4,
    compressedBytes: 4,
    sizeBytes: 4,
    nameBytes: 2,
    extraBytes: 2,
};

/** Followed by the name, the extra fields and the entry's data. */
export const LOCAL_HEADER = new RecordLayout([0x50, 0x4b, 3, 4], ENTRY_FIELDS);

/** Followed by the name, the extra fields and a comment. */
export const CENTRAL_HEADER = new RecordLayout([0x50, 0x4b, 1, 2], {
    creatorVersion: 1,
    creatorSystem: 1,
    ...ENTRY_FIELDS,
    commentBytes: 2,
    diskIndex: 2,
    internalAttributes: 2,
    dosAttributes: 2,
    unixMode: 2,
    headerOffset: 4,
});

export const EXTRA_FIELD_HEADER = new RecordLayout([], { id: 2, dataBytes: 2 });
export const ZIP64_VALUE = new RecordLayout([], { value: 8 });

export const ZIP64_END_RECORD = new RecordLayout([0x50, 0x4b, 6, 6], {
    remainingBytes: 8,
    creatorVersion: 2,
    requiredVersion: 2,
    diskIndex: 4,
    directoryDiskIndex: 4,
    diskEntryCount: 8,
    entryCount: 8,
    directoryBytes: 8,
    directoryOffset: 8,
});

export const ZIP64_END_LOCATOR = new RecordLayout([0x50, 0x4b, 6, 7], { diskIndex: 4, recordOffset: 8, diskCount: 4 });

/** Followed by a comment, which ends the archive. */
export const END_RECORD = new RecordLayout([0x50, 0x4b, 5, 6], {
    diskIndex: 2,
    directoryDiskIndex: 2,
    diskEntryCount: 2,
    entryCount: 2,
    directoryBytes: 4,
    directoryOffset: 4,
    commentBytes: 2,
});
