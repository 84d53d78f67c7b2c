import type { SkinTone } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Defs, Ellipse, Path } from "react-native-svg";
import { CenterGradient, useDefinition } from "./gradients";
import { NailFill } from "./Nail";
import { SKIN_PALETTES } from "./skinTones";

const FREE_EDGE = "M-70 -92H-52C-40 -138 40 -138 52 -92H70V-260H-70Z";

/** The layers of an unpainted nail: bed, half-moon and free edge. Use it as a child of `Nail`. */
export function BareNail({ skinTone }: { skinTone: SkinTone }): ReactNode {
  const { nailBed, halfMoon, freeEdge } = SKIN_PALETTES[skinTone];
  const halfMoonFade = useDefinition();
  return (
    <>
      <Defs>
        <CenterGradient
          definition={halfMoonFade}
          stops={[
            [0.7, halfMoon, 0.9],
            [1, halfMoon, 0],
          ]}
        />
      </Defs>
      <NailFill fill={nailBed} />
      <Ellipse cy={2} rx={36} ry={32} fill={halfMoonFade.url} />
      <Path d={FREE_EDGE} fill={freeEdge} />
    </>
  );
}
