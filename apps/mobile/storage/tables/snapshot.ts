import type { Database, SqlValue } from "../database";

/** Every table of user data. A table comes after the tables that it references. */
export const USER_TABLE_NAMES = [
  "profile",
  "progress",
  "earned_badges",
  "sessions",
  "attempts",
  "starter_items",
  "owned_kit",
  "step_ticks",
  "self_check_ticks",
  "diary_entries",
  "diary_drafts",
] as const;

export type UserTableName = (typeof USER_TABLE_NAMES)[number];

/** A row as it is stored, keyed by column name. */
export type StoredRow = Record<string, SqlValue>;

export type RowCounts = Record<UserTableName, number>;

const PAGE_SIZE = 250;

/** All tables as stored rows, for backup, restore and erase. */
export class SnapshotTable {
  constructor(private readonly database: Database) {}

  async countRows(): Promise<RowCounts> {
    const columns = USER_TABLE_NAMES.map((name) => `(SELECT COUNT(*) FROM ${name}) AS ${name}`);
    const [rowCounts] = await this.database.getAllAsync<RowCounts>(`SELECT ${columns.join()}`, []);
    return rowCounts as RowCounts;
  }

  /** Passes the rows of `tableName` to `onPage` in insertion order, one page at a time. */
  async forEachPage(
    tableName: UserTableName,
    onPage: (rows: StoredRow[]) => Promise<void>,
  ): Promise<void> {
    let lastRowId = 0;
    while (true) {
      const page = await this.database.getAllAsync<StoredRow & { rowId: number }>(
        `SELECT rowid AS rowId, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [lastRowId, PAGE_SIZE],
      );
      const lastRow = page.at(-1);
      if (!lastRow) return;
      lastRowId = lastRow.rowId;
      await onPage(page.map(({ rowId: _rowId, ...row }) => row));
    }
  }

  /** Returns each photo file name that an entry or a draft refers to, once. */
  async listPhotoFileNames(): Promise<string[]> {
    const rows = await this.database.getAllAsync<{ fileName: string }>(
      `SELECT before_uri AS fileName FROM diary_entries
       UNION SELECT after_uri FROM diary_entries
       UNION SELECT before_uri FROM diary_drafts WHERE before_uri IS NOT NULL
       UNION SELECT after_uri FROM diary_drafts WHERE after_uri IS NOT NULL`,
      [],
    );
    return rows.map(({ fileName }) => fileName);
  }

  /** Inserts `rows` in order. Their keys become column names in SQL, so validate them first. */
  async insertRows(tableName: UserTableName, rows: readonly StoredRow[]): Promise<void> {
    const [firstRow] = rows;
    if (!firstRow) return;
    const columnNames = Object.keys(firstRow);
    const values = columnNames.map((name) => `value ->> '${name}'`);
    await this.database.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join()})
       SELECT ${values.join()} FROM json_each(?) ORDER BY key`,
      [JSON.stringify(rows)],
    );
  }

  async deleteAllRows(): Promise<void> {
    for (const tableName of [...USER_TABLE_NAMES].reverse()) {
      await this.database.runAsync(`DELETE FROM ${tableName}`, []);
    }
  }
}
