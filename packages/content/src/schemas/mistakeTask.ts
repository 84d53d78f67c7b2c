import { z } from "zod";
import { skinToneSchema, taskSchema, textSchema } from "./common.ts";

const pointSchema = z.strictObject({ x: z.number(), y: z.number() });

/** A part of the nail, described for learners who cannot see the drawing. */
const regionSchema = z.strictObject({
  name: textSchema,
  /** What is visible there, without a verdict. */
  description: textSchema,
  /** Choosing the region is scored as a tap on this point, in nail units. */
  point: pointSchema,
});

export const mistakeTaskSchema = taskSchema.extend({
  /** The key of the task's drawing. */
  svgRef: z.enum([
    "chip",
    "flooding",
    "bubbles",
    "unevenSmileLine",
    "lifting",
    "offCenterTip",
    "wrinkling",
    "misplacedApex",
    "shrinkage",
    "sideCrack",
    "streaks",
    "fileGroove",
    "cuticleLedge",
    "notchedSideWall",
    "trappedLint",
  ]),
  skinTone: skinToneSchema,
  /** The stage of the manicure. It does not reveal the flaw. */
  prompt: textSchema,
  /** In nail units. */
  flawZone: pointSchema.extend({ r: z.number().positive() }),
  /** The name of the region that contains the flaw. */
  area: textSchema,
  regions: z.array(regionSchema).min(3).max(5),
  flawName: textSchema,
  /** The cause of the flaw. */
  explanation: textSchema,
  fix: textSchema,
});

export type MistakeTask = z.infer<typeof mistakeTaskSchema>;
