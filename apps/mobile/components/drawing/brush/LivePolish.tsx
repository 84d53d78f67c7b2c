import type { BrushDrill } from "@halfmoon/content";
import { Fragment, type ReactNode } from "react";
import { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import type { PathProps } from "react-native-svg";
import { AnimatedPath } from "../AnimatedPath";
import { Drawing } from "../Drawing";
import { DRILL_VIEW_BOX } from "./DrillScene";
import { getPolishLayers } from "./Polish";

/** A move without a line, which paints nothing. */
const EMPTY_PATH = "M0 0";

function LiveLayer({
  pathData,
  layer,
}: {
  pathData: SharedValue<string>;
  layer: PathProps;
}): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() || EMPTY_PATH }));
  return <AnimatedPath animatedProps={animatedProps} {...layer} />;
}

interface LivePolishProps {
  drill: BrushDrill;
  settledPath: SharedValue<string>;
  tailPath: SharedValue<string>;
}

/** The stroke under the finger. It has its own `Drawing`, so that a move repaints nothing else. */
export function LivePolish({ drill, settledPath, tailPath }: LivePolishProps): ReactNode {
  return (
    <Drawing viewBox={DRILL_VIEW_BOX}>
      {getPolishLayers(drill).map((layer) => (
        <Fragment key={layer.strokeWidth}>
          <LiveLayer pathData={settledPath} layer={layer} />
          <LiveLayer pathData={tailPath} layer={layer} />
        </Fragment>
      ))}
    </Drawing>
  );
}
