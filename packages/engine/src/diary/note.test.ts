import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { countNoteCharacters } from "./note.ts";

const SINGLE_CHARACTERS = [
  "a",
  " ",
  "\n",
  "é",
  "e\u0301",
  "ж",
  "爪",
  "💅",
  "💅🏽",
  "❤️",
  "1️⃣",
  "🇰🇷",
  "👩🏻‍❤️‍💋‍👩🏿",
  "🏴󠁧󠁢󠁷󠁬󠁳󠁿",
];

test.each(SINGLE_CHARACTERS)("counts %j as one character", (character) => {
  expect(countNoteCharacters(character)).toBe(1);
});

test("counts each character of a sequence once", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...SINGLE_CHARACTERS)), (characters) => {
      expect(countNoteCharacters(characters.join(""))).toBe(characters.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test("does not count an unbounded run of combining marks as one character", () => {
  expect(countNoteCharacters(`a${"\u0301".repeat(9000)}`)).toBeGreaterThan(500);
});
