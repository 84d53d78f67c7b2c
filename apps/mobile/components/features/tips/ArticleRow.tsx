import type { Article } from "@halfmoon/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile } from "@/components/ui/Tile";
import { CATEGORY_PRESENTATIONS } from "./categories";

/** Opens `article` in the reader. Stack these in a `Card` with the `list` variant. */
export function ArticleRow({ article }: { article: Article }): ReactNode {
  const { name, icon, tone } = CATEGORY_PRESENTATIONS[article.category];
  return (
    <ListRow
      title={article.title}
      subtitle={article.isSafety ? `${name} · Safety` : name}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.navigate(`/article/${article.id}`)}
    />
  );
}
