import type { Design } from "@halfmoon/content";
import { interleaveLists } from "../interleaveLists.ts";

/** Takes one design of each style in turn, so that neighbors in the grid differ. */
export function interleaveDesignStyles(designs: readonly Design[]): Design[] {
  const styles = [...new Set(designs.map(({ style }) => style))];
  return interleaveLists(styles.map((style) => designs.filter((design) => design.style === style)));
}
