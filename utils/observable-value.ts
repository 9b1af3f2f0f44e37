import type { Unsubscribe } from '~/platform/unsubscribe';

export interface ReadonlyObservable<Value> {
    getValue(): Value;
    subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** State that changes too often for Redux, or is not serializable. Components read it with useObservable. */
export class ObservableValue<Value> implements ReadonlyObservable<Value> {
    private readonly listeners = new Set<(value: Value) => void>();

    constructor(private value: Value) {}

    readonly getValue = (): Value => this.value;

    readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    };

    setValue(value: Value): void {
        if (Object.is(value, this.value)) return;
        this.value = value;
        for (const listener of [...this.listeners]) listener(value);
    }
}
