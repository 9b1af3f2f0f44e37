import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit';
import type { Recording } from '~/data/tables/recordings';
import type { CoreServices } from '~/features/core-services';
import { deleteLibraryFiles } from '~/features/library/file-deletion';
import { recordingsUpdated, selectRecording } from '~/store/recordings-slice';
import { syncStateChanged } from '~/store/sync-slice';
import type { DesktopConnector } from './connection/desktop-connector';
import type { NativeQueueLease } from './connection/native-queue-lease';
import type { SessionPool } from './connection/session-pool';
import { canRemoveAudio } from './sync-rules';
import { selectDevicesWithCopy } from './sync-selectors';
import { getAudioSha256, requireAudioPath } from './transfer/recording-metadata';
import type { SyncQueue } from './transfer/sync-queue';

type Verification = 'match' | 'mismatch' | 'unreachable';

interface RemoverDependencies {
    core: CoreServices;
    lease: NativeQueueLease;
    sessions: SessionPool;
    connector: DesktopConnector;
    queue: SyncQueue;
}

/** Deletes local audio, but only after a desktop has just rehashed its copy. */
export class AudioRemover {
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: RemoverDependencies) {}

    /** Reports the outcome in notices. Never rejects. */
    removeLocalAudio(recordingIds: string[]): Promise<void> {
        const { store, notices, i18n } = this.dependencies.core;
        return this.mutex.runExclusive(async () => {
            const progressNotice = { message: i18n.t('audioRemoval.checking') };
            store.dispatch(syncStateChanged({ isRemovingAudio: true }));
            notices.showNotice(progressNotice);
            await this.verifyAndDelete(recordingIds).catch(() => notices.showNotice({ message: i18n.t('audioRemoval.failed') }));
            notices.dismissNotice(progressNotice);
            store.dispatch(syncStateChanged({ isRemovingAudio: false }));
        });
    }

    private async verifyAndDelete(recordingIds: string[]): Promise<void> {
        const { core, lease } = this.dependencies;
        // While the database cannot be written, a removal would hide the audio and free no space.
        await core.persistence.waitForCommit();
        const idsByVerification = await lease.runWithLease(() => this.verifyRecordings(recordingIds));
        await this.deleteAudio(this.listRemovableRecordings(idsByVerification.match));
        for (const failure of ['mismatch', 'unreachable'] as const) {
            if (idsByVerification[failure].length > 0) core.notices.showNotice({ message: core.i18n.t(`audioRemoval.${failure}`) });
        }
    }

    private async verifyRecordings(recordingIds: string[]): Promise<Record<Verification, string[]>> {
        const { connector, lease } = this.dependencies;
        const idsByVerification: Record<Verification, string[]> = { match: [], mismatch: [], unreachable: [] };
        connector.requestSearch();
        for (const recording of this.listRemovableRecordings(recordingIds)) {
            await connector.connectPendingAddresses();
            idsByVerification[await this.verifyAnyCopy(recording)].push(recording.id);
            await lease.yieldAfterTimeSlice();
        }
        return idsByVerification;
    }

    /** Queues the recording again for each desktop whose copy does not match. */
    private async verifyAnyCopy(recording: Recording): Promise<Verification> {
        const { core, sessions, queue } = this.dependencies;
        const expectedSha256 = await getAudioSha256(core, recording);
        let verification: Verification = 'unreachable';
        for (const device of selectDevicesWithCopy(core.store.getState(), recording.id)) {
            const reply = await sessions
                .getTrustedSession(device.id)
                ?.runExchange({ type: 'verify', recordingId: recording.id }, ['verify_result'], replies =>
                    replies.receiveReply('verify_result'),
                )
                .catch(() => undefined);
            if (!reply) continue;
            if (reply.sha256 === expectedSha256) return 'match';
            queue.enqueueRecordings([recording.id], device.id);
            verification = 'mismatch';
        }
        return verification;
    }

    private async deleteAudio(recordings: Recording[]): Promise<void> {
        if (recordings.length === 0) return;
        const { core } = this.dependencies;
        const size = core.getFormatters().formatBytes(sumBy(recordings, recording => recording.audioBytes));
        core.store.dispatch(recordingsUpdated(recordings.map(({ id }) => ({ id, changes: { audioPath: null, localAudioRemoved: true } }))));
        await deleteLibraryFiles(core, recordings.map(requireAudioPath));
        core.notices.showNotice({ message: core.i18n.t('audioRemoval.done', { size }) });
    }

    private listRemovableRecordings(recordingIds: string[]): Recording[] {
        const state = this.dependencies.core.store.getState();
        return recordingIds.flatMap(recordingId => selectRecording(state, recordingId) ?? []).filter(canRemoveAudio);
    }
}
