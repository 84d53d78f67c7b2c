import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { durations } from "@/theme/tokens";

const STEP_COUNT = 8;

/** Counts from 0 to `target` after mounting. With reduced motion it returns `target` at once. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0);

  useEffect(() => {
    if (step === STEP_COUNT) return;
    const timer = setTimeout(() => setStep(step + 1), durations.slow / STEP_COUNT);
    return () => clearTimeout(timer);
  }, [step]);

  return Math.round((target * step) / STEP_COUNT);
}
