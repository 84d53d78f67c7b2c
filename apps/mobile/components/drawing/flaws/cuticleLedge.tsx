import { buildNailProfile } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { SideNail } from "../SideView";
import { createSideViewDrawing, type FlawNailProps } from "./flawDrawing";

const GEOMETRY = { length: 180, apexDistance: 82, apexHeight: 19 };
/** Matches the profile of `GEOMETRY` from the apex to the tip. */
const LEDGE_PROFILE = {
  path: "M0 0C-4 -9 -2 -18 9 -18C22 -18 30 -12 44 -13C57 -14 66 -19 82 -19C123 -19 160 -1 180 17Q182 21 177 22Q135 30 90 30H48C18 30 2 18 0 0Z",
  glossPath:
    "M46 -5C70 -16 102 -16 136 -3C102 -11 70 -11 46 -5ZM3 -4C1 -14 10 -16 24 -11C12 -12 5 -12 3 -4Z",
};

function OverlayNail({ hasFlaw }: FlawNailProps): ReactNode {
  return (
    <SideNail profile={hasFlaw ? LEDGE_PROFILE : buildNailProfile(GEOMETRY)} color="#a5735f" />
  );
}

export const cuticleLedge = createSideViewDrawing(OverlayNail);
