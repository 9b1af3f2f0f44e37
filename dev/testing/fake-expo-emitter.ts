import { EventEmitter } from 'node:events';

/** The event interface of Expo modules and shared objects. */
export class FakeExpoEmitter {
    private readonly emitter = new EventEmitter();

    addListener(eventName: string, listener: (payload: unknown) => void): { remove(): void } {
        this.emitter.on(eventName, listener);
        return { remove: () => this.emitter.off(eventName, listener) };
    }

    removeAllListeners(eventName: string): void {
        this.emitter.removeAllListeners(eventName);
    }

    emit(eventName: string, payload?: unknown): void {
        this.emitter.emit(eventName, payload);
    }
}
