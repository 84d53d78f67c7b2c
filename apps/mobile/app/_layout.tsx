import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { RootNavigator } from "@/components/features/root/RootNavigator";
import { useServices } from "@/services/services";
import { createQueryClient } from "@/state/queryClient";
import { TodayProvider } from "@/state/today";

export { RecoveryScreen as ErrorBoundary } from "@/components/layout/RecoveryScreen";

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const { WindowFrame } = useServices();
  const [queryClient] = useState(createQueryClient);
  return (
    <WindowFrame>
      <GestureHandlerRootView>
        <QueryClientProvider client={queryClient}>
          <TodayProvider>
            <RootNavigator />
          </TodayProvider>
        </QueryClientProvider>
      </GestureHandlerRootView>
    </WindowFrame>
  );
}
