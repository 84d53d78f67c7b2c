import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { QueryState } from "@/state/queryClient";
import { durations, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ReadErrorState } from "./ReadErrorState";

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Fades in late, so that a fast read shows no spinner. */
function LoadingState(): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(durations.slow)} style={styles.loading}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    </Animated.View>
  );
}

/** Renders a query's data, its loading state, or its error with Retry. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.error)
    return <ReadErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxl },
});
