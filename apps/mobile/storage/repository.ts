import { type Database, runInTransaction } from "./database";
import { migrateDatabase } from "./migrate";
import { MIGRATIONS } from "./schema";
import { createSerialQueue } from "./serialQueue";
import { createTables, type Tables } from "./tables";

export type TableOperation<Result> = (tables: Tables) => Promise<Result>;

/**
 * The only access to user data. Operations run one at a time on one connection, so an operation
 * must not call the repository again: it would wait for itself.
 */
export interface Repository {
  read<Result>(operation: TableOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: TableOperation<Result>): Promise<Result>;
  /** Rebuilds the database file without its free pages. */
  compact(): Promise<void>;
}

export function createRepository(openDatabase: () => Promise<Database>): Repository {
  let connection: Database | undefined;
  const runSerially = createSerialQueue();

  async function runConnected<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    try {
      if (!connection) {
        connection = await openDatabase();
        await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
        await migrateDatabase(connection, MIGRATIONS);
      }
      return await operation(connection);
    } catch (error) {
      // The native handle may have been released, so the next operation opens a new connection.
      await Promise.allSettled([connection?.closeAsync()]);
      connection = undefined;
      throw error;
    }
  }

  function enqueueOperation<Result>(
    operation: (database: Database) => Promise<Result>,
  ): Promise<Result> {
    return runSerially(() => runConnected(operation));
  }

  return {
    read: (operation) => enqueueOperation((database) => operation(createTables(database))),
    write: (operation) =>
      enqueueOperation((database) =>
        runInTransaction(database, () => operation(createTables(database))),
      ),
    compact: () => enqueueOperation((database) => database.execAsync("VACUUM")),
  };
}
