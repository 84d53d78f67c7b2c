import type { FileSystem } from "@/services/photos/fileSystem";
import { PHOTO_FILE_NAME_PATTERN } from "@/services/photos/photoFiles";
import { type StoredRow, USER_TABLE_NAMES, type UserTableName } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";
import type { ChunkHandler } from "./fileChunks";
import {
  assertWithinLimits,
  getRecordsPath,
  MANIFEST_PATH,
  PHOTO_PATH_PREFIX,
  sumSizes,
} from "./format";
import { type Manifest, parseManifest } from "./manifest";
import type { AdvanceProgress } from "./progress";
import { parseRow } from "./rowSchemas";
import { parseJson } from "./valueSchemas";
import { readZipEntry } from "./zip/readZipEntry";
import { readZipDirectory, type ZipEntry } from "./zip/zipDirectory";

export type PhotoEntry = ZipEntry & { fileName: string };

const MAXIMUM_MANIFEST_SIZE = 64 * 1024;
/** An absolute path, or one with a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/**
 * Keys `entries` by their path from the manifest's directory, since a computer that zips a backup
 * again adds a wrapping directory, and on Windows may use backslashes.
 */
function indexEntries(entries: ZipEntry[]): Map<string, ZipEntry> {
  const paths = entries.map((entry) => ({ path: entry.name.replaceAll("\\", "/"), entry }));
  const manifests = paths.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  const [manifest] = manifests;
  if (!manifest || manifests.length > 1) {
    throw new BackupError("notBackup", `The file has ${manifests.length} manifests, not 1.`);
  }
  const unsafePath = paths.find(({ path }) => UNSAFE_PATH_PATTERN.test(path))?.path;
  if (unsafePath) {
    throw new BackupError("unsafeEntryName", `Entry ${unsafePath} points outside the backup.`);
  }
  const root = manifest.path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    paths
      .filter(({ path }) => path.startsWith(root))
      .map(({ path, entry }) => [path.slice(root.length), entry]),
  );
}

function getEntry(entries: Map<string, ZipEntry>, path: string): ZipEntry {
  const entry = entries.get(path);
  if (!entry) throw new BackupError("damaged", `Entry ${path} is missing.`);
  return entry;
}

async function readManifest(
  files: FileSystem,
  fileUri: string,
  entry: ZipEntry,
): Promise<Manifest> {
  if (entry.size > MAXIMUM_MANIFEST_SIZE) {
    throw new BackupError("notBackup", `The manifest has ${entry.size} bytes.`);
  }
  const decoder = new TextDecoder();
  let text = "";
  await readZipEntry(files, fileUri, entry, async (chunk) => {
    text += decoder.decode(chunk, { stream: true });
  });
  return parseManifest(text);
}

/** A backup file whose directory and manifest are valid. Entries that it does not know are ignored. */
export class BackupArchive {
  readonly photos: PhotoEntry[];
  readonly recordsSize: number;

  private constructor(
    private readonly files: FileSystem,
    private readonly fileUri: string,
    private readonly entries: Map<string, ZipEntry>,
    readonly manifest: Manifest,
  ) {
    this.photos = [...entries]
      .filter(([path]) => path.startsWith(PHOTO_PATH_PREFIX))
      .map(([path, entry]) => ({ ...entry, fileName: path.slice(PHOTO_PATH_PREFIX.length) }))
      .filter(({ fileName }) => PHOTO_FILE_NAME_PATTERN.test(fileName));
    this.recordsSize = sumSizes(
      USER_TABLE_NAMES.map((tableName) => getEntry(entries, getRecordsPath(tableName))),
    );
  }

  /** Reads only the directory and the manifest, so that most refusals take no time. */
  static async open(files: FileSystem, fileUri: string): Promise<BackupArchive> {
    const entries = indexEntries(await readZipDirectory(files, fileUri));
    const manifest = await readManifest(files, fileUri, getEntry(entries, MANIFEST_PATH));
    const archive = new BackupArchive(files, fileUri, entries, manifest);
    assertWithinLimits(archive.photos, archive.recordsSize);
    if (archive.photos.length !== manifest.photoCount) {
      throw new BackupError(
        "damaged",
        `The file has ${archive.photos.length} photos, not photoCount ${manifest.photoCount}.`,
      );
    }
    return archive;
  }

  /** The unpacked size of all records and photos, which is the total that progress counts. */
  get contentSize(): number {
    return this.recordsSize + sumSizes(this.photos);
  }

  readEntry(entry: ZipEntry, onChunk: ChunkHandler): Promise<void> {
    return readZipEntry(this.files, this.fileUri, entry, onChunk);
  }

  /** Passes the validated rows of every table to `onRows`, in batches and in insertion order. */
  async readRecords(
    advanceProgress: AdvanceProgress,
    onRows?: (tableName: UserTableName, rows: StoredRow[]) => Promise<void>,
  ): Promise<void> {
    for (const tableName of USER_TABLE_NAMES) {
      const decoder = new TextDecoder();
      let partialLine = "";
      let rowCount = 0;
      await this.readEntry(getEntry(this.entries, getRecordsPath(tableName)), async (chunk) => {
        const lines = decoder.decode(chunk, { stream: true }).split("\n");
        lines[0] = partialLine + lines[0];
        partialLine = lines.pop() ?? "";
        const rows = lines.map((line) => parseRow(tableName, parseJson(line)));
        rowCount += rows.length;
        await onRows?.(tableName, rows);
        await advanceProgress(chunk.length);
      });
      const expectedRowCount = this.manifest.rowCounts[tableName];
      if (partialLine !== "" || rowCount !== expectedRowCount) {
        throw new BackupError(
          "damaged",
          `Table ${tableName} does not consist of ${expectedRowCount} complete lines.`,
        );
      }
    }
  }
}
