import type { MistakeTask } from "@halfmoon/content";
import type { Point } from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { Icon } from "@/components/ui/Icon";
import { Strong, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

const TOGGLE_LABEL = "Choose from descriptions";

interface RegionPickerProps {
  regions: MistakeTask["regions"];
  onChoose: (point: Point) => void;
}

/** Answers without a tap on the drawing, for screen readers, switches and keyboards. */
export function RegionPicker({ regions, onChoose }: RegionPickerProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        label={TOGGLE_LABEL}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="secondaryStrong" color="textSecondary" style={styles.toggleLabel}>
          {TOGGLE_LABEL}
        </Text>
        <Icon name={isExpanded ? "chevron-down" : "chevron-up"} size={16} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        regions.map(({ name, description, point }) => (
          <Touchable
            key={name}
            label={`${name}. ${description}`}
            onPress={() => onChoose(point)}
            style={styles.region}
          >
            <Text variant="secondary">
              <Strong>{`${name}. `}</Strong>
              {description}
            </Text>
          </Touchable>
        ))}
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  toggle: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
  toggleLabel: { flexShrink: 1 },
  region: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
