import { z } from "zod";
import { idSchema } from "./common.ts";

/** Coordinates are in nail units: the cuticle is at the origin, and the tip points to negative y. */
const pointSchema = z.tuple([z.number(), z.number()]);

/** Center x, center y, radius, and clockwise rotation in degrees. */
const placementSchema = z.tuple([z.number(), z.number(), z.number(), z.number().optional()]);
const placementsSchema = z.array(placementSchema).min(1);

const nailPositionSchema = z.enum(["left", "middle", "right"]);

const layerSchema = z.strictObject({
  /** The index in `steps` of the step that adds this layer. */
  stepIndex: z.int().min(0),
  /** The kit item that the layer is made of. It supplies the color and the finish. */
  itemId: idSchema,
  /** Defaults to all three. */
  nails: z.array(nailPositionSchema).min(1).optional(),
  opacity: z.number().gt(0).lt(1).optional(),
});

const artworkSchema = layerSchema.extend({
  /** Strokes the path instead of filling it. */
  strokeWidth: z.number().positive().optional(),
  /** Gives a stroke a shadow and a lit ridge. */
  isRaised: z.literal(true).optional(),
});

export const designLayerSchema = z.discriminatedUnion("type", [
  layerSchema.extend({ type: z.literal("coat") }),
  layerSchema.extend({ type: z.literal("jelly") }),
  layerSchema.extend({ type: z.literal("chrome") }),
  layerSchema.extend({ type: z.literal("topCoat") }),
  /** Transparent at `from`, full color at `to` and beyond. */
  layerSchema.extend({ type: z.literal("fade"), from: pointSchema, to: pointSchema }),
  /** A band of light halfway between `from` and `to`, at a right angle to that line. */
  layerSchema.extend({ type: z.literal("magnet"), from: pointSchema, to: pointSchema }),
  /** Soft ellipses, `stretch` times as long as wide. The inner `core` fraction is solid. */
  layerSchema.extend({
    type: z.literal("spots"),
    placements: placementsSchema,
    stretch: z.number().positive(),
    core: z.number().min(0).lt(1).optional(),
  }),
  /** Densest at the tip, and ending at `endY`. */
  layerSchema.extend({ type: z.literal("glitter"), endY: z.number(), count: z.int().positive() }),
  artworkSchema.extend({ type: z.literal("path"), path: z.string() }),
  artworkSchema.extend({ type: z.literal("motif"), motif: idSchema, placements: placementsSchema }),
  /** Covers the nail with staggered rows of one motif. */
  artworkSchema.extend({
    type: z.literal("pattern"),
    motif: idSchema,
    radius: z.number().positive(),
    spacing: pointSchema,
  }),
  /** Domed pieces on top of the finished surface: pearls, drops, sculpted petals. */
  layerSchema.extend({ type: z.literal("relief"), motif: idSchema, placements: placementsSchema }),
  layerSchema.extend({ type: z.literal("gems"), placements: placementsSchema }),
]);

export type DesignLayer = z.infer<typeof designLayerSchema>;
export type NailPosition = z.infer<typeof nailPositionSchema>;
export type Placement = z.infer<typeof placementSchema>;
