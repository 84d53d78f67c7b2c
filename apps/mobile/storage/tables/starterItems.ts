import type { StarterSet } from "@halfmoon/engine";
import type { Database } from "../database";

type RefType = "design" | "article";

export class StarterItemTable {
  constructor(private readonly database: Database) {}

  async get(): Promise<StarterSet> {
    return { designIds: await this.listIds("design"), articleIds: await this.listIds("article") };
  }

  async replace({ designIds, articleIds }: StarterSet): Promise<void> {
    await this.database.runAsync("DELETE FROM starter_items", []);
    await this.insertIds("design", designIds);
    await this.insertIds("article", articleIds);
  }

  private async listIds(refType: RefType): Promise<string[]> {
    const rows = await this.database.getAllAsync<{ refId: string }>(
      "SELECT ref_id AS refId FROM starter_items WHERE ref_type = ? ORDER BY sort_order",
      [refType],
    );
    return rows.map(({ refId }) => refId);
  }

  private async insertIds(refType: RefType, refIds: string[]): Promise<void> {
    await this.database.runAsync(
      "INSERT INTO starter_items (ref_type, ref_id, sort_order) SELECT ?, value, key FROM json_each(?)",
      [refType, JSON.stringify(refIds)],
    );
  }
}
