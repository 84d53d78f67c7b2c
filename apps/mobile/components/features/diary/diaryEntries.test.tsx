import { designs } from "@halfmoon/content";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { getPhotoUri } from "@/services/photos/photoFiles";
import { createEntry, listStoredPhotos } from "@/test/diary";
import {
  createOnboardedServices,
  flushUpdates,
  pressControl,
  renderApp,
  reportLayout,
} from "@/test/renderApp";
import { decodeTestImage } from "@/test/services/photos";

const [DESIGN] = designs;
const ENTRY_CARD_NAME = /before, after$/;
const SIZE = { width: 400, height: 400 };

let services = null;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function openEntry(text = {}) {
  const entry = await createEntry(services, text);
  await renderApp(services, `/diary/${entry.id}`);
  return entry;
}

async function pressShare() {
  await fireEvent.press(screen.getByRole("button", { name: "Share" }));
  await reportLayout("share-card", SIZE);
  await flushUpdates();
}

describe("the list", () => {
  test("shows photos after the cache is emptied and the document root changes", async () => {
    await createEntry(services);
    await (await renderApp(services, "/diary")).unmount();
    await services.files.delete(services.files.getUri("cache"));
    services.moveFileRoots();

    await renderApp(services, "/diary");
    const thumbnailUri = expect.stringContaining("container-2/cache/thumbnails/");
    const uris = screen.getAllByTestId("loaded-image").map(({ props }) => props.uri);
    expect(uris).toEqual([thumbnailUri, thumbnailUri]);
  });

  test("shows the full photos when there is no space for thumbnails", async () => {
    await createEntry(services);
    services.switches.set("diskFull", true);
    await renderApp(services, "/diary");
    expect(screen.getAllByTestId("loaded-image")).toHaveLength(2);
  });

  test("an entry with a missing file shows a placeholder and can be deleted", async () => {
    const { beforeUri } = await createEntry(services);
    await services.files.delete(getPhotoUri(services.files, beforeUri));
    await renderApp(services, "/diary");
    expect(screen.getByText("Photo missing")).toBeOnTheScreen();

    await pressControl(ENTRY_CARD_NAME);
    await pressControl("Edit");
    await pressControl("Delete entry");
    await pressControl("Delete");
    expect(screen.getByText("Start your portfolio")).toBeOnTheScreen();
    expect(await listStoredPhotos(services)).toEqual([]);
  });

  test("deleting it lowers the progress toward the Portfolio badge", async () => {
    const entry = await createEntry(services);
    await renderApp(services, "/progress");
    await act(async () => router.navigate(`/diary/${entry.id}`));
    await pressControl("Edit");
    await pressControl("Delete entry");
    await pressControl("Delete");
    expect(screen.getByRole("button", { name: /^Portfolio, 0/ })).toBeOnTheScreen();
  });

  test("orphan files are swept on leaving the app, not at launch", async () => {
    await createEntry(services);
    services.database.sqlite.exec("DELETE FROM diary_entries");
    await renderApp(services, "/diary");
    expect(await listStoredPhotos(services)).toHaveLength(2);

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
    });
    await flushUpdates();
    expect(await listStoredPhotos(services)).toEqual([]);
  });
});

describe("an entry", () => {
  test("acceptance check 9: Share opens the share sheet with one combined image", async () => {
    await openEntry();
    await pressShare();
    expect(services.sharedFiles).toMatchObject([{ mimeType: "image/jpeg" }]);
    expect(decodeTestImage(services.sharedFiles[0].bytes)).toMatchObject({
      width: 1200,
      height: 1000,
    });
  });

  test("the shared picture has the labels, the design and the mark, but not the note", async () => {
    await openEntry({ note: "Private", designId: DESIGN.id });
    await pressControl("Share");
    expect(screen.getByTestId("share-card")).toHaveTextContent(`BeforeAfter${DESIGN.name}Halfmoon`);
  });

  test("sharing times out, without a capture, if one photo never loads", async () => {
    const { afterUri } = await openEntry();
    const { read } = services.files;
    services.files.read = (uri) => (uri.endsWith(afterUri) ? new Promise(() => {}) : read(uri));
    await pressShare();
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(services.sharedFiles).toEqual([]);
    expect(screen.getByText(/We couldn’t share/)).toBeOnTheScreen();
  });

  test("is not shared with a missing photo", async () => {
    const { afterUri } = await openEntry();
    await services.files.delete(getPhotoUri(services.files, afterUri));
    await pressControl("Share");
    expect(screen.getByText(/A photo is missing/)).toBeOnTheScreen();
  });

  test("shows unlinked when its design is gone", async () => {
    await openEntry({ designId: "removed-design" });
    expect(screen.getByRole("heading", { name: "Nail practice" })).toBeOnTheScreen();
    expect(screen.queryByText("See the steps")).toBeNull();
  });

  test("an unknown id shows the way home", async () => {
    await renderApp(services, "/diary/edit?entryId=unknown");
    expect(screen.getByRole("button", { name: "Go to Home" })).toBeOnTheScreen();
  });
});
