import { screen } from "expo-router/testing-library";
import { createBackupBytes } from "@/test/backup";
import { createOnboardedServices, pressControl, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/testServices";
import { createSeededServices, readAllPhotos, readAllRows } from "@/test/userData";
import { darkColors } from "@/theme/colors";

describe("backup", () => {
  async function saveBackup(switchName = undefined) {
    const services = await createOnboardedServices();
    await renderApp(services, "/settings");
    await pressControl(/^Save a backup/);
    if (switchName) services.switches.set(switchName, true);
    await pressControl("Save backup file");
    return services;
  }

  test("opens the share sheet with one zip file", async () => {
    const { sharedFiles } = await saveBackup();
    expect(sharedFiles).toMatchObject([
      {
        uri: expect.stringMatching(/halfmoon-backup-2026-06-10\.zip$/),
        mimeType: "application/zip",
      },
    ]);
  });

  test.each([
    ["diskFull", /doesn’t have room/],
    ["failSharing", /your data is safe/],
  ])("explains the failure when %s", async (switchName, expectedMessage) => {
    await saveBackup(switchName);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  async function chooseBackup(services) {
    const source = await createSeededServices({ firstPhotoIndex: 11 });
    services.offerFile(await createBackupBytes(source));
    await renderApp(services, "/restore-backup");
    await pressControl("Choose a file");
    return source;
  }

  test("says what the file holds and waits for confirmation", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    expect(screen.getByText("Backup from Jun 10, 2026")).toBeOnTheScreen();
    expect(readAllRows(services).attempts).toEqual([]);
  });

  test("replaces the old photos", async () => {
    const services = await createSeededServices();
    const source = await chooseBackup(services);
    await pressControl("Replace my data");
    expect(await readAllPhotos(services)).toEqual(await readAllPhotos(source));
  });

  test("brings back progress, theme and reminder before onboarding", async () => {
    const services = createTestServices();
    await chooseBackup(services);
    await pressControl("Restore this backup");
    await pressControl("Go to Home");

    expect(screen.getByText(/^340 \/ 900 XP/)).toBeOnTheScreen();
    expect(services.applyNativeTheme).toHaveBeenLastCalledWith("dark", darkColors.background);
    expect(services.reminderScheduler.getScheduledTime()).toEqual({ hour: 19, minute: 0 });
  });

  test("reports a failed restore and offers it again", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    services.switches.set("failWrites", true);
    await pressControl("Replace my data");
    expect(screen.getByText("Backup not restored")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Replace my data" })).toBeEnabled();
  });

  test("keeps the old data when cancelled midway", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    jest
      .spyOn(services.files, "getAvailableBytes")
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 600, 2 ** 30)));
    await pressControl("Replace my data");
    await pressControl("Cancel");
    expect(readAllRows(services).attempts).toEqual([]);
    expect(await readAllPhotos(services)).toEqual({});
  });

  test("releases the picked file on leaving", async () => {
    const services = await createOnboardedServices();
    await chooseBackup(services);
    await pressControl("Back");
    expect(await services.files.list(services.files.getUri("cache"))).toEqual([]);
  });

  test("stays on the first step after a cancelled picker", async () => {
    await renderApp(await createOnboardedServices(), "/restore-backup");
    await pressControl("Choose a file");
    expect(screen.getByRole("button", { name: "Choose a file" })).toBeEnabled();
  });

  test("explains a wrong file", async () => {
    const services = await createOnboardedServices();
    services.offerFile(new Uint8Array(100));
    await renderApp(services, "/restore-backup");
    await pressControl("Choose a file");
    expect(screen.getByText(/isn’t a Halfmoon backup.*Nothing has changed/)).toBeOnTheScreen();
  });
});
