import type { ReactNode } from "react";
import { Icon } from "./Icon";

/** The visible state of a tickable row. The row itself carries the role and `aria-checked`. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return isChecked ? (
    <Icon name="checkmark-circle" size={28} color="success" />
  ) : (
    <Icon name="ellipse-outline" size={28} color="textSecondary" />
  );
}
