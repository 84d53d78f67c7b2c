import type { Database } from "../database";

export class StepTickTable {
  constructor(private readonly database: Database) {}

  async list(designId: string): Promise<number[]> {
    const rows = await this.database.getAllAsync<{ stepIndex: number }>(
      "SELECT step_index AS stepIndex FROM step_ticks WHERE design_id = ?",
      [designId],
    );
    return rows.map(({ stepIndex }) => stepIndex);
  }

  async setTicked(
    designId: string,
    stepIndexes: readonly number[],
    isTicked: boolean,
  ): Promise<void> {
    await this.database.runAsync(
      isTicked
        ? "INSERT OR IGNORE INTO step_ticks SELECT ?, value FROM json_each(?)"
        : "DELETE FROM step_ticks WHERE design_id = ? AND step_index IN (SELECT value FROM json_each(?))",
      [designId, JSON.stringify(stepIndexes)],
    );
  }

  async countByDesign(): Promise<Record<string, number>> {
    const rows = await this.database.getAllAsync<{ designId: string; tickCount: number }>(
      "SELECT design_id AS designId, COUNT(*) AS tickCount FROM step_ticks GROUP BY design_id",
      [],
    );
    return Object.fromEntries(rows.map(({ designId, tickCount }) => [designId, tickCount]));
  }
}
