import type { ArticleCategory, NailShape } from "@halfmoon/content";
import { getShapeGeometry } from "@halfmoon/engine";
import type { ComponentType, ReactNode } from "react";
import { G } from "react-native-svg";
import { PolishLayers } from "../color/PolishLayers";
import { Drawing, type ViewBox } from "../Drawing";
import { Hand } from "../Hand";
import { Nail, NailFill } from "../Nail";
import { CuringLamp } from "../prep/parts/CuringLamp";
import { NaturalFinger } from "../prep/parts/hands";
import { CuticlePusher, NailFile } from "../prep/parts/handTools";

const VIEW_BOX: ViewBox = { x: -225, y: -125, width: 450, height: 250 };
const FAN_COLORS = ["#e5432d", "#f2a65a", "#9db59a", "#5b8fc7", "#8a63b8"];
const SHAPES: NailShape[] = ["square", "almond", "ballerina"];

function LooseNail({
  shape,
  hex,
  transform,
}: {
  shape: NailShape;
  hex: string;
  transform: string;
}): ReactNode {
  return (
    <G transform={transform}>
      <Nail geometry={getShapeGeometry(shape)}>
        <NailFill fill={hex} />
      </Nail>
    </G>
  );
}

function PrepArtwork(): ReactNode {
  return (
    <>
      <NaturalFinger transform="translate(-50 62)" skinTone="tan" />
      <CuticlePusher transform="translate(125 30) rotate(30)" />
    </>
  );
}

function ShapesArtwork(): ReactNode {
  return SHAPES.map((shape, index) => (
    <LooseNail
      key={shape}
      shape={shape}
      hex="#c9566f"
      transform={`translate(${(index - 1) * 115} 92) scale(0.86)`}
    />
  ));
}

function LampArtwork(): ReactNode {
  return <CuringLamp transform="translate(0 98) scale(0.9)" power="on" display="" />;
}

function FilesArtwork(): ReactNode {
  return (
    <>
      <NailFile
        transform="translate(-22 -46) rotate(-8) scale(1.2)"
        variant="gray"
        grit={180}
        hasGritLabel={false}
      />
      <NailFile
        transform="translate(22 48) rotate(-8) scale(1.2)"
        variant="pink"
        grit={240}
        hasGritLabel={false}
      />
    </>
  );
}

function ColorArtwork(): ReactNode {
  return FAN_COLORS.map((hex, index) => (
    <LooseNail
      key={hex}
      shape="almond"
      hex={hex}
      transform={`translate(0 190) rotate(${(index - 2) * 21}) translate(0 -120) scale(0.8)`}
    />
  ));
}

function ClientsArtwork(): ReactNode {
  const geometry = getShapeGeometry("oval");
  const nail = (
    <Nail geometry={geometry}>
      <PolishLayers pattern="tip" colors={["#e9b7b4", "#fffaf5"]} length={geometry.length} />
    </Nail>
  );
  return (
    <G transform="translate(0 30) scale(0.72)">
      <Hand skinTone="brown" left={nail} middle={nail} right={nail} />
    </G>
  );
}

const ARTWORKS: Record<ArticleCategory, ComponentType> = {
  prep: PrepArtwork,
  shapesAndFiling: ShapesArtwork,
  curingAndLifting: LampArtwork,
  filesAndBits: FilesArtwork,
  color: ColorArtwork,
  firstClients: ClientsArtwork,
};

/** Decorative. Fills its parent, which supplies the background. */
export function CategoryPicture({ category }: { category: ArticleCategory }): ReactNode {
  const Artwork = ARTWORKS[category];
  return (
    <Drawing viewBox={VIEW_BOX}>
      <Artwork />
    </Drawing>
  );
}
