/** Element `n` migrates the database from `user_version` `n` to `n + 1`. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    level TEXT NOT NULL,
    goals TEXT NOT NULL,
    theme TEXT NOT NULL,
    skin_tone TEXT,
    reminder_on INTEGER NOT NULL,
    reminder_time TEXT NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE TABLE progress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    xp INTEGER NOT NULL,
    streak INTEGER NOT NULL,
    last_active_date TEXT
  );
  CREATE TABLE earned_badges (badge_id TEXT PRIMARY KEY, earned_at TEXT NOT NULL);
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    task_refs TEXT NOT NULL,
    status TEXT NOT NULL,
    completed_at TEXT
  );
  CREATE TABLE attempts (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    task_type TEXT NOT NULL,
    task_id TEXT NOT NULL,
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 100),
    answer TEXT NOT NULL,
    created_at TEXT NOT NULL,
    local_date TEXT NOT NULL,
    session_id TEXT REFERENCES sessions (id),
    UNIQUE (session_id, task_id)
  );
  CREATE INDEX attempts_by_type ON attempts (task_type, sequence);
  CREATE INDEX attempts_by_task ON attempts (task_id, sequence);
  CREATE INDEX attempts_by_task_score ON attempts (task_id, score);
  CREATE INDEX attempts_by_date ON attempts (local_date, task_type, score);
  CREATE INDEX attempts_by_type_date ON attempts (task_type, local_date, score);
  CREATE TABLE starter_items (
    ref_type TEXT NOT NULL,
    ref_id TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    PRIMARY KEY (ref_type, ref_id)
  );
  CREATE TABLE owned_kit (kit_item_id TEXT PRIMARY KEY);
  CREATE TABLE step_ticks (
    design_id TEXT NOT NULL,
    step_index INTEGER NOT NULL,
    PRIMARY KEY (design_id, step_index)
  );
  CREATE TABLE self_check_ticks (item_id TEXT PRIMARY KEY);
  CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY,
    before_uri TEXT NOT NULL,
    after_uri TEXT NOT NULL,
    note TEXT NOT NULL,
    design_id TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE INDEX diary_entries_by_date ON diary_entries (created_at, id);
  CREATE INDEX diary_entries_by_design ON diary_entries (design_id, created_at, id);
  CREATE TABLE diary_drafts (
    id TEXT PRIMARY KEY,
    before_uri TEXT,
    after_uri TEXT,
    note TEXT NOT NULL,
    design_id TEXT,
    pending_slot TEXT
  );
  `,
];
