import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Interruption } from '~/data/tables/recordings';
import { bookmarkSaved } from '~/store/bookmarks-slice';
import { recordingUpdated } from '~/store/recordings-slice';
import type { CoreServices } from '../core-services';
import { CaptureManifest, type ManifestEntry } from './capture-manifest';
import { LiveAudioSource } from './live-audio';
import { addCapturedRecording } from './new-recording';

/** The parts, bookmarks and manifest of one capture. CaptureService serializes the calls that open and close parts. */
export class CaptureSession {
    readonly recordingId = createUuid();
    readonly manifest: CaptureManifest;
    readonly liveAudio: LiveAudioSource;
    /** The part that the recorder is writing. Null while paused. */
    private openPartPath: string | null = null;
    private closedPartsDurationMs = 0;
    private openPartDurationMs = 0;

    constructor(private readonly core: CoreServices) {
        this.manifest = new CaptureManifest(core.platform.files, this.recordingId);
        this.liveAudio = new LiveAudioSource(core.platform, this.manifest);
    }

    /** Adds the recording to the store and creates the manifest. */
    async createRecording(isLocalOnly: boolean): Promise<void> {
        const createdAt = this.core.platform.clock.getEpochMs();
        const { language } = addCapturedRecording(this.core, { id: this.recordingId, createdAt, recState: 'recording', isLocalOnly });
        await this.manifest.appendEntry({ type: 'start', createdAt, language });
        await this.manifest.writeLocalOnly(isLocalOnly);
    }

    /** Resolves to the path of the part. */
    async openPart(): Promise<string> {
        const { recorder } = this.core.platform;
        const path = await recorder.preparePart();
        await this.manifest.appendEntry({ type: 'part', path });
        await recorder.startPart();
        this.openPartPath = path;
        return path;
    }

    /** Also resets the recorder after a failed openPart. Never rejects, because the audio on disk is usable in any case. */
    async closePart(cause: Interruption['cause'] | null): Promise<void> {
        const { recorder, partContainer } = this.core.platform;
        const partPath = this.openPartPath;
        const partStartMs = this.closedPartsDurationMs;
        this.freezeElapsedTime();
        if (partPath && cause) this.appendOptionalEntry({ type: 'interruption', partPath, cause });
        await recorder.stopPart().catch(noop);
        if (!partPath) return;
        // When the part cannot be read now, the clock's estimate stays until the save counts the frames.
        await partContainer.inspectPart(partPath).then(info => {
            this.closedPartsDurationMs = partStartMs + (info?.durationMs ?? 0);
        }, noop);
    }

    /** Closes the last part without counting its frames, which the save does next. Never rejects. */
    async stopRecorder(): Promise<void> {
        this.freezeElapsedTime();
        this.liveAudio.close();
        this.appendOptionalEntry({ type: 'stop' });
        await this.core.platform.recorder.stopPart().catch(noop);
    }

    getElapsedMs(): number {
        // A recorder that the system stopped can report a duration of 0.
        if (this.openPartPath) {
            this.openPartDurationMs = Math.max(this.openPartDurationMs, this.core.platform.recorder.getStatus().partDurationMs);
        }
        return this.closedPartsDurationMs + this.openPartDurationMs;
    }

    /** Returns false when no part is open. */
    addBookmark(): boolean {
        if (!this.openPartPath) return false;
        const id = createUuid();
        const createdAt = this.core.platform.clock.getEpochMs();
        const offsetMs = Math.round(this.getElapsedMs());
        this.appendOptionalEntry({ type: 'bookmark', id, partPath: this.openPartPath, partOffsetMs: this.openPartDurationMs, createdAt });
        this.core.store.dispatch(bookmarkSaved({ id, recordingId: this.recordingId, offsetMs, comment: '', createdAt }));
        return true;
    }

    async setLocalOnly(isLocalOnly: boolean): Promise<void> {
        this.core.store.dispatch(recordingUpdated({ id: this.recordingId, changes: { isLocalOnly } }));
        // Recovery keeps a recording local when either its row or its manifest says so.
        await this.manifest.writeLocalOnly(isLocalOnly).catch(noop);
    }

    private freezeElapsedTime(): void {
        this.closedPartsDurationMs = this.getElapsedMs();
        this.openPartDurationMs = 0;
        this.openPartPath = null;
    }

    /** A failed write must not end the capture. The entry is still saved at Stop, from memory. */
    private appendOptionalEntry(entry: ManifestEntry): void {
        this.manifest.appendEntry(entry).catch(noop);
    }
}
