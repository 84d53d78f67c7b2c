type FileRoot = "document" | "cache";

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Files and directories by absolute URI. `write`, `append` and `move` create the parent
 * directories of their destination.
 */
export interface FileSystem {
  /** Resolves `pathSegments` under `root`. Never store the result: iOS updates move both roots. */
  getUri(root: FileRoot, ...pathSegments: string[]): string;
  /** Returns `null` if there is no file at `fileUri`. */
  stat(fileUri: string): Promise<{ size: number } | null>;
  /** Returns the names of the direct children, and none for a missing directory. */
  list(directoryUri: string): Promise<string[]>;
  /** Reads the whole file, or `range` of it. A range is cut off at the end of the file. */
  read(fileUri: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  write(fileUri: string, bytes: Uint8Array): Promise<void>;
  /** Creates or extends the file. Await each call before the next. */
  append(fileUri: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file or a directory. Rejects if `destinationUri` exists. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Resolves if nothing is at `uri`. */
  delete(uri: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}
