import type { ByteRange, FileSystem } from "@/services/photos/fileSystem";

export type ChunkHandler = (chunk: Uint8Array) => Promise<void>;

const DEFAULT_CHUNK_SIZE = 128 * 1024;

/** Passes `range` of a file to `onChunk`, so that only one chunk is in memory at a time. */
export async function readFileChunks(
  files: FileSystem,
  fileUri: string,
  { offset, length, chunkSize = DEFAULT_CHUNK_SIZE }: ByteRange & { chunkSize?: number },
  onChunk: ChunkHandler,
): Promise<void> {
  for (let position = 0; position < length; position += chunkSize) {
    const range = { offset: offset + position, length: Math.min(chunkSize, length - position) };
    await onChunk(await files.read(fileUri, range));
  }
}
