import { z } from "zod/v3";
import { USER_TABLE_NAMES, type UserTableName } from "@/storage/tables/snapshot";
import { BackupError } from "./BackupError";
import { FORMAT_NAME, FORMAT_VERSION } from "./format";
import { countSchema, parseJson } from "./rowSchemas";

/** The fields that every format version has. */
const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.number().int().safe(),
});

function hasEveryTable(rowCounts: object): rowCounts is Record<UserTableName, number> {
  return USER_TABLE_NAMES.every((tableName) => tableName in rowCounts);
}

const manifestSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.string().datetime(),
  rowCounts: z.record(z.enum(USER_TABLE_NAMES), countSchema).refine(hasEveryTable),
  photoCount: countSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const value = parseJson(text);
  const { data: header } = headerSchema.safeParse(value);
  if (!header)
    throw new BackupError("notBackup", `The manifest does not name format ${FORMAT_NAME}.`);
  if (header.formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      "newerVersion",
      `formatVersion ${header.formatVersion} exceeds supported version ${FORMAT_VERSION}.`,
    );
  }
  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (manifest?.rowCounts.profile !== 1) {
    throw new BackupError("damaged", "The manifest is invalid or counts no profile.", {
      cause: error,
    });
  }
  return manifest;
}
