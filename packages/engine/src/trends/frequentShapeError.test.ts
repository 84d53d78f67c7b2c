import { findFrequentShapeError } from "./frequentShapeError.ts";

const target = { sideL: 0.5, sideR: 0.5, length: 0.5, apexY: 0.5, corner: 0.5 };
const texts = { tooLow: "Too low.", tooHigh: "Too high." };
const tasks = ["first", "second"].map((id) => ({
  id,
  target,
  tolerance: 0.2,
  params: ["sideR", "length"],
  explanations: { sideR: texts, length: texts },
}));

function createAttempt(values, taskId = "first") {
  return { taskId, answer: { kind: "shape", values: { ...target, ...values } } };
}

const wide = createAttempt({ sideR: 0.7 });
const short = createAttempt({ length: 0.3 });

test("returns the most repeated error with its count", () => {
  expect(findFrequentShapeError([short, short, wide, wide, wide], tasks)).toMatchObject({
    parameter: "sideR",
    direction: "tooHigh",
    count: 3,
  });
});

test("links to the task in which the error last occurred", () => {
  const attempts = [createAttempt({ sideR: 0.7 }, "second"), wide];
  expect(findFrequentShapeError(attempts, tasks).taskId).toBe("second");
});

test("prefers the more recent error in a tie", () => {
  expect(findFrequentShapeError([short, wide, wide, short], tasks).parameter).toBe("length");
});

test.each([
  ["no attempts", []],
  ["a single error", [wide]],
  ["errors in opposite directions", [wide, createAttempt({ sideR: 0.3 })]],
  ["errors too small to explain", Array(2).fill(createAttempt({ sideR: 0.55 }))],
  ["attempts at a removed task", Array(2).fill(createAttempt({ sideR: 0.7 }, "removed"))],
])("returns null for %s", (_name, attempts) => {
  expect(findFrequentShapeError(attempts, tasks)).toBeNull();
});
