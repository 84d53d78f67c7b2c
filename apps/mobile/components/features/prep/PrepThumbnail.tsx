import type { PrepCase } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Drawing } from "@/components/drawing/Drawing";
import { LetteringVisibilityContext } from "@/components/drawing/prep/parts/shapes";
import { prepScenes } from "@/components/drawing/prep/prepScenes";

/**
 * A decorative detail of the case's illustration. Fills its square parent. It omits lettering,
 * which would be illegible and would count as visible text of the enclosing button.
 */
export function PrepThumbnail({ prepCase }: { prepCase: PrepCase }): ReactNode {
  const { thumbnailCrop, backdrop, Artwork } = prepScenes[prepCase.imageRef];
  const { x, y, size } = thumbnailCrop;
  return (
    <Drawing
      viewBox={{ x, y, width: size, height: size }}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
    >
      <LetteringVisibilityContext value={false}>
        <Artwork />
      </LetteringVisibilityContext>
    </Drawing>
  );
}
