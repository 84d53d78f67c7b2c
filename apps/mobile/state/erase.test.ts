import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createBackupBytes } from "@/test/backup";
import { createTestDatabase } from "@/test/testDatabase";
import { createSeededServices, readAllPhotos, readAllRows } from "@/test/userData";
import { eraseUserData } from "./erase";

test("deletes every row", async () => {
  const services = await createSeededServices();
  await eraseUserData(services);
  expect(Object.values(readAllRows(services)).flat()).toEqual([]);
});

test("deletes the photos and every cached file", async () => {
  const services = await createSeededServices();
  const { files } = services;
  await createBackupBytes(services);
  await files.write(files.getUri("cache", "ImagePicker", "copy.jpg"), new Uint8Array(1));
  await eraseUserData(services);
  expect(await files.list(files.getUri("document"))).toEqual([]);
  expect(await files.list(files.getUri("cache"))).toEqual([]);
});

test("leaves no note readable in the database file", async () => {
  const directory = mkdtempSync(join(tmpdir(), "halfmoon-"));
  const filePath = join(directory, "halfmoon.db");
  const database = createTestDatabase(filePath);
  try {
    const services = await createSeededServices({ database, note: "private-marker" });
    expect(readFileSync(filePath).includes("private-marker")).toBe(true);
    await eraseUserData(services);
    expect(readFileSync(filePath).includes("private-marker")).toBe(false);
  } finally {
    database.sqlite.close();
    rmSync(directory, { recursive: true });
  }
});

test("keeps the photos when the rows cannot be deleted", async () => {
  const services = await createSeededServices();
  services.switches.set("failWrites", true);
  await expect(eraseUserData(services)).rejects.toThrow();
  expect(Object.keys(await readAllPhotos(services))).toHaveLength(3);
});

test("reports files that could not be deleted", async () => {
  const services = await createSeededServices();
  jest.spyOn(services.files, "delete").mockRejectedValue(new Error("EIO"));
  expect(await eraseUserData(services)).toBe(false);
});
