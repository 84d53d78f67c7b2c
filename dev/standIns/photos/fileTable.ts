export interface KeyValueStore {
  get(key: string): unknown;
  set(key: string, value: unknown): unknown;
  delete(key: string): unknown;
}

export interface Chunk {
  key: string;
  size: number;
}

/** The chunks of each file, by path. Files can share chunks. */
export type FileIndex = Map<string, Chunk[]>;

const INDEX_KEY = "index";

/** The content of the file system stand-in, kept in `store`. */
export class FileTable {
  private index: Promise<FileIndex> | undefined;
  private chunksByBytes = new WeakMap<Uint8Array, Promise<Chunk>>();
  private scheduledSave: Promise<unknown> | undefined;

  constructor(private readonly store: KeyValueStore) {}

  getIndex(): Promise<FileIndex> {
    this.index ??= Promise.resolve(this.store.get(INDEX_KEY)).then(
      (storedIndex) => (storedIndex as FileIndex | undefined) ?? new Map(),
    );
    return this.index;
  }

  /** Persists the index. Concurrent changes share one write. */
  async saveIndex(): Promise<void> {
    this.scheduledSave ??= this.getIndex().then((index) => {
      this.scheduledSave = undefined;
      return this.store.set(INDEX_KEY, index);
    });
    await this.scheduledSave;
  }

  /** Stores one `bytes` array once, so that a demo profile's thousands of photos take little space. */
  writeChunk(bytes: Uint8Array): Promise<Chunk> {
    const chunk = this.chunksByBytes.get(bytes) ?? this.storeChunk(bytes);
    this.chunksByBytes.set(bytes, chunk);
    return chunk;
  }

  private async storeChunk(bytes: Uint8Array): Promise<Chunk> {
    const key = `chunk-${Math.random().toString(36).slice(2)}`;
    await this.store.set(key, new Uint8Array(bytes));
    return { key, size: bytes.length };
  }

  /** Returns the bytes from `start` up to `end` of the file that consists of `chunks`. */
  async readChunks(chunks: Chunk[], start: number, end: number): Promise<Uint8Array> {
    const result = new Uint8Array(Math.max(0, end - start));
    let chunkStart = 0;
    for (const { key, size } of chunks) {
      if (chunkStart < end && chunkStart + size > start) {
        const bytes = (await this.store.get(key)) as Uint8Array;
        const part = bytes.subarray(Math.max(0, start - chunkStart), end - chunkStart);
        result.set(part, Math.max(0, chunkStart - start));
      }
      chunkStart += size;
    }
    return result;
  }

  /** Removes `paths`, and the chunks that no other file shares. */
  async removeFiles(paths: string[]): Promise<void> {
    if (paths.length === 0) return;
    const index = await this.getIndex();
    const unusedKeys = new Set(
      paths.flatMap((path) => index.get(path) ?? []).map(({ key }) => key),
    );
    this.chunksByBytes = new WeakMap();
    for (const path of paths) index.delete(path);
    for (const { key } of [...index.values()].flat()) unusedKeys.delete(key);
    await this.saveIndex();
    await Promise.all([...unusedKeys].map((key) => this.store.delete(key)));
  }
}
