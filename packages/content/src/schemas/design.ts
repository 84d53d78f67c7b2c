import { z } from "zod";
import { hexSchema, idSchema, nailShapeSchema, textSchema } from "./common.ts";

export const designSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  style: z.enum(["french", "gradient", "stamping", "3d", "minimal", "korean", "japanese"]),
  difficulty: z.literal([1, 2, 3]),
  technique: textSchema,
  shape: nailShapeSchema,
  length: z.enum(["short", "medium", "long"]),
  materialIds: z.array(idSchema),
  steps: z.array(textSchema).min(4).max(8),
});

export const kitItemSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(["color", "tool"]),
  name: textSchema,
  hex: hexSchema.optional(),
});

export type Design = z.infer<typeof designSchema>;
export type KitItem = z.infer<typeof kitItemSchema>;
