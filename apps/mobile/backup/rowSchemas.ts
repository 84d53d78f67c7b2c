import { findTask, SKIN_TONES } from "@halfmoon/content";
import {
  type Answer,
  AREAS,
  type AttemptType,
  EXPERIENCE_LEVELS,
  GOALS,
  PHOTO_SLOTS,
  type PlannedTask,
  THEME_PREFERENCES,
  TIME_OF_DAY_PATTERN,
} from "@halfmoon/engine";
// Metro does not tree-shake, and the Zod 4 entry points would add every locale to the bundle.
import { z } from "zod/v3";
import { PHOTO_FILE_NAME_PATTERN } from "@/services/photos/photoFiles";
import type { StoredRow, UserTableName } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";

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
function createJsonColumnSchema(schema: z.ZodType): z.ZodType<string> {
  return z.string().refine((text) => schema.safeParse(parseJson(text)).success);
}

/** The id of a task that no longer exists is accepted with any type. */
function matchesTaskType(taskId: string, taskType: AttemptType): boolean {
  return (findTask(taskId)?.type ?? taskType) === taskType;
}

export const countSchema = z.number().int().safe().gte(0);
const idSchema = z.string().min(1).max(200);
const instantSchema = z.string().datetime();
const dateSchema = z.string().date();
const scoreSchema = z.number().int().safe().gte(0).lte(100);
const photoFileNameSchema = z.string().regex(PHOTO_FILE_NAME_PATTERN);
/** The bound keeps the paths that are drawn from an answer finite. */
const coordinateSchema = z.number().gte(-10_000).lte(10_000);

const answerSchema: z.ZodType<Answer> = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("shape"),
    values: z.strictObject({
      sideL: coordinateSchema,
      sideR: coordinateSchema,
      length: coordinateSchema,
      apexY: coordinateSchema,
      corner: coordinateSchema,
    }),
  }),
  z.object({
    kind: z.literal("tap"),
    point: z.object({ x: coordinateSchema, y: coordinateSchema }),
  }),
  z.object({ kind: z.literal("choice"), optionId: idSchema }),
  z.object({ kind: z.literal("strokes") }),
]);

const plannedTaskSchema: z.ZodType<PlannedTask> = z
  .object({
    type: z.enum(AREAS),
    id: idSchema,
    reason: z.discriminatedUnion("kind", [
      z.object({ kind: z.literal("unseen") }),
      z.object({ kind: z.literal("lowestArea"), score: z.number() }),
      z.object({ kind: z.enum(["missed", "review"]), date: dateSchema }),
    ]),
  })
  .refine(({ id, type }) => matchesTaskType(id, type));

const ROW_SCHEMAS: Record<UserTableName, z.ZodType<StoredRow>> = {
  profile: z.strictObject({
    id: z.literal(1),
    level: z.enum(EXPERIENCE_LEVELS),
    goals: createJsonColumnSchema(z.array(z.enum(GOALS)).min(1)),
    theme: z.enum(THEME_PREFERENCES),
    skin_tone: z.nullable(z.enum(SKIN_TONES)),
    reminder_on: z.number().int().gte(0).lte(1),
    reminder_time: z.string().regex(TIME_OF_DAY_PATTERN),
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
    task_refs: createJsonColumnSchema(z.array(plannedTaskSchema).min(1)),
    status: z.enum(["pending", "inProgress", "done"]),
    completed_at: z.nullable(instantSchema),
  }),
  attempts: z
    .strictObject({
      sequence: z.number().int().safe().gte(1),
      id: idSchema,
      task_type: z.enum([...AREAS, "brush"]),
      task_id: idSchema,
      score: scoreSchema,
      answer: z.string(),
      created_at: instantSchema,
      local_date: dateSchema,
      session_id: z.nullable(idSchema),
    })
    .refine(({ task_id, task_type }) => matchesTaskType(task_id, task_type))
    .refine(
      ({ answer, task_type }) =>
        answerSchema.safeParse(parseJson(answer)).data?.kind === ANSWER_KINDS[task_type],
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
