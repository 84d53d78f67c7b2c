import type { TaskType } from "@halfmoon/content";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/theme/colors";

export interface AreaPresentation {
  name: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const AREA_PRESENTATIONS: Record<TaskType, AreaPresentation> = {
  shape: {
    name: "Shapes",
    description: "Sides, length, apex and corners",
    icon: "shapes-outline",
    tone: "accent",
  },
  mistake: {
    name: "Find the mistake",
    description: "Spot the flaw and learn its fix",
    icon: "search-outline",
    tone: "info",
  },
  color: {
    name: "Color",
    description: "Warmth, contrast and harmony",
    icon: "color-palette-outline",
    tone: "secondaryAccent",
  },
  prep: {
    name: "Prep and safety",
    description: "Files, bits, lamps and your table",
    icon: "shield-checkmark-outline",
    tone: "success",
  },
};

/** The four trainers in display order. */
export const TRAINER_TYPES = Object.keys(AREA_PRESENTATIONS) as TaskType[];
