import { buildNailProfile } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { SideNail } from "../SideView";
import { createSideViewDrawing, type FlawNailProps } from "./flawDrawing";

const BALANCED_GEOMETRY = { length: 205, apexDistance: 82 };
/** Flat over the nail bed, with the bulk past the fingertip. */
const TIP_HEAVY_PROFILE = {
  path: "M0 0C30 -5 70 -4 100 -6C128 -8 142 -22 166 -22C190 -22 203 -4 205 17Q206 22 202 23Q150 30 90 30H48C18 30 2 18 0 0Z",
  glossPath:
    "M30 4C70 1 104 3 126 -5C150 -16 174 -22 190 -4C172 -15 152 -10 128 -1C104 6 70 4 30 4Z",
};

function ExtensionNail({ hasFlaw }: FlawNailProps): ReactNode {
  const profile = hasFlaw ? TIP_HEAVY_PROFILE : buildNailProfile(BALANCED_GEOMETRY);
  return <SideNail profile={profile} color="#e595a8" />;
}

export const misplacedApex = createSideViewDrawing(ExtensionNail);
