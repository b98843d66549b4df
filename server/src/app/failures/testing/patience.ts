/** Thousands of requests or a score of restarts, on a machine that may be busy. */
export const PATIENCE = { timeout: 900_000 }
