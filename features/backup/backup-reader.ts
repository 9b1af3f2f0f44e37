import { bytesToHex } from '@noble/ciphers/utils.js';
import * as v from 'valibot';
import type { Platform } from '~/platform/platform';
import type { ReportProgress } from '~/utils/cancellable-task';
import { computeCrc32 } from '~/utils/zip/crc32';
import { listZipEntries, type ZipEntry, type ZipSource } from '~/utils/zip/zip-directory';
import { hasZipSignature, readZipEntry, streamZipEntry } from '~/utils/zip/zip-reader';
import {
    detailsSchema,
    FORMAT_VERSION,
    MANIFEST_NAME,
    manifestHeaderSchema,
    manifestSchema,
    MAX_JSON_BYTES,
    type FileReference,
    type Manifest,
    type RecordingDetails,
} from './backup-format';

export class InvalidBackupError extends Error {
    override readonly name = 'InvalidBackupError';

    constructor(
        readonly code: 'foreign' | 'encrypted' | 'damaged' | 'newer',
        message: string,
        options?: ErrorOptions,
    ) {
        super(message, options);
    }
}

function getContentKey({ sizeBytes, crc32 }: ZipEntry | FileReference): string {
    return `${sizeBytes}:${crc32}`;
}

function parseJson<Value>(bytes: Uint8Array, schema: v.GenericSchema<unknown, Value>): Value {
    try {
        return v.parse(schema, JSON.parse(new TextDecoder().decode(bytes)));
    } catch (cause) {
        throw new InvalidBackupError('damaged', 'A JSON file does not match its schema', { cause });
    }
}

function verifySha256(sha256: string, reference: FileReference): void {
    if (sha256 !== reference.sha256) throw new InvalidBackupError('damaged', `sha256 ${sha256} does not match ${reference.sha256}`);
}

async function readManifest(source: ZipSource, entries: ZipEntry[]): Promise<Manifest> {
    const manifestEntries = entries.filter(entry => entry.name.split(/[/\\]/).at(-1) === MANIFEST_NAME);
    if (manifestEntries.length !== 1) throw new InvalidBackupError('foreign', `Expected 1 manifest, found ${manifestEntries.length}`);
    const [entry] = manifestEntries;
    if (entry.isEncrypted) throw new InvalidBackupError('encrypted', 'The manifest entry is encrypted');
    const bytes = await readZipEntry(source, entry, MAX_JSON_BYTES);
    if (computeCrc32(bytes) !== entry.crc32)
        throw new InvalidBackupError('damaged', `The manifest does not match its crc32 ${entry.crc32}`);

    const { version } = parseJson(bytes, manifestHeaderSchema);
    if (version > FORMAT_VERSION) throw new InvalidBackupError('newer', `version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
    return parseJson(bytes, manifestSchema);
}

/** Reads and verifies the files of a backup. Its methods reject with InvalidBackupError, ZipFormatError or ZipLimitError for a bad one. */
export class BackupReader {
    private constructor(
        private readonly platform: Platform,
        private readonly source: ZipSource,
        private readonly entriesByContent: Map<string, ZipEntry>,
        readonly manifest: Manifest,
    ) {}

    static async openArchive(platform: Platform, path: string): Promise<BackupReader> {
        const { files } = platform;
        const source = { files, path, sizeBytes: (await files.getFileInfo(path))?.sizeBytes ?? 0 };
        if (!(await hasZipSignature(source))) throw new InvalidBackupError('foreign', 'The file has no ZIP signature');
        const entries = await listZipEntries(source);
        const entriesByContent = new Map(entries.map(entry => [getContentKey(entry), entry]));
        return new BackupReader(platform, source, entriesByContent, await readManifest(source, entries));
    }

    async readDetails(reference: FileReference): Promise<RecordingDetails> {
        const bytes = await readZipEntry(this.source, this.requireEntry(reference), MAX_JSON_BYTES);
        verifySha256(bytesToHex(this.platform.crypto.computeSha256(bytes)), reference);
        return parseJson(bytes, detailsSchema);
    }

    /** Verifies the native SHA-256 instead of the CRC-32, which is slow on Hermes. */
    async extractFile(reference: FileReference, outputPath: string, reportProgress: ReportProgress): Promise<void> {
        const { files } = this.platform;
        await files.writeFile(outputPath, '');
        await streamZipEntry(this.source, this.requireEntry(reference), {
            onBlock: block => files.appendFile(outputPath, block),
            reportProgress,
        });
        verifySha256(await files.computeSha256(outputPath), reference);
    }

    private requireEntry(reference: FileReference): ZipEntry {
        const entry = this.entriesByContent.get(getContentKey(reference));
        if (!entry) throw new InvalidBackupError('damaged', `No entry has sizeBytes ${reference.sizeBytes} and crc32 ${reference.crc32}`);
        return entry;
    }
}
