import type { PhotoServices } from "@/services/photos";

import type { Switches } from "../../switches";

export function createPhotoStandIns(_switches: Switches): PhotoServices {
  return {};
}
