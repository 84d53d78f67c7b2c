import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { checkBytes, createBackupBytes } from "@/test/backup";
import { createTestServices } from "@/test/testServices";
import { createPhotoBytes, createSeededServices, getSamplePhotoName } from "@/test/userData";
import { PROPERTY_OPTIONS } from "../../../packages/engine/test/propertyOptions";
import { BackupError } from "./BackupError";

const MEGABYTE = 1024 * 1024;
const PHOTO_PATH = `photos/${getSamplePhotoName(1)}`;
/** Offsets of fields in a central directory header, whose name starts at offset 46. */
const HEADER_FIELDS = { flags: 8, compressionMethod: 10, size: 24 };

let validBytes: Uint8Array;

beforeAll(async () => {
  validBytes = await createBackupBytes(await createSeededServices());
});

/** Zips the valid backup again with `changes`, in which `null` removes an entry. */
function replaceEntries(changes) {
  const entries = Object.entries({ ...unzipSync(validBytes), ...changes });
  return zipSync(Object.fromEntries(entries.filter(([, content]) => content !== null)));
}

function editEntry(path, editText) {
  return replaceEntries({ [path]: strToU8(editText(strFromU8(unzipSync(validBytes)[path]))) });
}

function editManifest(changes) {
  return editEntry("manifest.json", (text) => JSON.stringify({ ...JSON.parse(text), ...changes }));
}

function editFirstRow(tableName, changes) {
  return editEntry(`records/${tableName}.jsonl`, (text) =>
    text.replace(/.*/, (line) => JSON.stringify({ ...JSON.parse(line), ...changes })),
  );
}

function editHeader(path, field, value, bytes = validBytes) {
  const buffer = Buffer.from(bytes);
  const offset = buffer.lastIndexOf(path) - 46 + HEADER_FIELDS[field];
  buffer.writeUIntLE(value, offset, field === "size" ? 4 : 2);
  return new Uint8Array(buffer);
}

function invertByte(index) {
  return validBytes.map((byte, otherIndex) => (otherIndex === index ? ~byte : byte));
}

async function findProblem(bytes) {
  try {
    await checkBytes(createTestServices(), bytes);
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}

test("accepts the valid backup and reports what it holds", async () => {
  expect(await checkBytes(createTestServices(), validBytes)).toMatchObject({
    photoCount: 3,
    rowCounts: { attempts: 6, diary_entries: 1 },
  });
});

test.each([
  ["an empty file", "notBackup", () => new Uint8Array()],
  ["a photo", "notBackup", () => createPhotoBytes(1)],
  ["another zip file", "notBackup", () => zipSync({ "notes.txt": strToU8("notes") })],
  ["another app's manifest", "notBackup", () => editManifest({ format: "other" })],
  ["a newer format", "newerVersion", () => editManifest({ formatVersion: 2, rowCounts: [] })],
  ["a truncated file", "damaged", () => validBytes.subarray(0, -30)],
  ["a missing table", "damaged", () => replaceEntries({ "records/attempts.jsonl": null })],
  ["a missing photo", "damaged", () => replaceEntries({ [PHOTO_PATH]: null })],
  [
    "a missing row",
    "damaged",
    () => editEntry("records/attempts.jsonl", (text) => text.replace(/.*\n/, "")),
  ],
  [
    "a changed photo byte",
    "damaged",
    () => invertByte(Buffer.from(validBytes).indexOf(PHOTO_PATH) + 200),
  ],
  [
    "content beyond its declared size",
    "damaged",
    () =>
      editHeader(
        PHOTO_PATH,
        "size",
        10,
        replaceEntries({ [PHOTO_PATH]: new Uint8Array(MEGABYTE) }),
      ),
  ],
  ["an encrypted entry", "unsupportedZip", () => editHeader("manifest.json", "flags", 1)],
  ["an LZMA entry", "unsupportedZip", () => editHeader(PHOTO_PATH, "compressionMethod", 14)],
  ["a photo above 20 MB", "tooLarge", () => editHeader(PHOTO_PATH, "size", 20 * MEGABYTE + 1)],
  [
    "records above 50 MB",
    "tooLarge",
    () => editHeader("records/attempts.jsonl", "size", 50 * MEGABYTE),
  ],
])("refuses %s as %s", async (_name, expectedProblem, createBytes) => {
  expect(await findProblem(createBytes())).toBe(expectedProblem);
});

test("refuses more than 10,000 photos", async () => {
  const photos = Array.from({ length: 10_001 }, (_, index) => [
    `photos/${getSamplePhotoName(index)}`,
    [new Uint8Array(), { level: 0 }],
  ]);
  expect(await findProblem(replaceEntries(Object.fromEntries(photos)))).toBe("tooLarge");
});

test.each(["photos/../a.jpg", "photos\\..\\a.jpg", "/a.jpg", "C:\\a.jpg"])(
  "refuses the entry name %s",
  async (name) => {
    expect(await findProblem(replaceEntries({ [name]: strToU8("a") }))).toBe("unsafeEntryName");
  },
);

test.each([
  ["profile", { goals: "[]" }],
  ["profile", { goals: "[" }],
  ["profile", { skin_tone: "green" }],
  ["profile", { reminder_time: "24:00" }],
  ["profile", { unknown_column: 1 }],
  ["progress", { xp: -1 }],
  ["sessions", { date: "2026-02-30" }],
  ["sessions", { task_refs: '[{"type":"shape","id":"a"}]' }],
  ["attempts", { score: 101 }],
  ["attempts", { answer: '{"kind":"strokes"}' }],
  ["attempts", { task_type: "brush", answer: '{"kind":"strokes"}' }],
  ["diary_entries", { before_uri: "../a.jpg" }],
  ["diary_entries", { created_at: "yesterday" }],
  ["diary_drafts", { note: null }],
])("refuses a row of %s with %j", async (tableName, changes) => {
  expect(await findProblem(editFirstRow(tableName, changes))).toBe("damaged");
});

test("refuses a file that is cut off anywhere", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(validBytes.length - 1), async (length) => {
      expect(await findProblem(validBytes.subarray(0, length))).not.toBeNull();
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test("rejects only with a BackupError whichever directory byte is corrupt", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 1200 }), async (distanceFromEnd) => {
      const bytes = invertByte(validBytes.length - distanceFromEnd);
      await expect(findProblem(bytes)).resolves.toBeDefined();
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
