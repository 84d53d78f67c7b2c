import type { ComponentType } from "react";
import type { ViewInstance } from "react-native";
import type { FileSystem } from "./fileSystem";

export interface Sharing {
  /**
   * Opens the system share sheet with a `file://` URI and resolves when the sheet closes, whether
   * or not the file was sent. Rejects while another sheet is open. The receiving app may read the
   * file later, so keep it.
   */
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}

export type PhotoSource = "camera" | "gallery";

export type PickResult = { status: "picked"; uri: string } | { status: "canceled" | "denied" };

export interface PhotoPicker {
  /** A picked `uri` names the unprocessed original, in a cache that the system may empty. */
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** Returns, once, the URI of a photo that was picked while Android had killed the app. */
  takePendingPhoto(): Promise<string | null>;
}

export interface PixelSize {
  width: number;
  height: number;
}

/** Both methods write a JPEG file that the caller owns, and return its temporary `file://` URI. */
export interface ImageEncoder {
  /** The result is upright, has no metadata, fits in `maximumEdge` pixels and is never enlarged. */
  encodeFile(sourceUri: string, maximumEdge: number): Promise<string>;
  /** `view` must be on screen, laid out, opaque and not collapsable. */
  captureView(view: ViewInstance, size: PixelSize): Promise<string>;
}

export interface FileImageProps {
  uri: string;
  onLoad?: () => void;
  onError: () => void;
}

export interface PhotoServices {
  files: FileSystem;
  sharing: Sharing;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  /** Covers its parent with an image from `files`. The parent carries the accessibility label. */
  FileImage: ComponentType<FileImageProps>;
}
