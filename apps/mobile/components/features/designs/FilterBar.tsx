import {
  DESIGN_FILTER_FIELDS,
  type DesignFilterField,
  type DesignFilters,
  hasActiveFilter,
  toggleFilterValue,
} from "@halfmoon/engine";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { formatCount } from "@/components/ui/formatCount";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { sizes, spacing } from "@/theme/tokens";
import { describeFilter, FILTERS } from "./filterOptions";

interface FilterBarProps {
  filters: DesignFilters;
  /** `undefined` while there is no result to count. */
  resultCount: number | undefined;
  onChange: (filters: DesignFilters) => void;
}

export function FilterBar({ filters, resultCount, onChange }: FilterBarProps): ReactNode {
  // The field outlives the open state, so that the sheet keeps its content while it leaves.
  const [sheetField, setSheetField] = useState<DesignFilterField>("difficulty");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countText = resultCount === undefined ? "" : formatCount(resultCount, "design");

  function openSheet(field: DesignFilterField): void {
    setSheetField(field);
    setIsSheetOpen(true);
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {DESIGN_FILTER_FIELDS.map((field) => (
          <Chip
            key={field}
            label={describeFilter(field, filters)}
            trailingIcon="chevron-down"
            isSelected={Boolean(filters[field]?.length)}
            onPress={() => openSheet(field)}
          />
        ))}
      </ScrollView>
      <View style={styles.summary}>
        <Text variant="secondary" color="textSecondary" aria-live="polite">
          {countText}
        </Text>
        {hasActiveFilter(filters) && <TextButton label="Clear" onPress={() => onChange({})} />}
      </View>
      <Sheet
        title={FILTERS[sheetField].title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.options}>
          {FILTERS[sheetField].options.map(({ value, label }) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isSelected={filters[sheetField]?.includes(value)}
              onPress={() => onChange(toggleFilterValue(filters, sheetField, value))}
            />
          ))}
        </View>
        <Button
          label={resultCount ? `Show ${countText}` : "Done"}
          onPress={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginBottom: spacing.sm },
});
