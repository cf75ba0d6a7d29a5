/** Returns the parameters for fc.assert. PROPERTY_SEED and PROPERTY_RUNS override them. */
export const getPropertyParameters = (runCount) => ({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? runCount),
});
