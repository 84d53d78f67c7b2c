import type { Urgency } from "@halfmoon/content";
import type { IconName } from "@/components/ui/Icon";
import type { ColorToken } from "@/theme/colors";

interface UrgencyPresentation {
  label: string;
  icon: IconName;
  backgroundColor: ColorToken;
  labelColor: ColorToken;
  adviceColor: ColorToken;
}

const WARNING_COLORS = {
  backgroundColor: "warningTint",
  labelColor: "warning",
  adviceColor: "textPrimary",
} as const;

export const URGENCY_PRESENTATIONS: Record<Urgency, UrgencyPresentation> = {
  emergency: {
    label: "Get help now",
    icon: "alert-circle",
    backgroundColor: "error",
    labelColor: "background",
    adviceColor: "background",
  },
  sameDay: {
    label: "See a doctor today",
    icon: "medkit",
    backgroundColor: "errorTint",
    labelColor: "error",
    adviceColor: "textPrimary",
  },
  firstAid: { label: "Stop and treat it now", icon: "bandage", ...WARNING_COLORS },
  dermatologist: { label: "See a dermatologist", icon: "medkit", ...WARNING_COLORS },
};
