import { findTask } from "@halfmoon/content";
import {
  type Answer,
  type AttemptType,
  EXPERIENCE_LEVELS,
  GOALS,
  PHOTO_SLOTS,
  type PlannedTask,
  THEME_PREFERENCES,
  TIME_OF_DAY_PATTERN,
} from "@halfmoon/engine";
import * as z from "zod/mini";
import { PHOTO_FILE_NAME_PATTERN } from "@/services/photos/photoFiles";
import type { StoredRow, UserTableName } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";

const TASK_TYPES = ["shape", "mistake", "color", "prep"] as const;

const ANSWER_KINDS: Record<AttemptType, Answer["kind"]> = {
  shape: "shape",
  mistake: "tap",
  color: "choice",
  prep: "choice",
  brush: "strokes",
};

/** Returns `undefined` for malformed JSON, which no schema accepts. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Validates the JSON in a text column and leaves the text as it is. */
function createJsonColumnSchema(schema: z.ZodMiniType): z.ZodMiniString {
  return z.string().check(z.refine((text) => schema.safeParse(parseJson(text)).success));
}

/** The id of a task that no longer exists is accepted with any type. */
function matchesTaskType(taskId: string, taskType: AttemptType): boolean {
  return (findTask(taskId)?.type ?? taskType) === taskType;
}

export const countSchema = z.int().check(z.gte(0));
const idSchema = z.string().check(z.minLength(1), z.maxLength(200));
const instantSchema = z.iso.datetime();
const dateSchema = z.iso.date();
const scoreSchema = z.int().check(z.gte(0), z.lte(100));
const photoFileNameSchema = z.string().check(z.regex(PHOTO_FILE_NAME_PATTERN));
/** The bound keeps the paths that are drawn from an answer finite. */
const coordinateSchema = z.number().check(z.gte(-10_000), z.lte(10_000));

const answerSchema: z.ZodMiniType<Answer> = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("shape"),
    values: z.record(z.enum(["sideL", "sideR", "length", "apexY", "corner"]), coordinateSchema),
  }),
  z.object({
    kind: z.literal("tap"),
    point: z.object({ x: coordinateSchema, y: coordinateSchema }),
  }),
  z.object({ kind: z.literal("choice"), optionId: idSchema }),
  z.object({ kind: z.literal("strokes") }),
]);

const plannedTaskSchema: z.ZodMiniType<PlannedTask> = z
  .object({
    type: z.enum(TASK_TYPES),
    id: idSchema,
    reason: z.discriminatedUnion("kind", [
      z.object({ kind: z.literal("unseen") }),
      z.object({ kind: z.literal("lowestArea"), score: z.number() }),
      z.object({ kind: z.enum(["missed", "review"]), date: dateSchema }),
    ]),
  })
  .check(z.refine(({ id, type }) => matchesTaskType(id, type)));

const ROW_SCHEMAS: Record<UserTableName, z.ZodMiniType<StoredRow>> = {
  profile: z.strictObject({
    id: z.literal(1),
    level: z.enum(EXPERIENCE_LEVELS),
    goals: createJsonColumnSchema(z.array(z.enum(GOALS)).check(z.minLength(1))),
    theme: z.enum(THEME_PREFERENCES),
    skin_tone: z.nullable(z.enum(["fair", "light", "tan", "brown", "deep"])),
    reminder_on: z.literal([0, 1]),
    reminder_time: z.string().check(z.regex(TIME_OF_DAY_PATTERN)),
    created_at: instantSchema,
  }),
  progress: z.strictObject({
    id: z.literal(1),
    xp: countSchema,
    streak: countSchema,
    last_active_date: z.nullable(dateSchema),
  }),
  earned_badges: z.strictObject({ badge_id: idSchema, earned_at: instantSchema }),
  sessions: z.strictObject({
    id: idSchema,
    date: dateSchema,
    task_refs: createJsonColumnSchema(z.array(plannedTaskSchema).check(z.minLength(1))),
    status: z.enum(["pending", "inProgress", "done"]),
    completed_at: z.nullable(instantSchema),
  }),
  attempts: z
    .strictObject({
      sequence: z.int().check(z.gte(1)),
      id: idSchema,
      task_type: z.enum([...TASK_TYPES, "brush"]),
      task_id: idSchema,
      score: scoreSchema,
      answer: z.string(),
      created_at: instantSchema,
      local_date: dateSchema,
      session_id: z.nullable(idSchema),
    })
    .check(
      z.refine(({ task_id, task_type }) => matchesTaskType(task_id, task_type)),
      z.refine(
        ({ answer, task_type }) =>
          answerSchema.safeParse(parseJson(answer)).data?.kind === ANSWER_KINDS[task_type],
      ),
    ),
  starter_items: z.strictObject({
    ref_type: z.enum(["design", "article"]),
    ref_id: idSchema,
    sort_order: countSchema,
  }),
  owned_kit: z.strictObject({ kit_item_id: idSchema }),
  step_ticks: z.strictObject({ design_id: idSchema, step_index: countSchema }),
  self_check_ticks: z.strictObject({ item_id: idSchema }),
  diary_entries: z.strictObject({
    id: idSchema,
    before_uri: photoFileNameSchema,
    after_uri: photoFileNameSchema,
    note: z.string(),
    design_id: z.nullable(z.string()),
    created_at: instantSchema,
    updated_at: instantSchema,
  }),
  diary_drafts: z.strictObject({
    id: idSchema,
    before_uri: z.nullable(photoFileNameSchema),
    after_uri: z.nullable(photoFileNameSchema),
    note: z.string(),
    design_id: z.nullable(z.string()),
    pending_slot: z.nullable(z.enum(PHOTO_SLOTS)),
  }),
};

export function parseRow(tableName: UserTableName, value: unknown): StoredRow {
  const { data: row, error } = ROW_SCHEMAS[tableName].safeParse(value);
  if (!row) {
    throw new BackupError("damaged", `A row of table ${tableName} is invalid.`, { cause: error });
  }
  return row;
}
