import type { ParameterResult } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Strong, Text } from "@/components/ui/Text";
import { PARAMETER_TEXT } from "./parameterText";

/** One numbered paragraph per fault. A fault that repeats an earlier one refers back to it. */
export function ShapeExplanations({ faults }: { faults: ParameterResult[] }): ReactNode {
  return faults.map(({ parameter, explanation }, index) => {
    const isRepeat = faults[index - 1]?.explanation === explanation;
    return (
      <Text key={parameter}>
        <Strong>{`${index + 1}. ${PARAMETER_TEXT[parameter].name}. `}</Strong>
        {isRepeat ? "The same goes for this side." : explanation}
      </Text>
    );
  });
}
