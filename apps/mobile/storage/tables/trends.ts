import type { Database } from "../database";

export class TrendTable {
  constructor(readonly database: Database) {}
}
