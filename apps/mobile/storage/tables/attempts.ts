import type { Attempt, AttemptType, TaskRecord, TaskRecords } from "@halfmoon/engine";
import type { Database, SqlValue } from "../database";

type AttemptRow = Omit<Attempt, "answer"> & { answer: string };

export class AttemptTable {
  constructor(private readonly database: Database) {}

  async insert(attempt: Attempt): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO attempts (id, task_type, task_id, score, answer, created_at, local_date, session_id)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        attempt.id,
        attempt.taskType,
        attempt.taskId,
        attempt.score,
        JSON.stringify(attempt.answer),
        attempt.createdAt,
        attempt.localDate,
        attempt.sessionId,
      ],
    );
  }

  async findById(attemptId: string): Promise<Attempt | undefined> {
    const [attempt] = await this.select("WHERE id = ?", [attemptId]);
    return attempt;
  }

  listBySession(sessionId: string): Promise<Attempt[]> {
    return this.select("WHERE session_id = ? ORDER BY sequence", [sessionId]);
  }

  /** Returns at most `limit` attempts, newest first. */
  listRecent(taskType: AttemptType, limit: number): Promise<Attempt[]> {
    return this.select("WHERE task_type = ? ORDER BY sequence DESC LIMIT ?", [taskType, limit]);
  }

  /** Takes three index lookups per task, however long the history is. */
  async getTaskRecords(taskIds: readonly string[]): Promise<TaskRecords> {
    const rows = await this.database.getAllAsync<TaskRecord & { taskId: string }>(
      `SELECT task.value AS taskId,
         (SELECT MAX(score) FROM attempts WHERE task_id = task.value) AS bestScore,
         latest.score AS lastScore, latest.local_date AS lastDate, latest.sequence AS lastSequence
       FROM json_each(?) AS task
       CROSS JOIN attempts AS latest
         ON latest.sequence = (SELECT MAX(sequence) FROM attempts WHERE task_id = task.value)`,
      [JSON.stringify(taskIds)],
    );
    return Object.fromEntries(rows.map(({ taskId, ...record }) => [taskId, record]));
  }

  private async select(clauses: string, parameters: SqlValue[]): Promise<Attempt[]> {
    const rows = await this.database.getAllAsync<AttemptRow>(
      `SELECT id, task_type AS taskType, task_id AS taskId, score, answer,
         created_at AS createdAt, local_date AS localDate, session_id AS sessionId
       FROM attempts ${clauses}`,
      parameters,
    );
    return rows.map((row) => ({ ...row, answer: JSON.parse(row.answer) }));
  }
}
