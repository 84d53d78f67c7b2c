import type { Design } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { QueryContent } from "@/components/layout/QueryContent";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useStepTicks } from "@/state/stepTicks";
import { sizes, spacing } from "@/theme/tokens";
import { StepRow } from "./StepRow";

function FinishedNotice(): ReactNode {
  useAnnouncement("All steps done");
  return (
    <Notice
      tone="success"
      icon="checkmark-circle-outline"
      title="All steps done"
      message="Log it with a before and an after photo while the nails are fresh."
    />
  );
}

export function DesignSteps({ design }: { design: Design }): ReactNode {
  const { query, setTicked } = useStepTicks(design.id);
  const stepCount = design.steps.length;
  return (
    <>
      <SectionHeader title="Steps" />
      <Notice
        tone="info"
        icon="shield-checkmark-outline"
        message="Wipe any gel off your skin before you cure, because uncured gel can cause an allergy. Cure each layer for the time on its bottle."
      />
      <QueryContent query={query}>
        {(doneIndexes) => (
          <View style={styles.steps}>
            <View style={styles.progress}>
              <Text variant="secondary" color="textSecondary">
                {doneIndexes.length} of {stepCount} done
              </Text>
              <ProgressBar
                fraction={doneIndexes.length / stepCount}
                tone="success"
                style={styles.bar}
              />
              {doneIndexes.length > 0 && (
                <TextButton
                  label="Reset"
                  onPress={() => setTicked({ keys: doneIndexes, isTicked: false })}
                />
              )}
            </View>
            {design.steps.map((instruction, stepIndex) => (
              <StepRow
                key={instruction}
                design={design}
                stepIndex={stepIndex}
                isDone={doneIndexes.includes(stepIndex)}
                setDone={setTicked}
              />
            ))}
            {doneIndexes.length === stepCount && <FinishedNotice />}
          </View>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg, marginTop: -spacing.sm },
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: -spacing.md,
  },
  bar: { flex: 1 },
});
