export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Commits if `operation` resolves, and rolls back if it or the commit rejects. */
export async function runInTransaction<Result>(
  database: Database,
  operation: () => Promise<Result>,
): Promise<Result> {
  await database.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await operation();
    await database.execAsync("COMMIT");
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk; ROLLBACK then rejects.
    await Promise.allSettled([database.execAsync("ROLLBACK")]);
    throw error;
  }
}
