import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { ReadErrorState } from "@/components/layout/ReadErrorState";
import { Screen } from "@/components/layout/Screen";
import { useServices } from "@/services/services";
import { usePreferenceStore, usePreferenceSync } from "@/state/preferences";
import { useProfile } from "@/state/profile";
import { AppThemeProvider } from "@/theme/AppThemeProvider";
import { fontAssets } from "@/theme/fonts";
import { ReminderEffects } from "../settings/ReminderEffects";
import { ToastHost } from "./ToastHost";

/** Keeps the splash screen up until the fonts, the theme and the first route are known. */
export function RootNavigator(): ReactNode {
  const { applyNativeTheme } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const profile = useProfile();
  usePreferenceSync(profile.data);
  const theme = usePreferenceStore((preferences) => preferences.theme);
  const isOnboarded = usePreferenceStore((preferences) => preferences.isOnboarded);
  const launchError = profile.data === undefined ? profile.error : null;
  const isReady =
    (areFontsLoaded || fontError !== null) && (isOnboarded !== undefined || launchError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppThemeProvider preference={theme} applyNativeTheme={applyNativeTheme}>
      {launchError ? (
        <Screen>
          <ReadErrorState error={launchError} onRetry={() => void profile.refetch()} />
        </Screen>
      ) : (
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
          <Stack.Protected guard={isOnboarded === true} redirectTo="onboarding">
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={isOnboarded === false} redirectTo="(main)">
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      )}
      <ReminderEffects />
      <ToastHost />
    </AppThemeProvider>
  );
}
