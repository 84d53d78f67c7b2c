export interface FilePicker {
  /** Opens the system file picker and returns a readable URI, or `null` if it was cancelled. */
  pickFile(): Promise<string | null>;
  /** Deletes the app's copy of a picked file, if the system made one. The original stays. */
  releaseFile(fileUri: string): Promise<void>;
}

export interface BackupServices {
  filePicker: FilePicker;
}
