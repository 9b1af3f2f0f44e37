import { useSyncExternalStore } from 'react';
import type { ReadonlyObservable } from '~/utils/observable-value';

export function useObservable<Value>(observable: ReadonlyObservable<Value>): Value {
    return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders only when the selected value changes. selectValue must return a primitive or a stable reference. */
export function useObservableSelector<Value, Selected>(
    observable: ReadonlyObservable<Value>,
    selectValue: (value: Value) => Selected,
): Selected {
    return useSyncExternalStore(observable.subscribe, () => selectValue(observable.getValue()));
}
