import { attempt } from 'es-toolkit';
import * as v from 'valibot';
import { CAPTURE_DIRECTORY } from '~/data/paths';
import type { FileStorage } from '~/platform/file-storage';

const manifestEntrySchema = v.variant('type', [
    v.object({ type: v.literal('start'), createdAt: v.number(), language: v.string() }),
    v.object({ type: v.literal('part'), path: v.string() }),
    // Each part adds encoder padding, so an offset from the start of the recording is known only after its frames are counted.
    v.object({ type: v.literal('bookmark'), id: v.string(), partPath: v.string(), partOffsetMs: v.number(), createdAt: v.number() }),
    v.object({ type: v.literal('interruption'), partPath: v.string(), cause: v.picklist(['call', 'crash', 'error']) }),
    v.object({ type: v.literal('stop') }),
]);

export type ManifestEntry = v.InferOutput<typeof manifestEntrySchema>;

type EntryOfType<Type extends ManifestEntry['type']> = Extract<ManifestEntry, { type: Type }>;

/** Skips a line that a crash or a full disk truncated. */
function parseEntries(text: string): ManifestEntry[] {
    return text.split('\n').flatMap(line => {
        const [, entry] = attempt(() => v.parse(manifestEntrySchema, JSON.parse(line)));
        return entry ?? [];
    });
}

/** Everything that recovery needs to rebuild a recording without the database: a directory with a log of JSON lines and a marker file. */
export class CaptureManifest {
    readonly directory: string;
    private readonly logPath: string;
    private readonly syncMarkerPath: string;

    constructor(
        private readonly files: FileStorage,
        readonly recordingId: string,
        private readonly entries: ManifestEntry[] = [],
    ) {
        this.directory = `${CAPTURE_DIRECTORY}/${recordingId}`;
        this.logPath = `${this.directory}/manifest.jsonl`;
        this.syncMarkerPath = `${this.directory}/sync-allowed`;
    }

    /** Loads the log of an earlier process. A log without a stop entry ends in a crash. */
    async loadEntries(): Promise<void> {
        // The parts of an unreadable log are recovered as orphans.
        this.entries.push(...parseEntries(await this.files.readText(this.logPath).catch(() => '')));
        const partPath = this.getPartPaths().at(-1);
        if (partPath && this.getEntries('stop').length === 0) this.entries.push({ type: 'interruption', partPath, cause: 'crash' });
    }

    getEntries<Type extends ManifestEntry['type']>(type: Type): EntryOfType<Type>[] {
        return this.entries.filter((entry): entry is EntryOfType<Type> => entry.type === type);
    }

    getPartPaths(): string[] {
        return this.getEntries('part').map(entry => entry.path);
    }

    /** The write is issued before the call returns. The entry stays in memory when the write fails. */
    async appendEntry(entry: ManifestEntry): Promise<void> {
        this.entries.push(entry);
        // The newline comes first, so that a truncated line cannot damage the next one.
        await this.files.appendFile(this.logPath, `\n${JSON.stringify(entry)}`);
    }

    /** Local-only is stored as the absence of a file. Choosing it needs no free space, and a lost write never permits sync. */
    async writeLocalOnly(isLocalOnly: boolean): Promise<void> {
        if (isLocalOnly) await this.files.deletePath(this.syncMarkerPath);
        else await this.files.writeFile(this.syncMarkerPath, '');
    }

    async readLocalOnly(): Promise<boolean> {
        return (await this.files.getFileInfo(this.syncMarkerPath)) === null;
    }
}
