import type { BrushFault } from "@halfmoon/engine";

interface FaultExplanation {
  finding: string;
  /** What to do about it with a real brush. */
  tip: string;
}

const CORNER_TIP = "Dot both corners first, then join them.";
const SIDEWAYS_TIP = "Look straight down on the nail and mark its center before you start.";
const HEIGHT_TIP = "Dot its top and bottom first, and fit the curves between them.";
const BEND_SPACING_TIP =
  "Divide the nail into thirds with tiny dots, and give each third one bend.";
const LEAN_TIP = "Dot both ends first, then keep your eyes on the far one as you pull.";

export const FAULT_EXPLANATIONS: Record<BrushFault, FaultExplanation> = {
  scribble: {
    finding: "There’s paint all over the nail.",
    tip: "Wipe most of it off the brush, and paint only the figure, one stroke at a time.",
  },
  barelyStarted: {
    finding: "That’s only a touch of paint.",
    tip: "Set the tip down, then keep it on the nail and pull it through the whole stroke.",
  },
  missingPart: {
    finding: "Part of the pattern is missing.",
    tip: "Count its strokes or dots before you start, and check them again before you cure.",
  },
  stopsShort: {
    finding: "Your line stops short.",
    tip: "Load enough for the whole stroke, and lift only once you reach the end.",
  },
  gap: {
    finding: "There’s a gap in your line.",
    tip: "When you lift the brush, start again a little way back, inside the wet paint.",
  },
  overshoot: {
    finding: "Your line runs past its end.",
    tip: "Slow down and lift as you arrive. If gel reaches the skin, wipe it off before you cure.",
  },
  strayMark: {
    finding: "There’s extra paint away from the pattern.",
    tip: "Lift the brush straight up between strokes, and wipe slips away before you cure.",
  },
  wobble: {
    finding: "Your line wobbles.",
    tip: "Rest your little finger on the table, breathe out, and pull in one smooth move.",
  },
  draggedDots: {
    finding: "Your dots are dragged.",
    tip: "Bring the tool straight down and lift it straight up.",
  },
  drift: {
    finding: "Your paint drifts off in places.",
    tip: "Set a few tiny guide dots first, and look ahead of the brush as you move.",
  },
  leftCornerLower: { finding: "Your left corner sits lower.", tip: CORNER_TIP },
  rightCornerLower: { finding: "Your right corner sits lower.", tip: CORNER_TIP },
  unevenHalves: {
    finding: "The two halves don’t match.",
    tip: "Mark the center, paint your harder side first, then match the easy side to it.",
  },
  unevenSpacing: {
    finding: "The gaps are uneven.",
    tip: "Paint the middle first, then the two outer ones, and halve any space that is left.",
  },
  gapsTooWide: {
    finding: "The gaps are too wide.",
    tip: "Mark the two outer positions first, then work inward from them.",
  },
  gapsTooNarrow: {
    finding: "The gaps are too narrow.",
    tip: "Mark the two outer positions first, so that the pattern fills the nail.",
  },
  tooFarLeft: { finding: "It sits too far left.", tip: SIDEWAYS_TIP },
  tooFarRight: { finding: "It sits too far right.", tip: SIDEWAYS_TIP },
  tooHigh: {
    finding: "It sits too close to the tip.",
    tip: "Mark its highest point with a tiny dot first, and stay below that.",
  },
  tooLow: {
    finding: "It sits too close to the cuticle.",
    tip: "Mark its highest point with a tiny dot first, and paint up to that.",
  },
  leansLeft: { finding: "The angle is off, with the top too far left.", tip: LEAN_TIP },
  leansRight: { finding: "The angle is off, with the top too far right.", tip: LEAN_TIP },
  bowed: {
    finding: "It curves where it should be straight.",
    tip: "A wrist swings in an arc. Keep yours still and draw your whole hand toward you.",
  },
  tooDeep: {
    finding: "The arch is too tall.",
    tip: "Dot the center and both corners first, and go no higher than the center dot.",
  },
  tooFlat: {
    finding: "The arch is too flat.",
    tip: "Dot the center and both corners first, and climb all the way to the center dot.",
  },
  tooLarge: {
    finding: "It came out too large.",
    tip: "Dot its top, bottom and sides first, and keep the brush inside them.",
  },
  tooSmall: {
    finding: "It came out too small.",
    tip: "Dot its top, bottom and sides first, and paint all the way out to them.",
  },
  tooTall: { finding: "It came out too tall.", tip: HEIGHT_TIP },
  tooShort: { finding: "It came out too short.", tip: HEIGHT_TIP },
  tooWide: {
    finding: "It came out too wide.",
    tip: "Dot its widest points first, and check the space left on each side.",
  },
  tooNarrow: {
    finding: "It came out too narrow.",
    tip: "Dot its widest points first, and swing the brush out to meet them.",
  },
  bendsTooLong: { finding: "The bends are too far apart.", tip: BEND_SPACING_TIP },
  bendsTooShort: { finding: "The bends are bunched together.", tip: BEND_SPACING_TIP },
  bendsTooWide: {
    finding: "The bends swing too wide.",
    tip: "Dot the peak of each bend, and start to turn just before you reach it.",
  },
  bendsTooFlat: {
    finding: "The bends are too flat.",
    tip: "Dot the peak of each bend, and steer the tip of the brush through every one.",
  },
};
