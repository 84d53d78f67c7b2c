import { findIncompleteStage } from "./completion.ts";

test("returns the first stage whose best score is below 80", () => {
  const records = { "brush-wave-trace": { bestScore: 80 }, "brush-wave-dots": { bestScore: 79 } };
  expect(findIncompleteStage("wave", records)).toBe("dots");
});

test("returns undefined when all three stages are passed", () => {
  const records = {
    "brush-wave-trace": { bestScore: 80 },
    "brush-wave-dots": { bestScore: 90 },
    "brush-wave-freehand": { bestScore: 100 },
  };
  expect(findIncompleteStage("wave", records)).toBeUndefined();
});
