import type { ExternalFile } from '~/platform/file-storage';
import type { Clipboard, FilePicker, ShareSheet, ShareTarget } from '~/platform/sharing';
import { Emitter } from './emitter';

export class FakeFilePicker implements FilePicker {
    /** The user's selection in the next picker. With an empty list, the user cancels. */
    nextFiles: ExternalFile[] = [];

    async pickAudioFiles(): Promise<ExternalFile[]> {
        return this.takeSelection();
    }

    async pickArchive(): Promise<ExternalFile | null> {
        return this.takeSelection()[0] ?? null;
    }

    private takeSelection(): ExternalFile[] {
        const files = this.nextFiles;
        this.nextFiles = [];
        return files;
    }
}

export class FakeShareTarget implements ShareTarget {
    sharedFiles: ExternalFile[] = [];
    /** Reports each file that clearSharedFiles must delete. */
    readonly clearedFiles = new Emitter<ExternalFile>();

    async getSharedFiles(): Promise<ExternalFile[]> {
        return [...this.sharedFiles];
    }

    async clearSharedFiles(): Promise<void> {
        for (const file of this.sharedFiles) this.clearedFiles.emit(file);
        this.sharedFiles = [];
    }
}

export class FakeShareSheet implements ShareSheet {
    readonly sharedFiles: { path: string; mimeType: string }[] = [];

    async shareFile(path: string, mimeType: string): Promise<void> {
        this.sharedFiles.push({ path, mimeType });
    }
}

export class FakeClipboard implements Clipboard {
    text = '';

    async copyText(text: string): Promise<void> {
        this.text = text;
    }
}
