const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a MINSTD generator of numbers in (0, 1). seed is a positive integer. */
export function createSeededRandom(seed: number): () => number {
    let state = (seed * MULTIPLIER) % MODULUS;
    return () => {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    };
}
