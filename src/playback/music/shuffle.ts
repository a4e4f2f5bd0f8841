const UINT32_RANGE = 2 ** 32;

/** A linear congruential generator with the constants of Numerical Recipes; values are in [0, 1). */
function createRandomSource(seed: number): () => number {
    let state = seed >>> 0;
    return () => {
        state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
        return state / UINT32_RANGE;
    };
}

export function createSeed(): number {
    return Math.floor(Math.random() * UINT32_RANGE);
}

/** Returns a permutation that depends on `seed` alone. */
export function shuffleValues<Value extends object | string>(
    values: Value[],
    seed: number,
): Value[] {
    const getRandom = createRandomSource(seed);
    const shuffled: Value[] = [];
    for (const value of values) {
        // The "inside-out" form of the Fisher-Yates shuffle.
        const index = Math.floor(getRandom() * (shuffled.length + 1));
        shuffled.push(shuffled[index] ?? value);
        shuffled[index] = value;
    }
    return shuffled;
}

/** Inserts `additions` at random indexes, and keeps the relative order of `values`. */
export function insertAtRandom<Value extends object>(
    values: Value[],
    additions: Value[],
    seed: number,
): Value[] {
    const added = new Set(additions);
    let valueIndex = 0;
    return shuffleValues(values.concat(additions), seed).map(value =>
        added.has(value) ? value : (values[valueIndex++] ?? value),
    );
}
