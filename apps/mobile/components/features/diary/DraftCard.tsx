import { type DiaryDraft, type DraftProblem, findDraftProblem } from "@halfmoon/engine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile, Tile } from "@/components/ui/Tile";
import { Thumbnail } from "./Photo";

const PICTURE_SIZE = 56;

const NEXT_STEPS: Record<DraftProblem, string> = {
  beforeMissing: "Waiting for its before photo",
  afterMissing: "Waiting for its after photo",
  noteTooLong: "Shorten the note to save it",
};

/** Leads back to the unfinished new entry. */
export function DraftCard({ draft }: { draft: DiaryDraft }): ReactNode {
  const fileName = draft.beforeUri ?? draft.afterUri;
  const problem = findDraftProblem(draft);
  const picture = fileName ? (
    <Tile size={PICTURE_SIZE}>
      <Thumbnail fileName={fileName} />
    </Tile>
  ) : (
    <IconTile icon="create-outline" tone="accent" size={PICTURE_SIZE} />
  );
  return (
    <Card variant="list">
      <ListRow
        title="Your draft"
        subtitle={problem ? NEXT_STEPS[problem] : "Ready to save"}
        leading={picture}
        onPress={() => router.push("/diary/edit")}
      />
    </Card>
  );
}
