import { allTasks, getTasksOfType } from "./tasks.ts";
import { articles } from "./tips.ts";

test.each([
  ["shape", 20],
  ["mistake", 15],
  ["color", 40],
  ["prep", 20],
])("the %s trainer has %d tasks", (type, expectedCount) => {
  expect(getTasksOfType(type)).toHaveLength(expectedCount);
});

test.each(["id", "title"])("no two tasks share their %s", (field) => {
  expect(new Set(allTasks.map(({ task }) => task[field])).size).toBe(allTasks.length);
});

test("every task links to an existing article", () => {
  const articleIds = articles.map(({ id }) => id);
  expect(allTasks.filter(({ task }) => !articleIds.includes(task.articleId))).toEqual([]);
});
