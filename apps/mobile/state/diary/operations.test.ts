import { NEW_ENTRY_DRAFT_ID } from "@halfmoon/engine";
import { getPhotoUri, PHOTO_FILE_NAME_PATTERN } from "@/services/photos/photoFiles";
import {
  createEntry,
  listReferencedPhotos,
  listStoredPhotos,
  performAction,
  pickPhoto,
  readDraft,
  readEntries,
} from "@/test/diary";
import { decodeTestImage } from "@/test/services/photos";
import { createTestServices } from "@/test/testServices";
import { performEditorAction } from "./editorActions";
import { sweepOrphanPhotos } from "./photoStorage";

let services = createTestServices();

beforeEach(() => {
  services = createTestServices();
});

async function expectFilesToMatchRows() {
  expect(await listStoredPhotos(services)).toEqual(listReferencedPhotos(services));
}

describe("picking a photo", () => {
  test("stores a JPEG of 1600 pixels without the location", async () => {
    await pickPhoto(services, "before");
    const { beforeUri } = await readDraft(services);
    const bytes = await services.files.read(getPhotoUri(services.files, beforeUri));
    expect(decodeTestImage(bytes)).toEqual({ format: "jpeg", longEdge: 1600 });
  });

  test("stores the file name, not the URI", async () => {
    await pickPhoto(services, "before");
    expect((await readDraft(services)).beforeUri).toMatch(PHOTO_FILE_NAME_PATTERN);
  });

  test("leaves no copy in the cache", async () => {
    await pickPhoto(services, "before");
    expect(await services.files.list(services.files.getUri("cache"))).toEqual([]);
  });

  test("deletes the draft photo that it replaces", async () => {
    await pickPhoto(services, "before");
    await pickPhoto(services, "before");
    expect(await listStoredPhotos(services)).toEqual([(await readDraft(services)).beforeUri]);
  });

  test.each([
    ["cancelPicker", null],
    ["denyCamera", { kind: "denied", source: "camera" }],
    ["unreadableImage", expect.objectContaining({ failure: "unreadableImage" })],
    ["diskFull", expect.objectContaining({ failure: "diskFull" })],
  ])("keeps the draft's photo with the switch %s", async (switchName, expectedProblem) => {
    await pickPhoto(services, "before");
    const { beforeUri } = await readDraft(services);
    services.switches.set(switchName, true);

    expect(await pickPhoto(services, "before")).toEqual(expectedProblem);
    expect(await readDraft(services)).toMatchObject({ beforeUri });
    expect(await listStoredPhotos(services)).toEqual([beforeUri]);
  });

  test("a canceled first pick leaves no draft", async () => {
    services.switches.set("cancelPicker", true);
    await pickPhoto(services, "before");
    expect(
      await services.repository.read(({ diary }) => diary.findDraft(NEW_ENTRY_DRAFT_ID)),
    ).toBeNull();
  });

  test("a failed copy can be retried without taking the photo again", async () => {
    jest.spyOn(services.files, "move").mockRejectedValueOnce(new Error("EIO"));
    const { action } = await pickPhoto(services, "before");
    services.switches.set("denyCamera", true);

    expect(await performAction(services, action)).toBeNull();
    expect(await listStoredPhotos(services)).toHaveLength(1);
  });
});

describe("editing an entry", () => {
  test("keeps the saved photo until its replacement is saved", async () => {
    const entry = await createEntry(services);
    await pickPhoto(services, "after", entry.id);
    expect(await listStoredPhotos(services)).toContain(entry.afterUri);

    await performAction(services, { kind: "save" }, entry.id);
    expect(await listStoredPhotos(services)).not.toContain(entry.afterUri);
    await expectFilesToMatchRows();
  });

  test("keeps the entry's id and date", async () => {
    const { id, createdAt } = await createEntry(services);
    await performAction(services, { kind: "save" }, id, { note: "Edited" });
    expect(await readEntries(services)).toMatchObject([{ id, createdAt, note: "Edited" }]);
  });

  test("discarding restores the entry and deletes the replacement", async () => {
    const entry = await createEntry(services);
    await pickPhoto(services, "after", entry.id);
    await performAction(services, { kind: "discard" }, entry.id);
    expect(await listStoredPhotos(services)).toEqual([entry.beforeUri, entry.afterUri]);
  });

  test("leaves the draft of a new entry alone", async () => {
    const entry = await createEntry(services);
    await pickPhoto(services, "before");
    const draft = await readDraft(services);
    await performAction(services, { kind: "delete" }, entry.id);

    expect(await readDraft(services)).toEqual(draft);
    expect(await listStoredPhotos(services)).toEqual([draft.beforeUri]);
  });

  test("deleting keeps a photo that another entry also names", async () => {
    const entry = await createEntry(services);
    await services.repository.write(({ diary }) => diary.saveEntry({ ...entry, id: "copy" }));
    await performAction(services, { kind: "delete" }, entry.id);
    expect(await listStoredPhotos(services)).toEqual([entry.beforeUri, entry.afterUri]);
  });
});

describe("a failure at any one step", () => {
  /** Rejects the call number `failingStep` among all database, file and encoder calls. */
  function injectFailure(failingStep) {
    const injection = { stepCount: 0 };
    const methods = [
      [services.database, ["execAsync", "runAsync", "getAllAsync"]],
      [services.files, ["write", "move", "delete"]],
      [services.imageEncoder, ["encodeFile"]],
    ];
    for (const [target, names] of methods) {
      for (const name of names) {
        const original = target[name];
        target[name] = async (...parameters) => {
          if (injection.stepCount++ === failingStep) throw new Error(`Injected ${name} failure.`);
          return original(...parameters);
        };
      }
    }
    return injection;
  }

  test.each([
    { kind: "pick", slot: "before", source: "camera" },
    { kind: "save" },
    { kind: "discard" },
    { kind: "delete" },
  ])("of $kind loses no entry and no photo", async (action) => {
    let failingStep = 0;
    for (let wasInjected = true; wasInjected; failingStep++) {
      services = createTestServices();
      const entry = await createEntry(services);
      await pickPhoto(services, "after", entry.id);
      const draft = await readDraft(services, entry.id);
      const injection = injectFailure(failingStep);

      const problem = await performEditorAction(services, draft, action);
      wasInjected = injection.stepCount > failingStep;
      injection.stepCount = Number.POSITIVE_INFINITY;

      if (problem) {
        expect(await readEntries(services)).toEqual([entry]);
        expect(await readDraft(services, entry.id)).toMatchObject({
          beforeUri: draft.beforeUri,
          afterUri: draft.afterUri,
        });
      } else {
        // Only a failed file deletion can leave an orphan behind.
        await sweepOrphanPhotos(services);
      }
      await expectFilesToMatchRows();
    }
    expect(failingStep).toBeGreaterThan(5);
  });
});
