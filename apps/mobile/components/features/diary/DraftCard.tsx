import { type DiaryDraft, type DraftProblem, findDraftProblem } from "@halfmoon/engine";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { IconTile, Tile } from "@/components/ui/Tile";
import { Thumbnail } from "./Photo";

const PICTURE_SIZE = 56;

const NEXT_STEPS: Record<DraftProblem, string> = {
  beforeMissing: "Needs a before photo",
  afterMissing: "Needs an after photo",
  noteTooLong: "Shorten the note to save it",
};

/** Leads back to the unfinished new entry. */
export function DraftCard({ draft }: { draft: DiaryDraft }): ReactNode {
  const fileName = draft.beforeUri ?? draft.afterUri;
  const [missingFileName, setMissingFileName] = useState<string>();
  const problem = findDraftProblem(draft);
  const picture =
    fileName && fileName !== missingFileName ? (
      <Tile size={PICTURE_SIZE}>
        <Thumbnail fileName={fileName} onMissing={() => setMissingFileName(fileName)} />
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
        onPress={() => router.navigate("/diary/edit")}
      />
    </Card>
  );
}
