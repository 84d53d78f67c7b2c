import { buildNailOutline, getShapeGeometry, type PhotoSlot } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { Drawing } from "@/components/drawing/Drawing";
import { useTheme } from "@/theme/useTheme";

const VIEW_BOX = { x: -170, y: -290, width: 340, height: 380 };
const FINGER =
  "M-80 105C-77 60 -76 10 -73 -40C-70 -100 -46 -130 0 -130C46 -130 70 -100 73 -40C76 10 77 60 80 105";
const HALF_MOON = "M-34 -10C-28 -44 28 -44 34 -10";
const SPARKLES =
  "M96 -216Q99 -193 122 -190Q99 -187 96 -164Q93 -187 70 -190Q93 -193 96 -216ZM124 -156Q126 -144 138 -142Q126 -140 124 -128Q122 -140 110 -142Q122 -144 124 -156Z";

/** A line drawing that stands where a photo is still to come: a bare nail, or a finished one. */
export function EmptySlotPicture({ slot }: { slot: PhotoSlot }): ReactNode {
  const { colors } = useTheme();
  const isAfter = slot === "after";
  const geometry = isAfter ? getShapeGeometry("almond") : getShapeGeometry("softSquare", 150);
  return (
    <Drawing viewBox={VIEW_BOX} align="bottom">
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeOpacity={0.5}>
        <Path d={FINGER} stroke={colors.textSecondary} />
        <G stroke={isAfter ? colors.accent : colors.textSecondary}>
          <Path
            d={buildNailOutline(geometry)}
            fill={isAfter ? colors.accentTint : colors.surface}
          />
          <Path d={HALF_MOON} />
        </G>
      </G>
      {isAfter && <Path d={SPARKLES} fill={colors.accent} fillOpacity={0.5} />}
    </Drawing>
  );
}
