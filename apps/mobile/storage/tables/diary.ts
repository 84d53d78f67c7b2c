import type { DiaryDraft, DiaryEntry } from "@halfmoon/engine";
import type { Database } from "../database";

const CONTENT_COLUMNS =
  "id, before_uri AS beforeUri, after_uri AS afterUri, note, design_id AS designId";
const SELECT_ENTRIES = `SELECT ${CONTENT_COLUMNS}, created_at AS createdAt, updated_at AS updatedAt
  FROM diary_entries`;
const SELECT_DRAFTS = `SELECT ${CONTENT_COLUMNS}, pending_slot AS pendingSlot FROM diary_drafts`;

interface EntryPageRequest {
  limit: number;
  designId?: string;
  /** The last entry of the previous page. */
  cursor?: Pick<DiaryEntry, "createdAt" | "id">;
}

export class DiaryTable {
  constructor(private readonly database: Database) {}

  async countEntries(): Promise<number> {
    const [row] = await this.database.getAllAsync<{ entryCount: number }>(
      "SELECT COUNT(*) AS entryCount FROM diary_entries",
      [],
    );
    return row?.entryCount ?? 0;
  }

  /** Newest first. */
  listEntries({ limit, designId, cursor }: EntryPageRequest): Promise<DiaryEntry[]> {
    return this.database.getAllAsync(
      `${SELECT_ENTRIES}
       WHERE ${designId ? "design_id = ?" : "TRUE"}
         AND ${cursor ? "(created_at, id) < (?, ?)" : "TRUE"}
       ORDER BY created_at DESC, id DESC LIMIT ?`,
      [...(designId ? [designId] : []), ...(cursor ? [cursor.createdAt, cursor.id] : []), limit],
    );
  }

  async findEntry(id: string): Promise<DiaryEntry | null> {
    const [row] = await this.database.getAllAsync<DiaryEntry>(`${SELECT_ENTRIES} WHERE id = ?`, [
      id,
    ]);
    return row ?? null;
  }

  async saveEntry(entry: DiaryEntry): Promise<void> {
    const { id, beforeUri, afterUri, note, designId, createdAt, updatedAt } = entry;
    await this.database.runAsync(
      `INSERT OR REPLACE INTO diary_entries (id, before_uri, after_uri, note, design_id, created_at, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, beforeUri, afterUri, note, designId, createdAt, updatedAt],
    );
  }

  async deleteEntry(id: string): Promise<void> {
    await this.database.runAsync("DELETE FROM diary_entries WHERE id = ?", [id]);
  }

  async findDraft(id: string): Promise<DiaryDraft | null> {
    const [row] = await this.database.getAllAsync<DiaryDraft>(`${SELECT_DRAFTS} WHERE id = ?`, [
      id,
    ]);
    return row ?? null;
  }

  async findDraftWithPendingSlot(): Promise<DiaryDraft | null> {
    const [row] = await this.database.getAllAsync<DiaryDraft>(
      `${SELECT_DRAFTS} WHERE pending_slot IS NOT NULL`,
      [],
    );
    return row ?? null;
  }

  async clearPendingSlots(): Promise<void> {
    await this.database.runAsync("UPDATE diary_drafts SET pending_slot = NULL", []);
  }

  async saveDraft(draft: DiaryDraft): Promise<void> {
    const { id, beforeUri, afterUri, note, designId, pendingSlot } = draft;
    await this.database.runAsync(
      `INSERT OR REPLACE INTO diary_drafts (id, before_uri, after_uri, note, design_id, pending_slot)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, beforeUri, afterUri, note, designId, pendingSlot],
    );
  }

  async deleteDraft(id: string): Promise<void> {
    await this.database.runAsync("DELETE FROM diary_drafts WHERE id = ?", [id]);
  }

  /** Returns those of `fileNames` that no entry and no draft refers to. */
  async findUnreferencedPhotos(fileNames: readonly string[]): Promise<string[]> {
    const rows = await this.database.getAllAsync<{ fileName: string }>(
      `SELECT value AS fileName FROM json_each(?)
       EXCEPT SELECT before_uri FROM diary_entries
       EXCEPT SELECT after_uri FROM diary_entries
       EXCEPT SELECT before_uri FROM diary_drafts
       EXCEPT SELECT after_uri FROM diary_drafts`,
      [JSON.stringify(fileNames)],
    );
    return rows.map(({ fileName }) => fileName);
  }
}
