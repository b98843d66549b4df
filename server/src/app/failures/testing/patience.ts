/** Thousands of requests or a score of restarts, on a machine that may be busy. */
export const PATIENCE = { timeout: 1_800_000 }
