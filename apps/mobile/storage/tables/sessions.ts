import type { DateKey, Session } from "@halfmoon/engine";
import type { Database } from "../database";

type SessionRow = Omit<Session, "taskRefs"> & { taskRefs: string };

export class SessionTable {
  constructor(private readonly database: Database) {}

  async findByDate(date: DateKey): Promise<Session | undefined> {
    const [row] = await this.database.getAllAsync<SessionRow>(
      `SELECT id, date, task_refs AS taskRefs, status, completed_at AS completedAt
       FROM sessions WHERE date = ?`,
      [date],
    );
    return row && { ...row, taskRefs: JSON.parse(row.taskRefs) };
  }

  async save(session: Session): Promise<void> {
    await this.database.runAsync(
      `INSERT INTO sessions (id, date, task_refs, status, completed_at) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET status = excluded.status, completed_at = excluded.completed_at`,
      [
        session.id,
        session.date,
        JSON.stringify(session.taskRefs),
        session.status,
        session.completedAt,
      ],
    );
  }
}
