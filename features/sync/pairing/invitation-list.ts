import type { CoreServices } from '~/features/core-services';
import { MAX_INVITATIONS_PER_PERIOD, PAIRING_TIMEOUT_MS } from '~/protocol/limits';
import { RateLimiter } from '~/protocol/rate-limiter';
import { syncStateChanged, type NearbyDesktop } from '~/store/sync-slice';

/** Decides which advertised invitations the user sees. Each is shown once. */
export class InvitationList {
    private readonly shownInstanceNames = new Set<string>();
    private readonly rateLimiter: RateLimiter;

    constructor(private readonly core: CoreServices) {
        this.rateLimiter = new RateLimiter(core.platform.clock, MAX_INVITATIONS_PER_PERIOD);
    }

    updateInvitations(advertisedInvitations: NearbyDesktop[]): void {
        const advertisedNames = new Set(advertisedInvitations.map(invitation => invitation.instanceName));
        this.setInvitations(this.getInvitations().filter(invitation => advertisedNames.has(invitation.instanceName)));
        for (const invitation of advertisedInvitations) {
            if (!this.shownInstanceNames.has(invitation.instanceName) && !this.rateLimiter.isLimitReached())
                this.showInvitation(invitation);
        }
    }

    /** Sends nothing: the desktop does not learn that a phone saw its invitation. */
    dismissInvitation(instanceName: string): void {
        this.setInvitations(this.getInvitations().filter(invitation => invitation.instanceName !== instanceName));
    }

    private showInvitation(invitation: NearbyDesktop): void {
        this.shownInstanceNames.add(invitation.instanceName);
        this.rateLimiter.recordEvent();
        this.core.platform.clock.startTimer(PAIRING_TIMEOUT_MS, () => this.dismissInvitation(invitation.instanceName));
        this.setInvitations([...this.getInvitations(), invitation]);
    }

    private getInvitations(): NearbyDesktop[] {
        return this.core.store.getState().sync.invitations;
    }

    private setInvitations(invitations: NearbyDesktop[]): void {
        this.core.store.dispatch(syncStateChanged({ invitations }));
    }
}
