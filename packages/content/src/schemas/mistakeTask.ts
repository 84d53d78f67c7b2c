import { z } from "zod";
import { taskSchema, textSchema } from "./common.ts";

export const mistakeTaskSchema = taskSchema.extend({
  svgRef: textSchema,
  /** In drawing units. */
  flawZone: z.strictObject({ x: z.number(), y: z.number(), r: z.number().positive() }),
  area: textSchema,
  flawName: textSchema,
  explanation: textSchema,
  fix: textSchema,
});

export type MistakeTask = z.infer<typeof mistakeTaskSchema>;
