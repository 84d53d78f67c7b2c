import { mistakeTasks } from "./mistakeTasks.ts";
import { skinToneSchema } from "./schemas/common.ts";
import { mistakeTaskSchema } from "./schemas/mistakeTask.ts";

test.each(mistakeTasks)("$id matches the schema", (task) => {
  expect(mistakeTaskSchema.safeParse(task).error).toBeUndefined();
});

test.each(["id", "title", "svgRef", "flawName"])("has 15 different values of %s", (field) => {
  expect(new Set(mistakeTasks.map((task) => task[field])).size).toBe(15);
});

test("shows every skin tone", () => {
  const skinTones = new Set(mistakeTasks.map(({ skinTone }) => skinTone));
  expect(skinTones).toEqual(new Set(skinToneSchema.options));
});

test("describes the flawed region at the greatest length in at most 40% of tasks", () => {
  const revealingTasks = mistakeTasks.filter(({ regions, area }) => {
    const longestLength = Math.max(...regions.map(({ description }) => description.length));
    return regions.some(
      ({ name, description }) => name === area && description.length === longestLength,
    );
  });
  expect(revealingTasks.length / mistakeTasks.length).toBeLessThanOrEqual(0.4);
});
