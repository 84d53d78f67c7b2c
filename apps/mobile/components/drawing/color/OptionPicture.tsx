import type { ColorPicture, NailShape, SkinTone } from "@halfmoon/content";
import { buildNailOutline, getShapeGeometry, type NailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { Drawing, type ViewBox } from "../Drawing";
import { Finger } from "../Finger";
import { Hand } from "../Hand";
import { Nail, NailFill } from "../Nail";
import { buildGlossPath, NAIL_EDGE_PROPS } from "../nailShading";
import { PolishLayers } from "./PolishLayers";

const TEN_NAILS_VIEW_BOX: ViewBox = { x: -330, y: -250, width: 660, height: 540 };
const NAILS_PER_ROW = 5;

interface NailSetProps {
  geometry: NailGeometry;
  colors: readonly string[];
}

/** Two rows of tips, one per hand. They are flat, because a round shows forty of them. */
function TenNails({ geometry, colors }: NailSetProps): ReactNode {
  const outline = buildNailOutline(geometry);
  const gloss = buildGlossPath(geometry);
  const nails = colors.map((hex, index) => ({
    hex,
    transform: `translate(${((index % NAILS_PER_ROW) - 2) * 120} ${index < NAILS_PER_ROW ? 0 : 245})`,
  }));
  return (
    <Drawing viewBox={TEN_NAILS_VIEW_BOX}>
      {nails.map(({ hex, transform }) => (
        <G key={transform} transform={transform}>
          <Path d={outline} fill={hex} {...NAIL_EDGE_PROPS} />
          <Path d={gloss} fill="#ffffff" fillOpacity={0.55} />
        </G>
      ))}
    </Drawing>
  );
}

function ThreeNails({
  geometry,
  colors,
  skinTone,
}: NailSetProps & { skinTone: SkinTone }): ReactNode {
  const [left, middle, right = left] = colors.map((hex) => (
    <Nail key={hex} geometry={geometry}>
      <NailFill fill={hex} />
    </Nail>
  ));
  const viewBox = { x: -250, y: -geometry.length - 24, width: 500, height: geometry.length + 130 };
  return (
    <Drawing viewBox={viewBox}>
      <Hand skinTone={skinTone} left={left} middle={middle} right={right} />
    </Drawing>
  );
}

interface OptionPictureProps {
  picture: ColorPicture;
  shape: NailShape;
  skinTone: SkinTone;
  colors: readonly string[];
}

/** One option of a color round, as painted nails. Fills its parent. */
export function OptionPicture({ picture, shape, skinTone, colors }: OptionPictureProps): ReactNode {
  const geometry = getShapeGeometry(shape);
  if (picture === "tenNails") return <TenNails geometry={geometry} colors={colors} />;
  if (picture === "set") {
    return <ThreeNails geometry={geometry} colors={colors} skinTone={skinTone} />;
  }
  const viewBox = { x: -110, y: -geometry.length - 22, width: 220, height: geometry.length + 64 };
  return (
    <Drawing viewBox={viewBox}>
      <Finger skinTone={skinTone} />
      <Nail geometry={geometry}>
        <PolishLayers pattern={picture} colors={colors} length={geometry.length} />
      </Nail>
    </Drawing>
  );
}
