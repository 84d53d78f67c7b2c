import { type DateKey, getMillisecondsUntilNextDate, toDateKey } from "@halfmoon/engine";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/services";

const NowContext = createContext<Date | null>(null);

/** Reads the clock at launch, on every return to the foreground, and at midnight. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getNow()), getMillisecondsUntilNextDate(now));
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setNow(clock.getNow());
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, now]);

  return <NowContext value={now}>{children}</NowContext>;
}

/** Returns the time of the last clock reading by `TodayProvider`. */
export function useLastClockReading(): Date {
  const now = use(NowContext);
  if (!now) throw new Error("useLastClockReading was called outside TodayProvider.");
  return now;
}

export function useToday(): DateKey {
  return toDateKey(useLastClockReading());
}
