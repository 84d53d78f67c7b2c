import type { ColorRound } from "@halfmoon/content";
import type { ReactNode } from "react";
import { MultipleChoice } from "../task/MultipleChoice";
import { TOPIC_NAMES } from "../task/topicNames";
import { ColorDiagram } from "./ColorDiagram";
import { OptionGrid } from "./OptionGrid";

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
