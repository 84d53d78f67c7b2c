import { z } from "zod";
import { hexSchema, idSchema, nailShapeSchema, skinToneSchema, textSchema } from "./common.ts";
import { mistakeTaskSchema } from "./mistakeTask.ts";
import { prepCaseSchema } from "./prepCase.ts";

const labelledNailSchema = z.strictObject({
  label: textSchema,
  shape: nailShapeSchema,
  skinTone: skinToneSchema,
  pattern: z.enum(["solid", "sprig", "tip", "gradient"]),
  colors: z.array(hexSchema).min(1),
});

const captionSchema = z.strictObject({ caption: textSchema });

const pictureSchema = z.discriminatedUnion("kind", [
  captionSchema.extend({ kind: z.literal("scene"), imageRef: prepCaseSchema.shape.imageRef }),
  captionSchema.extend({
    kind: z.literal("flaw"),
    svgRef: mistakeTaskSchema.shape.svgRef,
    skinTone: skinToneSchema,
    flawLabel: textSchema,
    fixLabel: textSchema,
  }),
  captionSchema.extend({
    kind: z.literal("nails"),
    nails: z.array(labelledNailSchema).min(2).max(5),
  }),
  captionSchema.extend({ kind: z.literal("anatomy") }),
  captionSchema.extend({ kind: z.literal("design"), designId: idSchema }),
]);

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
  /** Paragraphs, `##` headings, flat lists and bold text. */
  bodyMarkdown: textSchema,
  isSafety: z.boolean(),
  picture: pictureSchema.optional(),
  practice: z.strictObject({ type: z.enum(["task", "design"]), id: idSchema }),
});

export type Article = z.infer<typeof articleSchema>;
export type ArticleCategory = Article["category"];
export type ArticlePicture = z.infer<typeof pictureSchema>;
