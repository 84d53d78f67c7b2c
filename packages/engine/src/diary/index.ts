export * from "./draft.ts";
export * from "./entry.ts";
export * from "./note.ts";
