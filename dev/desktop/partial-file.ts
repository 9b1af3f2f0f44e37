import { constants, existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const PARTIAL_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
/** A fixed width lets each offset overwrite the previous one in place. */
const OFFSET_DIGIT_COUNT = 16;

function getOffsetPath(path: string): string {
    return `${path}.offset`;
}

/** The received part of an audio file. A second file holds the offset up to which it is durable. */
export class PartialFile {
    private constructor(
        readonly path: string,
        private readonly audioFile: FileHandle,
        private readonly offsetFile: FileHandle,
        public offset: number,
    ) {}

    /** Creates the file, or truncates it to its durable offset. */
    static async open(path: string): Promise<PartialFile> {
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        const audioFile = await open(path, constants.O_RDWR | constants.O_CREAT, 0o600);
        const offsetFile = await open(getOffsetPath(path), constants.O_RDWR | constants.O_CREAT, 0o600);
        const savedOffset = Number(await offsetFile.readFile('utf8'));
        const offset = savedOffset <= (await audioFile.stat()).size ? savedOffset : 0;
        await audioFile.truncate(offset);
        return new PartialFile(path, audioFile, offsetFile, offset);
    }

    /** Resolves when the bytes and the new offset are durable. */
    async appendBytes(bytes: Uint8Array): Promise<void> {
        for (let index = 0; index < bytes.length;) {
            index += (await this.audioFile.write(bytes, index, bytes.length - index, this.offset + index)).bytesWritten;
        }
        await this.audioFile.datasync();
        this.offset += bytes.length;
        await this.offsetFile.write(String(this.offset).padStart(OFFSET_DIGIT_COUNT, '0'), 0);
        await this.offsetFile.datasync();
    }

    async close(): Promise<void> {
        await Promise.all([this.audioFile.close(), this.offsetFile.close()]);
    }

    async deleteFiles(): Promise<void> {
        await Promise.all([this.path, getOffsetPath(this.path)].map(path => rm(path, { force: true })));
    }
}

export function deleteExpiredPartials(partialDirectory: string, nowEpochMs: number): void {
    if (!existsSync(partialDirectory)) return;
    for (const fileName of readdirSync(partialDirectory)) {
        const path = join(partialDirectory, fileName);
        const stats = statSync(path, { throwIfNoEntry: false });
        if (stats && nowEpochMs - stats.mtimeMs > PARTIAL_LIFETIME_MS) rmSync(path);
    }
}
