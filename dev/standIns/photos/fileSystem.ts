import type { FileSystem } from "@/services/photos/fileSystem";
import type { Switches } from "../../switches";
import { type Chunk, type FileIndex, FileTable, type KeyValueStore } from "./fileTable";

const AVAILABLE_BYTES = 32 * 1024 ** 3;

interface FileSystemOptions {
  store: KeyValueStore;
  switches: Switches;
  /** Names the directory that holds both roots. iOS renames it with every app update. */
  getContainerName: () => string;
}

function findPathsUnder(index: FileIndex, path: string): string[] {
  return [...index.keys()].filter((other) => other === path || other.startsWith(`${path}/`));
}

function getChunks(index: FileIndex, path: string): Chunk[] {
  const chunks = index.get(path);
  if (!chunks) throw new Error(`ENOENT: no file at path ${path}.`);
  return chunks;
}

function getTotalSize(chunks: Chunk[]): number {
  return chunks.reduce((sum, { size }) => sum + size, 0);
}

/** A directory exists while it holds a file. A URI outside the current container is rejected. */
export function createFileSystemStandIn({
  store,
  switches,
  getContainerName,
}: FileSystemOptions): FileSystem {
  const table = new FileTable(store);
  const getContainerUri = (): string => `file:///${getContainerName()}/`;

  function toPath(uri: string): string {
    if (!uri.startsWith(getContainerUri()) || uri.includes("/../")) {
      throw new Error(`EACCES: uri ${uri} is outside the container ${getContainerUri()}.`);
    }
    return uri.slice(getContainerUri().length).replace(/\/$/, "");
  }

  function assertFreeSpace(): void {
    if (switches.isOn("diskFull")) throw new Error("ENOSPC: no space left on device.");
  }

  async function append(fileUri: string, bytes: Uint8Array): Promise<void> {
    assertFreeSpace();
    const path = toPath(fileUri);
    const chunk = await table.writeChunk(bytes);
    const index = await table.getIndex();
    index.set(path, [...(index.get(path) ?? []), chunk]);
    await table.saveIndex();
  }

  return {
    getUri: (root, ...pathSegments) => getContainerUri() + [root, ...pathSegments].join("/"),

    async stat(fileUri) {
      const chunks = (await table.getIndex()).get(toPath(fileUri));
      return chunks ? { size: getTotalSize(chunks) } : null;
    },

    async list(directoryUri) {
      const directoryPath = toPath(directoryUri);
      const names = findPathsUnder(await table.getIndex(), directoryPath).map((path) =>
        path.slice(directoryPath.length + 1).replace(/\/.*/, ""),
      );
      return [...new Set(names)];
    },

    async read(fileUri, { offset, length } = { offset: 0, length: Number.POSITIVE_INFINITY }) {
      const chunks = getChunks(await table.getIndex(), toPath(fileUri));
      return table.readChunks(chunks, offset, Math.min(offset + length, getTotalSize(chunks)));
    },

    async write(fileUri, bytes) {
      assertFreeSpace();
      const path = toPath(fileUri);
      if ((await table.getIndex()).has(path)) await table.removeFiles([path]);
      await append(fileUri, bytes);
    },

    append,

    async move(sourceUri, destinationUri) {
      const index = await table.getIndex();
      const sourcePath = toPath(sourceUri);
      const destinationPath = toPath(destinationUri);
      const movedPaths = findPathsUnder(index, sourcePath);
      if (movedPaths.length === 0) throw new Error(`ENOENT: nothing at sourceUri ${sourceUri}.`);
      if (findPathsUnder(index, destinationPath).length > 0) {
        throw new Error(`EEXIST: ${destinationUri} already exists.`);
      }
      for (const path of movedPaths) {
        index.set(destinationPath + path.slice(sourcePath.length), getChunks(index, path));
        index.delete(path);
      }
      await table.saveIndex();
    },

    async delete(uri) {
      await table.removeFiles(findPathsUnder(await table.getIndex(), toPath(uri)));
    },

    getAvailableBytes: async () => (switches.isOn("diskFull") ? 0 : AVAILABLE_BYTES),
  };
}
