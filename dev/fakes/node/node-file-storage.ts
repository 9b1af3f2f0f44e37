import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { basename, dirname, join, posix, resolve, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { StorageFullError, type ExternalFile, type FileInfo, type FileStorage } from '~/platform/file-storage';
import { ProcessLifetime } from './process-lifetime';

export interface FileOperation {
    name: keyof FileStorage;
    /** The destination, for a copy or a move. */
    path: string;
}

/** Describes a file of this computer as the system picker would. */
export function describeExternalFile(absolutePath: string): ExternalFile {
    const sizeBytes = fs.statSync(absolutePath, { throwIfNoEntry: false })?.size ?? null;
    return { uri: pathToFileURL(absolutePath).href, name: basename(absolutePath), sizeBytes };
}

function readFileRange(absolutePath: string, offset: number, byteCount: number): Uint8Array {
    const descriptor = fs.openSync(absolutePath, 'r');
    try {
        const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, fs.fstatSync(descriptor).size - offset)));
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, offset));
    } finally {
        fs.closeSync(descriptor);
    }
}

/** Real files inside rootDirectory. Changes are synchronous, so none is in progress when the process is terminated. */
export class NodeFileStorage implements FileStorage {
    readonly rootDirectory: string;
    /** Overrides the result of getFreeBytes. It does not limit writes. */
    freeBytes: number | null = null;
    /** Makes every write reject with StorageFullError. */
    isDiskFull = false;
    /** Runs before each operation. An error that it throws fails the operation. */
    beforeOperation: ((operation: FileOperation) => void) | null = null;
    /** Runs synchronously after a write, append or copy, which wrote the bytes of the file from startOffset. */
    afterWrite: ((operation: FileOperation, startOffset: number) => void) | null = null;
    readonly releasedExternalFiles: ExternalFile[] = [];

    constructor(
        rootDirectory: string,
        private readonly lifetime = new ProcessLifetime(),
    ) {
        this.rootDirectory = resolve(rootDirectory);
        fs.mkdirSync(this.rootDirectory, { recursive: true });
    }

    /** Throws for a path outside rootDirectory. */
    getAbsolutePath(path: string): string {
        const absolutePath = resolve(this.rootDirectory, path);
        if (!(absolutePath + sep).startsWith(this.rootDirectory + sep)) throw new Error(`path ${path} is outside rootDirectory`);
        return absolutePath;
    }

    getFileInfo(path: string): Promise<FileInfo | null> {
        return this.runOperation('getFileInfo', path, () => this.describeFile(path));
    }

    listFiles(directory: string): Promise<FileInfo[]> {
        return this.runOperation('listFiles', directory, absolutePath => {
            const entries = fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath, { recursive: true, encoding: 'utf8' }) : [];
            return [...entries].sort().flatMap(entry => this.describeFile(join(directory, entry).replaceAll(sep, posix.sep)) ?? []);
        });
    }

    readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
        return this.runOperation('readBytes', path, absolutePath => readFileRange(absolutePath, offset, byteCount));
    }

    readText(path: string): Promise<string> {
        return this.runOperation('readText', path, absolutePath => fs.readFileSync(absolutePath, 'utf8'));
    }

    writeFile(path: string, content: Uint8Array | string): Promise<void> {
        return this.runWrite('writeFile', path, absolutePath => fs.writeFileSync(absolutePath, content));
    }

    appendFile(path: string, content: Uint8Array | string): Promise<void> {
        return this.runWrite('appendFile', path, absolutePath => fs.appendFileSync(absolutePath, content));
    }

    copyFile(sourcePath: string, destinationPath: string): Promise<void> {
        return this.runWrite('copyFile', destinationPath, absolutePath => fs.copyFileSync(this.getAbsolutePath(sourcePath), absolutePath));
    }

    copyExternalFile(file: ExternalFile, destinationPath: string): Promise<void> {
        return this.runWrite('copyExternalFile', destinationPath, absolutePath => fs.copyFileSync(fileURLToPath(file.uri), absolutePath));
    }

    /** Only records the call, because every external file in Node is the user's original. */
    releaseExternalFile(file: ExternalFile): Promise<void> {
        return this.runOperation('releaseExternalFile', '', () => void this.releasedExternalFiles.push(file));
    }

    movePath(sourcePath: string, destinationPath: string): Promise<void> {
        return this.runOperation('movePath', destinationPath, absolutePath => {
            if (fs.existsSync(absolutePath)) throw new Error(`destinationPath ${destinationPath} already exists`);
            fs.mkdirSync(dirname(absolutePath), { recursive: true });
            fs.renameSync(this.getAbsolutePath(sourcePath), absolutePath);
        });
    }

    deletePath(path: string): Promise<void> {
        return this.runOperation('deletePath', path, absolutePath => fs.rmSync(absolutePath, { recursive: true, force: true }));
    }

    computeSha256(path: string): Promise<string> {
        return this.runOperation('computeSha256', path, async absolutePath => {
            const hash = createHash('sha256');
            for await (const chunk of fs.createReadStream(absolutePath)) hash.update(chunk);
            return hash.digest('hex');
        });
    }

    getFreeBytes(): Promise<number> {
        return this.runOperation('getFreeBytes', '', absolutePath => {
            if (this.isDiskFull) return 0;
            const { bavail: freeBlockCount, bsize: blockBytes } = fs.statfsSync(absolutePath);
            return this.freeBytes ?? freeBlockCount * blockBytes;
        });
    }

    private describeFile(path: string): FileInfo | null {
        const stats = fs.statSync(this.getAbsolutePath(path), { throwIfNoEntry: false });
        return stats?.isFile() ? { path, sizeBytes: stats.size, modifiedAt: Math.round(stats.mtimeMs) } : null;
    }

    private runWrite(name: FileOperation['name'], path: string, writeFile: (absolutePath: string) => void): Promise<void> {
        return this.runOperation(name, path, absolutePath => {
            if (this.isDiskFull) throw new StorageFullError(`No space left to write path ${path}`);
            fs.mkdirSync(dirname(absolutePath), { recursive: true });
            const startOffset = name === 'appendFile' ? (this.describeFile(path)?.sizeBytes ?? 0) : 0;
            writeFile(absolutePath);
            this.afterWrite?.({ name, path }, startOffset);
        });
    }

    private async runOperation<Result>(
        name: FileOperation['name'],
        path: string,
        operation: (absolutePath: string) => Promise<Result> | Result,
    ): Promise<Result> {
        this.beforeOperation?.({ name, path });
        return this.lifetime.runNativeCall(() => operation(this.getAbsolutePath(path)));
    }
}
