import type { Database } from "../database";

export class DiaryTable {
  constructor(private readonly database: Database) {}

  async countEntries(): Promise<number> {
    const [row] = await this.database.getAllAsync<{ entryCount: number }>(
      "SELECT COUNT(*) AS entryCount FROM diary_entries",
      [],
    );
    return row?.entryCount ?? 0;
  }
}
