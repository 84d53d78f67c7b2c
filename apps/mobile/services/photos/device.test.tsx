import { render, screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import { createDevicePhotoServices } from "./device";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const { photoPicker, imageEncoder, sharing, FileImage } = createDevicePhotoServices();
const PICKED = { canceled: false, assets: [{ uri: "file:///cache/a.heic", width: 0, height: 0 }] };
const CANCELED = { canceled: true, assets: null };

beforeEach(() => jest.clearAllMocks());

describe("photoPicker", () => {
  test("opens the gallery for images without asking for a permission", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
    expect(await photoPicker.pickPhoto("gallery")).toEqual({
      status: "picked",
      uri: "file:///cache/a.heic",
    });
    expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0].mediaTypes).toEqual(["images"]);
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test("does not open the camera without its permission", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "denied" });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("reports a canceled camera", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED);
    expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "canceled" });
  });

  test("reports the storage permission that Android 7 to 9 refuses", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
    expect(await photoPicker.pickPhoto("camera")).toEqual({ status: "denied" });
  });

  test.each([
    [PICKED, "file:///cache/a.heic"],
    [CANCELED, null],
    [null, null],
  ])("maps the pending result %j", async (result, expectedUri) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.takePendingPhoto()).toBe(expectedUri);
  });

  test("rejects for a pending error", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR_FAILED", message: "Failed" });
    await expect(photoPicker.takePendingPhoto()).rejects.toThrow("ERR_FAILED");
  });
});

describe("imageEncoder", () => {
  function mockManipulator() {
    const image = {
      saveAsync: jest.fn(async () => ({ uri: "file:///out.jpg" })),
      release: jest.fn(),
    };
    const context = { renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { image, context };
  }

  test("bounds both edges while decoding and saves a JPEG", async () => {
    const { image } = mockManipulator();
    expect(await imageEncoder.encodeFile("file:///a.heic", 1600)).toBe("file:///out.jpg");
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///a.heic", {
      maxWidth: 1600,
      maxHeight: 1600,
    });
    expect(image.saveAsync.mock.lastCall[0].format).toBe("jpeg");
  });

  test("releases the native image when saving fails", async () => {
    const { image, context } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error("ENOSPC"));
    await expect(imageEncoder.encodeFile("file:///a.heic", 1600)).rejects.toThrow("ENOSPC");
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  test.each(["/tmp/a.jpg", "file:///tmp/a.jpg"])(
    "returns the capture %s as a file URI",
    async (path) => {
      captureRef.mockResolvedValue(path);
      expect(await imageEncoder.captureView({}, { width: 12, height: 10 })).toBe(
        "file:///tmp/a.jpg",
      );
    },
  );

  test("sizes a capture in pixels on both platforms", async () => {
    captureRef.mockResolvedValue("/tmp/a.jpg");
    await imageEncoder.captureView({}, { width: 12, height: 10 });
    expect(captureRef.mock.lastCall[1]).toMatchObject({ width: 12, height: 10, sizeUnit: "px" });
  });
});

test("shares a file with its MIME type", async () => {
  await sharing.shareFile("file:///a.jpg", "image/jpeg");
  expect(shareAsync).toHaveBeenCalledWith("file:///a.jpg", { mimeType: "image/jpeg" });
});

test("shows an image without Android's fade", async () => {
  await render(<FileImage uri="file:///a.jpg" onError={jest.fn()} />);
  expect(screen.root.props).toMatchObject({ source: { uri: "file:///a.jpg" }, fadeDuration: 0 });
});
