import type { ShapeGuide } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { spacing } from "@/theme/tokens";
import { TaskCanvas, TaskFrame } from "../task/TaskFrame";
import { ShapeFeatures } from "./ShapeFeatures";
import { ShapePicture } from "./ShapePicture";
import { SHAPE_NAMES } from "./shapeNames";

export function ShapeIntroduction({
  guide,
  onContinue,
}: {
  guide: ShapeGuide;
  onContinue: () => void;
}): ReactNode {
  return (
    <TaskFrame
      eyebrow="New shape"
      title={`Meet the ${SHAPE_NAMES[guide.shape].toLowerCase()}`}
      prompt={guide.summary}
      actions={
        <>
          <ShapeFeatures guide={guide} />
          <Button label="Try it" onPress={onContinue} style={{ marginTop: spacing.sm }} />
        </>
      }
    >
      <TaskCanvas>
        <ShapePicture shape={guide.shape} />
      </TaskCanvas>
    </TaskFrame>
  );
}
