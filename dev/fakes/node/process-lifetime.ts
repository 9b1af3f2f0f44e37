import { setImmediate } from 'node:timers/promises';
import { Emitter } from '../emitter';

/** The lifetime of a simulated app process. Its JavaScript cannot be stopped, so termination suspends it at its next native call. */
export class ProcessLifetime {
    private isTerminated = false;
    private readonly termination = new Emitter();
    readonly subscribeToTermination = this.termination.subscribe;

    terminate(): void {
        if (this.isTerminated) return;
        this.isTerminated = true;
        this.termination.emit();
    }

    /** Starts operation synchronously and settles in a later turn of the event loop. After terminate, it neither starts nor settles. */
    async runNativeCall<Result>(operation: () => Promise<Result> | Result): Promise<Result> {
        if (this.isTerminated) await new Promise(() => {});
        try {
            return await operation();
        } finally {
            await setImmediate();
            if (this.isTerminated) await new Promise(() => {});
        }
    }
}
