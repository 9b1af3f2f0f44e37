import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type * as ExpoFileSystem from 'expo-file-system';
import type * as LegacyFileSystem from 'expo-file-system/legacy';
import { StorageFullError, type ExternalFile, type FileInfo, type FileStorage } from '../file-storage';
import { getBaseName, type DocumentPaths } from './document-paths';
import type { ExternalFiles } from './external-files';
import type { FileFlushModule } from './native-modules';

/** Matches errno 28 on Android and NSFileWriteOutOfSpaceError on iOS. */
const DISK_FULL_MESSAGE = /ENOSPC|No space left|Code=640/;
/** iOS localizes some error messages, so a write that fails with less free space than this also counts as a full disk. */
const DISK_FULL_THRESHOLD_BYTES = 16 * 1024 * 1024;

type FileLibraries = Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'> &
    Pick<typeof LegacyFileSystem, 'getFreeDiskStorageAsync' | 'getInfoAsync'> &
    Pick<typeof ReactNativeFs, 'hash'> & { fileFlush: FileFlushModule };

function describeFile(file: ExpoFileSystem.File, path: string): FileInfo {
    const { size, modificationTime } = file.info();
    return { path, sizeBytes: size ?? 0, modifiedAt: modificationTime ?? 0 };
}

export class PhoneFileStorage implements FileStorage {
    constructor(
        private readonly libraries: FileLibraries,
        private readonly paths: DocumentPaths,
        private readonly externalFiles: ExternalFiles,
    ) {}

    async getFileInfo(path: string): Promise<FileInfo | null> {
        const file = this.getFile(path);
        return file.exists ? describeFile(file, path) : null;
    }

    async listFiles(directory: string): Promise<FileInfo[]> {
        return this.getDirectory(directory).exists ? this.listDescendants(directory) : [];
    }

    async readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
        // FileHandle is synchronous. This asynchronous native call yields to the event loop, even while Android suspends timers.
        const { exists } = await this.libraries.getInfoAsync(this.paths.getUri(path));
        if (!exists) throw new Error(`No file exists at path ${path}`);
        const handle = this.getFile(path).open(this.libraries.FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return handle.readBytes(byteCount);
        } finally {
            handle.close();
        }
    }

    async readText(path: string): Promise<string> {
        // File.text rejects on iOS when a crash has truncated the last UTF-8 sequence.
        return new TextDecoder().decode(await this.getFile(path).bytes());
    }

    writeFile(path: string, content: Uint8Array | string): Promise<void> {
        return this.runWrite(path, () => this.writeContent(path, content, this.libraries.FileMode.Truncate));
    }

    appendFile(path: string, content: Uint8Array | string): Promise<void> {
        return this.runWrite(path, () => this.writeContent(path, content, this.libraries.FileMode.Append));
    }

    copyFile(sourcePath: string, destinationPath: string): Promise<void> {
        return this.runWrite(destinationPath, () => this.getFile(sourcePath).copy(this.getFile(destinationPath), { overwrite: true }));
    }

    copyExternalFile(file: ExternalFile, destinationPath: string): Promise<void> {
        return this.runWrite(destinationPath, () => this.externalFiles.copyFile(file.uri, destinationPath));
    }

    async releaseExternalFile(file: ExternalFile): Promise<void> {
        this.externalFiles.releaseFile(file.uri);
    }

    movePath(sourcePath: string, destinationPath: string): Promise<void> {
        return this.runWrite(destinationPath, async () => {
            const sourceDirectory = this.getDirectory(sourcePath);
            // After a power loss, a rename can be durable while unflushed content is not.
            const filePaths = sourceDirectory.exists ? this.listDescendants(sourcePath).map(file => file.path) : [sourcePath];
            for (const path of filePaths) await this.libraries.fileFlush.flushFile(this.paths.getAbsolutePath(path));
            // The library would move the source into an existing destination directory.
            if (this.findEntry(destinationPath)) throw new Error(`destinationPath ${destinationPath} already exists`);
            if (sourceDirectory.exists) sourceDirectory.moveSync(this.getDirectory(destinationPath));
            else this.getFile(sourcePath).moveSync(this.getFile(destinationPath));
        });
    }

    async deletePath(path: string): Promise<void> {
        this.findEntry(path)?.delete();
    }

    computeSha256(path: string): Promise<string> {
        return this.libraries.hash(this.paths.getAbsolutePath(path), 'sha256');
    }

    getFreeBytes(): Promise<number> {
        // Paths.availableDiskSpace omits the purgeable space that iOS frees on demand.
        return this.libraries.getFreeDiskStorageAsync();
    }

    private getFile(path: string): ExpoFileSystem.File {
        return new this.libraries.File(this.paths.getUri(path));
    }

    private getDirectory(path: string): ExpoFileSystem.Directory {
        return new this.libraries.Directory(this.paths.getUri(path));
    }

    private findEntry(path: string): ExpoFileSystem.File | ExpoFileSystem.Directory | undefined {
        return [this.getFile(path), this.getDirectory(path)].find(entry => entry.exists);
    }

    /** Builds each path from the entry's name, because iOS can list a /var directory with the prefix /private/var. */
    private listDescendants(directory: string): FileInfo[] {
        const entries = this.getDirectory(directory).list();
        return entries.flatMap(entry => {
            const name = getBaseName(entry.uri);
            const path = directory === '' ? name : `${directory}/${name}`;
            return entry instanceof this.libraries.File ? [describeFile(entry, path)] : this.listDescendants(path);
        });
    }

    /** Avoids File.write, whose append mode raises an uncatchable Objective-C exception on a full disk. */
    private writeContent(path: string, content: Uint8Array | string, mode: ExpoFileSystem.FileMode): void {
        const file = this.getFile(path);
        if (!file.exists) file.create();
        const handle = file.open(mode);
        try {
            handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
        } finally {
            handle.close();
        }
    }

    /** Creates the parent directories of path, then calls writeOperation synchronously. */
    private async runWrite(path: string, writeOperation: () => Promise<void> | void): Promise<void> {
        try {
            const parentPath = path.split('/').slice(0, -1).join('/');
            this.getDirectory(parentPath).create({ intermediates: true, idempotent: true });
            await writeOperation();
        } catch (error) {
            const isDiskFull = DISK_FULL_MESSAGE.test(String(error)) || this.libraries.Paths.availableDiskSpace < DISK_FULL_THRESHOLD_BYTES;
            throw isDiskFull ? new StorageFullError(`No free space to write path ${path}`, { cause: error }) : error;
        }
    }
}
