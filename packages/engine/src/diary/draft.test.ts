import {
  completeDraft,
  createDraft,
  findDraftProblem,
  hasDraftChanges,
  resolveDraftDesignId,
} from "./draft.ts";

const IDENTITY = { id: "entry", createdAt: "2026-06-01", updatedAt: "2026-06-02" };
const ENTRY = { ...IDENTITY, beforeUri: "a.jpg", afterUri: "b.jpg", note: "", designId: null };
const EMPTY_DRAFT = createDraft(null);

test.each([
  [{ beforeUri: null, afterUri: null }, "beforeMissing"],
  [{ beforeUri: null }, "beforeMissing"],
  [{ afterUri: null }, "afterMissing"],
  [{ note: "a".repeat(501) }, "noteTooLong"],
  [{ note: "💅🏽".repeat(500) }, null],
])("finds the first problem of draft %#", (changes, expectedProblem) => {
  expect(findDraftProblem({ ...createDraft(ENTRY), ...changes })).toBe(expectedProblem);
});

test("refuses to complete a draft with a problem", () => {
  expect(() => completeDraft(EMPTY_DRAFT, IDENTITY)).toThrow("beforeMissing");
});

test("trims the note of a completed draft", () => {
  const draft = { ...createDraft(ENTRY), note: " Thin coats\n" };
  expect(completeDraft(draft, IDENTITY)).toEqual({ ...ENTRY, note: "Thin coats" });
});

test("a design alone is no change to a new entry", () => {
  expect(hasDraftChanges({ ...EMPTY_DRAFT, designId: "french" }, null)).toBe(false);
});

test("a design is a change to a saved entry", () => {
  expect(hasDraftChanges({ ...createDraft(ENTRY), designId: "french" }, ENTRY)).toBe(true);
});

test.each([
  [{}, "requested"],
  [{ designId: "linked" }, "requested"],
  [{ beforeUri: "a.jpg" }, "requested"],
  [{ beforeUri: "a.jpg", designId: "linked" }, "linked"],
])("a draft with %j opens with the %s design", (changes, expectedDesignId) => {
  expect(resolveDraftDesignId({ ...EMPTY_DRAFT, ...changes }, "requested")).toBe(expectedDesignId);
});
