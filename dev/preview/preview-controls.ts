import { router } from 'expo-router';
import { insertRecording, type RecordingContent } from '~/dev/samples/insert-recording';
import { loadSampleLibrary } from '~/dev/samples/sample-library';
import type { Services } from '~/features/services-context';
import { cycleForeground } from './browser/browser-conditions';
import type { PreviewPlatform } from './browser/preview-platform';
import { describeBrowserFile, fetchSampleFile } from './browser/remote-storage';
import type { ServerConnection } from './browser/server-connection';

declare global {
    interface Window {
        /** Defined in the app's window once it has connected to the dev server. */
        previewControls?: PreviewControls;
    }

    interface WindowEventMap {
        /** Dispatched on the app's parent window at each launch. */
        applaunch: CustomEvent<PreviewControls>;
    }
}

/** The dev panel's and Playwright's access to one launch of the app. */
export class PreviewControls {
    readonly router = router;

    constructor(
        readonly services: Services,
        readonly platform: PreviewPlatform,
        readonly connection: ServerConnection,
    ) {}

    loadSampleLibrary(): Promise<void> {
        return loadSampleLibrary(this.services, fetchSampleFile);
    }

    /** Resolves to the recording's id once it is committed. */
    async addRecording(content: RecordingContent): Promise<string> {
        const recordingId = await insertRecording(this.services, content);
        await this.services.persistence.waitForCommit();
        return recordingId;
    }

    /** Shares files to the app, as from another app. */
    receiveSharedFiles(files: File[]): void {
        this.platform.shareTarget.sharedFiles.push(...files.map(describeBrowserFile));
        cycleForeground(this.platform.lifecycle);
    }

    /** The app gets no lifecycle event, so it has no opportunity to save its state. */
    forceQuitAndRelaunch(): void {
        location.replace('/');
    }

    /** Acts as a reinstallation. The desktop keeps its data. */
    async resetData(): Promise<void> {
        await this.connection.rpc.eraseAppData();
        localStorage.clear();
        this.forceQuitAndRelaunch();
    }
}
