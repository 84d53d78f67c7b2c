import { MAXIMUM_QUERY_LENGTH } from "@halfmoon/engine";
import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from "react-native";
import { Screen, screenStyles } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/theme/tokens";
import { CategoryGrid } from "./CategoryGrid";
import { SearchResults } from "./SearchResults";
import { loadSearchIndexes } from "./searchTips";

const EXAMPLE_QUERIES = ["Lifts near cuticle", "Still sticky", "Itchy skin"];

/** Nothing, or the first two letters of a word: too early to report that nothing matches. */
const UNSTARTED_QUERY_PATTERN = /^\s*[a-z]{0,2}\s*$/i;

export function TipsScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const scrollRef = useRef<ScrollViewInstance>(null);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    // An urgent result must not appear above the visible area.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen isTab body="fixed" header={<TabHeader title="Tips" />}>
      <View style={styles.field}>
        <TextField
          label="Describe a problem"
          placeholder="Describe a problem"
          icon="search-outline"
          value={query}
          onChangeText={changeQuery}
          onFocus={loadSearchIndexes}
          maxLength={MAXIMUM_QUERY_LENGTH}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            query !== "" && (
              <IconButton icon="close" label="Clear search" onPress={() => changeQuery("")} />
            )
          }
        />
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={screenStyles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {UNSTARTED_QUERY_PATTERN.test(deferredQuery) ? (
          <>
            <Text variant="secondary" color="textSecondary">
              Use your own words, or try one of these.
            </Text>
            <View style={styles.examples}>
              {EXAMPLE_QUERIES.map((example) => (
                <Chip key={example} label={example} onPress={() => changeQuery(example)} />
              ))}
            </View>
            <CategoryGrid />
          </>
        ) : (
          <SearchResults query={deferredQuery} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  examples: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
