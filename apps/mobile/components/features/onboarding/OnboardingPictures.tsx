import { type ExperienceLevel, getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Path } from "react-native-svg";
import { BareNail } from "@/components/drawing/BareNail";
import { Drawing } from "@/components/drawing/Drawing";
import { HalfMoonLayers } from "@/components/drawing/HalfMoonLayers";
import { HAND_VIEW_BOX, Hand } from "@/components/drawing/Hand";
import { Nail, NailFill } from "@/components/drawing/Nail";
import { NailSwatch } from "@/components/drawing/NailSwatch";
import { radius } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const BLUSH = "#f0c4c0";
const IVORY = "#fffaf4";
const SWATCH_HEIGHT = 52;

function FrenchLayers(): ReactNode {
  return (
    <>
      <NailFill fill={BLUSH} />
      <Path d="M-56 -97C-44 -164 44 -164 56 -97V-260H-56Z" fill={IVORY} />
    </>
  );
}

export function WelcomePicture(): ReactNode {
  const styles = useStyles(themedStyles);
  const { height } = useWindowDimensions();
  const geometry = getShapeGeometry("almond");
  const frenchNail = (
    <Nail geometry={geometry}>
      <FrenchLayers />
    </Nail>
  );
  const halfMoonNail = (
    <Nail geometry={geometry}>
      <HalfMoonLayers />
    </Nail>
  );
  return (
    <View style={[styles.picture, { height: Math.max(88, height * 0.4 - 130) }]}>
      <Drawing viewBox={{ ...HAND_VIEW_BOX, height: 390 }} align="bottom">
        <Hand skinTone="tan" left={frenchNail} middle={halfMoonNail} right={frenchNail} />
      </Drawing>
    </View>
  );
}

const LEVEL_NAILS = {
  novice: { geometry: getShapeGeometry("softSquare", 160), layers: <BareNail skinTone="light" /> },
  learning: { geometry: getShapeGeometry("oval"), layers: <FrenchLayers /> },
  confident: { geometry: getShapeGeometry("almond"), layers: <HalfMoonLayers /> },
};

export function LevelPicture({ level }: { level: ExperienceLevel }): ReactNode {
  const styles = useStyles(themedStyles);
  const { geometry, layers } = LEVEL_NAILS[level];
  return (
    <View style={styles.swatch}>
      <NailSwatch geometry={geometry} height={(SWATCH_HEIGHT * geometry.length) / 205}>
        {layers}
      </NailSwatch>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  picture: { borderRadius: radius.canvas, backgroundColor: colors.accentTint, overflow: "hidden" },
  swatch: { width: 32, height: SWATCH_HEIGHT, alignItems: "center", justifyContent: "center" },
}));
