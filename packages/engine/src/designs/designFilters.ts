import type { Design } from "@halfmoon/content";

export const DESIGN_FILTER_FIELDS = [
  "difficulty",
  "technique",
  "shape",
  "length",
  "style",
] as const;

export type DesignFilterField = (typeof DESIGN_FILTER_FIELDS)[number];
export type DesignFilterValue = Design[DesignFilterField];

/** The selected values of each field. A field that is absent or empty matches every design. */
export type DesignFilters = Partial<Record<DesignFilterField, readonly DesignFilterValue[]>>;

/** Values of one field combine with OR, and fields combine with AND. */
export function filterDesigns(designs: readonly Design[], filters: DesignFilters): Design[] {
  return designs.filter((design) =>
    DESIGN_FILTER_FIELDS.every((field) => {
      const values = filters[field] ?? [];
      return values.length === 0 || values.includes(design[field]);
    }),
  );
}

export function toggleFilterValue(
  filters: DesignFilters,
  field: DesignFilterField,
  value: DesignFilterValue,
): DesignFilters {
  const values = filters[field] ?? [];
  const otherValues = values.filter((selectedValue) => selectedValue !== value);
  return { ...filters, [field]: values.includes(value) ? otherValues : [...values, value] };
}

export function hasActiveFilter(filters: DesignFilters): boolean {
  return Object.values(filters).some((values) => values.length > 0);
}
