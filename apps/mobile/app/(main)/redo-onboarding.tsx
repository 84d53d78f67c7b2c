import { router } from "expo-router";
import type { ReactNode } from "react";
import { OnboardingScreen } from "@/components/features/onboarding/OnboardingScreen";
import { QueryContent } from "@/components/layout/QueryContent";
import { useProfile } from "@/state/profile";

export default function RedoOnboardingRoute(): ReactNode {
  return (
    <QueryContent query={useProfile()}>
      {(profile) => (
        <OnboardingScreen
          initialAnswers={profile ?? undefined}
          onLeave={() => router.dismissTo("/")}
        />
      )}
    </QueryContent>
  );
}
