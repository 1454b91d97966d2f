/** A fixed seed makes every fast-check run repeatable. */
export const PROPERTY_SETTINGS = { seed: 20270110, numRuns: 300 };
