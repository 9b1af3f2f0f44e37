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
        if (unknownAudioFiles.length > 0) this.showNotice('recovered');
        void this.saveUnsavedCaptures().then(() => {
            // The app opens on the library, where an unsaved capture would seem lost.
            if (this.unsavedManifests.size > 0) this.showNotice('unsavedNotice');
        });
    }

    /** Keeps a capture whose save failed, and lists it on the Record screen. */
    keepUnsavedCapture(manifest: CaptureManifest, error: unknown): void {
        this.addUnsavedCapture(manifest, error instanceof StorageFullError ? 'storage-full' : 'failed');
    }

    /** Never rejects: a capture that fails again stays listed. */
    saveUnsavedCaptures(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            for (const manifest of [...this.unsavedManifests]) await this.saveUnsavedCapture(manifest);
        });
    }

    private addUnsavedCapture(manifest: CaptureManifest, status: UnsavedCapture['status']): void {
        const { recordingId } = manifest;
        this.unsavedManifests.add(manifest);
        this.core.store.dispatch(recordingUpdated({ id: recordingId, changes: { recState: 'failed' } }));
        this.core.store.dispatch(unsavedCaptureChanged({ recordingId, status }));
    }

    private async saveUnsavedCapture(manifest: CaptureManifest): Promise<void> {
        const { recordingId } = manifest;
        this.core.store.dispatch(unsavedCaptureChanged({ recordingId, status: 'saving' }));
        try {
            const hasAudio = await saveCapture(this.core, manifest);
            this.unsavedManifests.delete(manifest);
            this.core.store.dispatch(unsavedCaptureRemoved(recordingId));
            if (hasAudio) this.showNotice('recovered');
        } catch (error) {
            this.keepUnsavedCapture(manifest, error);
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

    private showNotice(key: 'recovered' | 'unsavedNotice'): void {
        this.core.notices.showNotice({ message: this.core.i18n.t(`captureProblem.${key}`) });
    }
}
