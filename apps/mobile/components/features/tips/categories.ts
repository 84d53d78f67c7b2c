import type { ArticleCategory } from "@halfmoon/content";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/theme/colors";

interface CategoryPresentation {
  name: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_PRESENTATIONS: Record<ArticleCategory, CategoryPresentation> = {
  prep: {
    name: "Prep",
    description: "Get nails ready, and keep skin safe",
    icon: "shield-checkmark-outline",
    tone: "success",
  },
  shapesAndFiling: {
    name: "Shapes and filing",
    description: "Even sides, strong arches and neat tips",
    icon: "shapes-outline",
    tone: "accent",
  },
  curingAndLifting: {
    name: "Curing and lifting",
    description: "Gel that sets fully and stays on",
    icon: "sunny-outline",
    tone: "warning",
  },
  filesAndBits: {
    name: "Files and bits",
    description: "Choose your tools and keep them clean",
    icon: "options-outline",
    tone: "info",
  },
  color: {
    name: "Color",
    description: "Pick, pair and blend shades",
    icon: "color-palette-outline",
    tone: "secondaryAccent",
  },
  firstClients: {
    name: "First clients",
    description: "What to know before you work on others",
    icon: "people-outline",
    tone: "accent",
  },
};

/** The six categories in display order. */
export const CATEGORIES = Object.keys(CATEGORY_PRESENTATIONS) as ArticleCategory[];
