import { z } from "zod";
import { choiceTaskSchema } from "./common.ts";

export const colorRoundSchema = choiceTaskSchema.extend({
  topic: z.enum(["warmCool", "contrast", "harmony", "gradient", "skinTone", "season", "style"]),
});

export type ColorRound = z.infer<typeof colorRoundSchema>;
