import { File } from "expo-file-system";
import { Platform } from "react-native";
import { createDeviceBackupServices } from "./device";

jest.mock("expo-file-system", () => {
  class MockFile {}
  MockFile.pickFileAsync = jest.fn();
  MockFile.prototype.delete = jest.fn();
  return { File: MockFile };
});

const { filePicker } = createDeviceBackupServices();

test("returns null for a cancelled picker", async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await filePicker.pickFile()).toBeNull();
});

test("deletes the temporary copy on iOS, and never the original on Android", async () => {
  await filePicker.releaseFile("picked");
  expect(File.prototype.delete).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
