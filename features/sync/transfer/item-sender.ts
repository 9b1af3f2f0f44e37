import { noop } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { SyncItem } from '~/data/tables/sync';
import type { CoreServices } from '~/features/core-services';
import { PeerError, ProtocolError } from '~/protocol/errors';
import type { Header } from '~/protocol/messages';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { watchState } from '~/store/watch-state';
import { getAudioExtension } from '~/utils/audio-formats';
import type { DesktopSession } from '../connection/desktop-session';
import type { NativeQueueLease } from '../connection/native-queue-lease';
import { classifyTransferError, InterruptedError } from '../sync-errors';
import { isSyncAllowed } from '../sync-rules';
import { selectRecordingItems } from '../sync-selectors';
import { getAudioSha256, readRecordingMetadata, requireAudioPath } from './recording-metadata';
import { sendAudio } from './send-audio';
import type { SyncQueue } from './sync-queue';

export interface SendJob {
    item: SyncItem;
    recording: Recording;
    session: DesktopSession;
}

/** Sends one item's audio or update, and records the outcome in the queue. */
export class ItemSender {
    private committedState: RootState | null = null;

    constructor(
        private readonly core: CoreServices,
        private readonly queue: SyncQueue,
        private readonly lease: NativeQueueLease,
    ) {}

    /** Never rejects. The protocol has no cancel message, so the session closes as soon as the recording may no longer be sent. */
    async runJob(job: SendJob): Promise<void> {
        const { item, recording, session } = job;
        const selectIsAllowed = (state: RootState): boolean =>
            isSyncAllowed(selectRecording(state, item.recordingId)) &&
            selectRecordingItems(state, item.recordingId).some(({ id }) => id === item.id);
        const stopWatching = watchState(this.core.store, selectIsAllowed, () =>
            session.close(new InterruptedError(`Item ${item.id} was cancelled`)),
        );
        try {
            await this.waitForCommittedRevision(recording);
            await (item.state === 'done' ? this.sendUpdate(job) : this.sendRecording(job));
        } catch (error) {
            this.handleFailure(job, error as Error);
        } finally {
            stopWatching();
        }
    }

    /** After a crash an uncommitted revision is used again, and a desktop that already has it would ignore the new content. */
    private async waitForCommittedRevision({ id, revision }: Recording): Promise<void> {
        if (this.committedState && selectRecording(this.committedState, id)?.revision === revision) return;
        const state = this.core.store.getState();
        // A failing database does not stop sync, which may then make the only durable copy.
        await this.core.persistence.waitForCommit().then(() => (this.committedState = state), noop);
    }

    private async sendRecording({ item, recording, session }: SendJob): Promise<void> {
        this.queue.updateItem(item.id, { state: 'sending' });
        const offer = await this.buildOffer(recording);
        await sendAudio({
            session,
            offer,
            readBytes: (offset, byteCount) => this.core.platform.files.readBytes(requireAudioPath(recording), offset, byteCount),
            onProgress: bytesSent => this.queue.updateItem(item.id, { bytesSent, totalBytes: offer.totalBytes }),
            afterChunk: () => this.lease.yieldAfterTimeSlice(),
        });
        this.queue.updateItem(item.id, { state: 'done', bytesSent: offer.totalBytes, error: null, syncedRevision: offer.revision });
    }

    private async buildOffer(recording: Recording): Promise<Header<'offer'>> {
        const audioPath = requireAudioPath(recording);
        const fileInfo = await this.core.platform.files.getFileInfo(audioPath);
        if (!fileInfo) throw new Error(`No file exists at audioPath ${audioPath}`);
        return {
            type: 'offer',
            recordingId: recording.id,
            totalBytes: fileInfo.sizeBytes,
            sha256: await getAudioSha256(this.core, recording),
            format: getAudioExtension(audioPath),
            revision: recording.revision,
            metadata: await readRecordingMetadata(this.core, recording),
        };
    }

    private async sendUpdate({ item, recording, session }: SendJob): Promise<void> {
        const metadata = await readRecordingMetadata(this.core, recording);
        const update: Header<'update'> = { type: 'update', recordingId: recording.id, revision: recording.revision, metadata };
        const { revision } = await session.runExchange(update, ['update_ack'], replies => replies.receiveReply('update_ack'));
        if (revision < update.revision) throw new ProtocolError(`Acknowledged revision ${revision} is below the sent ${update.revision}`);
        this.queue.updateItem(item.id, { error: null, syncedRevision: update.revision });
    }

    private handleFailure({ item, session }: SendJob, error: Error): void {
        const syncError = classifyTransferError(error);
        if (error instanceof InterruptedError) {
            if (item.state === 'queued') this.queue.updateItem(item.id, { state: 'queued' });
        } else if (item.state === 'done') {
            // An update is repeated once per connection, so closing makes it wait for the reconnection backoff.
            session.close(error);
            this.queue.updateItem(item.id, { error: syncError });
        } else {
            // The protocol fixes no error codes, so any other code may mean a hash mismatch.
            if (error instanceof PeerError && syncError !== 'disk-full') this.discardDigest(item);
            this.queue.failItems(({ id }) => id === item.id, syncError);
        }
    }

    /** The desktop keeps progress per digest, so bytesSent is reset with it. */
    private discardDigest(item: SyncItem): void {
        this.core.store.dispatch(recordingUpdated({ id: item.recordingId, changes: { audioSha256: null } }));
        this.queue.updateItem(item.id, { bytesSent: 0 });
    }
}
