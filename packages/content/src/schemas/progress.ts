import { z } from "zod";
import { idSchema, textSchema } from "./common.ts";

export const badgeSchema = z.strictObject({
  id: z.enum([
    "firstSession",
    "weekStreak",
    "monthStreak",
    "fiveShapes",
    "steadyHand",
    "sharpEye",
    "colorSense",
    "safeHands",
    "finishedDesign",
    "firstPhoto",
    "portfolio",
    "selfCheckDone",
  ]),
  name: textSchema,
  rule: textSchema,
});

export const selfCheckItemSchema = z.strictObject({
  id: idSchema,
  text: textSchema,
  articleId: idSchema,
});

export type Badge = z.infer<typeof badgeSchema>;
export type BadgeId = Badge["id"];
export type SelfCheckItem = z.infer<typeof selfCheckItemSchema>;
