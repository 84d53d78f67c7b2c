import type { Database } from "../database";

/** A table with one id column, in which a row's presence means "ticked". */
export class IdSetTable {
  constructor(
    private readonly database: Database,
    private readonly tableName: string,
    private readonly columnName: string,
  ) {}

  async list(): Promise<string[]> {
    const rows = await this.database.getAllAsync<{ id: string }>(
      `SELECT ${this.columnName} AS id FROM ${this.tableName} ORDER BY rowid`,
      [],
    );
    return rows.map(({ id }) => id);
  }

  async setTicked(ids: readonly string[], isTicked: boolean): Promise<void> {
    await this.database.runAsync(
      isTicked
        ? `INSERT OR IGNORE INTO ${this.tableName} SELECT value FROM json_each(?)`
        : `DELETE FROM ${this.tableName} WHERE ${this.columnName} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }
}
