import { z } from "zod";
import { idSchema, textSchema } from "./common.ts";

/** The keyword syntax is described in docs/symptom-search.md. */
const keywordSchema = z.string().regex(/^#?[a-zA-Z0-9]+(( \+ | |\|)#?[a-zA-Z0-9]+)*$/);
const wordSchema = z.string().regex(/^[a-z0-9]+$/);

export const symptomSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  isHealthRisk: z.boolean(),
  /** Present exactly when `isHealthRisk` is true. */
  help: z
    .strictObject({
      urgency: z.enum(["emergency", "sameDay", "firstAid", "dermatologist"]),
      advice: textSchema,
    })
    .optional(),
  causes: z.array(textSchema).min(1),
  steps: z.array(textSchema).min(1),
  articleIds: z.array(idSchema).min(1),
  /** Identify the symptom on their own. On a health symptom, each is a sign. */
  strongKeywords: z.array(keywordSchema),
  /** Describe the symptom, but may fit another too. On a health symptom, each is a sign. */
  keywords: z.array(keywordSchema).min(1),
  /** Context that separates close results. Never a sign. */
  weakKeywords: z.array(keywordSchema),
  /** Uses of a word that do not count toward this symptom, such as "cat eye" for the eye. */
  exclusions: z.array(keywordSchema),
});

export const searchVocabularySchema = z.strictObject({
  stopWords: z.array(wordSchema),
  /** Words whose stem would collide with another word, as "acrylate" does with "acrylic". */
  unstemmedWords: z.array(wordSchema),
  /** Maps a standard spelling to the variants and irregular forms that it replaces. */
  spellingVariants: z.record(textSchema, z.array(wordSchema)),
  /** Maps a `#name` to the phrases that it stands for in a keyword. */
  synonymGroups: z.record(z.string().startsWith("#"), z.array(keywordSchema)),
  /** Space-separated English words that resemble a keyword and must not be corrected to it. */
  ordinaryWords: z.array(textSchema),
});

export type Symptom = z.infer<typeof symptomSchema>;
export type Urgency = NonNullable<Symptom["help"]>["urgency"];
export type SearchVocabulary = z.infer<typeof searchVocabularySchema>;
