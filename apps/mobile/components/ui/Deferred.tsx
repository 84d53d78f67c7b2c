import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` after the first frame, so that a costly drawing does not delay its screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
