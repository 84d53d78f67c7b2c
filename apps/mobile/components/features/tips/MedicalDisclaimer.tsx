import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";

export function MedicalDisclaimer(): ReactNode {
  return (
    <Notice
      tone="info"
      icon="information-circle-outline"
      message="This is general education, not medical advice. Take any skin reaction to a dermatologist."
    />
  );
}
