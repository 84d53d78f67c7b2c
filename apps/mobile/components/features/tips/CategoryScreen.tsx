import { type ArticleCategory, getArticlesInCategory } from "@halfmoon/content";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { CATEGORY_PRESENTATIONS } from "./categories";
import { PracticeThumbnail } from "./PracticeRow";

export function CategoryScreen({ category }: { category: ArticleCategory }): ReactNode {
  const { name, description } = CATEGORY_PRESENTATIONS[category];
  return (
    <Screen header={<StackHeader />}>
      <View>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </View>
      <View>
        {getArticlesInCategory(category).map(({ id, title, summary, practice }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={summary}
              leading={<PracticeThumbnail practice={practice} />}
              onPress={() => router.navigate(`/article/${id}`)}
            />
          </Fragment>
        ))}
      </View>
    </Screen>
  );
}
