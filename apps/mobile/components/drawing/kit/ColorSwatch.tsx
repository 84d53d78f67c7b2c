import type { DesignLayer, KitItem } from "@halfmoon/content";
import { buildNailOutline, getShapeGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { WHITE } from "../colors";
import { Drawing } from "../Drawing";
import { Layer } from "../design/Layer";
import { Nail, NailFill } from "../Nail";

const GEOMETRY = getShapeGeometry("oval", 165);
const OUTLINE = buildNailOutline(GEOMETRY);
const INK_POOLS =
  "M-60 -70C-20 -80 -20 -140 60 -150V-84C10 -96 14 -30 -60 -28ZM-60 -100C-30 -104 -30 -146 10 -158C-26 -152 -34 -122 -60 -118Z";
const VIEW_BOX = { x: -105, y: -187, width: 210, height: 210 };

/** Returns a base color and a layer that together show what `item` does on a nail. */
function getSample({ id, group, finish }: KitItem): { baseHex?: string; layer: DesignLayer } {
  const base = { stepIndex: 0, itemId: id };
  if (group === "gels") return { layer: { ...base, type: "coat" } };
  if (id.endsWith("-stamping")) {
    return {
      baseHex: id === "black-stamping" ? "#e9dcd6" : "#6f6874",
      layer: { ...base, type: "pattern", motif: "sparkle", radius: 19, spacing: [48, 28] },
    };
  }
  if (finish === "glitter") {
    return { baseHex: "#efd291", layer: { ...base, type: "glitter", endY: 120, count: 240 } };
  }
  if (finish === "magnetic") {
    return {
      baseHex: "#10302a",
      layer: { ...base, type: "magnet", from: [-56, -134], to: [56, -32] },
    };
  }
  if (finish === "ink") {
    return { baseHex: WHITE, layer: { ...base, type: "path", path: INK_POOLS, opacity: 0.6 } };
  }
  if (id === "chrome-powder") return { layer: { ...base, type: "chrome" } };
  return { layer: { ...base, type: "path", path: OUTLINE } };
}

/** A sample tip painted with one color or effect. */
export function ColorSwatch({ item }: { item: KitItem }): ReactNode {
  const { baseHex, layer } = getSample(item);
  return (
    <Drawing viewBox={VIEW_BOX}>
      {/* The rim keeps a dark color visible on a dark tile. */}
      <Path d={OUTLINE} fill="none" stroke={WHITE} strokeOpacity={0.4} strokeWidth={7} />
      <Nail geometry={GEOMETRY}>
        {baseHex && <NailFill fill={baseHex} />}
        <Layer layer={layer} item={item} nailLength={GEOMETRY.length} seed={1} />
      </Nail>
    </Drawing>
  );
}
