import { z } from "zod";
import {
  choiceOptionSchema,
  choiceTaskSchema,
  hexSchema,
  nailShapeSchema,
  skinToneSchema,
  textSchema,
} from "./common.ts";

/** A property of an option's colors. It decides the answer and selects the result's diagram. */
const colorMeasureSchema = z.enum([
  "warmth", // mean closeness of hue to orange
  "lightness", // mean lightness
  "saturation", // mean chroma
  "valueGap", // lightness range
  "stepDifference", // difference between the two lightness steps of three colors
  "colorDistance", // perceptual distance between two colors
  "hueSpread", // largest hue distance between any two colors
  "hueSeparation", // smallest hue distance between any two colors
  "blendSaturation", // lowest chroma where adjacent colors mix
  "blendGreenness", // closeness of hue to green where adjacent colors mix
  "shareError", // distance of the color shares from 60/30/10
]);

/** How an option's colors are painted, in the order that `getOptionColors` returns them. */
const colorPictureSchema = z.enum([
  "solid", // one nail in the last color
  "sprig", // base, then detail
  "dots",
  "tip",
  "halfMoon",
  "gradient", // cuticle to tip
  "blend", // like gradient, but unblended until the learner has answered
  "set", // left, middle and right nail; with two colors the second is the middle nail
  "tenNails",
]);

const colorOptionSchema = choiceOptionSchema.extend({
  /** An option has either `hex`, or `palette` and `description`. */
  hex: hexSchema.optional(),
  palette: z.array(hexSchema).min(2).optional(),
  /** Names the colors of `palette` for screen readers. */
  description: textSchema.optional(),
});

export const colorRoundSchema = choiceTaskSchema.extend({
  topic: z.enum(["warmCool", "contrast", "harmony", "gradient", "skinTone", "season", "style"]),
  picture: colorPictureSchema,
  shape: nailShapeSchema,
  /** The learner's own setting replaces it, except in rounds of the topic `skinTone`. */
  skinTone: skinToneSchema,
  /** The color that all options share: a base polish, or the skin. */
  referenceHex: hexSchema.optional(),
  /** The correct option has the highest or lowest value of `measure`. */
  claim: z.strictObject({ measure: colorMeasureSchema, pick: z.enum(["highest", "lowest"]) }),
  options: z.array(colorOptionSchema).min(2).max(4),
});

export type ColorMeasure = z.infer<typeof colorMeasureSchema>;
export type ColorPicture = z.infer<typeof colorPictureSchema>;
export type ColorOption = z.infer<typeof colorOptionSchema>;
export type ColorRound = z.infer<typeof colorRoundSchema>;
