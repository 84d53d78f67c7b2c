// Reads the central directory as PKWARE's APPNOTE lays it out. fflate offers two readers, and
// neither fits: `unzipSync` needs the whole file in memory, and `Unzip` finds the end of a streamed
// entry by scanning for signatures, which photo bytes can contain.
import { strFromU8 } from "fflate";
import type { ByteRange, FileSystem } from "@/services/photos/fileSystem";
import { BackupError } from "../BackupError";

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_FIELD_ID = 1;
/** Stands in a 32-bit field whose value is in the zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;

const LOCAL_HEADER_SIZE = 30;
const DIRECTORY_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const MAXIMUM_COMMENT_SIZE = 0xffff;
/** About twice the directory of the largest backup after macOS has zipped it again. */
const MAXIMUM_DIRECTORY_SIZE = 8 * 1024 * 1024;

async function readView(files: FileSystem, fileUri: string, range: ByteRange): Promise<DataView> {
  const bytes = await files.read(fileUri, range);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasSignature(view: DataView, offset: number, signature: number): boolean {
  return offset >= 0 && offset + 4 <= view.byteLength && view.getUint32(offset, true) === signature;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function assertWithinFile({ offset, length }: ByteRange, fileSize: number): void {
  if (offset + length > fileSize) {
    throw new BackupError("damaged", `Range ${offset}+${length} exceeds fileSize ${fileSize}.`);
  }
}

async function locateDirectory(
  files: FileSystem,
  fileUri: string,
  fileSize: number,
): Promise<ByteRange> {
  const tailSize = Math.min(fileSize, ZIP64_LOCATOR_SIZE + END_RECORD_SIZE + MAXIMUM_COMMENT_SIZE);
  const tail = await readView(files, fileUri, { offset: fileSize - tailSize, length: tailSize });
  let endOffset = tailSize - END_RECORD_SIZE;
  while (endOffset >= 0 && !hasSignature(tail, endOffset, END_RECORD_SIGNATURE)) endOffset--;
  if (endOffset < 0) {
    const head = await readView(files, fileUri, { offset: 0, length: 4 });
    const problem = hasSignature(head, 0, LOCAL_HEADER_SIGNATURE) ? "damaged" : "notBackup";
    throw new BackupError(problem, "The file has no end of central directory record.");
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_SIZE;
  if (!hasSignature(tail, locatorOffset, ZIP64_LOCATOR_SIGNATURE)) {
    return {
      length: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const recordRange = { offset: getUint64(tail, locatorOffset + 8), length: ZIP64_END_RECORD_SIZE };
  assertWithinFile(recordRange, fileSize);
  const record = await readView(files, fileUri, recordRange);
  return { length: getUint64(record, 40), offset: getUint64(record, 48) };
}

/** Replaces the placeholders in `entry` from the zip64 field among the extra fields in `range`. */
function applyZip64Field(entry: ZipEntry, view: DataView, { offset, length }: ByteRange): void {
  let fieldOffset = offset;
  while (fieldOffset + 4 <= offset + length) {
    let valueOffset = fieldOffset + 4;
    if (view.getUint16(fieldOffset, true) === ZIP64_EXTRA_FIELD_ID) {
      for (const key of ["size", "compressedSize", "headerOffset"] as const) {
        if (entry[key] !== ZIP64_PLACEHOLDER) continue;
        entry[key] = getUint64(view, valueOffset);
        valueOffset += 8;
      }
      return;
    }
    fieldOffset = valueOffset + view.getUint16(fieldOffset + 2, true);
  }
}

function parseDirectory(view: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < view.byteLength) {
    if (!hasSignature(view, offset, DIRECTORY_HEADER_SIGNATURE)) {
      throw new Error(`No directory header at offset ${offset}.`);
    }
    const nameOffset = offset + DIRECTORY_HEADER_SIZE;
    const nameLength = view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    const nameBytes = new Uint8Array(view.buffer, view.byteOffset + nameOffset, nameLength);
    const entry = {
      // Latin-1 decodes any name, and the names that a backup looks up are ASCII.
      name: strFromU8(nameBytes, true),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, view, { offset: nameOffset + nameLength, length: extraLength });
    entries.push(entry);
    offset = nameOffset + nameLength + extraLength + commentLength;
  }
  return entries;
}

/** Lists the entries of a zip file without reading their content. */
export async function readZipDirectory(files: FileSystem, fileUri: string): Promise<ZipEntry[]> {
  const fileSize = (await files.stat(fileUri))?.size;
  if (fileSize === undefined) throw new Error(`No file at fileUri ${fileUri}.`);
  if (fileSize < END_RECORD_SIZE) {
    throw new BackupError("notBackup", `fileSize ${fileSize} is below that of an empty zip file.`);
  }
  const range = await locateDirectory(files, fileUri, fileSize);
  assertWithinFile(range, fileSize);
  if (range.length > MAXIMUM_DIRECTORY_SIZE) {
    throw new BackupError("tooLarge", `The central directory has ${range.length} bytes.`);
  }

  const view = await readView(files, fileUri, range);
  let entries: ZipEntry[];
  try {
    entries = parseDirectory(view);
  } catch (cause) {
    throw new BackupError("damaged", "The central directory is malformed.", { cause });
  }
  for (const { headerOffset, compressedSize } of entries) {
    assertWithinFile(
      { offset: headerOffset, length: LOCAL_HEADER_SIZE + compressedSize },
      fileSize,
    );
  }
  return entries;
}

/** Returns where the stored bytes of `entry` lie, which only its local header tells. */
export async function locateEntryData(
  files: FileSystem,
  fileUri: string,
  { name, headerOffset, compressedSize }: ZipEntry,
): Promise<ByteRange> {
  const header = await readView(files, fileUri, {
    offset: headerOffset,
    length: LOCAL_HEADER_SIZE,
  });
  if (!hasSignature(header, 0, LOCAL_HEADER_SIGNATURE)) {
    throw new BackupError("damaged", `Entry ${name} has no local header at ${headerOffset}.`);
  }
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  return { offset: headerOffset + LOCAL_HEADER_SIZE + variableLength, length: compressedSize };
}
