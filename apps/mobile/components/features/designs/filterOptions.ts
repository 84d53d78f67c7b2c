import { designs } from "@halfmoon/content";
import type { DesignFilterField, DesignFilters, DesignFilterValue } from "@halfmoon/engine";
import { SHAPE_NAMES } from "../shape/shapeNames";
import { DIFFICULTY_LABELS, LENGTH_LABELS, STYLE_LABELS } from "./designLabels";

interface FilterOption {
  value: DesignFilterValue;
  label: string;
}

function listOptions(labels: Record<string, string>): FilterOption[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

const techniques = [...new Set(designs.map(({ technique }) => technique))].sort();

export const FILTERS: Record<DesignFilterField, { title: string; options: FilterOption[] }> = {
  difficulty: {
    title: "Difficulty",
    options: ([1, 2, 3] as const).map((value) => ({ value, label: DIFFICULTY_LABELS[value] })),
  },
  technique: { title: "Technique", options: techniques.map((value) => ({ value, label: value })) },
  shape: { title: "Shape", options: listOptions(SHAPE_NAMES) },
  length: { title: "Length", options: listOptions(LENGTH_LABELS) },
  style: { title: "Style", options: listOptions(STYLE_LABELS) },
};

/** Returns "Shape", "Shape: Oval" or "Shape: Oval +2". */
export function describeFilter(field: DesignFilterField, filters: DesignFilters): string {
  const { title, options } = FILTERS[field];
  const [firstOption, ...otherOptions] = options.filter(({ value }) =>
    filters[field]?.includes(value),
  );
  if (!firstOption) return title;
  const suffix = otherOptions.length > 0 ? ` +${otherOptions.length}` : "";
  return `${title}: ${firstOption.label}${suffix}`;
}
