import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { sweepOrphanPhotos } from "@/state/diary/photoStorage";
import { createBackupBytes, createProgressOptions, pickBytes, restoreBytes } from "@/test/backup";
import { createSeededServices, readAllPhotos, readAllRows } from "@/test/userData";
import { restoreBackup } from ".";

const FILE_METHODS = ["stat", "read", "write", "append", "move", "getAvailableBytes"];
const DATABASE_METHODS = ["execAsync", "runAsync"];

let backupBytes: Uint8Array;

beforeAll(async () => {
  const source = await createSeededServices({ firstPhotoIndex: 11, note: "From the backup" });
  backupBytes = await createBackupBytes(source);
});

/** Numbers the file and database calls from 0, and rejects those for which `shouldFail` holds. */
function injectFailures({ files, database }, shouldFail) {
  let callCount = 0;
  const spyOnMethod = (target, name) => {
    const original = target[name];
    jest.spyOn(target, name).mockImplementation(async (...parameters) => {
      if (shouldFail(callCount++)) throw new Error("Injected failure.");
      return original(...parameters);
    });
  };
  for (const name of FILE_METHODS) spyOnMethod(files, name);
  for (const name of DATABASE_METHODS) spyOnMethod(database, name);
  return () => callCount;
}

async function countRestoreSteps() {
  const services = await createSeededServices();
  const fileUri = await pickBytes(services, backupBytes);
  const getCallCount = injectFailures(services, () => false);
  await restoreBackup(services, fileUri, createProgressOptions());
  return getCallCount();
}

test.each([
  ["one step fails", (step, failedStep) => step === failedStep],
  ["the process dies, so that no later step runs", (step, failedStep) => step >= failedStep],
])("leaves the old data whole at every step when %s", async (_name, isFailing) => {
  const stepCount = await countRestoreSteps();
  expect(stepCount).toBeGreaterThan(50);

  for (let failedStep = 0; failedStep < stepCount; failedStep++) {
    const services = await createSeededServices();
    const expectedData = [readAllRows(services), await readAllPhotos(services)];
    const fileUri = await pickBytes(services, backupBytes);
    injectFailures(services, (step) => isFailing(step, failedStep));
    await expect(restoreBackup(services, fileUri, createProgressOptions())).rejects.toThrow(
      "Injected failure.",
    );
    jest.restoreAllMocks();

    // The next launch: SQLite rolls back from its journal, and the diary sweeps orphans.
    if (services.database.sqlite.inTransaction) services.database.sqlite.exec("ROLLBACK");
    await sweepOrphanPhotos(services);
    expect([readAllRows(services), await readAllPhotos(services)]).toEqual(expectedData);
  }
});

test("leaves the old rows when a constraint rejects the backup's rows", async () => {
  const entries = unzipSync(backupBytes);
  const path = "records/attempts.jsonl";
  entries[path] = strToU8(strFromU8(entries[path]).replace("session-1", "session-2"));
  const services = await createSeededServices();
  const expectedRows = readAllRows(services);
  await expect(restoreBytes(services, zipSync(entries))).rejects.toThrow("FOREIGN KEY");
  expect(readAllRows(services)).toEqual(expectedRows);
});

test("reports a full disk as notEnoughSpace", async () => {
  const services = await createSeededServices();
  const fileUri = await pickBytes(services, backupBytes);
  services.switches.set("diskFull", true);
  await expect(restoreBackup(services, fileUri, createProgressOptions())).rejects.toMatchObject({
    problem: "notEnoughSpace",
  });
});
