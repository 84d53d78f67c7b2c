import type { ReactNode } from "react";
import type { ViewBox } from "../Drawing";

/** The area that is always visible. Fingers, handles and tables continue beyond it. */
export const SCENE_VIEW_BOX: ViewBox = { x: -10, y: -4, width: 420, height: 344 };

export interface PrepScene {
  /** For screen readers. States what the picture shows without stating the answer. */
  description: string;
  /** The background in both themes, so that the tools keep their contrast. */
  backdrop: string;
  /** The square of the scene that its thumbnail shows. */
  thumbnailCrop: { x: number; y: number; size: number };
  Artwork: () => ReactNode;
}

export const BACKDROPS = {
  blush: "#f3dfdd",
  sand: "#f1e4d0",
  sage: "#dfe8da",
  sky: "#dbe6ef",
  lilac: "#e4ddf0",
};
