import { Mutex } from 'async-mutex';
import { StorageFullError } from '~/platform/file-storage';
import { unsavedCaptureChanged, unsavedCaptureRemoved, type UnsavedCapture } from '~/store/capture-slice';
import { recordingsRemoved } from '~/store/recordings-removed';
import { recordingUpdated, selectAllRecordings, selectRecording } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { adoptAudioFile } from './adopt-audio-file';
import type { CaptureManifest } from './capture-manifest';
import { addCapturedRecording, createDefaultTitle } from './new-recording';
import { scanForRecovery } from './recovery-scan';
import { saveCapture } from './save-capture';

/** The database can lack the row, or the user's last choice of local-only, because commits are throttled. */
async function restoreRecordingRow(core: CoreServices, manifest: CaptureManifest): Promise<void> {
    const { store, platform } = core;
    const id = manifest.recordingId;
    if (!selectRecording(store.getState(), id)) {
        const [startEntry] = manifest.getEntries('start');
        if (startEntry) {
            addCapturedRecording(core, { id, recState: 'failed', createdAt: startEntry.createdAt, language: startEntry.language });
        } else {
            const [partPath] = manifest.getPartPaths();
            const partFile = partPath ? await platform.files.getFileInfo(partPath) : null;
            const createdAt = Math.round(partFile?.modifiedAt ?? platform.clock.getEpochMs());
            addCapturedRecording(core, { id, recState: 'failed', createdAt, title: createDefaultTitle(core, createdAt, 'recovered') });
        }
    }
    if (await manifest.readLocalOnly()) store.dispatch(recordingUpdated({ id, changes: { isLocalOnly: true } }));
}

/** Brings audio into the library that a crash or a failed save left outside it. */
export class CaptureRecovery {
    private readonly mutex = new Mutex();
    private readonly unsavedManifests = new Set<CaptureManifest>();

    constructor(private readonly core: CoreServices) {}

    /** Resolves once all unknown files are accounted for. Merging continues afterwards, so it neither delays nor fails start-up. */
    async start(): Promise<void> {
        const { manifests, unknownAudioFiles } = await scanForRecovery(this.core);
        for (const manifest of manifests) await restoreRecordingRow(this.core, manifest);
        for (const file of unknownAudioFiles) await adoptAudioFile(this.core, file);
        this.removeRowsWithoutAudio(manifests);
        for (const manifest of manifests) this.addUnsavedCapture(manifest, 'saving');
        void this.saveUnsavedCaptures().then(savedCount => {
            if (savedCount + unknownAudioFiles.length > 0) this.showRecoveredNotice();
        });
    }

    /** Keeps a capture whose save failed, and lists it on the Record screen. */
    keepUnsavedCapture(manifest: CaptureManifest, error: unknown): void {
        this.addUnsavedCapture(manifest, error instanceof StorageFullError ? 'storage-full' : 'failed');
    }

    /** Never rejects: a capture that fails again stays listed. */
    async retryUnsavedCaptures(): Promise<void> {
        if ((await this.saveUnsavedCaptures()) > 0) this.showRecoveredNotice();
    }

    private addUnsavedCapture(manifest: CaptureManifest, status: UnsavedCapture['status']): void {
        const { recordingId } = manifest;
        this.unsavedManifests.add(manifest);
        this.core.store.dispatch(recordingUpdated({ id: recordingId, changes: { recState: 'failed' } }));
        this.core.store.dispatch(unsavedCaptureChanged({ recordingId, status }));
    }

    /** Resolves to the number of captures that had audio and were saved. */
    private saveUnsavedCaptures(): Promise<number> {
        return this.mutex.runExclusive(async () => {
            let savedCount = 0;
            for (const manifest of [...this.unsavedManifests]) {
                if (await this.saveUnsavedCapture(manifest)) savedCount++;
            }
            return savedCount;
        });
    }

    private async saveUnsavedCapture(manifest: CaptureManifest): Promise<boolean> {
        const { recordingId } = manifest;
        this.core.store.dispatch(unsavedCaptureChanged({ recordingId, status: 'saving' }));
        try {
            const hasAudio = await saveCapture(this.core, manifest);
            this.unsavedManifests.delete(manifest);
            this.core.store.dispatch(unsavedCaptureRemoved(recordingId));
            return hasAudio;
        } catch (error) {
            this.keepUnsavedCapture(manifest, error);
            return false;
        }
    }

    /** Removes unfinished recordings that have no manifest. Any audio of theirs was found as an orphaned part or an unknown file. */
    private removeRowsWithoutAudio(manifests: CaptureManifest[]): void {
        const manifestIds = new Set(manifests.map(manifest => manifest.recordingId));
        const staleIds = selectAllRecordings(this.core.store.getState())
            .filter(({ id, recState }) => recState !== 'saved' && !manifestIds.has(id))
            .map(recording => recording.id);
        if (staleIds.length > 0) this.core.store.dispatch(recordingsRemoved(staleIds));
    }

    private showRecoveredNotice(): void {
        this.core.notices.showNotice({ message: this.core.i18n.t('captureProblem.recovered') });
    }
}
