import { Inflate } from "fflate";
import type { FileSystem } from "@/services/photos/fileSystem";
import { BackupError } from "../BackupError";
import { type ChunkHandler, readFileChunks } from "../fileChunks";
import { createCrcCalculator } from "./crc";
import { locateEntryData, type ZipEntry } from "./zipDirectory";

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
/** Deflate expands at most 1032-fold, so one chunk stays under 17 MB whatever `size` claims. */
const DEFLATED_CHUNK_SIZE = 16 * 1024;

function createInflater({ name }: ZipEntry): (chunk: Uint8Array) => Uint8Array[] {
  const outputChunks: Uint8Array[] = [];
  const stream = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk) => {
    try {
      stream.push(chunk);
    } catch (cause) {
      throw new BackupError("damaged", `Entry ${name} is not valid deflate data.`, { cause });
    }
    return outputChunks.splice(0);
  };
}

/**
 * Passes the unpacked content of `entry` to `onChunk`, and never more than `entry.size` bytes. The
 * size and CRC are verified last, so the chunks are trustworthy only once the promise resolves.
 */
export async function readZipEntry(
  files: FileSystem,
  fileUri: string,
  entry: ZipEntry,
  onChunk: ChunkHandler,
): Promise<void> {
  const { name, isEncrypted, compressionMethod } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATED_METHOD].includes(compressionMethod)) {
    throw new BackupError(
      "unsupportedZip",
      `Entry ${name} has compressionMethod ${compressionMethod} and isEncrypted ${isEncrypted}.`,
    );
  }
  const inflateChunk = compressionMethod === DEFLATED_METHOD ? createInflater(entry) : undefined;
  const range = await locateEntryData(files, fileUri, entry);
  const chunkSize = inflateChunk ? DEFLATED_CHUNK_SIZE : undefined;
  const crcCalculator = createCrcCalculator();
  let unpackedSize = 0;

  await readFileChunks(files, fileUri, { ...range, chunkSize }, async (storedChunk) => {
    for (const chunk of inflateChunk?.(storedChunk) ?? [storedChunk]) {
      unpackedSize += chunk.length;
      if (unpackedSize > entry.size) {
        throw new BackupError("damaged", `Entry ${name} exceeds its declared size ${entry.size}.`);
      }
      crcCalculator.update(chunk);
      await onChunk(chunk);
    }
  });
  if (unpackedSize !== entry.size || crcCalculator.finish() !== entry.crc) {
    throw new BackupError("damaged", `Entry ${name} does not match its declared size or CRC.`);
  }
}
