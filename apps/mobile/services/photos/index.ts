import type { FileSystem } from "./fileSystem";

export interface Sharing {
  /**
   * Opens the system share sheet with a `file://` URI and resolves when the sheet closes, whether
   * or not the file was sent. Rejects while another sheet is open. The receiving app may read the
   * file later, so keep it.
   */
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}

export interface PhotoServices {
  files: FileSystem;
  sharing: Sharing;
}
