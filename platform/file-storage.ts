export interface FileInfo {
    path: string;
    sizeBytes: number;
    /** Epoch milliseconds. */
    modifiedAt: number;
}

/** A file outside the app's storage, from the system picker or another app. */
export interface ExternalFile {
    uri: string;
    name: string;
    /** Null when the provider does not report a size. */
    sizeBytes: number | null;
}

/** Thrown by a FileStorage write when the disk is full. */
export class StorageFullError extends Error {
    override readonly name = 'StorageFullError';
}

/**
 * The app's document directory. Every path in the app is relative to it, because iOS moves the directory on updates.
 * Methods that create a file also create its parent directories.
 */
export interface FileStorage {
    /** Resolves to null when no file exists at path. */
    getFileInfo(path: string): Promise<FileInfo | null>;
    /** Lists files recursively. A missing directory has no files. */
    listFiles(directory: string): Promise<FileInfo[]>;
    /** Returns fewer than byteCount bytes at the end of the file. Yields to the event loop without a timer. */
    readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
    readText(path: string): Promise<string>;
    writeFile(path: string, content: Uint8Array | string): Promise<void>;
    /** Creates a missing file. The write is issued before the call returns, so appends keep their call order. */
    appendFile(path: string, content: Uint8Array | string): Promise<void>;
    copyFile(sourcePath: string, destinationPath: string): Promise<void>;
    copyExternalFile(file: ExternalFile, destinationPath: string): Promise<void>;
    /** Deletes the temporary copy that the system made of an external file, if any. Never deletes the user's original. */
    releaseExternalFile(file: ExternalFile): Promise<void>;
    /** Renames a file or directory atomically. Rejects when destinationPath exists. */
    movePath(sourcePath: string, destinationPath: string): Promise<void>;
    /** Deletes a file, or a directory with its contents. A missing path is not an error. */
    deletePath(path: string): Promise<void>;
    /** Resolves to the lowercase hexadecimal digest. Memory use is independent of the file size. */
    computeSha256(path: string): Promise<string>;
    getFreeBytes(): Promise<number>;
}
