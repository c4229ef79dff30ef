/** `npm run test:stress` sets STRESS for the long run. SEED repeats a run. */
export const IS_STRESS_RUN = process.env.STRESS === '1';
export const SEED = Number(process.env.SEED ?? (IS_STRESS_RUN ? Date.now() % 1_000_000 : 1));
export const TIMEOUT_MS = IS_STRESS_RUN ? 3_600_000 : 120_000;
