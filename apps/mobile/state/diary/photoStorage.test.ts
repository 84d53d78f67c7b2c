import { getPhotoUri, getThumbnailUri } from "@/services/photos/photoFiles";
import { createEntry, listReferencedPhotos, listStoredPhotos, pickPhoto } from "@/test/diary";
import { decodeTestImage } from "@/test/services/photos";
import { createTestServices } from "@/test/testServices";
import { ensureThumbnail, sweepOrphanPhotos } from "./photoStorage";

const ORPHAN_NAME = "ffffffff-0000-4000-8000-000000000000.jpg";
const { signal } = new AbortController();

async function createServicesWithFile(fileName) {
  const services = createTestServices();
  await services.files.write(getPhotoUri(services.files, fileName), new Uint8Array(1));
  return services;
}

describe("sweepOrphanPhotos", () => {
  test("deletes only the photos that no entry or draft names", async () => {
    const services = await createServicesWithFile(ORPHAN_NAME);
    await createEntry(services);
    await pickPhoto(services, "before");
    await sweepOrphanPhotos(services);
    expect(await listStoredPhotos(services)).toEqual(listReferencedPhotos(services));
  });

  test("deletes nothing after a failed read", async () => {
    const services = await createServicesWithFile(ORPHAN_NAME);
    services.switches.set("failReads", true);
    await expect(sweepOrphanPhotos(services)).rejects.toThrow("SQLITE_IOERR");
    expect(await listStoredPhotos(services)).toEqual([ORPHAN_NAME]);
  });

  test("keeps a file that is not a photo", async () => {
    const services = await createServicesWithFile("other.txt");
    await sweepOrphanPhotos(services);
    expect(await listStoredPhotos(services)).toEqual(["other.txt"]);
  });

  test("waits for a photo whose row is not written yet", async () => {
    const services = createTestServices();
    const { move } = services.files;
    let sweep = Promise.resolve();
    services.files.move = async (sourceUri, destinationUri) => {
      await move(sourceUri, destinationUri);
      sweep = sweepOrphanPhotos(services);
      await new Promise((resolve) => setTimeout(resolve, 10));
    };
    await pickPhoto(services, "before");
    await sweep;
    expect(await listStoredPhotos(services)).toHaveLength(1);
  });
});

describe("ensureThumbnail", () => {
  test("builds a small copy in the cache", async () => {
    const services = createTestServices();
    const { beforeUri } = await createEntry(services);
    const uri = await ensureThumbnail(services, beforeUri, signal);
    expect(uri).toContain(services.files.getUri("cache"));
    expect(decodeTestImage(await services.files.read(uri)).longEdge).toBe(640);
  });

  test("encodes a photo once for concurrent requests", async () => {
    const services = createTestServices();
    const { beforeUri } = await createEntry(services);
    const encodeFile = jest.spyOn(services.imageEncoder, "encodeFile");
    await Promise.all([1, 2].map(() => ensureThumbnail(services, beforeUri, signal)));
    expect(encodeFile).toHaveBeenCalledTimes(1);
  });

  test("encodes one photo at a time", async () => {
    const services = createTestServices();
    const { beforeUri, afterUri } = await createEntry(services);
    const { encodeFile } = services.imageEncoder;
    const events = [];
    services.imageEncoder.encodeFile = (...parameters) => {
      events.push("start");
      return encodeFile(...parameters).finally(() => events.push("end"));
    };
    await Promise.all([beforeUri, afterUri].map((name) => ensureThumbnail(services, name, signal)));
    expect(events).toEqual(["start", "end", "start", "end"]);
  });

  test("skips a request that was aborted while it waited", async () => {
    const services = createTestServices();
    const { beforeUri } = await createEntry(services);
    const controller = new AbortController();
    const request = ensureThumbnail(services, beforeUri, controller.signal);
    controller.abort();
    await request;
    expect(await services.files.stat(getThumbnailUri(services.files, beforeUri))).toBeNull();
  });
});
