import { Mutex } from 'async-mutex';
import type { CoreServices } from '~/features/core-services';
import { ConnectionLostError } from '~/protocol/errors';
import type { Header } from '~/protocol/messages';
import { isTrustedDevice, selectPairedDevice } from '~/store/paired-devices-slice';
import type { DesktopSession } from '../connection/desktop-session';
import type { NativeQueueLease } from '../connection/native-queue-lease';
import { applyResult } from './apply-result';

/** Applies results in the order of arrival, and acknowledges each once it is durable. */
export class ResultReceiver {
    /** The desktops that sent a result before they were verified. */
    private readonly ignoredDeviceIds = new Set<string>();
    private readonly mutex = new Mutex();

    constructor(
        private readonly core: CoreServices,
        private readonly lease: NativeQueueLease,
    ) {}

    /** Never rejects. After a failure the session closes, and the desktop repeats the result after the next hello. */
    async receiveResult(deviceId: string, session: DesktopSession, result: Header<'result'>): Promise<void> {
        const device = selectPairedDevice(this.core.store.getState(), deviceId);
        if (!device || !isTrustedDevice(device)) {
            this.ignoredDeviceIds.add(deviceId);
            return;
        }
        try {
            await this.mutex.runExclusive(() => applyResult(this.core, device, result));
            await this.waitForSuccessfulCommit(session);
            await this.lease.runWithLease(() =>
                session.sendMessage({ type: 'result_ack', recordingId: result.recordingId, revision: result.revision }),
            );
        } catch (error) {
            session.close(new ConnectionLostError('Result could not be saved', { cause: error }));
        }
    }

    /** Returns whether a result of the desktop was ignored since the last call. */
    takeIgnoredResultFlag(deviceId: string): boolean {
        return this.ignoredDeviceIds.delete(deviceId);
    }

    /** Persistence shows and retries a failed transaction, so this waits for as long as the session is open. */
    private async waitForSuccessfulCommit(session: DesktopSession): Promise<void> {
        session.channel.connection.throwIfClosed();
        await this.core.persistence.waitForCommit().catch(() => this.waitForSuccessfulCommit(session));
    }
}
