import { type ArticlePicture, findDesign } from "@halfmoon/content";
import { getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PolishLayers } from "@/components/drawing/color/PolishLayers";
import { Drawing, type ViewBox } from "@/components/drawing/Drawing";
import { Finger } from "@/components/drawing/Finger";
import { FLAW_DRAWINGS, FlawScene } from "@/components/drawing/flaws/FlawScene";
import { Nail } from "@/components/drawing/Nail";
import { PrepIllustration } from "@/components/drawing/prep/PrepIllustration";
import { NailAnatomy } from "@/components/drawing/tips/NailAnatomy";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles, useTheme } from "@/theme/useTheme";
import { DesignPicture } from "../designs/DesignPicture";

type PictureOfKind<Kind> = Extract<ArticlePicture, { kind: Kind }>;

/** Tall enough for every shape, so that the nails of a row share one scale and baseline. */
const ROW_VIEW_BOX: ViewBox = { x: -92, y: -250, width: 184, height: 310 };

function FlawComparison({ picture }: { picture: PictureOfKind<"flaw"> }): ReactNode {
  const styles = useStyles(themedStyles);
  const { view, viewBox } = FLAW_DRAWINGS[picture.svgRef];
  return (
    <View style={styles.comparison}>
      {[true, false].map((hasFlaw) => {
        const label = hasFlaw ? picture.flawLabel : picture.fixLabel;
        const tone = hasFlaw ? "error" : "success";
        return (
          <View key={label} style={styles.column}>
            <View style={[styles.canvas, { aspectRatio: view === "top" ? 0.9 : 1.3 }]}>
              <Drawing viewBox={viewBox}>
                <FlawScene task={picture} hasFlaw={hasFlaw} />
              </Drawing>
            </View>
            <View style={styles.verdict}>
              <Icon name={hasFlaw ? "close-circle" : "checkmark-circle"} size={18} color={tone} />
              <Text variant="secondaryStrong" color={tone} style={styles.verdictText}>
                {label}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function NailRow({ picture: { nails } }: { picture: PictureOfKind<"nails"> }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.figure}>
      <View style={[styles.canvas, styles.cells, { aspectRatio: nails.length > 4 ? 2.3 : 1.8 }]}>
        {nails.map(({ label, shape, skinTone, pattern, colors }) => {
          const geometry = getShapeGeometry(shape);
          return (
            <View key={label} style={styles.column}>
              <Drawing viewBox={ROW_VIEW_BOX}>
                <Finger skinTone={skinTone} />
                <Nail geometry={geometry}>
                  <PolishLayers pattern={pattern} colors={colors} length={geometry.length} />
                </Nail>
              </Drawing>
            </View>
          );
        })}
      </View>
      <View style={styles.cells}>
        {nails.map(({ label }) => (
          <Text
            key={label}
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.column}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Picture({ picture }: { picture: ArticlePicture }): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  switch (picture.kind) {
    case "flaw":
      return <FlawComparison picture={picture} />;
    case "nails":
      return <NailRow picture={picture} />;
    case "scene":
      return (
        <View style={[styles.canvas, styles.wide]}>
          <PrepIllustration imageRef={picture.imageRef} />
        </View>
      );
    case "anatomy":
      return (
        <View style={[styles.canvas, styles.wide]}>
          <NailAnatomy labelColor={colors.textPrimary} />
        </View>
      );
    case "design": {
      const design = findDesign(picture.designId);
      return design && <DesignPicture design={design} label={design.name} style={styles.wide} />;
    }
  }
}

export function ArticleFigure({ picture }: { picture: ArticlePicture }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.figure}>
      <Picture picture={picture} />
      <Text variant="secondary" color="textSecondary">
        {picture.caption}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  figure: { gap: spacing.sm },
  canvas: { borderRadius: radius.card, overflow: "hidden", backgroundColor: colors.surfaceMuted },
  wide: { aspectRatio: 1.5 },
  comparison: { flexDirection: "row", gap: spacing.sm },
  cells: { flexDirection: "row", paddingHorizontal: spacing.xs },
  column: { flex: 1, gap: spacing.sm },
  verdict: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  verdictText: { flexShrink: 1 },
}));
