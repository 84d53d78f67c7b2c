import type { ColorRound } from "@halfmoon/content";
import type { ReactNode } from "react";
import { MultipleChoice } from "../task/MultipleChoice";
import { ColorDiagram } from "./ColorDiagram";
import { OptionGrid } from "./OptionGrid";

const TOPIC_NAMES: Record<ColorRound["topic"], string> = {
  warmCool: "Warm and cool",
  contrast: "Contrast",
  harmony: "Harmony",
  gradient: "Gradients",
  skinTone: "Skin tones",
  season: "Seasons",
  style: "Styles",
};

export function ColorRoundView({ round }: { round: ColorRound }): ReactNode {
  return (
    <MultipleChoice
      eyebrow={`Color · ${TOPIC_NAMES[round.topic]}`}
      task={round}
      renderScene={(state) => <OptionGrid round={round} {...state} />}
      resultFooter={<ColorDiagram round={round} />}
    />
  );
}
