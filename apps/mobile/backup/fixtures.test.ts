import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getPhotoUri } from "@/services/photos/photoFiles";
import { checkBytes, restoreBytes } from "@/test/backup";
import { createTestDatabase } from "@/test/testDatabase";
import { createTestServices } from "@/test/testServices";
import { createPhotoBytes, getSamplePhotoName, SAMPLE_NOTE } from "@/test/userData";

const FIXTURE_DIRECTORY = join(__dirname, "../test/fixtures");

const EXPECTED_VERSION_1_DATA = {
  profile: { level: "learning", goals: ["color"], theme: "dark", reminderTime: "19:00" },
  progress: { xp: 340, streak: 4, lastActiveDate: "2026-06-09" },
  badges: [{ badgeId: "steadyHand" }, { badgeId: "firstPhoto" }],
  session: { id: "session-1", status: "inProgress" },
  brushAttempts: [{ score: 100, answer: { kind: "strokes" } }],
  ownedKit: ["removed-tool", "removed-color"],
  entry: { note: SAMPLE_NOTE, beforeUri: getSamplePhotoName(1) },
  draft: { note: "007", afterUri: null },
};

function readUserData({ repository }) {
  return repository.read(async (tables) => ({
    profile: await tables.profile.get(),
    progress: await tables.progress.get(),
    badges: await tables.progress.listBadges(),
    session: await tables.sessions.findByDate("2026-06-10"),
    brushAttempts: await tables.attempts.listRecent("brush", 10),
    ownedKit: await tables.ownedKit.list(),
    entry: await tables.diary.findEntry("entry-1"),
    draft: await tables.diary.findDraft("new"),
  }));
}

function readFixture(fileName) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
}

test("opens a version 1 database", async () => {
  const directory = mkdtempSync(join(tmpdir(), "halfmoon-"));
  const filePath = join(directory, "halfmoon.db");
  copyFileSync(join(FIXTURE_DIRECTORY, "database-v1.db"), filePath);
  const database = createTestDatabase(filePath);
  try {
    const userData = await readUserData(createTestServices({ database }));
    expect(userData).toMatchObject(EXPECTED_VERSION_1_DATA);
  } finally {
    database.sqlite.close();
    rmSync(directory, { recursive: true });
  }
});

// The second file is the first, unpacked and zipped again by Info-ZIP with `zip -r -fz`.
test.each(["backup-v1.zip", "backup-v1-zip64.zip"])("restores %s", async (fileName) => {
  const services = createTestServices();
  await checkBytes(services, readFixture(fileName));
  await restoreBytes(services, readFixture(fileName));

  expect(await readUserData(services)).toMatchObject(EXPECTED_VERSION_1_DATA);
  const photoUri = getPhotoUri(services.files, getSamplePhotoName(1));
  expect(await services.files.read(photoUri)).toEqual(createPhotoBytes(1));
});
