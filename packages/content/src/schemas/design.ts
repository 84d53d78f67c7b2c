import { z } from "zod";
import { hexSchema, idSchema, nailShapeSchema, skinToneSchema, textSchema } from "./common.ts";
import { designLayerSchema } from "./designLayer.ts";

export const designSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  summary: textSchema,
  style: z.enum(["french", "gradient", "stamping", "3d", "minimal", "korean", "japanese"]),
  difficulty: z.literal([1, 2, 3]),
  /** Shown as written. Each distinct value becomes an option of the technique filter. */
  technique: textSchema,
  shape: nailShapeSchema,
  length: z.enum(["short", "medium", "long"]),
  /** A beginner's time for both hands. */
  minutes: z.int().positive(),
  /** The tone that the design is drawn on until the learner chooses her own. */
  skinTone: skinToneSchema,
  /** Tints the background behind the hand. */
  backdropHex: hexSchema,
  /** Colors and tools, in display order. */
  materialIds: z.array(idSchema),
  /** Brush drills that teach the design's hand-painted strokes. */
  drillIds: z.array(idSchema).min(1).optional(),
  /** One per element of `steps`. */
  stepTitles: z.array(textSchema),
  steps: z.array(textSchema).min(4).max(8),
  /** In paint order. */
  layers: z.array(designLayerSchema),
});

export const kitItemSchema = z.strictObject({
  id: idSchema,
  kind: z.enum(["color", "tool"]),
  group: z.enum(["basics", "gels", "effects", "tools", "extras"]),
  name: textSchema,
  /** Present on every item that a layer draws. */
  hex: hexSchema.optional(),
  /** Absent on a plain, opaque color. */
  finish: z
    .enum(["sheer", "clear", "matte", "metallic", "glitter", "magnetic", "iridescent", "ink"])
    .optional(),
});

export type Design = z.infer<typeof designSchema>;
export type KitItem = z.infer<typeof kitItemSchema>;
