import { Database } from "node-sqlite3-wasm";

/** Real SQLite behind the app's `Database` interface: in memory, or in the file at `filePath`. */
export function createTestDatabase(filePath = undefined) {
  const sqlite = new Database(filePath);
  return {
    sqlite,
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
    // The data has to outlive the repository's reconnects.
    closeAsync: async () => {},
  };
}
