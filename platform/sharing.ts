import type { ExternalFile } from './file-storage';

export interface FilePicker {
    /** Resolves to an empty list when the user cancels. */
    pickAudioFiles(): Promise<ExternalFile[]>;
    /** Picks one ZIP file. Resolves to null when the user cancels. */
    pickArchive(): Promise<ExternalFile | null>;
}

/** Files that other apps have shared to this app. */
export interface ShareTarget {
    getSharedFiles(): Promise<ExternalFile[]>;
    /** Deletes the shared files along with the list. */
    clearSharedFiles(): Promise<void>;
}

export interface ShareSheet {
    /** Resolves when the sheet closes. On Android the receiving app can still be reading the file at that time. */
    shareFile(path: string, mimeType: string): Promise<void>;
}

export interface Clipboard {
    copyText(text: string): Promise<void>;
}
