import { type Design, getKitItem } from "@halfmoon/content";
import {
  findClosestDesign,
  listMissingItemIds,
  matchDesignsToKit,
  suggestNextItem,
} from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { KitItemPicture } from "@/components/drawing/kit/KitItemPicture";
import { EmptyState } from "@/components/layout/EmptyState";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { formatCount } from "@/components/ui/formatCount";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile, Tile } from "@/components/ui/Tile";
import { spacing } from "@/theme/tokens";
import { DesignGrid, type DesignGridProps } from "./DesignGrid";
import { DesignPicture } from "./DesignPicture";
import { buildKitRows } from "./gridRows";
import { NextItemRow } from "./NextItemRow";

const SAMPLE_ITEM_IDS = ["cherry", "lamp", "liner-brush"];

function openKit(): void {
  router.navigate("/kit");
}

function EmptyKitState(): ReactNode {
  return (
    <EmptyState
      picture={
        <View style={styles.samples}>
          {SAMPLE_ITEM_IDS.map((itemId) => (
            <Tile key={itemId} tone="accent" size={72}>
              <KitItemPicture item={getKitItem(itemId)} />
            </Tile>
          ))}
        </View>
      }
      title="What’s in your kit?"
      message="Tick the colors and tools you own to see what you can paint tonight."
      action={{ label: "Fill my kit", onPress: openKit }}
    />
  );
}

function ClosestDesignState({
  design,
  ownedIds,
}: {
  design: Design;
  ownedIds: string[];
}): ReactNode {
  const missingCount = listMissingItemIds(design, ownedIds).length;
  return (
    <EmptyState
      picture={<DesignPicture design={design} style={styles.closestPicture} />}
      title="A few items to go"
      message={`Your closest design is ${design.name}. It needs ${missingCount} more items.`}
      action={{
        label: "See what it needs",
        onPress: () => router.navigate(`/design/${design.id}`),
      }}
    />
  );
}

interface KitDesignGridProps extends Pick<DesignGridProps, "ref"> {
  /** The designs that pass the filters. */
  designs: Design[];
  ownedIds: string[];
  /** Shown when `designs` is empty. */
  noMatchState: ReactElement;
}

export function KitDesignGrid({
  ref,
  designs,
  noMatchState,
  ...props
}: KitDesignGridProps): ReactNode {
  // This grid stays mounted under the screens that tick items, and must not delay their ticks.
  const ownedIds = useDeferredValue(props.ownedIds);
  if (ownedIds.length === 0)
    return <DesignGrid ref={ref} rows={[]} emptyState={<EmptyKitState />} />;

  const match = matchDesignsToKit(designs, ownedIds);
  const suggestion = suggestNextItem(match);
  const closestDesign = findClosestDesign(designs, ownedIds);
  return (
    <DesignGrid
      ref={ref}
      rows={buildKitRows(match)}
      header={
        <Card variant="list">
          <ListRow
            title="Edit my kit"
            subtitle={formatCount(ownedIds.length, "item")}
            leading={<IconTile icon="brush-outline" tone="accent" />}
            onPress={openKit}
          />
          {suggestion && <Divider />}
          {suggestion && <NextItemRow {...suggestion} />}
        </Card>
      }
      emptyState={
        closestDesign ? (
          <ClosestDesignState design={closestDesign} ownedIds={ownedIds} />
        ) : (
          noMatchState
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: "row", gap: spacing.sm },
  closestPicture: { width: 140, height: 124 },
});
