import { addDays } from "@halfmoon/engine";
import { integer, is, refine, type Struct, size, string } from "superstruct";

/** Returns `undefined` for malformed JSON, which no schema accepts. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Validates the JSON in a text column and leaves the text as it is. */
export function createJsonColumnSchema<Value, Schema>(
  schema: Struct<Value, Schema>,
): Struct<string, null> {
  return refine(string(), "json", (text) => is(parseJson(text), schema));
}

export const countSchema = size(integer(), 0, Number.MAX_SAFE_INTEGER);
export const idSchema = size(string(), 1, 200);

// A well-formed date or instant is one that survives being parsed and formatted again.
export const dateSchema = refine(size(string(), 10), "date", (text) => addDays(text, 0) === text);
export const instantSchema = refine(
  string(),
  "instant",
  (text) => new Date(text).toJSON() === text,
);
