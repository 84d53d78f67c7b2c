import type { ReactElement, ReactNode, Ref } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { screenStyles } from "@/components/layout/Screen";
import { formatCount } from "@/components/ui/formatCount";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { DesignCard } from "./DesignCard";
import { COLUMN_COUNT, type GridCard, type GridRow } from "./gridRows";

/** Fills a phone's screen. Every further row costs about 100 native views. */
const INITIAL_ROW_COUNT = 3;

/** Above this scale, a long name no longer fits half the screen. */
const SINGLE_COLUMN_FONT_SCALE = 1.5;

function CardRow({ cards }: { cards: GridCard[] }): ReactNode {
  const isSingleColumn = useWindowDimensions().fontScale > SINGLE_COLUMN_FONT_SCALE;
  const cellStyle = isSingleColumn ? undefined : styles.cell;
  return (
    <View style={isSingleColumn ? styles.column : styles.row}>
      {cards.map((card) => (
        <DesignCard key={card.design.id} {...card} style={cellStyle} />
      ))}
      {cards.length < COLUMN_COUNT && <View style={cellStyle} />}
    </View>
  );
}

function renderRow({ item: row }: { item: GridRow }): ReactElement {
  if (row.type === "heading") {
    return (
      <View style={styles.heading}>
        <SectionHeader title={row.title} detail={formatCount(row.designCount, "design")} />
        {row.designCount === 0 && <Text color="textSecondary">{row.emptyMessage}</Text>}
      </View>
    );
  }
  return <CardRow cards={row.cards} />;
}

export interface DesignGridProps {
  ref: Ref<FlatList<GridRow>>;
  rows: GridRow[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function DesignGrid({ ref, rows, header, emptyState }: DesignGridProps): ReactNode {
  return (
    <FlatList
      ref={ref}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={1}
      windowSize={5}
      contentContainerStyle={screenStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: "row", gap: spacing.md },
  column: { gap: spacing.md },
  cell: { flex: 1 },
});
