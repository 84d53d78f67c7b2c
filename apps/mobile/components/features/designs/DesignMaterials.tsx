import { type Design, getKitItem } from "@halfmoon/content";
import { listMissingItemIds } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { QueryContent } from "@/components/layout/QueryContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Tag } from "@/components/ui/Tag";
import { useKit } from "@/state/kit";
import { KitItemGrid } from "../kit/KitItemGrid";

const MAXIMUM_NAMED_ITEM_COUNT = 3;

function MissingItemsTag({ missingIds }: { missingIds: string[] }): ReactNode {
  if (missingIds.length === 0)
    return <Tag tone="success" icon="checkmark" label="You have everything" />;
  const label =
    missingIds.length > MAXIMUM_NAMED_ITEM_COUNT
      ? `${missingIds.length} missing. Tap the ones you own.`
      : `Missing: ${missingIds.map((itemId) => getKitItem(itemId).name).join(", ")}`;
  return <Tag tone="warning" label={label} />;
}

export function DesignMaterials({ design }: { design: Design }): ReactNode {
  const { query, setTicked } = useKit();
  const items = design.materialIds.map(getKitItem);
  return (
    <>
      <SectionHeader title="Materials and tools" />
      <QueryContent query={query}>
        {(ownedIds) => (
          <>
            <MissingItemsTag missingIds={listMissingItemIds(design, ownedIds)} />
            <KitItemGrid items={items} ownedIds={ownedIds} setOwned={setTicked} />
          </>
        )}
      </QueryContent>
    </>
  );
}
