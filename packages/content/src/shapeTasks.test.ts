import { shapeGuideSchema, shapeTaskSchema } from "./schemas/shapeTask.ts";
import { shapeGuides, shapeTasks } from "./shapeTasks.ts";

const SHAPES = ["square", "softSquare", "oval", "almond", "ballerina"];

test("every task matches its schema", () => {
  expect(shapeTaskSchema.array().parse(shapeTasks)).toEqual(shapeTasks);
});

test("every shape has a valid guide", () => {
  expect(
    shapeGuideSchema
      .array()
      .parse(shapeGuides)
      .map(({ shape }) => shape),
  ).toEqual(SHAPES);
});

test.each(SHAPES)("%s has 4 tasks that end with all five parameters", (shape) => {
  const parameterCounts = shapeTasks
    .filter((task) => task.shape === shape)
    .map(({ params }) => params.length);
  expect(parameterCounts).toEqual([...parameterCounts.slice(0, 3).sort(), 5]);
});

describe.each(shapeTasks)("$id", ({ params, start, target, tolerance, explanations }) => {
  test("starts each active handle at least one tolerance from its target", () => {
    expect(
      params.filter((parameter) => Math.abs(start[parameter] - target[parameter]) < tolerance),
    ).toEqual([]);
  });

  test("starts each hidden handle at its target", () => {
    expect(
      Object.keys(target).filter((parameter) => start[parameter] !== target[parameter]),
    ).toEqual(params);
  });

  test("explains every active parameter", () => {
    expect(Object.keys(explanations)).toEqual(params);
  });
});
