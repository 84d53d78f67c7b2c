export type BackupProblem =
  | "notBackup"
  | "damaged"
  | "newerVersion"
  | "unsupportedZip"
  | "unsafeEntryName"
  | "tooLarge"
  | "notEnoughSpace";

/** A refusal whose `problem` the learner can act on. */
export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
