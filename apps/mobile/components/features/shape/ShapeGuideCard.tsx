import { type ShapeGuide, shapeGuides } from "@halfmoon/content";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { ShapeFeatures } from "./ShapeFeatures";
import { ShapePicture } from "./ShapePicture";
import { SHAPE_NAMES } from "./shapeNames";

/** The five shapes side by side, with the description of the selected one. */
export function ShapeGuideCard(): ReactNode {
  const styles = useStyles(themedStyles);
  const [selectedGuide, setSelectedGuide] = useState(shapeGuides[0] as ShapeGuide);
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow" color="accent" role="heading">
        The five shapes
      </Text>
      <View role="radiogroup" style={styles.shapes}>
        {shapeGuides.map((guide) => (
          <Touchable
            key={guide.shape}
            role="radio"
            label={SHAPE_NAMES[guide.shape]}
            aria-checked={guide === selectedGuide}
            onPress={() => setSelectedGuide(guide)}
            style={[styles.shape, guide === selectedGuide && styles.selectedShape]}
          >
            <Deferred>
              <ShapePicture shape={guide.shape} />
            </Deferred>
          </Touchable>
        ))}
      </View>
      <View>
        <Text variant="subheading">{SHAPE_NAMES[selectedGuide.shape]}</Text>
        <Text>{selectedGuide.summary}</Text>
      </View>
      <ShapeFeatures guide={selectedGuide} />
    </Card>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.md },
  shapes: { flexDirection: "row", gap: spacing.xs },
  shape: {
    flex: 1,
    aspectRatio: 0.66,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
    overflow: "hidden",
  },
  selectedShape: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
