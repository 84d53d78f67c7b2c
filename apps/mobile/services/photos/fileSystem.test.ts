import { Directory } from "expo-file-system";
import { createTestServices } from "@/test/testServices";
import { deviceFileSystem } from "./deviceFileSystem";

const BYTES = new Uint8Array([1, 2, 3]);

// The device implementation runs on the in-memory mock that expo-file-system ships.
describe.each([
  ["device", deviceFileSystem],
  ["stand-in", createTestServices().files],
])("the %s file system", (_name, files) => {
  const getUri = (...pathSegments) => files.getUri("document", "test", ...pathSegments);

  beforeEach(async () => {
    await files.delete(getUri());
    await files.write(getUri("a", "file"), BYTES);
  });

  test("reports a file's size", async () => {
    expect(await files.stat(getUri("a", "file"))).toEqual({ size: 3 });
  });

  test("reports a missing file as null", async () => {
    expect(await files.stat(getUri("missing"))).toBeNull();
  });

  test("lists the direct children of a directory", async () => {
    await files.write(getUri("b"), BYTES);
    expect((await files.list(getUri())).sort()).toEqual(["a", "b"]);
  });

  test("lists a missing directory as empty", async () => {
    expect(await files.list(getUri("missing"))).toEqual([]);
  });

  test("reads a range across appended chunks, up to the end of the file", async () => {
    await files.append(getUri("new", "file"), BYTES);
    await files.append(getUri("new", "file"), new Uint8Array([4, 5]));
    const bytes = await files.read(getUri("new", "file"), { offset: 2, length: 9 });
    expect([...bytes]).toEqual([3, 4, 5]);
  });

  test("moves a file into a new directory", async () => {
    await files.move(getUri("a", "file"), getUri("b", "moved"));
    expect(await files.list(getUri("b"))).toEqual(["moved"]);
  });

  test("refuses to move onto an existing directory", async () => {
    await files.write(getUri("b", "other"), BYTES);
    await expect(files.move(getUri("a"), getUri("b"))).rejects.toThrow("already exists");
  });

  test("resolves when there is nothing to delete", async () => {
    await expect(files.delete(getUri("missing"))).resolves.toBeUndefined();
  });
});

// Unlike the native modules, that mock cannot move a directory to a path that does not exist yet.
test("the device file system moves a directory as a Directory", async () => {
  const move = jest.spyOn(Directory.prototype, "move").mockResolvedValue();
  const getUri = (...pathSegments) => deviceFileSystem.getUri("document", ...pathSegments);
  await deviceFileSystem.write(getUri("source", "file"), BYTES);
  await deviceFileSystem.move(getUri("source"), getUri("destination"));
  expect(move).toHaveBeenCalledWith(new Directory(getUri("destination")));
});

test("the stand-in moves a directory with its content", async () => {
  const { files } = createTestServices();
  await files.write(files.getUri("document", "source", "file"), BYTES);
  await files.move(files.getUri("document", "source"), files.getUri("document", "destination"));
  expect(await files.list(files.getUri("document", "destination"))).toEqual(["file"]);
});
