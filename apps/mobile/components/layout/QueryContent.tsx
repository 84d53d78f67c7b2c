import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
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

/** Appears late, so that a fast read shows no spinner. */
function LoadingState(): ReactNode {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), durations.slow);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.loading} />
    )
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
