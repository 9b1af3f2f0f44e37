import { noop } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import type { CancelTimer, Clock } from '~/platform/clock';
import type { DiscoveredService, SocketAddress } from '~/platform/network';
import { PAIRING_TIMEOUT_MS, PROTOCOL_VERSION } from '~/protocol/limits';
import { ObservableValue } from '~/utils/observable-value';

/** The service records that the desktop currently advertises. They contain no key or stable identifier. */
export class Advertiser {
    readonly services: ObservableValue<DiscoveredService[]>;
    private readonly mainService: DiscoveredService;
    private cancelInvitationTimer: CancelTimer = noop;

    constructor(
        private readonly clock: Clock,
        private readonly name: string,
        private readonly address: SocketAddress,
    ) {
        this.mainService = this.createService({});
        this.services = new ObservableValue([this.mainService]);
    }

    isInviting(): boolean {
        return this.services.getValue().length > 1;
    }

    startInvitation(): void {
        this.cancelInvitationTimer();
        this.cancelInvitationTimer = this.clock.startTimer(PAIRING_TIMEOUT_MS, () => this.stopInvitation());
        this.services.setValue([this.mainService, this.createService({ invite: '1' })]);
    }

    stopInvitation(): void {
        this.cancelInvitationTimer();
        this.services.setValue([this.mainService]);
    }

    stop(): void {
        this.cancelInvitationTimer();
        this.services.setValue([]);
    }

    private createService(extraTxt: Record<string, string>): DiscoveredService {
        const txt = { v: String(PROTOCOL_VERSION), name: this.name, ...extraTxt };
        return { instanceName: randomBytes(8).toString('hex'), hosts: [this.address.host], port: this.address.port, txt };
    }
}
