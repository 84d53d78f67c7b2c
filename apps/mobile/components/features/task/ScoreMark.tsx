import { NEAR_PASSING_SCORE, PASSING_SCORE } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Text } from "@/components/ui/Text";
import { useCountUp } from "@/components/ui/useCountUp";
import type { Tone } from "@/theme/colors";

export function getScoreTone(score: number): Tone {
  if (score >= PASSING_SCORE) return "success";
  return score >= NEAR_PASSING_SCORE ? "warning" : "error";
}

/** A graded score, counting up inside a ring. */
export function ScoreRing({ score }: { score: number }): ReactNode {
  const displayedScore = useCountUp(score);
  return (
    <ProgressRing fraction={displayedScore / 100} size={60} tone={getScoreTone(score)}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.1}>{`${displayedScore}%`}</Text>
    </ProgressRing>
  );
}

/** A right-or-wrong score. */
export function VerdictIcon({ score, size }: { score: number; size: number }): ReactNode {
  return (
    <Icon
      name={score >= PASSING_SCORE ? "checkmark-circle" : "close-circle"}
      size={size}
      color={getScoreTone(score)}
    />
  );
}
