import type { Design } from "@halfmoon/content";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getBackdrop } from "@/components/drawing/design/backdrop";
import { StepDrawing } from "@/components/drawing/design/StepDrawing";
import { CheckMark } from "@/components/ui/CheckMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useServices } from "@/services/services";
import { useSkinTone } from "@/state/preferences";
import type { Ticks } from "@/state/ticks";
import { radius, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

interface StepRowProps {
  design: Design;
  stepIndex: number;
  isDone: boolean;
  setDone: Ticks<number>["setTicked"];
}

export const StepRow = memo(function StepRow({
  design,
  stepIndex,
  isDone,
  setDone,
}: StepRowProps): ReactNode {
  const skinTone = useSkinTone(design.skinTone);
  const { discColor } = getBackdrop(design, useTheme());
  const { haptics } = useServices();
  const title = `${stepIndex + 1}. ${design.stepTitles[stepIndex]}`;
  const instruction = design.steps[stepIndex];

  function toggleDone(): void {
    haptics.play("tap");
    setDone({ keys: [stepIndex], isTicked: !isDone });
  }

  return (
    <Touchable
      role="checkbox"
      label={`${title}. ${instruction}`}
      aria-checked={isDone}
      onPress={toggleDone}
      style={styles.row}
    >
      <View style={[styles.picture, { backgroundColor: discColor }]}>
        <StepDrawing design={design} stepIndex={stepIndex} skinTone={skinTone} />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={isDone ? "textSecondary" : "textPrimary"}
            style={styles.text}
          >
            {title}
          </Text>
          <CheckMark isChecked={isDone} />
        </View>
        <Text variant="secondary" color="textSecondary">
          {instruction}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  picture: { width: 92, height: 92, borderRadius: radius.card },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
