import { EXPERIENCE_LEVELS, type ExperienceLevel, GOALS, type Goal } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { StepHeader } from "@/components/layout/StepHeader";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ErrorNotice } from "@/components/ui/Notice";
import { SelectableCard } from "@/components/ui/SelectableCard";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { IconTile } from "@/components/ui/Tile";
import { useServices } from "@/services/services";
import { type OnboardingChoices, useSaveOnboarding } from "@/state/profile";
import { LevelPicture, WelcomePicture } from "./OnboardingPictures";
import { GOAL_OPTIONS, LEVEL_OPTIONS } from "./questions";

interface OnboardingScreenProps {
  /** The current answers, when onboarding is redone. */
  initialAnswers?: OnboardingChoices;
  /** Leaves a redone onboarding, after saving or cancelling. */
  onLeave?: () => void;
}

function Question({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{hint}</Text>
    </View>
  );
}

export function OnboardingScreen({ initialAnswers, onLeave }: OnboardingScreenProps): ReactNode {
  const [step, setStep] = useState<"level" | "goals">("level");
  const [level, setLevel] = useState<ExperienceLevel>(initialAnswers?.level ?? "novice");
  const [goals, setGoals] = useState<Goal[]>(initialAnswers?.goals ?? []);
  const saveOnboarding = useSaveOnboarding();
  const { interceptHardwareBack } = useServices();

  useEffect(() => {
    if (step === "goals") return interceptHardwareBack(() => setStep("level"));
  }, [step, interceptHardwareBack]);

  function toggleGoal(goal: Goal): void {
    setGoals(goals.includes(goal) ? goals.filter((other) => other !== goal) : [...goals, goal]);
  }

  if (step === "level") {
    return (
      <Screen
        key="level"
        header={
          <StepHeader
            position={{ index: 0, count: 2 }}
            leading={onLeave && <IconButton icon="close" label="Close" onPress={onLeave} />}
          />
        }
        footer={<Button label="Continue" onPress={() => setStep("goals")} />}
      >
        <WelcomePicture />
        <Question
          title="Where are you starting?"
          hint="Learn nails in four minutes a day. We’ll match your first designs to your level."
        />
        {EXPERIENCE_LEVELS.map((option) => (
          <SelectableCard
            key={option}
            role="radio"
            {...LEVEL_OPTIONS[option]}
            leading={<LevelPicture level={option} />}
            isSelected={option === level}
            onPress={() => setLevel(option)}
          />
        ))}
        {!onLeave && (
          <TextButton
            label="Changing phones? Restore a backup"
            onPress={() => router.navigate("/restore-backup")}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      key="goals"
      header={
        <StepHeader
          position={{ index: 1, count: 2 }}
          leading={<IconButton icon="chevron-back" label="Back" onPress={() => setStep("level")} />}
        />
      }
      footer={
        <>
          {saveOnboarding.isError && (
            <ErrorNotice message="We couldn’t save that. Your choices are still here." />
          )}
          <Button
            label="Build my starter set"
            isDisabled={goals.length === 0}
            isBusy={saveOnboarding.isPending}
            onPress={() => saveOnboarding.mutate({ level, goals }, { onSuccess: onLeave })}
          />
        </>
      }
    >
      <Question
        title="What do you want to learn?"
        hint="Pick at least one. You can change this later."
      />
      {GOALS.map((goal) => {
        const { title, description, icon, tone } = GOAL_OPTIONS[goal];
        return (
          <SelectableCard
            key={goal}
            role="checkbox"
            title={title}
            description={description}
            leading={<IconTile icon={icon} tone={tone} />}
            isSelected={goals.includes(goal)}
            onPress={() => toggleGoal(goal)}
          />
        );
      })}
    </Screen>
  );
}
