import type { ShapeGuide } from "@halfmoon/content";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/theme/tokens";
import { TaskCanvas, TaskFrame } from "../task/TaskFrame";
import { ShapeFeatures } from "./ShapeFeatures";
import { ShapePicture } from "./ShapePicture";
import { SHAPE_NAMES } from "./shapeNames";

export function ShapeIntroduction({
  guide,
  onContinue,
}: {
  guide: ShapeGuide;
  onContinue: () => void;
}): ReactNode {
  return (
    <TaskFrame
      eyebrow="New shape"
      title={`Meet the ${SHAPE_NAMES[guide.shape].toLowerCase()}`}
      prompt={guide.summary}
      actions={<Button label="Try it" onPress={onContinue} />}
    >
      <TaskCanvas>
        <ShapePicture shape={guide.shape} />
      </TaskCanvas>
      <ScrollView
        style={styles.features}
        contentContainerStyle={styles.featuresContent}
        bounces={false}
        persistentScrollbar
        tabIndex={0}
      >
        <ShapeFeatures guide={guide} />
      </ScrollView>
    </TaskFrame>
  );
}

const styles = StyleSheet.create({
  features: { flexGrow: 0, maxHeight: "55%" },
  featuresContent: { gap: spacing.sm, paddingVertical: spacing.xs },
});
