import { type Design, findDesign } from "@halfmoon/content";

/** A link to a design that an update has removed counts as no link. */
export function findLinkedDesign({ designId }: { designId: string | null }): Design | undefined {
  return designId === null ? undefined : findDesign(designId);
}
