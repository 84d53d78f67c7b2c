export const MAXIMUM_NOTE_LENGTH = 500;

const FLAG = /[\u{1f1e6}-\u{1f1ff}]{2}/u;
/** A combining mark, variation selector, skin tone, emoji tag, or joiner with its operand. */
const MODIFIER =
  /[\u0300-\u036f]|[\u20d0-\u20ff]|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|\u200d./u;
/** The longest emoji has 7 modifiers. The cap bounds the stored size of a note. */
const CHARACTER = new RegExp(`(?:${FLAG.source}|\\r\\n|[^])(?:${MODIFIER.source}){0,8}`, "gu");

/** Counts an emoji or an accented letter as one character. Hermes has no `Intl.Segmenter`. */
export function countNoteCharacters(note: string): number {
  return note.match(CHARACTER)?.length ?? 0;
}
