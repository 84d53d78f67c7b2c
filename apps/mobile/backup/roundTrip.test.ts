import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import { getPhotoUri } from "@/services/photos/photoFiles";
import { eraseUserData } from "@/state/erase";
import { USER_TABLE_NAMES } from "@/storage/tables/snapshot";
import { createBackupBytes, createProgressOptions, restoreBytes } from "@/test/backup";
import { createTestServices } from "@/test/testServices";
import {
  createPhotoBytes,
  createSeededServices,
  getSamplePhotoName,
  readAllPhotos,
  readAllRows,
} from "@/test/userData";
import { PROPERTY_OPTIONS } from "../../../packages/engine/test/propertyOptions";
import { writeBackup } from ".";

async function readAllData(services) {
  return { rows: readAllRows(services), photos: await readAllPhotos(services) };
}

async function restoreOnNewPhone(bytes) {
  const services = createTestServices();
  await restoreBytes(services, bytes);
  return services;
}

function getFirstPhotoUri({ files }) {
  return getPhotoUri(files, getSamplePhotoName(1));
}

test("covers every table of the database with sample rows", async () => {
  const tables = Object.entries(readAllRows(await createSeededServices()));
  expect(tables.map(([name]) => name).sort()).toEqual([...USER_TABLE_NAMES].sort());
  expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([]);
});

test("returns identical rows and photo bytes after backup, erase and restore", async () => {
  const services = await createSeededServices();
  const expectedData = await readAllData(services);
  const bytes = await createBackupBytes(services);
  await eraseUserData(services);
  await restoreBytes(services, bytes);
  expect(await readAllData(services)).toEqual(expectedData);
});

test("keeps any note unchanged", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme" }), async (note) => {
      const source = await createSeededServices({ note });
      const target = await restoreOnNewPhone(await createBackupBytes(source));
      expect(readAllRows(target).diary_entries[0].note).toBe(note);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
});

test("keeps a note whose characters straddle chunk boundaries", async () => {
  const note = "💅é".repeat(60_000);
  const bytes = await createBackupBytes(await createSeededServices({ note }));
  expect(readAllRows(await restoreOnNewPhone(bytes)).diary_entries[0].note).toBe(note);
});

test("keeps the order of attempts across pages, gaps in the sequence included", async () => {
  const source = await createSeededServices();
  source.database.sqlite.run(
    `WITH RECURSIVE series(n) AS (SELECT 10 UNION ALL SELECT n + 3 FROM series WHERE n < 3000)
     INSERT INTO attempts SELECT n, 'id-' || -n, task_type, task_id, score, answer, created_at,
       local_date, NULL FROM series, attempts WHERE sequence = 2`,
  );
  const target = await restoreOnNewPhone(await createBackupBytes(source));
  expect(readAllRows(target).attempts).toEqual(readAllRows(source).attempts);
});

test("restores an entry whose photo file was missing", async () => {
  const source = await createSeededServices();
  await source.files.delete(getFirstPhotoUri(source));
  const target = await restoreOnNewPhone(await createBackupBytes(source));
  expect(await readAllData(target)).toEqual(await readAllData(source));
});

test("moves a large photo in chunks of at most 128 KB", async () => {
  const source = await createSeededServices();
  await source.files.write(getFirstPhotoUri(source), createPhotoBytes(7, 1_000_000));
  const target = createTestServices();
  const appendSpies = [source, target].map(({ files }) => jest.spyOn(files, "append"));
  await restoreBytes(target, await createBackupBytes(source));

  const chunkSizes = appendSpies.flatMap(({ mock }) => mock.calls.map(([, bytes]) => bytes.length));
  expect(Math.max(...chunkSizes)).toBe(128 * 1024);
  expect(await readAllPhotos(target)).toEqual(await readAllPhotos(source));
});

test("does not copy a photo that the phone already has", async () => {
  const services = await createSeededServices();
  const bytes = await createBackupBytes(services);
  const moveSpy = jest.spyOn(services.files, "move");
  await restoreBytes(services, bytes);
  expect(moveSpy).not.toHaveBeenCalled();
});

test("renames a photo whose name is taken by other content", async () => {
  const services = await createSeededServices();
  const bytes = await createBackupBytes(services);
  await services.files.write(getFirstPhotoUri(services), createPhotoBytes(99));
  await restoreBytes(services, bytes);

  const restoredUri = getPhotoUri(
    services.files,
    readAllRows(services).diary_entries[0].before_uri,
  );
  expect(await services.files.read(restoredUri)).toEqual(createPhotoBytes(1));
  expect(await services.files.read(getFirstPhotoUri(services))).toEqual(createPhotoBytes(99));
});

test("drops a badge that no longer exists", async () => {
  const source = await createSeededServices();
  source.database.sqlite.run("UPDATE earned_badges SET badge_id = 'removed' WHERE rowid = 1");
  const target = await restoreOnNewPhone(await createBackupBytes(source));
  expect(readAllRows(target).earned_badges.map((row) => row.badge_id)).toEqual(["firstPhoto"]);
});

test.each([
  ["compressed", (path) => path],
  ["in a wrapping directory", (path) => `Sauvegarde é (1)/${path}`],
  ["with a leading dot segment", (path) => `./${path}`],
  ["with backslashes", (path) => `backup\\${path.replace("/", "\\")}`],
])("restores a backup that a computer zipped again, %s", async (_name, mapPath) => {
  const source = await createSeededServices();
  const entries = Object.entries(unzipSync(await createBackupBytes(source)));
  const bytes = zipSync({
    ...Object.fromEntries(entries.map(([path, content]) => [mapPath(path), content])),
    [mapPath("photos/.DS_Store")]: strToU8("metadata"),
    [mapPath("photos/Thumbs.db")]: strToU8("metadata"),
    "__MACOSX/backup/._manifest.json": strToU8("metadata"),
  });
  expect(await readAllData(await restoreOnNewPhone(bytes))).toEqual(await readAllData(source));
});

test("refuses to write a backup that a restore would refuse", async () => {
  const services = await createSeededServices();
  await services.files.write(getFirstPhotoUri(services), new Uint8Array(20 * 1024 * 1024 + 1));
  await expect(createBackupBytes(services)).rejects.toMatchObject({ problem: "tooLarge" });
});

test("leaves no partial file when writing is aborted", async () => {
  const services = await createSeededServices();
  const options = { ...createProgressOptions(), signal: { aborted: true } };
  await expect(writeBackup(services, options)).rejects.toThrow("aborted");
  expect(await services.files.list(services.files.getUri("cache"))).toEqual([]);
});
