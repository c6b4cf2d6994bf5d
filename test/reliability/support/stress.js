export const IS_STRESS_RUN = process.env.STRESS === '1';

/** Returns the seeds 1 to `seedCount`. */
export function listSeeds(seedCount) {
    return Array.from({ length: seedCount }, (_, index) => index + 1);
}
