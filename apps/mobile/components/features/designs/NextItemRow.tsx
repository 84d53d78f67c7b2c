import { getKitItem } from "@halfmoon/content";
import type { ItemSuggestion } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { KitItemPicture } from "@/components/drawing/kit/KitItemPicture";
import { formatCount } from "@/components/ui/formatCount";
import { ListRow } from "@/components/ui/ListRow";
import { Tile } from "@/components/ui/Tile";

export function NextItemRow({ itemId, unlockedCount }: ItemSuggestion): ReactNode {
  const item = getKitItem(itemId);
  return (
    <ListRow
      title={`Best next item: ${item.name}`}
      subtitle={`Unlocks ${formatCount(unlockedCount, "more design")}`}
      leading={
        <Tile>
          <KitItemPicture item={item} />
        </Tile>
      }
    />
  );
}
