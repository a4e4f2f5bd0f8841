import { createEmitter } from './createEmitter';

export interface Observable<Value> {
    getValue(): Value;
    /** Returns the function that removes the listener. */
    subscribe(listener: () => void): () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
    setValue(value: Value): void;
}

/** Holds state that changes too often for the Redux store, or that must not enter it. */
export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
    const changes = createEmitter();
    let currentValue = initialValue;
    return {
        getValue: () => currentValue,
        subscribe: changes.addListener,
        setValue(value) {
            if (value !== currentValue) {
                currentValue = value;
                changes.emit();
            }
        },
    };
}
