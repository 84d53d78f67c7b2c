import type { Design } from "@halfmoon/content";
import { type ReactNode, useDeferredValue } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { getBackdrop } from "@/components/drawing/design/backdrop";
import { DesignDrawing } from "@/components/drawing/design/DesignDrawing";
import { Deferred } from "@/components/ui/Deferred";
import { useSkinTone } from "@/state/preferences";
import { radius } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface DesignPictureProps {
  design: Design;
  /** Describes the picture to screen readers. Omit it for a decorative one. */
  label?: string;
  /** Must give the picture a size. It is framed for proportions from square to 3:2. */
  style?: StyleProp<ViewStyle>;
}

export function DesignPicture({ design, label, style }: DesignPictureProps): ReactNode {
  // A new tone redraws every mounted picture, which must not delay the picker.
  const skinTone = useDeferredValue(useSkinTone(design.skinTone));
  const { backgroundColor, discColor } = getBackdrop(design, useTheme());
  return (
    <View style={[styles.picture, { backgroundColor }, style]}>
      <Deferred>
        <DesignDrawing design={design} skinTone={skinTone} discColor={discColor} label={label} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radius.card, overflow: "hidden" } });
