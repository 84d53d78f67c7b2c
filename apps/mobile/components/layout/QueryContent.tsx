import type { ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import type { QueryState } from "@/state/queryClient";
import { durations, spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { ReadErrorState } from "./ReadErrorState";
import { screenStyles } from "./Screen";

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Lets the error scroll in a `Screen` whose body does not. */
  isInFixedBody?: boolean;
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
export function QueryContent<Data>({
  query,
  isInFixedBody = false,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.error) {
    const errorState = <ReadErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (!isInFixedBody) return errorState;
    return <ScrollView contentContainerStyle={screenStyles.content}>{errorState}</ScrollView>;
  }
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxl },
});
