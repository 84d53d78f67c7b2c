export const PROPERTY_OPTIONS = { seed: 20_260_610, numRuns: 200 };
