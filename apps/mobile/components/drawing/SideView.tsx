import type { SkinTone } from "@halfmoon/content";
import type { NailProfile } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { Defs, Ellipse, Path } from "react-native-svg";
import { AxisGradient, CenterGradient, type Definition, useDefinition } from "./gradients";
import { ROUND_LINE_PROPS } from "./lineProps";
import { NAIL_EDGE_PROPS, NAIL_SHADOW_PROPS, SHADE_COLOR } from "./nailShading";
import { SKIN_PALETTES } from "./skinTones";

const FINGER_OUTLINE = [
  "M-520 -22C-380 -14 -240 -8 -170 -11C-140 -13 -122 -19 -100 -18C-76 -17 -58 -10 -34 -8",
  "C-18 -6 -6 -5 1 0L104 15C121 19 130 32 130 48C130 80 96 104 44 110",
  "C2 115 -52 110 -88 102C-94 101 -98 101 -104 103C-150 118 -250 122 -320 114L-520 128Z",
].join("");
const NAIL_FOLD = "M-3 -1C-2 20 15 34 48 34H92C102 34 112 33 121 31";
const FOLD_HIGHLIGHT = "M-11 3C-8 26 12 41 46 42H86";
const KNUCKLE_LINES = "M-116 -14Q-121 0 -117 14M-102 -15Q-104 3 -101 21M-88 -13Q-85 -1 -87 11";
const JOINT_CREASES = "M-96 101Q-93 86 -98 68M-105 102Q-106 92 -110 83";

/**
 * A finger seen from the side, in nail units: the cuticle is at the origin, the fingertip at
 * x = 130, and the pad reaches y = 112. Six drawn elements.
 */
export function SideFinger({ skinTone }: { skinTone: SkinTone }): ReactNode {
  const { center, side, edge, fingertip } = SKIN_PALETTES[skinTone];
  const skin = useDefinition();
  const tint = useDefinition();
  const tipShade = useDefinition();
  return (
    <>
      <Defs>
        <AxisGradient
          definition={skin}
          direction="down"
          stops={[
            [0.03, side],
            [0.24, center],
            [0.48, center],
            [0.74, side],
            [0.95, edge],
          ]}
        />
        <CenterGradient
          definition={tint}
          stops={[
            [0.1, fingertip, 0.2],
            [1, fingertip, 0],
          ]}
        />
        <AxisGradient
          definition={tipShade}
          direction="right"
          stops={[
            [0.88, edge, 0],
            [0.96, edge, 0.18],
            [1, edge, 0.6],
          ]}
        />
      </Defs>
      <Path d={FINGER_OUTLINE} fill={skin.url} />
      <Path d={FINGER_OUTLINE} fill={tipShade.url} />
      <Ellipse cx={56} cy={54} rx={72} ry={44} fill={tint.url} />
      <Path
        d={NAIL_FOLD}
        {...ROUND_LINE_PROPS}
        stroke={edge}
        strokeOpacity={0.55}
        strokeWidth={2.5}
      />
      <Path
        d={FOLD_HIGHLIGHT}
        {...ROUND_LINE_PROPS}
        stroke="#ffffff"
        strokeOpacity={0.12}
        strokeWidth={3}
      />
      <Path
        d={KNUCKLE_LINES + JOINT_CREASES}
        {...ROUND_LINE_PROPS}
        stroke={edge}
        strokeOpacity={0.45}
        strokeWidth={1.8}
      />
    </>
  );
}

/** Darkens a profile toward its side wall, so that the nail reads as curved. */
export function ProfileShadeGradient({ definition }: { definition: Definition }): ReactNode {
  return (
    <AxisGradient
      definition={definition}
      direction="down"
      stops={[
        [0, "#ffffff", 0.2],
        [0.45, SHADE_COLOR, 0.02],
        [1, SHADE_COLOR, 0.26],
      ]}
    />
  );
}

interface SideNailProps {
  profile: Pick<NailProfile, "path" | "glossPath">;
  color: string;
}

/** A shaded nail from `buildNailProfile`. Draw it after `SideFinger`. */
export function SideNail({ profile, color }: SideNailProps): ReactNode {
  const shade = useDefinition();
  return (
    <>
      <Defs>
        <ProfileShadeGradient definition={shade} />
      </Defs>
      <Path d={profile.path} {...NAIL_SHADOW_PROPS} />
      <Path d={profile.path} fill={color} />
      <Path d={profile.path} fill={shade.url} {...NAIL_EDGE_PROPS} />
      <Path d={profile.glossPath} fill="#ffffff" fillOpacity={0.65} />
    </>
  );
}
