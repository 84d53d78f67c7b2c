export * from "./mistakeScore.ts";
export * from "./nailProfile.ts";
