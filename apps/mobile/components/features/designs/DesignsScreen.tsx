import { designs } from "@halfmoon/content";
import {
  type DesignFilters,
  filterDesigns,
  interleaveDesignStyles,
  matchDesignsToKit,
} from "@halfmoon/engine";
import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import type { FlatList } from "react-native";
import { EmptyState } from "@/components/layout/EmptyState";
import { QueryContent } from "@/components/layout/QueryContent";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/Tile";
import { useKit } from "@/state/kit";
import { DesignGrid } from "./DesignGrid";
import { FilterBar } from "./FilterBar";
import { buildCardRows, type GridRow } from "./gridRows";
import { KitDesignGrid } from "./KitDesignGrid";

const orderedDesigns = interleaveDesignStyles(designs);

function countKitResults(
  filters: DesignFilters,
  ownedIds: string[] | undefined,
): number | undefined {
  if (!ownedIds?.length) return undefined;
  const { canDoNow, missingOne } = matchDesignsToKit(filterDesigns(designs, filters), ownedIds);
  return canDoNow.length + missingOne.length;
}

export function DesignsScreen(): ReactNode {
  const [filters, setFilters] = useState<DesignFilters>({});
  const [isKitOn, setIsKitOn] = useState(false);
  const kitQuery = useKit().query;
  const gridRef = useRef<FlatList<GridRow>>(null);

  // The grid follows deferred values, so that a chip answers before the drawings render.
  const gridDesigns = filterDesigns(orderedDesigns, useDeferredValue(filters));
  const isKitGridShown = useDeferredValue(isKitOn);

  function changeFilters(nextFilters: DesignFilters): void {
    setFilters(nextFilters);
    gridRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const noMatchState = (
    <EmptyState
      picture={<IconTile icon="funnel-outline" tone="accent" size={64} />}
      title="No design matches"
      message="Take off a filter or two to see more."
      action={{ label: "Clear filters", onPress: () => changeFilters({}) }}
    />
  );
  const kitSwitch = (
    <Chip
      role="switch"
      label="My kit"
      leadingIcon={isKitOn ? "checkmark" : "brush-outline"}
      isSelected={isKitOn}
      onPress={() => setIsKitOn(!isKitOn)}
    />
  );

  return (
    <Screen isTab body="fixed" header={<TabHeader title="Designs" actions={kitSwitch} />}>
      <FilterBar
        filters={filters}
        resultCount={
          isKitOn ? countKitResults(filters, kitQuery.data) : filterDesigns(designs, filters).length
        }
        onChange={changeFilters}
      />
      {isKitGridShown ? (
        <QueryContent isInFixedBody query={kitQuery}>
          {(ownedIds) => (
            <KitDesignGrid
              ref={gridRef}
              designs={gridDesigns}
              ownedIds={ownedIds}
              noMatchState={noMatchState}
            />
          )}
        </QueryContent>
      ) : (
        <DesignGrid
          ref={gridRef}
          rows={buildCardRows(gridDesigns.map((design) => ({ design })))}
          emptyState={noMatchState}
        />
      )}
    </Screen>
  );
}
