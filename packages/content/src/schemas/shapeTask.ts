import { z } from "zod";
import { hexSchema, nailShapeSchema, taskSchema, textSchema } from "./common.ts";

const shapeParameterSchema = z.enum(["sideL", "sideR", "length", "apexY", "corner"]);

/** Each value is a fraction of its handle's travel. */
const shapeValuesSchema = z.record(shapeParameterSchema, z.number().min(0).max(1));

export const shapeTaskSchema = taskSchema.extend({
  shape: nailShapeSchema,
  prompt: textSchema,
  polishHex: hexSchema,
  params: z.array(shapeParameterSchema).min(1),
  target: shapeValuesSchema,
  start: shapeValuesSchema,
  /** Below 0.22, one tolerance is under 20 pt of finger travel on the smallest screen. */
  tolerance: z.number().min(0.22).max(1),
  explanations: z.partialRecord(
    shapeParameterSchema,
    z.strictObject({ tooLow: textSchema, tooHigh: textSchema }),
  ),
});

export const shapeGuideSchema = z.strictObject({
  shape: nailShapeSchema,
  summary: textSchema,
  features: z.array(textSchema).length(3),
  filing: textSchema,
});

export type ShapeParameter = z.infer<typeof shapeParameterSchema>;
export type ShapeValues = z.infer<typeof shapeValuesSchema>;
export type ShapeTask = z.infer<typeof shapeTaskSchema>;
export type ShapeGuide = z.infer<typeof shapeGuideSchema>;
