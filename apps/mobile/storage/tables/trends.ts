import type { TaskType } from "@halfmoon/content";
import {
  AREA_SCORE_WINDOW,
  type DateKey,
  type PracticeDay,
  TREND_DAY_COUNT,
} from "@halfmoon/engine";
import type { Database } from "../database";

/** Summaries of the attempts table. Each reads a bounded index range, however long the history is. */
export class TrendTable {
  constructor(private readonly database: Database) {}

  /** Returns the last practice days of `taskType` up to `lastDate`, oldest first. */
  async listPracticeDays(taskType: TaskType, lastDate: DateKey): Promise<PracticeDay[]> {
    const rows = await this.database.getAllAsync<{ date: DateKey; recentScores: string }>(
      `SELECT day.date,
         (SELECT json_group_array(score) FROM (
            SELECT score FROM attempts WHERE task_type = ? AND sequence <= day.last_sequence
            ORDER BY sequence DESC LIMIT ?)) AS recentScores
       FROM (SELECT local_date AS date, MAX(sequence) AS last_sequence FROM attempts
             WHERE task_type = ? AND local_date <= ?
             GROUP BY local_date ORDER BY local_date DESC LIMIT ?) AS day
       ORDER BY day.date`,
      [taskType, AREA_SCORE_WINDOW, taskType, lastDate, TREND_DAY_COUNT],
    );
    return rows.map(({ date, recentScores }) => ({ date, recentScores: JSON.parse(recentScores) }));
  }

  /** Returns those of `dates` that have an attempt of any type. */
  async filterPracticedDates(dates: readonly DateKey[]): Promise<DateKey[]> {
    const rows = await this.database.getAllAsync<{ date: DateKey }>(
      `SELECT day.value AS date FROM json_each(?) AS day
       WHERE EXISTS (SELECT 1 FROM attempts WHERE local_date = day.value)`,
      [JSON.stringify(dates)],
    );
    return rows.map(({ date }) => date);
  }
}
