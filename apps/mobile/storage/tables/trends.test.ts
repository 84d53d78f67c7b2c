import { addDays } from "@halfmoon/engine";
import { insertAttempts } from "@/test/insertAttempts";
import { createTestServices, TEST_TODAY } from "@/test/testServices";

const YESTERDAY = addDays(TEST_TODAY, -1);

const listColorDays = (tables) => tables.trends.listPracticeDays("color", TEST_TODAY);
const filterDates = (tables) => tables.trends.filterPracticedDates([YESTERDAY, TEST_TODAY]);

async function readAfterAttempts(attempts, read) {
  const services = createTestServices();
  await insertAttempts(services, attempts);
  return services.repository.read(read);
}

test("a practice day includes the scores of earlier days", async () => {
  const attempts = [
    { localDate: YESTERDAY, score: 10 },
    { localDate: TEST_TODAY, score: 20 },
    { localDate: TEST_TODAY, score: 30 },
  ];
  expect(await readAfterAttempts(attempts, listColorDays)).toEqual([
    { date: YESTERDAY, recentScores: [10] },
    { date: TEST_TODAY, recentScores: [30, 20, 10] },
  ]);
});

test("a practice day has at most 10 scores", async () => {
  const [day] = await readAfterAttempts(Array(12).fill({ localDate: TEST_TODAY }), listColorDays);
  expect(day.recentScores).toHaveLength(10);
});

test("the last 14 practice days are listed, however long ago they were", async () => {
  const dates = Array.from({ length: 20 }, (_, index) => addDays("2024-01-01", index * 3));
  const days = await readAfterAttempts(
    dates.map((localDate) => ({ localDate })),
    listColorDays,
  );
  expect(days.map(({ date }) => date)).toEqual(dates.slice(-14));
});

test.each([
  ["another area", { localDate: TEST_TODAY, taskType: "prep" }],
  ["a future date", { localDate: "2030-01-01" }],
])("an attempt of %s is not a practice day", async (_name, attempt) => {
  expect(await readAfterAttempts([attempt], listColorDays)).toEqual([]);
});

test("a brush attempt makes its date a practiced date", async () => {
  const attempts = [{ localDate: YESTERDAY, taskType: "brush" }];
  expect(await readAfterAttempts(attempts, filterDates)).toEqual([YESTERDAY]);
});

test.each([
  ["listPracticeDays", listColorDays],
  ["filterPracticedDates", filterDates],
])("%s reads attempts only through index searches", async (_name, read) => {
  const { repository, database } = createTestServices();
  const getAll = jest.spyOn(database, "getAllAsync");
  await repository.read(read);
  const [sql, parameters] = getAll.mock.lastCall;
  const plan = database.sqlite.all(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  const steps = plan.map(({ detail }) => detail).join("\n");
  expect(steps).toMatch(/SEARCH attempts .*USING COVERING INDEX/);
  expect(steps).not.toMatch(/SCAN attempts|TEMP B-TREE FOR GROUP BY/);
});
