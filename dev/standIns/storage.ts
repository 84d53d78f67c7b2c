import type { Database, SqlValue } from "@/storage/database";
import type { Switches } from "../switches";

const SLOW_READ_MILLISECONDS = 2000;

/** Wraps `database` so that its statements fail or slow down while the matching switch is on. */
export function withStorageFaults(database: Database, switches: Switches): Database {
  return {
    execAsync: (sql) => database.execAsync(sql),
    closeAsync: () => database.closeAsync(),
    async runAsync(sql, parameters) {
      if (switches.isOn("failWrites") || switches.isOn("diskFull")) {
        throw new Error("SQLITE_FULL: database or disk is full");
      }
      return database.runAsync(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      if (switches.isOn("failReads")) throw new Error("SQLITE_IOERR: disk I/O error");
      if (switches.isOn("slowReads")) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MILLISECONDS));
      }
      return database.getAllAsync<Row>(sql, parameters);
    },
  };
}
