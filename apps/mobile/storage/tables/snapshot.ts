import type { Database } from "../database";

export class SnapshotTable {
  constructor(readonly database: Database) {}
}
