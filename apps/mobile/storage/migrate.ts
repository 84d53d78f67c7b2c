import { type Database, runInTransaction } from "./database";

export class NewerDatabaseError extends Error {}

/** Applies the pending `migrations`, each in one transaction together with its `user_version`. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Database schemaVersion ${schemaVersion} exceeds supported version ${migrations.length}.`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(database, () =>
      database.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
