import badgesData from "../data/badges.json" with { type: "json" };
import selfCheckItemsData from "../data/selfCheckItems.json" with { type: "json" };
import type { Badge, SelfCheckItem } from "./schemas/progress.ts";

export type { Badge, SelfCheckItem };

export const badges = badgesData as Badge[];
export const selfCheckItems = selfCheckItemsData as SelfCheckItem[];
export type { BadgeId } from "./schemas/progress.ts";
