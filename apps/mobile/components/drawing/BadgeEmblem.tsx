import type { BadgeId } from "@halfmoon/content";
import { getShapeGeometry } from "@halfmoon/engine";
import { Ionicons } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Rect } from "react-native-svg";
import type { IconName } from "@/components/ui/Icon";
import { useTheme } from "@/theme/useTheme";
import { NailFill } from "./Nail";
import { NailSwatch } from "./NailSwatch";

const EMBLEMS: Record<BadgeId, { icon: IconName; polishHex: string }> = {
  firstSession: { icon: "sparkles", polishHex: "#d6688c" },
  weekStreak: { icon: "flame", polishHex: "#dd8a3c" },
  monthStreak: { icon: "calendar", polishHex: "#c4452f" },
  fiveShapes: { icon: "shapes", polishHex: "#b0557f" },
  steadyHand: { icon: "hand-left", polishHex: "#3f9a92" },
  sharpEye: { icon: "eye", polishHex: "#5791b8" },
  colorSense: { icon: "color-palette", polishHex: "#7a62c2" },
  safeHands: { icon: "shield-checkmark", polishHex: "#5a9566" },
  finishedDesign: { icon: "brush", polishHex: "#d9776b" },
  firstPhoto: { icon: "camera", polishHex: "#9576cd" },
  portfolio: { icon: "images", polishHex: "#40598f" },
  selfCheckDone: { icon: "ribbon", polishHex: "#b8903a" },
};

const EMBLEM_GEOMETRY = getShapeGeometry("oval", 170);

interface BadgeEmblemProps {
  badgeId: BadgeId;
  height: number;
  isLocked?: boolean;
  /** Progress toward a locked badge, from 0 to 1. Drawn as a sheer coat from the cuticle. */
  fraction?: number;
}

export function BadgeEmblem({
  badgeId,
  height,
  isLocked = false,
  fraction = 0,
}: BadgeEmblemProps): ReactNode {
  const { colors } = useTheme();
  const { icon, polishHex } = EMBLEMS[badgeId];
  const coatLength = fraction * EMBLEM_GEOMETRY.length;
  return (
    <View aria-hidden>
      <NailSwatch geometry={EMBLEM_GEOMETRY} height={height}>
        <NailFill fill={isLocked ? colors.border : polishHex} />
        {isLocked ? (
          <Rect
            x={-70}
            y={-coatLength}
            width={140}
            height={coatLength}
            fill={polishHex}
            fillOpacity={0.35}
          />
        ) : (
          <Circle cy={6} r={36} fill="#fff6ec" fillOpacity={0.85} />
        )}
      </NailSwatch>
      <View style={styles.icon}>
        <Ionicons
          name={icon}
          size={height * 0.27}
          color={isLocked ? colors.textSecondary : "#ffffff"}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
