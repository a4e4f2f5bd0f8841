import { useSyncExternalStore } from 'react';
import type { Observable } from './createObservable';

/** Renders again only when the result of `select` changes, which must not be a new object. */
export function useObservable<Value, Result>(
    observable: Observable<Value>,
    select: (value: Value) => Result,
): Result {
    return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
