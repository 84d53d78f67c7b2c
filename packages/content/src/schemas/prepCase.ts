import { z } from "zod";
import { choiceTaskSchema, textSchema } from "./common.ts";

export const prepCaseSchema = choiceTaskSchema.extend({
  topic: z.enum(["files", "bits", "lamps", "workstation"]),
  imageRef: textSchema,
  safetyNote: textSchema,
});

export type PrepCase = z.infer<typeof prepCaseSchema>;
