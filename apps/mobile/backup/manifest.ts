import {
  enums,
  type Infer,
  integer,
  is,
  literal,
  record,
  refine,
  type,
  validate,
} from "superstruct";
import { USER_TABLE_NAMES } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";
import { FORMAT_NAME, FORMAT_VERSION } from "./format";
import { countSchema, instantSchema, parseJson } from "./valueSchemas";

/** The fields that every format version has. */
const headerSchema = type({ format: literal(FORMAT_NAME), formatVersion: integer() });

const manifestSchema = type({
  format: literal(FORMAT_NAME),
  formatVersion: literal(FORMAT_VERSION),
  createdAt: instantSchema,
  rowCounts: refine(record(enums(USER_TABLE_NAMES), countSchema), "everyTable", (rowCounts) =>
    USER_TABLE_NAMES.every((tableName) => tableName in rowCounts),
  ),
  photoCount: countSchema,
});

export type Manifest = Infer<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const value = parseJson(text);
  if (!is(value, headerSchema)) {
    throw new BackupError("notBackup", `The manifest does not name format ${FORMAT_NAME}.`);
  }
  if (value.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      "newerVersion",
      `formatVersion ${value.formatVersion} exceeds supported version ${FORMAT_VERSION}.`,
    );
  }
  const [error, manifest] = validate(value, manifestSchema);
  if (manifest?.rowCounts.profile !== 1) {
    throw new BackupError("damaged", "The manifest is invalid or counts no profile.", {
      cause: error,
    });
  }
  return manifest;
}
