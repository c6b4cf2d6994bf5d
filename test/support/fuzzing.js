import fc from 'fast-check';

const SEED = 1;
const QUICK_RUN_DIVISOR = 50;
// A file takes milliseconds. The margin is for a busy machine.
const MAX_FILE_DURATION_MS = 5000;

export const FUZZ_TIMEOUT_MS = 15 * 60_000;

/**
 * Calls `checkFile` with files from `fileArbitrary`: `stressFileCount` of them if STRESS is 1, and
 * otherwise a fiftieth of that.
 */
export function fuzzFiles(fileArbitrary, stressFileCount, checkFile) {
    const property = fc.asyncProperty(fileArbitrary, async (file) => {
        const startTime = performance.now();
        await checkFile(file);
        expect(performance.now() - startTime).toBeLessThan(MAX_FILE_DURATION_MS);
    });
    const isStressRun = process.env.STRESS === '1';
    return fc.assert(property, {
        seed: SEED,
        numRuns: isStressRun ? stressFileCount : stressFileCount / QUICK_RUN_DIVISOR,
    });
}

function createOffsetArbitrary(bytes) {
    return fc.noBias(fc.nat(bytes.length - 1));
}

/** Generates the proper prefixes of the UTF-8 of `text`. */
export function createTruncationArbitrary(text) {
    const bytes = Buffer.from(text);
    return createOffsetArbitrary(bytes).map((length) => bytes.subarray(0, length));
}

/** Generates the UTF-8 of `text` with one to three bits flipped. */
export function createBitFlipArbitrary(text) {
    const bytes = Buffer.from(text);
    const flipArbitrary = fc.tuple(createOffsetArbitrary(bytes), fc.nat(7));
    return fc.array(flipArbitrary, { minLength: 1, maxLength: 3 }).map((flips) => {
        const corruptedBytes = Buffer.from(bytes);
        for (const [byteOffset, bitIndex] of flips) {
            corruptedBytes[byteOffset] ^= 1 << bitIndex;
        }
        return corruptedBytes;
    });
}
