import { buildNailProfile } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { SideNail } from "../SideView";
import { createSideViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = { length: 180, apexDistance: 82, apexHeight: 17 };
/** Matches the profile of `GEOMETRY` from the apex to the tip. */
const LEDGE_PROFILE = {
  path: "M0 0C-3 -9 0 -16 10 -16C22 -16 30 -14 42 -14.5C56 -15 66 -17 82 -17C123 -17 160 0 180 17Q182 21 177 22Q135 30 90 30H48C18 30 2 18 0 0Z",
  glossPath:
    "M46 -6C70 -14 102 -14 136 -1C102 -9 70 -9 46 -6ZM4 -3C2 -12 10 -14 24 -10C12 -10 6 -10 4 -3Z",
};

function OverlayNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <SideNail profile={hasFlaw ? LEDGE_PROFILE : buildNailProfile(GEOMETRY)} color="#a5735f" />
  );
}

export const cuticleLedge = createSideViewDrawing(OverlayNail);
