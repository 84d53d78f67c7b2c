/** An unfilled stroke with round ends and corners. */
export const ROUND_LINE_PROPS = {
  fill: "none",
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;
