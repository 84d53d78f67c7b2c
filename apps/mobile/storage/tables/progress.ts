import type { EarnedBadge, Progress } from "@halfmoon/engine";
import type { Database } from "../database";

export class ProgressTable {
  constructor(private readonly database: Database) {}

  async get(): Promise<Progress> {
    const [row] = await this.database.getAllAsync<Progress>(
      "SELECT xp, streak, last_active_date AS lastActiveDate FROM progress",
      [],
    );
    return row ?? { xp: 0, streak: 0, lastActiveDate: null };
  }

  async save({ xp, streak, lastActiveDate }: Progress): Promise<void> {
    await this.database.runAsync(
      "INSERT OR REPLACE INTO progress (id, xp, streak, last_active_date) VALUES (1, ?, ?, ?)",
      [xp, streak, lastActiveDate],
    );
  }

  listBadges(): Promise<EarnedBadge[]> {
    return this.database.getAllAsync(
      "SELECT badge_id AS badgeId, earned_at AS at FROM earned_badges ORDER BY rowid",
      [],
    );
  }

  async insertBadge({ badgeId, at }: EarnedBadge): Promise<void> {
    await this.database.runAsync("INSERT INTO earned_badges (badge_id, earned_at) VALUES (?, ?)", [
      badgeId,
      at,
    ]);
  }
}
