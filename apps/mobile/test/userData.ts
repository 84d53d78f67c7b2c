import { getPhotoDirectoryUri, getPhotoUri } from "@/services/photos/photoFiles";
import { saveOnboarding } from "@/state/profile";
import { ensureSession } from "@/state/session";
import { createTestServices, TEST_TODAY } from "./testServices";

export const SAMPLE_NOTE = 'Zoë’s first almond 💅\n"Thin coats", it\'s 100% \\ true';

const CREATED_AT = "2026-06-10T09:30:00.000Z";

const ANSWERS = {
  shape: { kind: "shape", values: { sideL: 0.1, sideR: 1, length: 1 / 3, apexY: 0, corner: 0.5 } },
  mistake: { kind: "tap", point: { x: -12.5, y: -140 } },
  color: { kind: "choice", optionId: "a" },
  prep: { kind: "choice", optionId: "b" },
  brush: { kind: "strokes" },
};

export function getSamplePhotoName(index) {
  return `aaaaaaaa-0000-4000-8000-${String(index).padStart(12, "0")}.jpg`;
}

/** Contains zip signatures, as compressed image data can. */
export function createPhotoBytes(seed, size = 600) {
  const bytes = Uint8Array.from(
    { length: size },
    (_, index) => (index * seed + (index >> 8)) % 251,
  );
  bytes.set([0x50, 0x4b, 0x07, 0x08, 0x50, 0x4b, 0x03, 0x04], 100);
  return bytes;
}

async function seedRows(tables, [beforeUri, afterUri, draftUri], note) {
  await saveOnboarding(tables, { level: "learning", goals: ["color"] }, new Date(CREATED_AT));
  const profile = await tables.profile.get();
  await tables.profile.save({ ...profile, theme: "dark", skinTone: "tan", reminderOn: true });
  await tables.progress.save({ xp: 340, streak: 4, lastActiveDate: "2026-06-09" });
  await tables.progress.insertBadge({ badgeId: "steadyHand", at: CREATED_AT });
  await tables.progress.insertBadge({ badgeId: "firstPhoto", at: CREATED_AT });
  const session = await ensureSession(tables, TEST_TODAY, "session-1");
  await tables.sessions.save({ ...session, status: "inProgress" });
  const attemptedTasks = [
    { ...session.taskRefs[0], sessionId: session.id },
    ...Object.keys(ANSWERS).map((type) => ({ type, id: `${type}-removed`, sessionId: null })),
  ];
  for (const [index, { type, id, sessionId }] of attemptedTasks.entries()) {
    await tables.attempts.insert({
      id: `attempt-${9 - index}`,
      taskType: type,
      taskId: id,
      score: index * 20,
      answer: ANSWERS[type],
      createdAt: CREATED_AT,
      localDate: TEST_TODAY,
      sessionId,
    });
  }
  await tables.ownedKit.setTicked(["removed-tool", "removed-color"], true);
  await tables.stepTicks.setTicked("removed-design", [2, 0], true);
  await tables.selfCheckTicks.setTicked(["removed-item"], true);
  await tables.diary.saveEntry({
    id: "entry-1",
    beforeUri,
    afterUri,
    note,
    designId: "removed-design",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  });
  await tables.diary.saveDraft({
    id: "new",
    beforeUri: draftUri,
    afterUri: null,
    note: "007",
    designId: null,
    pendingSlot: null,
  });
}

/** Returns services with rows in every table, ids of removed content, and three photos. */
export async function createSeededServices({
  firstPhotoIndex = 1,
  note = SAMPLE_NOTE,
  database = undefined,
} = {}) {
  const services = createTestServices({ database });
  const photoIndexes = [0, 1, 2].map((offset) => firstPhotoIndex + offset);
  for (const index of photoIndexes) {
    const photoUri = getPhotoUri(services.files, getSamplePhotoName(index));
    await services.files.write(photoUri, createPhotoBytes(index));
  }
  await services.repository.write((tables) =>
    seedRows(tables, photoIndexes.map(getSamplePhotoName), note),
  );
  return services;
}

/** Returns the rows of every table that SQLite knows, by table name. */
export function readAllRows({ database: { sqlite } }) {
  const tables = sqlite.all("SELECT name FROM sqlite_master WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, sqlite.all(`SELECT * FROM ${name} ORDER BY rowid`)]),
  );
}

/** Returns the content of every stored photo as base64, by file name. */
export async function readAllPhotos({ files }) {
  const photos = {};
  for (const fileName of await files.list(getPhotoDirectoryUri(files))) {
    const bytes = await files.read(getPhotoUri(files, fileName));
    photos[fileName] = Buffer.from(bytes).toString("base64");
  }
  return photos;
}
