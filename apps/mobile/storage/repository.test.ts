import { createTestDatabase } from "@/test/testDatabase";
import { migrateDatabase, NewerDatabaseError } from "./migrate";
import { createRepository } from "./repository";

const PROGRESS = { xp: 40, streak: 2, lastActiveDate: "2026-06-10" };

function createTestRepository(database = createTestDatabase()) {
  return createRepository(async () => database);
}

function saveProgressAndFail(repository) {
  return repository.write(async (tables) => {
    await tables.progress.save(PROGRESS);
    throw new Error("injected failure");
  });
}

test("rolls back a write that fails", async () => {
  const repository = createTestRepository();
  await expect(saveProgressAndFail(repository)).rejects.toThrow("injected failure");
  expect((await repository.read((tables) => tables.progress.get())).xp).toBe(0);
});

test("keeps a write that overlaps a failing one", async () => {
  const repository = createTestRepository();
  await Promise.allSettled([
    saveProgressAndFail(repository),
    repository.write((tables) => tables.ownedKit.setTicked(["red"], true)),
  ]);
  expect(await repository.read((tables) => tables.ownedKit.list())).toEqual(["red"]);
});

test("rejects an attempt whose session does not exist", async () => {
  const attempt = {
    id: "a",
    taskType: "color",
    taskId: "t",
    score: 0,
    answer: {},
    createdAt: "",
    localDate: "",
    sessionId: "missing",
  };
  await expect(
    createTestRepository().write((tables) => tables.attempts.insert(attempt)),
  ).rejects.toThrow("FOREIGN KEY");
});

test("opens one connection for many operations", async () => {
  const openDatabase = jest.fn(async () => createTestDatabase());
  const repository = createRepository(openDatabase);
  await Promise.all([1, 2, 3].map(() => repository.read((tables) => tables.progress.get())));
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("replaces a released connection on the next operation", async () => {
  const database = createTestDatabase();
  const releasedDatabase = {
    ...database,
    getAllAsync: () => Promise.reject(new Error("NullPointerException")),
  };
  const repository = createRepository(
    jest.fn().mockResolvedValueOnce(releasedDatabase).mockResolvedValue(database),
  );
  await expect(repository.read((tables) => tables.progress.get())).rejects.toThrow();
  expect((await repository.read((tables) => tables.progress.get())).xp).toBe(0);
});

test("leaves a database from a newer version untouched", async () => {
  const database = createTestDatabase();
  database.sqlite.exec("CREATE TABLE future (id); PRAGMA user_version = 99");
  await expect(
    createTestRepository(database).read((tables) => tables.progress.get()),
  ).rejects.toThrow(NewerDatabaseError);
  expect(database.sqlite.all("SELECT name FROM sqlite_master")).toEqual([{ name: "future" }]);
});

test("a failed migration keeps the previous version and its tables", async () => {
  const database = createTestDatabase();
  const migrations = ["CREATE TABLE notes (text)", "DROP TABLE notes; INVALID SQL"];
  await expect(migrateDatabase(database, migrations)).rejects.toThrow();
  expect(
    database.sqlite.all("SELECT name, user_version FROM sqlite_master, pragma_user_version"),
  ).toEqual([{ name: "notes", user_version: 1 }]);
});
