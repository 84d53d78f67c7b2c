import { designs } from "@halfmoon/content";
import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { DeviceEventEmitter, ScrollView } from "react-native";
import { createEntry, pickPhoto, readDraft, readEntries } from "@/test/diary";
import { createOnboardedServices, flushUpdates, pressControl, renderApp } from "@/test/renderApp";
import { encodeTestImage } from "@/test/services/photos";

const [DESIGN, OTHER_DESIGN] = designs;
const ENTRY_CARD_NAME = /before, after$/;

let services = null;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function typeNote(note) {
  await fireEvent.changeText(screen.getByLabelText("Note"), note);
  await flushUpdates();
}

async function addBothPhotos() {
  await pressControl("Before photo from camera");
  await pressControl("After photo from gallery");
}

describe("the editor", () => {
  test("acceptance check 8: Save needs an after photo, then the entry tops the list", async () => {
    await createEntry(services, { note: "Older entry" });
    await renderApp(services, "/diary");
    await pressControl("New entry");
    await pressControl("Before photo from camera");
    await typeNote("Newer entry");
    await pressControl("Save");
    expect(screen.getByText("Add an after photo")).toBeOnTheScreen();
    expect(await readEntries(services)).toHaveLength(1);

    await pressControl("After photo from gallery");
    await pressControl("Save");
    const [firstCard] = screen.getAllByRole("button", { name: ENTRY_CARD_NAME });
    expect(within(firstCard).getByText("Newer entry")).toBeOnTheScreen();
  });

  test("asks for the before photo first", async () => {
    await renderApp(services, "/diary/edit");
    await pressControl("Save");
    expect(screen.getByText("Add a before photo")).toBeOnTheScreen();
  });

  test("stores one entry for a double tap on Save, and announces its badge", async () => {
    await renderApp(services, "/diary/edit");
    await addBothPhotos();
    const saveButton = screen.getByRole("button", { name: "Save" });
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readEntries(services)).toHaveLength(1);
    expect(screen.getByText("New badge: First photo")).toBeOnTheScreen();
  });

  test("keeps a note beyond 500 characters on screen but does not save it", async () => {
    await renderApp(services, "/diary/edit");
    await addBothPhotos();
    await typeNote("💅🏽".repeat(502));
    await pressControl("Save");

    expect(screen.getByText("502/500")).toBeOnTheScreen();
    expect(screen.getByText("Shorten your note by 2 characters")).toBeOnTheScreen();
    expect(await readEntries(services)).toEqual([]);
  });

  test("a refused camera links to the settings and leaves the gallery available", async () => {
    services.switches.set("denyCamera", true);
    await renderApp(services, "/diary/edit");
    await pressControl("Before photo from camera");
    await pressControl("Open phone settings");
    expect(services.openSystemSettings).toHaveBeenCalled();

    await pressControl("Before photo from gallery");
    expect(screen.getByRole("img", { name: "Before photo" })).toBeOnTheScreen();
  });

  test("a save that failed on a full disk succeeds on retry with the typed note", async () => {
    await renderApp(services, "/diary/edit");
    await addBothPhotos();
    services.switches.set("diskFull", true);
    await typeNote("Typed on a full disk");
    await pressControl("Save");
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();

    services.switches.set("diskFull", false);
    await pressControl("Try again");
    expect(screen).toHavePathname("/diary");
    expect(screen.getByText("Typed on a full disk")).toBeOnTheScreen();
  });

  test("asks before leaving a note that could not be stored", async () => {
    await renderApp(services, "/diary/edit");
    services.switches.set("failWrites", true);
    await typeNote("Only on screen");
    await pressControl("Back");
    expect(screen).toHavePathname("/diary/edit");

    await pressControl("Leave anyway");
    expect(screen).toHavePathname("/");
  });

  test("scrolls to the note when the keyboard opens", async () => {
    await renderApp(services, "/diary/edit");
    const scrollToEnd = jest.spyOn(ScrollView.prototype, "scrollToEnd").mockClear();
    await act(() =>
      DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 300 } }),
    );
    expect(scrollToEnd).toHaveBeenCalled();
    await act(() => DeviceEventEmitter.emit("keyboardDidHide"));
  });

  test("links the design chosen by picture", async () => {
    await renderApp(services, "/diary/edit");
    await addBothPhotos();
    await pressControl(/^Link a design/);
    await pressControl(OTHER_DESIGN.name, "radio");
    await pressControl("Save");
    expect(await readEntries(services)).toMatchObject([{ designId: OTHER_DESIGN.id }]);
  });
});

describe("a draft", () => {
  test("survives a restart", async () => {
    const app = await renderApp(services, `/diary/edit?designId=${DESIGN.id}`);
    await pressControl("Before photo from camera");
    await typeNote("Base coat is on");
    await app.unmount();

    await renderApp(services, "/diary");
    await pressControl("Continue draft");
    expect(screen.getByRole("img", { name: "Before photo" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Base coat is on");
    expect(screen.getByText(DESIGN.name)).toBeOnTheScreen();
  });

  test("is kept when Log practice names another design", async () => {
    await pickPhoto(services, "before", undefined, { designId: DESIGN.id });
    const draft = await readDraft(services);
    await renderApp(services, `/diary/edit?designId=${OTHER_DESIGN.id}`);
    expect(await readDraft(services)).toEqual(draft);

    await pressControl(`Switch to ${OTHER_DESIGN.name}`);
    expect(await readDraft(services)).toEqual({ ...draft, designId: OTHER_DESIGN.id });
  });

  async function killAppWhileCameraIsOpen() {
    await pickPhoto(services, "before");
    services.photoPicker.pickPhoto = () => new Promise(() => {});
    const app = await renderApp(services, "/diary/edit");
    await pressControl("After photo from camera");
    await app.unmount();
  }

  test("receives the photo that was taken while Android had killed the app", async () => {
    await killAppWhileCameraIsOpen();
    const pendingUri = services.files.getUri("cache", "pending.jpg");
    await services.files.write(pendingUri, encodeTestImage({ longEdge: 4032 }));
    services.photoPicker.takePendingPhoto = async () => pendingUri;

    await renderApp(services);
    expect(screen).toHavePathname("/diary/edit");
    expect(screen.getByRole("img", { name: "After photo" })).toBeOnTheScreen();
  });

  test("stays as it was when the killed pick has no result", async () => {
    await killAppWhileCameraIsOpen();
    await renderApp(services);
    expect(screen).toHavePathname("/");
    expect(await readDraft(services)).toMatchObject({
      beforeUri: expect.any(String),
      pendingSlot: null,
    });
  });

  test("reopens with a message when the killed pick failed", async () => {
    await killAppWhileCameraIsOpen();
    services.photoPicker.takePendingPhoto = () => Promise.reject(new Error("ERR_FAILED"));
    await renderApp(services);
    expect(screen.getByText(/We couldn’t get a photo/)).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Before photo" })).toBeOnTheScreen();
  });
});
