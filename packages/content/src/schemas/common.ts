import { z } from "zod";
import { SKIN_TONES } from "../skinTones.ts";

export const idSchema = z.string().regex(/^[a-z0-9][a-zA-Z0-9-]*$/);
export const textSchema = z.string().min(1);
export const hexSchema = z.string().regex(/^#[0-9a-f]{6}$/);
export const nailShapeSchema = z.enum(["almond", "oval", "square", "softSquare", "ballerina"]);
export const skinToneSchema = z.enum(SKIN_TONES);

/** Fields of every task. `id` is unique across task types, and data files are in teaching order. */
export const taskSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  articleId: idSchema,
});

export const choiceOptionSchema = z.strictObject({
  id: idSchema,
  label: textSchema,
  /** Why this option is wrong. Absent on the correct option. */
  reason: textSchema.optional(),
});

export const choiceTaskSchema = taskSchema.extend({
  prompt: textSchema,
  options: z.array(choiceOptionSchema).min(2).max(4),
  correctId: idSchema,
  explanation: textSchema,
});

export type NailShape = z.infer<typeof nailShapeSchema>;
export type SkinTone = z.infer<typeof skinToneSchema>;
export type ChoiceOption = z.infer<typeof choiceOptionSchema>;
export type ChoiceTask = z.infer<typeof choiceTaskSchema>;
