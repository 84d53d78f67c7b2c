import { kitItems } from "@halfmoon/content";
import {
  addDays,
  calculateTaskXp,
  SESSION_BONUS_XP,
  type ThemePreference,
  toDateKey,
} from "@halfmoon/engine";
import { saveOnboarding } from "@/state/profile";
import { type Database, runInTransaction } from "@/storage/database";
import { migrateDatabase } from "@/storage/migrate";
import { MIGRATIONS } from "@/storage/schema";
import { createTables } from "@/storage/tables";
import { generateHistory } from "./generateHistory";
import { listEarnedBadges } from "./listEarnedBadges";
import type { DemoProfile } from "./profiles";

const DEMO_KIT_ITEM_IDS = [
  ...kitItems.filter(({ group }) => group === "basics").map(({ id }) => id),
  "sheer-pink",
  "white",
  "cherry",
];

async function dropAllTables(database: Database): Promise<void> {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`).join("");
  await database.execAsync(`PRAGMA foreign_keys = OFF; ${dropStatements} PRAGMA user_version = 0`);
}

/** Inserts `rows` in one statement. Each row lists its values in the table's column order. */
async function insertRows(database: Database, tableName: string, rows: unknown[][]): Promise<void> {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`);
  if (!columns) return;
  await database.runAsync(
    `INSERT INTO ${tableName} SELECT ${columns.join(", ")} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Replaces the content of `database` with the profile, sessions and attempts of `demoProfile`. */
export async function seedHistory(
  database: Database,
  demoProfile: DemoProfile,
  { theme, now }: { theme: ThemePreference; now: Date },
): Promise<void> {
  await dropAllTables(database);
  await migrateDatabase(database, MIGRATIONS);
  if (!demoProfile.isOnboarded) return;

  const tables = createTables(database);
  const today = toDateKey(now);
  const { sessions, attempts } = generateHistory(demoProfile, today);
  await runInTransaction(database, async () => {
    const level = sessions.length > 0 ? "learning" : "novice";
    const onboardedAt = new Date(attempts[0]?.createdAt ?? now);
    await saveOnboarding(tables, { level, goals: ["shapes", "color"] }, onboardedAt);
    await tables.profile.save({ ...(await tables.profile.get()), theme });
    if (sessions.length === 0) return;

    await insertRows(
      database,
      "sessions",
      sessions.map(({ id, date, taskRefs, status, completedAt }) => [
        id,
        date,
        taskRefs,
        status,
        completedAt,
      ]),
    );
    await insertRows(
      database,
      "attempts",
      attempts.map((attempt, index) => [
        index + 1,
        attempt.id,
        attempt.taskType,
        attempt.taskId,
        attempt.score,
        attempt.answer,
        attempt.createdAt,
        attempt.localDate,
        attempt.sessionId,
      ]),
    );
    await tables.ownedKit.setTicked(DEMO_KIT_ITEM_IDS, true);
    const taskXp = attempts.reduce((sum, { score }) => sum + calculateTaskXp(score), 0);
    await tables.progress.save({
      xp: taskXp + sessions.length * SESSION_BONUS_XP,
      streak: sessions.length,
      lastActiveDate: addDays(today, -1),
    });
    for (const badge of listEarnedBadges({ sessions, attempts })) {
      await tables.progress.insertBadge(badge);
    }
  });
}
