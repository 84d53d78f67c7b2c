export const MAXIMUM_NOTE_LENGTH = 500;

const FLAG_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}/gu;
/** A combining mark, variation selector, skin tone, emoji tag, or joiner with its operand. */
const MODIFIER_PATTERN =
  /[\u0300-\u036f]|[\u20d0-\u20ff]|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d./gu;
/** The longest emoji has 15 code units. Counting at least by this bounds a note's stored size. */
const MAXIMUM_CODE_UNITS_PER_CHARACTER = 15;

/** Counts an emoji or an accented letter as one character. Hermes has no `Intl.Segmenter`. */
export function countNoteCharacters(note: string): number {
  const baseCharacters = [...note.replace(FLAG_PATTERN, "F").replace(MODIFIER_PATTERN, "")];
  return Math.max(baseCharacters.length, Math.ceil(note.length / MAXIMUM_CODE_UNITS_PER_CHARACTER));
}
