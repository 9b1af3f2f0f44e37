import { syncStateChanged } from '~/store/sync-slice';
import { PairingAttempt, type PairingDependencies, type PairingTarget } from './pairing-attempt';

/** The actions of the pairing sheet. At most one attempt runs, and none starts without the user. */
export class PairingController {
    private attempt: PairingAttempt | null = null;

    constructor(private readonly dependencies: PairingDependencies) {}

    /** Ignored while an attempt runs, as after a double tap. */
    startPairing(target: PairingTarget): void {
        const { store } = this.dependencies.core;
        const phase = store.getState().sync.pairing?.phase;
        if (phase === 'connecting' || phase === 'comparing') return;
        store.dispatch(syncStateChanged({ pairing: { phase: 'connecting', desktopName: target.name } }));
        this.attempt = new PairingAttempt(this.dependencies, target);
        this.attempt.start();
    }

    retryPairing(): void {
        if (this.attempt) this.startPairing(this.attempt.target);
    }

    confirmCode(): void {
        this.attempt?.confirmCode();
    }

    /** Declines an unfinished pairing, or dismisses the outcome of a finished one. */
    closePairing(): void {
        this.attempt?.cancelAttempt();
        this.attempt = null;
        this.dependencies.core.store.dispatch(syncStateChanged({ pairing: null }));
    }
}
