import type { PrepCase } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PrepIllustration } from "@/components/drawing/prep/PrepIllustration";
import { TouchableCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { radius, spacing } from "@/theme/tokens";
import { AREA_PRESENTATIONS } from "../task/areas";
import { MultipleChoice } from "../task/MultipleChoice";
import { TaskCanvas } from "../task/TaskFrame";
import { MEDICAL_DISCLAIMER } from "../tips/MedicalDisclaimer";

export function PrepCaseView({ prepCase }: { prepCase: PrepCase }): ReactNode {
  return (
    <MultipleChoice
      eyebrow={AREA_PRESENTATIONS.prep.name}
      task={prepCase}
      renderScene={() => (
        <TaskCanvas>
          <PrepIllustration imageRef={prepCase.imageRef} />
        </TaskCanvas>
      )}
      renderActions={({ options, chooseOption }) =>
        options.map(({ id, label }) => (
          <TouchableCard
            key={id}
            label={label}
            onPress={() => chooseOption(id)}
            style={styles.option}
          >
            <Text variant="bodyStrong" align="center">
              {label}
            </Text>
          </TouchableCard>
        ))
      }
      resultFooter={
        <>
          <Notice
            tone="warning"
            icon="shield-checkmark-outline"
            title="Safety note"
            message={prepCase.safetyNote}
          />
          <Text variant="secondary" color="textSecondary">
            {MEDICAL_DISCLAIMER}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  option: {
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
