import type { PrepCase } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Drawing } from "../Drawing";
import { prepScenes } from "./prepScenes";
import { SCENE_VIEW_BOX } from "./scene";

/** Fills its parent. The scene always fits, and its backdrop covers the spare area. */
export function PrepIllustration({ imageRef }: Pick<PrepCase, "imageRef">): ReactNode {
  const { description, backdrop, Artwork } = prepScenes[imageRef];
  return (
    <Drawing
      viewBox={SCENE_VIEW_BOX}
      label={description}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    >
      <Artwork />
    </Drawing>
  );
}
