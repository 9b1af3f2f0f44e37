import { FakeClipboard, FakeShareSheet } from '~/dev/fakes/fake-sharing';
import type { FilePicker } from '~/platform/sharing';
import { describeBrowserFile, fetchStoredFile } from './remote-storage';

/** Resolves to an empty list when the user cancels. */
export function pickBrowserFiles(attributes: { accept?: string; multiple: boolean }): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
    return new Promise(resolve => {
        input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

export const browserFilePicker: FilePicker = {
    async pickAudioFiles() {
        const files = await pickBrowserFiles({ accept: 'audio/*,video/mp4,video/quicktime', multiple: true });
        return files.map(describeBrowserFile);
    },
    async pickArchive() {
        const [file] = await pickBrowserFiles({ accept: '.zip', multiple: false });
        return file ? describeBrowserFile(file) : null;
    },
};

/** Logs each shared file and downloads it. */
export class BrowserShareSheet extends FakeShareSheet {
    override async shareFile(path: string, mimeType: string): Promise<void> {
        const href = URL.createObjectURL(new Blob([await fetchStoredFile(path)], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
        URL.revokeObjectURL(href);
        await super.shareFile(path, mimeType);
    }
}

export class BrowserClipboard extends FakeClipboard {
    override async copyText(text: string): Promise<void> {
        await navigator.clipboard.writeText(text);
        await super.copyText(text);
    }
}
