import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { Drawing } from "../Drawing";
import { HAND_TOOLS } from "./handTools";
import { SUPPLIES } from "./supplies";

const VIEW_BOX = { x: -34, y: -34, width: 68, height: 68 };

export function ToolPicture({ itemId }: { itemId: string }): ReactNode {
  const drawing = HAND_TOOLS[itemId] ?? SUPPLIES[itemId];
  if (!drawing) throw new Error(`No tool picture for itemId "${itemId}".`);
  return (
    <Drawing viewBox={VIEW_BOX}>
      <G transform={`rotate(${drawing.degrees ?? 0})`} strokeLinecap="round" strokeLinejoin="round">
        {drawing.shapes.map(([path, color, strokeWidth]) => (
          <Path
            key={path + color}
            d={path}
            {...(strokeWidth ? { fill: "none", stroke: color, strokeWidth } : { fill: color })}
          />
        ))}
      </G>
    </Drawing>
  );
}
