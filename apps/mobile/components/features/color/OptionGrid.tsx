import { type ColorOption, type ColorRound, getOptionColors } from "@halfmoon/content";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { OptionPicture } from "@/components/drawing/color/OptionPicture";
import { useSkinTone } from "@/state/preferences";
import { spacing } from "@/theme/tokens";
import type { ChoiceState } from "../task/MultipleChoice";
import { OptionCard, type OptionStatus } from "./OptionCard";

/** Below this window height, two rows of cards do not fit above the result panel. */
const TWO_ROW_WINDOW_HEIGHT = 760;

function getOptionStatus(optionId: string, correctId: string, chosenId?: string): OptionStatus {
  if (chosenId === undefined) return "unanswered";
  if (optionId === correctId) return "correct";
  return optionId === chosenId ? "wrong" : "other";
}

interface RoundOptionPictureProps {
  round: ColorRound;
  option: ColorOption;
  isBlendShown: boolean;
}

const RoundOptionPicture = memo(function RoundOptionPicture({
  round,
  option,
  isBlendShown,
}: RoundOptionPictureProps): ReactNode {
  const preferredSkinTone = useSkinTone(round.skinTone);
  return (
    <OptionPicture
      picture={isBlendShown ? "gradient" : round.picture}
      shape={round.shape}
      skinTone={round.topic === "skinTone" ? round.skinTone : preferredSkinTone}
      colors={getOptionColors(round, option)}
    />
  );
});

export function OptionGrid({
  round,
  options,
  chosenId,
  chooseOption,
}: ChoiceState<ColorOption> & { round: ColorRound }): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const isAnswered = chosenId !== undefined;
  const isSingleRow = isAnswered && windowHeight < TWO_ROW_WINDOW_HEIGHT;
  const rows = options.length === 4 ? [options.slice(0, 2), options.slice(2)] : [options];
  const gapStyle = isAnswered && styles.narrowGap;
  return (
    <View style={[styles.grid, isSingleRow && styles.singleRow, gapStyle]}>
      {rows.map((rowOptions) => (
        <View key={rowOptions[0]?.id} style={[styles.row, gapStyle]}>
          {rowOptions.map((option) => (
            <OptionCard
              key={option.id}
              option={option}
              status={getOptionStatus(option.id, round.correctId, chosenId)}
              isNarrow={isSingleRow}
              onPress={() => chooseOption(option.id)}
            >
              <RoundOptionPicture
                round={round}
                option={option}
                isBlendShown={isAnswered && round.picture === "blend"}
              />
            </OptionCard>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: spacing.md },
  singleRow: { flexDirection: "row" },
  row: { flex: 1, maxHeight: 290, flexDirection: "row", gap: spacing.md },
  narrowGap: { gap: spacing.sm },
});
