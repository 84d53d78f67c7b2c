import type { KitItem } from "@halfmoon/content";
import { memo, type ReactNode } from "react";
import { ColorSwatch } from "./ColorSwatch";
import { ToolPicture } from "./ToolPicture";

/** Decorative, and fills its parent. */
export const KitItemPicture = memo(function KitItemPicture({ item }: { item: KitItem }): ReactNode {
  return item.kind === "color" ? <ColorSwatch item={item} /> : <ToolPicture itemId={item.id} />;
});
