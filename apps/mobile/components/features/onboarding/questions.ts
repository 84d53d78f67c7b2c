import type { ExperienceLevel, Goal } from "@halfmoon/engine";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/theme/colors";

interface Option {
  title: string;
  description: string;
}

export const LEVEL_OPTIONS: Record<ExperienceLevel, Option> = {
  novice: { title: "Novice", description: "I’m holding a file for the first time" },
  learning: { title: "Learning", description: "I’ve done a few sets on myself" },
  confident: { title: "Confident", description: "I’m getting ready for clients" },
};

export const GOAL_OPTIONS: Record<Goal, Option & { icon: IconName; tone: Tone }> = {
  shapes: {
    title: "Shapes",
    description: "File even, balanced nails",
    icon: "shapes-outline",
    tone: "accent",
  },
  color: {
    title: "Color",
    description: "Pick colors that work together",
    icon: "color-palette-outline",
    tone: "secondaryAccent",
  },
  prepSafety: {
    title: "Prep & safety",
    description: "Make sets last and keep skin safe",
    icon: "shield-checkmark-outline",
    tone: "success",
  },
  designs: {
    title: "Designs",
    description: "Follow nail art step by step",
    icon: "brush-outline",
    tone: "warning",
  },
  firstClients: {
    title: "First clients",
    description: "Get ready to work on others",
    icon: "people-outline",
    tone: "info",
  },
};
