import type { CoreServices } from '~/features/core-services';
import type { Header } from '~/protocol/messages';
import { isTrustedDevice, pairedDeviceUpdated, selectPairedDevice } from '~/store/paired-devices-slice';
import { connectionStatusChanged } from '~/store/sync-slice';
import { InterruptedError } from '../sync-errors';
import { DesktopSession } from './desktop-session';
import type { DesktopChannel } from './open-channel';

interface SessionListener {
    onResult(deviceId: string, session: DesktopSession, result: Header<'result'>): void;
    onSessionReady(): void;
    /** Not called for a session that closeWithUnpair ends. */
    onSessionEnded(deviceId: string, reason: Error): void;
}

interface SessionLifetime {
    /** Resolves when the hellos have been exchanged or have failed. */
    started: Promise<unknown>;
    /** Resolves to the error that ended the session. */
    ended: Promise<Error>;
}

/** The open sessions, at most one per desktop. */
export class SessionPool {
    private readonly sessionsByDeviceId = new Map<string, DesktopSession>();

    constructor(
        private readonly core: CoreServices,
        private readonly listener: SessionListener,
    ) {}

    hasSession(deviceId: string): boolean {
        return this.sessionsByDeviceId.has(deviceId);
    }

    /** Never returns the session of an unverified desktop, so no recording data can be sent to one. */
    getTrustedSession(deviceId: string): DesktopSession | null {
        const session = this.sessionsByDeviceId.get(deviceId);
        return session?.isReady() && this.isTrusted(deviceId) ? session : null;
    }

    startSession(desktopChannel: DesktopChannel): SessionLifetime {
        const { deviceId, channel } = desktopChannel;
        const session = new DesktopSession(channel);
        this.interruptSession(deviceId);
        this.sessionsByDeviceId.set(deviceId, session);
        const hellos = this.exchangeHellos(session, desktopChannel);
        const ended = hellos
            .then(() => session.routeMessages(result => this.listener.onResult(deviceId, session, result)))
            .catch((reason: Error) => this.endSession(deviceId, session, reason));
        return { started: hellos.catch(() => ended), ended };
    }

    interruptSession(deviceId: string): void {
        this.sessionsByDeviceId.get(deviceId)?.close(new InterruptedError('Session closed by the phone'));
    }

    /** Keeps the session of a pairing in progress, which a disconnection would end. */
    interruptTrustedSessions(): void {
        for (const deviceId of this.sessionsByDeviceId.keys()) if (this.isTrusted(deviceId)) this.interruptSession(deviceId);
    }

    closeWithUnpair(deviceId: string): void {
        const session = this.sessionsByDeviceId.get(deviceId);
        this.sessionsByDeviceId.delete(deviceId);
        void session?.channel.closeWithMessage({ type: 'unpair' }, new InterruptedError('Desktop was unpaired'));
    }

    private isTrusted(deviceId: string): boolean {
        return isTrustedDevice(selectPairedDevice(this.core.store.getState(), deviceId));
    }

    private async exchangeHellos(session: DesktopSession, { deviceId, address }: DesktopChannel): Promise<void> {
        const { platform, store, i18n } = this.core;
        const name = (await session.exchangeHellos(platform.device.modelName)) || i18n.t('sync.unnamedDesktop');
        store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: { ...address, name, lastSeenAt: platform.clock.getEpochMs() } }));
        store.dispatch(connectionStatusChanged({ deviceId, status: 'connected' }));
        this.listener.onSessionReady();
    }

    private endSession(deviceId: string, session: DesktopSession, reason: Error): Error {
        const { platform, store } = this.core;
        session.close(reason);
        if (this.sessionsByDeviceId.get(deviceId) !== session) return reason;
        this.sessionsByDeviceId.delete(deviceId);
        store.dispatch(pairedDeviceUpdated({ id: deviceId, changes: { lastSeenAt: platform.clock.getEpochMs() } }));
        // After an interruption the desktop is still there, and the phone reconnects as soon as it can.
        if (!(reason instanceof InterruptedError)) store.dispatch(connectionStatusChanged({ deviceId, status: 'away' }));
        this.listener.onSessionEnded(deviceId, reason);
        return reason;
    }
}
