import type { TaskType } from "@halfmoon/content";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Trends } from "@/state/trends";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";
import { TRAINER_TYPES } from "../task/areas";

/** Above this scale, the four names no longer fit one row. */
const LARGE_FONT_SCALE = 1.2;

const SHORT_NAMES: Record<TaskType, string> = {
  shape: "Shapes",
  mistake: "Mistakes",
  color: "Color",
  prep: "Prep",
};

interface AreaPickerProps {
  accuracy: Trends["accuracy"];
  selectedArea: TaskType;
  onSelect: (area: TaskType) => void;
}

/** Shows every area's current score, and selects the one to chart. */
export function AreaPicker({ accuracy, selectedArea, onSelect }: AreaPickerProps): ReactNode {
  const styles = useStyles(themedStyles);
  const isTextLarge = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label="Skill area" style={styles.picker}>
      {TRAINER_TYPES.map((area) => {
        const trend = accuracy[area];
        const score = trend && `${trend.latest.score}%`;
        const isSelected = area === selectedArea;
        return (
          <Touchable
            key={area}
            role="radio"
            label={`${SHORT_NAMES[area]}, ${score ?? "no score yet"}`}
            aria-checked={isSelected}
            onPress={() => onSelect(area)}
            style={[styles.area, isTextLarge && styles.wideArea, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? "background" : "textSecondary"}>
              {SHORT_NAMES[area]}
            </Text>
            <Text variant="subheading" color={isSelected ? "background" : "textPrimary"}>
              {score ?? "–"}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + 2 },
  area: {
    flexGrow: 1,
    minWidth: "22%",
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    paddingVertical: spacing.xs + 2,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  wideArea: { minWidth: "45%" },
  selected: { backgroundColor: colors.textPrimary },
}));
