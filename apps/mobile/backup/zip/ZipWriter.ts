import { Zip, ZipPassThrough } from "fflate";
import type { FileSystem } from "@/services/photos/fileSystem";
import type { ChunkHandler } from "../fileChunks";

/** Appends uncompressed entries to the file at `fileUri`. Await each call before the next. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];

  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(
    private readonly files: FileSystem,
    private readonly fileUri: string,
  ) {}

  /** Adds an entry with the chunks that `writeContent` passes on, and returns its size. */
  async addEntry(
    name: string,
    writeContent: (writeChunk: ChunkHandler) => Promise<void>,
  ): Promise<number> {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    await writeContent((chunk) => {
      entry.push(chunk);
      return this.flushChunks();
    });
    entry.push(new Uint8Array(), true);
    return entry.size;
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      if (chunk.length > 0) await this.files.append(this.fileUri, chunk);
    }
  }
}
