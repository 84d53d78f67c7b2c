import type { Database } from "../database";
import { AttemptTable } from "./attempts";
import { DiaryTable } from "./diary";
import { IdSetTable } from "./idSet";
import { ProfileTable } from "./profile";
import { ProgressTable } from "./progress";
import { SessionTable } from "./sessions";
import { SnapshotTable } from "./snapshot";
import { StarterItemTable } from "./starterItems";
import { StepTickTable } from "./stepTicks";
import { TrendTable } from "./trends";

export interface Tables {
  attempts: AttemptTable;
  diary: DiaryTable;
  ownedKit: IdSetTable;
  profile: ProfileTable;
  progress: ProgressTable;
  selfCheckTicks: IdSetTable;
  sessions: SessionTable;
  snapshot: SnapshotTable;
  starterItems: StarterItemTable;
  stepTicks: StepTickTable;
  trends: TrendTable;
}

export function createTables(database: Database): Tables {
  return {
    attempts: new AttemptTable(database),
    diary: new DiaryTable(database),
    ownedKit: new IdSetTable(database, "owned_kit", "kit_item_id"),
    profile: new ProfileTable(database),
    progress: new ProgressTable(database),
    selfCheckTicks: new IdSetTable(database, "self_check_ticks", "item_id"),
    sessions: new SessionTable(database),
    snapshot: new SnapshotTable(database),
    starterItems: new StarterItemTable(database),
    stepTicks: new StepTickTable(database),
    trends: new TrendTable(database),
  };
}
