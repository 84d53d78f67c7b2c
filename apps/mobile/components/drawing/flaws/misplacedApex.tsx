import { buildNailProfile } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { SideNail } from "../SideView";
import { createSideViewDrawing, type FlawNailProps } from "./flawDrawing";

const BALANCED_GEOMETRY = { length: 205, apexDistance: 82 };
const TIP_HEAVY_GEOMETRY = { length: 205, apexDistance: 162, apexHeight: 22 };

function ExtensionNail({ hasFlaw }: FlawNailProps): ReactNode {
  const profile = buildNailProfile(hasFlaw ? TIP_HEAVY_GEOMETRY : BALANCED_GEOMETRY);
  return <SideNail profile={profile} color="#e595a8" />;
}

export const misplacedApex = createSideViewDrawing(ExtensionNail);
