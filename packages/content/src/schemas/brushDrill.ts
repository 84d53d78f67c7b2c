import { z } from "zod";
import { hexSchema, idSchema, textSchema } from "./common.ts";

/** SVG path data in nail units: one absolute `M`, then absolute `L` and `C` commands. */
const pathDataSchema = z.string().regex(/^M-?\d+ -?\d+(L-?\d+ -?\d+|C-?\d+( -?\d+){5})*$/);

export const brushDrillSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  summary: textSchema,
  /**
   * Selects the metrics and faults. `stripes` and `dots` list their paths in order and are scored
   * on spacing. `arch` and `mirroredMotif` are scored on symmetry, so their points, read backward,
   * must be their mirror image.
   */
  kind: z.enum(["line", "stripes", "dots", "arch", "wave", "motif", "mirroredMotif"]),
  /** A path with only its `M` command is a dot. */
  paths: z.array(pathDataSchema).min(1),
  /** The greatest distance between guide dots along a path, in nail units. */
  guideDotSpacing: z.number().positive(),
  baseHex: hexSchema,
  polishHex: hexSchema,
  /** Shown when an attempt has no fault. */
  tip: textSchema,
  articleId: idSchema,
});

export type BrushDrill = z.infer<typeof brushDrillSchema>;
