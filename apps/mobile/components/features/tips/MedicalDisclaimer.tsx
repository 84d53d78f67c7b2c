import type { ReactNode } from "react";
import { Notice } from "@/components/ui/Notice";

export const MEDICAL_DISCLAIMER =
  "This is general education, not medical advice. Take any skin reaction to a dermatologist.";

export function MedicalDisclaimer(): ReactNode {
  return <Notice tone="info" icon="information-circle-outline" message={MEDICAL_DISCLAIMER} />;
}
