import type { ColorOption } from "@halfmoon/content";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { NEUTRAL_BACKGROUND } from "@/theme/colors";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles, useTheme } from "@/theme/useTheme";

export type OptionStatus = "unanswered" | "correct" | "wrong" | "other";

const MARKS = {
  correct: { icon: "checkmark-circle", tone: "success", description: "right answer" },
  wrong: { icon: "close-circle", tone: "error", description: "your answer, not right" },
} as const;

interface OptionCardProps {
  option: ColorOption;
  status: OptionStatus;
  isNarrow: boolean;
  onPress: () => void;
  /** The picture. */
  children: ReactNode;
}

export function OptionCard({
  option,
  status,
  isNarrow,
  onPress,
  children,
}: OptionCardProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { colors } = useTheme();
  const isAnswered = status !== "unanswered";
  const mark = status === "correct" || status === "wrong" ? MARKS[status] : undefined;
  return (
    <Touchable
      label={[option.label, option.description, mark?.description].filter(Boolean).join(", ")}
      disabled={isAnswered}
      onPress={onPress}
      style={[
        styles.card,
        mark && { borderColor: colors[mark.tone], backgroundColor: colors[`${mark.tone}Tint`] },
      ]}
    >
      <View style={styles.picture}>{children}</View>
      <View style={[styles.caption, isAnswered && styles.shortCaption, isNarrow && styles.narrow]}>
        <Text
          variant={isNarrow ? "label" : "bodyStrong"}
          color={mark?.tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isNarrow ? 1.1 : 1.4}
        >
          {option.label}
        </Text>
      </View>
      {mark && (
        <View style={styles.mark}>
          <Icon name={mark.icon} size={isNarrow ? 20 : 26} color={mark.tone} />
        </View>
      )}
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  picture: { flex: 1, backgroundColor: NEUTRAL_BACKGROUND },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  shortCaption: { paddingVertical: spacing.xs },
  narrow: { alignItems: "center", paddingHorizontal: 0 },
  mark: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
