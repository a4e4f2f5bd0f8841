/** Keeps the last value with each key, at the index of the first. */
export function removeDuplicates<Value>(
    values: Value[],
    getKey: (value: Value) => unknown,
): Value[] {
    return [...new Map(values.map(value => [getKey(value), value])).values()];
}

export function splitIntoBatches<Value>(values: Value[], batchSize: number): Value[][] {
    return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
        values.slice(index * batchSize, (index + 1) * batchSize),
    );
}
