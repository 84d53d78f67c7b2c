import { findTask, SKIN_TONES } from "@halfmoon/content";
import {
  AREAS,
  type AttemptType,
  EXPERIENCE_LEVELS,
  GOALS,
  PHOTO_SLOTS,
  THEME_PREFERENCES,
  TIME_OF_DAY_PATTERN,
} from "@halfmoon/engine";
// Not Zod: Metro does not tree-shake, so even zod/mini would add about 500 KB of bytecode.
import {
  array,
  enums,
  integer,
  is,
  literal,
  nonempty,
  nullable,
  number,
  object,
  pattern,
  refine,
  type Struct,
  size,
  string,
  union,
  validate,
} from "superstruct";
import { PHOTO_FILE_NAME_PATTERN } from "@/services/photos/photoFiles";
import type { StoredRow, UserTableName } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";
import {
  countSchema,
  createJsonColumnSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from "./valueSchemas";

/** The id of a task that no longer exists is accepted with any type. */
function matchesTaskType(taskId: string, taskType: AttemptType): boolean {
  return (findTask(taskId)?.type ?? taskType) === taskType;
}

const photoFileNameSchema = pattern(string(), PHOTO_FILE_NAME_PATTERN);
/** The bound keeps the paths that are drawn from an answer finite. */
const coordinateSchema = size(number(), -10_000, 10_000);

const choiceAnswerSchema = createJsonColumnSchema(
  object({ kind: literal("choice"), optionId: idSchema }),
);

const ANSWER_SCHEMAS: Record<AttemptType, typeof choiceAnswerSchema> = {
  shape: createJsonColumnSchema(
    object({
      kind: literal("shape"),
      values: object({
        sideL: coordinateSchema,
        sideR: coordinateSchema,
        length: coordinateSchema,
        apexY: coordinateSchema,
        corner: coordinateSchema,
      }),
    }),
  ),
  mistake: createJsonColumnSchema(
    object({ kind: literal("tap"), point: object({ x: coordinateSchema, y: coordinateSchema }) }),
  ),
  color: choiceAnswerSchema,
  prep: choiceAnswerSchema,
  brush: createJsonColumnSchema(object({ kind: literal("strokes") })),
};

const plannedTaskSchema = refine(
  object({
    type: enums(AREAS),
    id: idSchema,
    reason: union([
      object({ kind: literal("unseen") }),
      object({ kind: literal("lowestArea"), score: number() }),
      object({ kind: enums(["missed", "review"]), date: dateSchema }),
    ]),
  }),
  "taskType",
  ({ id, type }) => matchesTaskType(id, type),
);

const ROW_SCHEMAS = {
  profile: object({
    id: literal(1),
    level: enums(EXPERIENCE_LEVELS),
    goals: createJsonColumnSchema(nonempty(array(enums(GOALS)))),
    theme: enums(THEME_PREFERENCES),
    skin_tone: nullable(enums(SKIN_TONES)),
    reminder_on: enums([0, 1]),
    reminder_time: pattern(string(), TIME_OF_DAY_PATTERN),
    created_at: instantSchema,
  }),
  progress: object({
    id: literal(1),
    xp: countSchema,
    streak: countSchema,
    last_active_date: nullable(dateSchema),
  }),
  earned_badges: object({ badge_id: idSchema, earned_at: instantSchema }),
  sessions: object({
    id: idSchema,
    date: dateSchema,
    task_refs: createJsonColumnSchema(nonempty(array(plannedTaskSchema))),
    status: enums(["pending", "inProgress", "done"]),
    completed_at: nullable(instantSchema),
  }),
  attempts: refine(
    object({
      sequence: size(integer(), 1, Number.MAX_SAFE_INTEGER),
      id: idSchema,
      task_type: enums([...AREAS, "brush"]),
      task_id: idSchema,
      score: size(integer(), 0, 100),
      answer: string(),
      created_at: instantSchema,
      local_date: dateSchema,
      session_id: nullable(idSchema),
    }),
    "answer",
    ({ task_id, task_type, answer }) =>
      matchesTaskType(task_id, task_type) && is(answer, ANSWER_SCHEMAS[task_type]),
  ),
  starter_items: object({
    ref_type: enums(["design", "article"]),
    ref_id: idSchema,
    sort_order: countSchema,
  }),
  owned_kit: object({ kit_item_id: idSchema }),
  step_ticks: object({ design_id: idSchema, step_index: countSchema }),
  self_check_ticks: object({ item_id: idSchema }),
  diary_entries: object({
    id: idSchema,
    before_uri: photoFileNameSchema,
    after_uri: photoFileNameSchema,
    note: string(),
    design_id: nullable(string()),
    created_at: instantSchema,
    updated_at: instantSchema,
  }),
  diary_drafts: object({
    id: idSchema,
    before_uri: nullable(photoFileNameSchema),
    after_uri: nullable(photoFileNameSchema),
    note: string(),
    design_id: nullable(string()),
    pending_slot: nullable(enums(PHOTO_SLOTS)),
  }),
} satisfies Record<UserTableName, unknown>;

export function parseRow(tableName: UserTableName, value: unknown): StoredRow {
  const [error, row] = validate(value, ROW_SCHEMAS[tableName] as unknown as Struct<StoredRow>);
  if (error) {
    throw new BackupError("damaged", `A row of table ${tableName} is invalid.`, { cause: error });
  }
  return row;
}
