import type { MistakeTask } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Strong, Text } from "@/components/ui/Text";

export function MistakeExplanation({ task }: { task: MistakeTask }): ReactNode {
  return (
    <>
      <Text>
        <Strong>{`${task.flawName}. `}</Strong>
        {task.explanation}
      </Text>
      <Text>
        <Strong>The fix. </Strong>
        {task.fix}
      </Text>
    </>
  );
}
