import { z } from "zod";
import { idSchema, textSchema } from "./common.ts";

export const articleSchema = z.strictObject({
  id: idSchema,
  category: z.enum([
    "filesAndBits",
    "curingAndLifting",
    "shapesAndFiling",
    "prep",
    "color",
    "firstClients",
  ]),
  title: textSchema,
  /** One sentence, shown under the title. */
  summary: textSchema,
  bodyMarkdown: textSchema,
  isSafety: z.boolean(),
});

export type Article = z.infer<typeof articleSchema>;
export type ArticleCategory = Article["category"];
