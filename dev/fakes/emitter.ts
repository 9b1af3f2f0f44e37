import type { Unsubscribe } from '~/platform/unsubscribe';

/** The listeners of one event. */
export class Emitter<Payload = void> {
    private readonly listeners = new Set<(payload: Payload) => void>();

    get listenerCount(): number {
        return this.listeners.size;
    }

    readonly subscribe = (listener: (payload: Payload) => void): Unsubscribe => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    emit(payload: Payload): void {
        for (const listener of [...this.listeners]) listener(payload);
    }
}
