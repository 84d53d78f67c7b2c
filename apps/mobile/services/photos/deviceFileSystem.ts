import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import type { FileSystem } from "./fileSystem";

function createParentDirectory(item: File | Directory): void {
  item.parentDirectory.create({ intermediates: true, idempotent: true });
}

function isDirectory(uri: string): boolean {
  return Paths.info(uri).isDirectory === true;
}

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await operation(handle);
  } finally {
    handle.close();
  }
}

export const deviceFileSystem: FileSystem = {
  getUri: (root, ...pathSegments) => Paths.join(Paths[root], ...pathSegments),

  async stat(fileUri) {
    const file = new File(fileUri);
    return file.exists ? { size: file.size } : null;
  },

  async list(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async read(fileUri, range) {
    const file = new File(fileUri);
    if (!range) return file.bytes();
    return runWithHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },

  async write(fileUri, bytes) {
    const file = new File(fileUri);
    createParentDirectory(file);
    await file.write(bytes);
  },

  async append(fileUri, bytes) {
    const file = new File(fileUri);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, `File.write` with `append` raises an uncatchable exception when the disk is full.
    await runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },

  async move(sourceUri, destinationUri) {
    // expo-file-system would move a directory into an existing one instead of rejecting.
    if (Paths.info(destinationUri).exists) {
      throw new Error(`destinationUri ${destinationUri} already exists.`);
    }
    const Item = isDirectory(sourceUri) ? Directory : File;
    const destination = new Item(destinationUri);
    createParentDirectory(destination);
    await new Item(sourceUri).move(destination);
  },

  async delete(uri) {
    const item = isDirectory(uri) ? new Directory(uri) : new File(uri);
    if (item.exists) item.delete();
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,
};
