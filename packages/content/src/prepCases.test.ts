import { prepCases } from "./prepCases.ts";
import { prepCaseSchema } from "./schemas/prepCase.ts";

function countCasesWhereCorrectLabelHas(selectLength) {
  return prepCases.filter(({ options, correctId }) => {
    const correctLabel = options.find(({ id }) => id === correctId).label;
    return correctLabel.length === selectLength(...options.map(({ label }) => label.length));
  }).length;
}

test.each(prepCaseSchema.shape.topic.options)("the topic %s has 5 cases", (topic) => {
  expect(prepCases.filter((prepCase) => prepCase.topic === topic)).toHaveLength(5);
});

test.each(["id", "title", "imageRef"])("every case has a unique %s", (field) => {
  expect(new Set(prepCases.map((prepCase) => prepCase[field])).size).toBe(prepCases.length);
});

test("consecutive cases have different topics", () => {
  const repeatedCases = prepCases.filter(
    ({ topic }, index) => topic === prepCases[index - 1]?.topic,
  );
  expect(repeatedCases).toEqual([]);
});

test("the correct label is the longest in at most 40% of cases", () => {
  expect(countCasesWhereCorrectLabelHas(Math.max) / prepCases.length).toBeLessThanOrEqual(0.4);
});

test("the correct label is the shortest in at most 40% of cases", () => {
  expect(countCasesWhereCorrectLabelHas(Math.min) / prepCases.length).toBeLessThanOrEqual(0.4);
});

describe.each(prepCases)("$id", (prepCase) => {
  test("matches the schema", () => {
    expect(prepCaseSchema.safeParse(prepCase).error).toBeUndefined();
  });

  test("has a reason on every option except the correct one", () => {
    const optionsWithoutReason = prepCase.options.filter(({ reason }) => reason === undefined);
    expect(optionsWithoutReason.map(({ id }) => id)).toEqual([prepCase.correctId]);
  });

  test("has labels of at most 35 characters without a final period", () => {
    for (const { label } of prepCase.options) expect(label).toMatch(/^.{0,34}[^.]$/);
  });
});
