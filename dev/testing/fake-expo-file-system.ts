/** The part of expo-file-system that the phone adapter calls, on real files. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The values are node:fs flags. */
export const FileMode = { ReadOnly: 'r', Append: 'a', Truncate: 'w' };

class FileHandle {
    offset = 0;

    constructor(private readonly descriptor: number) {}

    readBytes(byteCount: number): Uint8Array {
        const bytes = new Uint8Array(byteCount);
        return bytes.slice(0, fs.readSync(this.descriptor, bytes, 0, byteCount, this.offset));
    }

    writeBytes(bytes: Uint8Array): void {
        fs.writeSync(this.descriptor, bytes);
    }

    close(): void {
        fs.closeSync(this.descriptor);
    }
}

class Entry {
    readonly absolutePath: string;

    constructor(readonly uri: string) {
        this.absolutePath = fileURLToPath(uri);
    }

    protected readStats(): fs.Stats | undefined {
        return fs.statSync(this.absolutePath, { throwIfNoEntry: false });
    }

    delete(): void {
        fs.rmSync(this.absolutePath, { recursive: true });
    }

    /** Like the library, moves the entry into a destination directory that exists. */
    moveSync(destination: Entry): void {
        const childName = destination.readStats()?.isDirectory() ? path.basename(this.absolutePath) : '';
        fs.renameSync(this.absolutePath, path.join(destination.absolutePath, childName));
    }
}

export class File extends Entry {
    get exists(): boolean {
        return this.readStats()?.isFile() ?? false;
    }

    info(): { size?: number; modificationTime?: number } {
        return { size: this.readStats()?.size, modificationTime: this.readStats()?.mtimeMs };
    }

    create(): void {
        fs.writeFileSync(this.absolutePath, '', { flag: 'wx' });
    }

    /** Like iOS, requires an existing file in every mode. */
    open(mode: string): FileHandle {
        fs.accessSync(this.absolutePath);
        return new FileHandle(fs.openSync(this.absolutePath, mode));
    }

    async bytes(): Promise<Uint8Array> {
        return new Uint8Array(fs.readFileSync(this.absolutePath));
    }

    async copy(destination: File): Promise<void> {
        fs.copyFileSync(this.absolutePath, destination.absolutePath);
    }
}

export class Directory extends Entry {
    get exists(): boolean {
        return this.readStats()?.isDirectory() ?? false;
    }

    create(): void {
        fs.mkdirSync(this.absolutePath, { recursive: true });
    }

    list(): Entry[] {
        return fs.readdirSync(this.absolutePath, { withFileTypes: true }).map(entry => {
            const uri = pathToFileURL(path.join(this.absolutePath, entry.name)).href;
            return entry.isDirectory() ? new Directory(`${uri}/`) : new File(uri);
        });
    }
}

export async function getInfoAsync(uri: string): Promise<{ exists: boolean }> {
    return { exists: new File(uri).exists };
}
