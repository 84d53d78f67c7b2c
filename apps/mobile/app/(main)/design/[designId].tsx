import { findDesign } from "@halfmoon/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DesignScreen } from "@/components/features/designs/DesignScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function DesignRoute(): ReactNode {
  const { designId } = useLocalSearchParams<{ designId: string }>();
  const design = findDesign(designId);
  return design ? <DesignScreen design={design} /> : <NotFoundScreen />;
}
